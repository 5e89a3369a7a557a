import type { UseQueryResult } from '@tanstack/react-query';
import { useFormatters } from './useFormatters';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Returns the formatted age of cached data that cannot be refreshed, and otherwise null. */
export function useStaleDataAge({
  dataUpdatedAt,
  error,
}: Pick<UseQueryResult, 'dataUpdatedAt' | 'error'>): string | null {
  const { clock } = useServices();
  const { formatAge } = useFormatters();
  const isOnline = useIsOnline();

  if (dataUpdatedAt === 0 || (isOnline && !error)) {
    return null;
  }
  // TanStack Query reads the system time, which can differ from the injected clock.
  return formatAge(clock.getTimeMs() - (Date.now() - dataUpdatedAt));
}
