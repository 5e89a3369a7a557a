import { useQuery } from '@tanstack/react-query';
import { getEntry, listEntriesAround } from '../../../database/historyQueries';
import {
  combineDrives,
  dismissTripSuggestion,
  renameTrip,
  separateTrip,
} from '../../../database/tripRepository';
import { useServices } from '../../../shared/hooks/useServices';
import {
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../../shared/utils/queryClient';

const NEIGHBOR_COUNT = 40;

/** Reads the entry and what it can be combined with. `data` is null if the entry no longer exists. */
export function useTripCandidates(entryId: string) {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'tripCandidates', entryId],
    async queryFn() {
      const entry = await getEntry(database, entryId);
      return (
        entry && {
          entry,
          candidates: await listEntriesAround(database, entry, NEIGHBOR_COUNT),
        }
      );
    },
    // The selection holds indexes, so the list must not change under it.
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Each function resolves once the screens show the change. Its callback runs before they do. */
export function useTripMutations() {
  const { database, queryClient } = useServices();
  return {
    async combineDrives(
      driveIds: string[],
      onCombined: (tripId: string) => void,
    ) {
      onCombined(await combineDrives(database, driveIds));
      await invalidateLocalQueries(queryClient);
    },
    async separateTrip(tripId: string, onSeparated: () => void) {
      await separateTrip(database, tripId);
      onSeparated();
      await invalidateLocalQueries(queryClient);
    },
    async renameTrip(tripId: string, name: string | null) {
      await renameTrip(database, tripId, name);
      await invalidateLocalQueries(queryClient);
    },
    async dismissSuggestion(driveIds: string[]) {
      await dismissTripSuggestion(database, driveIds);
      await invalidateLocalQueries(queryClient);
    },
  };
}
