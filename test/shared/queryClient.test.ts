import { QueryObserver } from '@tanstack/react-query';
import {
  createQueryClient,
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../src/shared/utils/queryClient';
import { yieldToEventLoop } from '../../src/shared/utils/yieldToEventLoop';

it('repeats a first read that began before the invalidation', async () => {
  const queryClient = createQueryClient();
  let storedValue = 'old';
  const observer = new QueryObserver(queryClient, {
    queryKey: [LOCAL_QUERY_KEY, 'value'],
    async queryFn() {
      const value = storedValue;
      await yieldToEventLoop();
      return value;
    },
    gcTime: Infinity,
  });
  observer.subscribe(() => {});

  storedValue = 'new';
  await invalidateLocalQueries(queryClient);

  expect(observer.getCurrentResult().data).toBe('new');
});
