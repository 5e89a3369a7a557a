import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

export type RefetchableQuery = Pick<UseQueryResult, 'refetch'>;

/** Refetches `query` when the component mounts. The result has no data until that has succeeded. */
export function useRefetchOnMount({ refetch }: RefetchableQuery) {
  return useQuery({
    queryKey: ['refetch', useId()],
    queryFn: () => refetch({ throwOnError: true }).then(() => true),
    gcTime: 0,
  });
}
