import type { QueryClient } from '@tanstack/react-query';
import type { RouteName, RouteRequest } from '../../../common/api';

/** The first key segment of every query that reads the API. */
export const SERVER_QUERY_KEY = 'server';

export function getServerQueryKey<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
): unknown[] {
  return [SERVER_QUERY_KEY, name, request];
}

/** Call after each change on the server. It never rejects. */
export function invalidateServerQueries(
  queryClient: QueryClient,
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_KEY] });
}
