import type { Query, QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '../../shared/types/subscription';
import { listQueryFacts, type Fact } from './responseFacts';
import { SERVER_QUERY_KEY } from './serverQueries';

/** Returns true if the query is being refetched, or will be when a screen next reads it. */
function isAwaitingRefetch(query: Query): boolean {
  const { fetchStatus, isInvalidated } = query.state;
  return fetchStatus === 'fetching' || (isInvalidated && !query.isActive());
}

function hasContradiction(facts: Fact[], queries: Query[]): boolean {
  const valuesByKey = new Map(facts);
  return queries
    .filter(query => !isAwaitingRefetch(query))
    .flatMap(listQueryFacts)
    .some(
      ([key, value]) => valuesByKey.has(key) && valuesByKey.get(key) !== value,
    );
}

/**
 * Invalidates the other server queries when a response contradicts one of them. All of them are
 * affected, because boards, totals and the map depend on friendships and clubs without naming them.
 */
export function invalidateOnContradiction(
  queryClient: QueryClient,
): Unsubscribe {
  const queryCache = queryClient.getQueryCache();
  // Equal facts of one query invalidate only once, so that a lasting contradiction causes no loop.
  const lastContradictions = new WeakMap<Query, string>();

  function checkResult(query: Query) {
    const facts = listQueryFacts(query);
    const serializedFacts = JSON.stringify(facts);
    if (
      facts.length === 0 ||
      lastContradictions.get(query) === serializedFacts
    ) {
      return;
    }
    const otherQueries = {
      queryKey: [SERVER_QUERY_KEY],
      predicate: (other: Query) => other !== query,
    };
    if (hasContradiction(facts, queryCache.findAll(otherQueries))) {
      lastContradictions.set(query, serializedFacts);
      queryClient.invalidateQueries(otherQueries);
    } else {
      lastContradictions.delete(query);
    }
  }

  return queryCache.subscribe(event => {
    if (
      event.type === 'updated' &&
      (event.action.type === 'success' || event.action.type === 'error') &&
      event.query.queryKey[0] === SERVER_QUERY_KEY
    ) {
      checkResult(event.query);
    }
  });
}
