import { keepPreviousData } from '@tanstack/react-query';
import type {
  ClubStandingsScope,
  ClubSummary,
  LeaderboardMetric,
} from '../../../../common/api';
import type { Period } from '../../../../common/seasons';
import { usePeriodQuery } from '../../../shared/game/usePeriodQuery';
import {
  useApiMutation,
  type MutationCallbacks,
} from '../../../shared/hooks/useApiMutation';
import { useApiPages, useApiQuery } from '../../../shared/hooks/useApiQuery';

/** An empty `searchText` lists the largest clubs, those of the driver's city first. */
export function useClubSearch(searchText: string) {
  return useApiQuery(
    'searchClubs',
    { query: { query: searchText } },
    { isPersisted: searchText === '', placeholderData: keepPreviousData },
  );
}

/** Returns null if the driver is in no club, and until that is known. */
export function useOwnClub(): ClubSummary | null {
  return useClubSearch('').data?.ownClub ?? null;
}

export function useClub(clubId: string) {
  return useApiQuery('getClub', { params: { clubId } }, { staleTime: 0 });
}

export function useClubLeaderboard(
  clubId: string,
  metric: LeaderboardMetric,
  period: Period,
) {
  return useApiPages('getClubLeaderboard', {
    params: { clubId },
    query: { metric, ...usePeriodQuery(period) },
  });
}

export function useClubStandings(scope: ClubStandingsScope) {
  return useApiPages('getClubStandings', { query: { scope } });
}

type ClubMutationName =
  | 'createClub'
  | 'renameClub'
  | 'deleteClub'
  | 'joinClub'
  | 'leaveClub'
  | 'removeClubMember';

export function useClubMutation<Name extends ClubMutationName>(
  name: Name,
  callbacks?: MutationCallbacks<Name>,
) {
  return useApiMutation(name, callbacks);
}
