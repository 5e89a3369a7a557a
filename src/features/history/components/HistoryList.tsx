import {
  FlashList,
  type FlashListProps,
  type ListRenderItem,
} from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCell } from '../../../shared/components/ListCell';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { radii, sizes, spacing } from '../../../shared/constants/theme';
import { DriveRow } from '../../drives';
import { TripRow, TripSuggestion } from '../../trips';
import type { HistoryItem } from '../utils/buildHistoryItems';
import { DayHeader } from './DayHeader';
import { MonthHeader } from './MonthHeader';

interface HistoryListProps extends Pick<
  FlashListProps<HistoryItem>,
  'ListHeaderComponent'
> {
  query: Pick<UseInfiniteQueryResult, 'status' | 'refetch' | 'fetchNextPage'>;
  items: HistoryItem[] | undefined;
  /** Shown below the first entry, which therefore stays in view. */
  NoticeComponent?: ComponentType;
  emptyState: ReactNode;
  paddingBottom: number;
}

function renderItem(item: HistoryItem) {
  switch (item.type) {
    case 'month':
      return <MonthHeader month={item.month} total={item.total} />;
    case 'day':
      return (
        <DayHeader day={item.day} distanceM={item.total?.distanceM ?? 0} />
      );
    case 'suggestion':
      return <TripSuggestion drives={item.drives} />;
    case 'entry':
      return item.entry.type === 'trip' ? (
        <TripRow trip={item.entry} variant={item.variant} />
      ) : (
        <DriveRow drive={item.entry} variant={item.variant} />
      );
  }
}

/** Returns the index of the first entry, or that of its suggestion. */
function findNoticeIndex(items: HistoryItem[]): number {
  const index = items.findIndex(item => item.type === 'entry');
  return items[index + 1]?.type === 'suggestion' ? index + 1 : index;
}

function ListStatus({ query, items, emptyState }: HistoryListProps) {
  if (query.status === 'error') {
    return <ReadErrorState isCompact onRetry={query.refetch} />;
  }
  if (!items) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={72} height={16} />
        {[0, 1, 2].map(index => (
          <SkeletonBlock key={index} height={90} borderRadius={radii.card} />
        ))}
      </Skeleton>
    );
  }
  return items.length === 0 && emptyState;
}

export function HistoryList(props: HistoryListProps) {
  const { query, items, NoticeComponent, paddingBottom, ListHeaderComponent } =
    props;
  const noticeIndex = findNoticeIndex(items ?? []);
  const renderCell: ListRenderItem<HistoryItem> = useCallback(
    ({ item, index }) => (
      <>
        {renderItem(item)}
        {index === noticeIndex && NoticeComponent && <NoticeComponent />}
      </>
    ),
    [NoticeComponent, noticeIndex],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      keyExtractor={item => item.key}
      getItemType={item => (item.type === 'entry' ? item.entry : item).type}
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      // The default would scroll the header away when a new drive is inserted above the rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={ListHeaderComponent}
      ListFooterComponent={<ListStatus {...props} />}
      ListFooterComponentStyle={styles.fill}
      contentContainerStyle={[styles.fill, { paddingBottom }]}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  skeleton: { gap: spacing.sm, padding: sizes.screenMargin },
});
