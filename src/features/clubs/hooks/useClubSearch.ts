import { keepPreviousData } from '@tanstack/react-query';
import type { ClubSummary } from '../../../../common/api';
import { useApiQuery } from '../../account/hooks/useApiQuery';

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
