import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { mergePageRows } from './mergePageRows';

/** Returns the loaded rows of `query`, and the list props that load its next page. */
export function usePagedRows<Row>(
  query: UseInfiniteQueryResult<InfiniteData<{ rows: Row[] }>>,
  getKey: (row: Row) => string,
) {
  const { t } = useTranslation('leaderboards');
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const rows = useMemo(
    () => mergePageRows(data?.pages ?? [], getKey),
    [data, getKey],
  );

  function loadNextPage() {
    // Without a next page, fetchNextPage would mark the cached pages as just fetched.
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    rows,
    listProps: {
      query,
      keyExtractor: getKey,
      onEndReached: loadNextPage,
      // The button repeats a page request that has failed.
      ListFooterComponent: hasNextPage ? (
        <Button
          variant="text"
          label={t('showMore')}
          isLoading={isFetchingNextPage}
          onPress={loadNextPage}
        />
      ) : null,
    },
  };
}
