import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { DAY_MS, SECOND_MS } from '../../../common/units';
import type { Unsubscribe } from '../../shared/types/subscription';
import { logError, logRejection } from '../../shared/utils/logError';
import type { SessionStore } from '../../store/sessionStore';
import type { AccountDependencies } from '../appServices';
import { removeEndedSeasonQueries } from './seasonalQueries';
import { SERVER_QUERY_KEY } from './serverQueries';

/** Increment it when a response schema changes incompatibly. */
const CACHE_VERSION = 1;
const STALE_TIME_MS = 30 * SECOND_MS;
const MAX_AGE_MS = 30 * DAY_MS;
const MAX_SERIALIZED_LENGTH = 400_000;

function isPersistedQuery(query: Pick<Query, 'meta' | 'state'>): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** Keeps the most recently fetched queries that fit in MAX_SERIALIZED_LENGTH characters. */
function serializeNewestQueries(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(query => ({
      ...query,
      // A failed refetch keeps its previous data, but its error does not survive JSON.
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(query => {
      const { length } = JSON.stringify(query);
      const isWithinLimit = totalLength + length <= MAX_SERIALIZED_LENGTH;
      totalLength += isWithinLimit ? length : 0;
      return isWithinLimit;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export type ServerCache = ReturnType<typeof createServerCache>;

/** Keeps one account's server queries in storage, so that screens have content while offline. */
export function createServerCache(
  { keyValueStore, queryClient }: AccountDependencies,
  sessionStore: SessionStore,
) {
  const persister = createAsyncStoragePersister({
    storage: keyValueStore,
    key: 'serverCache',
    serialize: serializeNewestQueries,
    throttleTime: 0,
  });
  queryClient.setQueryDefaults([SERVER_QUERY_KEY], {
    staleTime: STALE_TIME_MS,
    gcTime: Infinity,
  });

  function getPersistOptions() {
    const accountId = sessionStore.getState().account?.id;
    return { queryClient, persister, buster: `${CACHE_VERSION}:${accountId}` };
  }

  function saveQueries() {
    logRejection(
      'Saving the server cache',
      persistQueryClientSave({
        ...getPersistOptions(),
        dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
      }),
    );
  }

  return {
    /** An unreadable cache is deleted. It never rejects. */
    restoreQueries: (): Promise<void> =>
      persistQueryClientRestore({
        ...getPersistOptions(),
        maxAge: MAX_AGE_MS,
      })
        .then(() => removeEndedSeasonQueries(queryClient))
        .catch(error => logError('Restoring the server cache', error)),

    saveOnChange: (): Unsubscribe =>
      queryClient.getQueryCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'success' &&
          isPersistedQuery(event.query)
        ) {
          saveQueries();
        }
      }),

    clearQueries(): void {
      queryClient.removeQueries({ queryKey: [SERVER_QUERY_KEY] });
      saveQueries();
    },
  };
}
