import { resolveDrivePlaces } from '../../../database/placeAssignment';
import {
  isOutsideZones,
  listPrivacyZones,
} from '../../../domain/places/privacyZones';
import { listEntryDrives } from '../../../domain/trips/historyEntries';
import type { CoreServices } from '../../../services/appServices';
import { useServices } from '../../../shared/hooks/useServices';
import type { EntryRoute, HistoryEntry } from '../../../shared/types/history';
import type { Place } from '../../../shared/types/place';
import { formatRouteTitle, useEntryContent, type NamedLeg } from '../../drives';
import { buildCardRoute, type CardRoute } from '../utils/buildCardRoute';

export interface DriveCard {
  route: CardRoute;
  /** Made of towns, never of the names of places. Null if the start town alone applies. */
  townTitle: string | null;
  /** True if a drive starts or ends at a place that no zone covers. */
  hasUnprotectedPlace: boolean;
}

/** Returns null if one of the entry's drives was deleted. */
export async function readDriveCard(
  { database, settingsStore }: Pick<CoreServices, 'database' | 'settingsStore'>,
  entry: HistoryEntry,
  route: EntryRoute,
): Promise<DriveCard | null> {
  const places: Place[] = [];
  const townLegs: NamedLeg[] = [];
  for (const { id, distanceM } of listEntryDrives(entry)) {
    const [start, end] = (await resolveDrivePlaces(database, id)) ?? [];
    if (!start || !end) {
      return null;
    }
    places.push(start, end);
    townLegs.push({
      startName: start.townName,
      endName: end.townName,
      distanceM,
    });
  }
  const distinctPlaces = [
    ...new Map(places.map(place => [place.id, place])).values(),
  ];
  const zones = listPrivacyZones(distinctPlaces, settingsStore.getState());
  const cardRoute = await buildCardRoute(route, zones);
  return {
    route: cardRoute,
    // Two towns would locate so short a route on the boundary between them.
    townTitle: cardRoute.isMiddleThird ? null : formatRouteTitle(townLegs),
    hasUnprotectedPlace: places.some(place => isOutsideZones(place, zones)),
  };
}

/** Reads the zones each time that the share screen opens. */
export function useDriveCard(entryId: string) {
  const services = useServices();
  const { content, ...state } = useEntryContent(
    entryId,
    'card',
    (route, entry) => readDriveCard(services, entry, route),
  );
  return { ...state, card: content };
}
