import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type {
  RouteName,
  RouteRequest,
  RouteResponse,
} from '../../../common/api';
import { invalidateServerQueries } from '../../services/api/serverQueries';
import { useServices } from './useServices';

export type MutationCallbacks<Name extends RouteName> = Pick<
  UseMutationOptions<RouteResponse<Name>, Error, RouteRequest<Name>>,
  'onSuccess' | 'onError'
>;

/** Calls a route that changes the server, and stays pending until the visible queries are current. */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  callbacks?: MutationCallbacks<Name>,
) {
  const { apiClient, queryClient } = useServices();
  return useMutation({
    ...callbacks,
    mutationFn: (request: RouteRequest<Name>) =>
      apiClient.sendRequest(name, request),
    async onSettled(_response, error) {
      // A rejection often means that the screen is stale. Its message does not wait for the refetch.
      const refetch = invalidateServerQueries(queryClient);
      if (!error) {
        await refetch;
      }
    },
  });
}
