import { useQuery } from '@tanstack/react-query';
import { countLocalCells } from '../../../database/cellQueries';
import type { Database } from '../../../database/createDatabase';
import {
  getDrivenDayRange,
  listVisitedTowns,
} from '../../../database/statisticsRepository';
import type { ZoneSettings } from '../../../domain/places/privacyZones';
import { readShareableMap } from '../../../services/territory/readShareableMap';
import { useServices } from '../../../shared/hooks/useServices';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';
import { buildMapDrawing } from '../utils/buildMapDrawing';

export type MapCardContent = NonNullable<
  Awaited<ReturnType<typeof readMapCard>>
>;

/** The counts cover the whole map. Returns null if it has no cell that a card may show. */
export async function readMapCard(database: Database, settings: ZoneSettings) {
  const { territories, closeUpCellIds, zones, ...summary } =
    await readShareableMap(database, settings);
  const [mainCellIds, ...otherTerritories] = territories;
  if (!mainCellIds) {
    return null;
  }
  const drivenRange = await getDrivenDayRange(database);
  const towns = drivenRange
    ? await listVisitedTowns(database, drivenRange)
    : [];
  const townFilter = {
    visitedCityIds: new Set(towns.map(town => town.cityId)),
    zones,
  };

  return {
    ...summary,
    cellCount: await countLocalCells(database),
    townCount: towns.length,
    drawings: {
      everywhere: await buildMapDrawing(
        mainCellIds,
        otherTerritories,
        townFilter,
      ),
      closeUp:
        closeUpCellIds &&
        (await buildMapDrawing(closeUpCellIds, [], townFilter)),
    },
  };
}

/** Reads the zones each time that the share screen opens. */
export function useMapCard() {
  const { database, settingsStore } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'mapCard'],
    queryFn: () => readMapCard(database, settingsStore.getState()),
    gcTime: 0,
  });
}
