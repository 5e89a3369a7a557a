import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isPermanentRejection } from '../../services/api/ApiError';
import { ListCell } from '../components/ListCell';
import { RowsSkeleton } from '../components/RowsSkeleton';
import { ServerQueryView } from '../components/ServerQueryView';
import { sizes, spacing } from '../constants/theme';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

interface ServerListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'onEndReached'
  | 'ListFooterComponent'
> {
  query: ComponentProps<typeof ServerQueryView>['query'];
  /** The rows derived from the data of `query`. */
  items: readonly Item[];
  /** Scrolls with the rows, and is shown in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** The space after the last row. It defaults to the safe area's. */
  paddingBottom?: number;
  /** Shown before the rows once `query` has data, such as an empty state. */
  children?: ReactNode;
}

/** A virtualized list with pull to refresh and the loading, error and offline states of `query`. */
export function ServerList<Item>({
  query,
  items,
  header,
  skeleton = <RowsSkeleton />,
  paddingBottom,
  children,
  ...listProps
}: ServerListProps<Item>) {
  const refreshControl = useRefreshControl();
  const safeAreaPadding = useBottomPadding();
  const visibleItems = isPermanentRejection(query.error) ? [] : items;

  return (
    <FlashList
      {...listProps}
      data={visibleItems}
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // The default would scroll to follow a row that moves to another rank or section.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          <ServerQueryView
            query={query}
            skeleton={skeleton}
            isCompact={Boolean(header)}
            noticeStyle={styles.notice}
          >
            {() => children}
          </ServerQueryView>
        </>
      }
      ListHeaderComponentStyle={visibleItems.length === 0 && styles.fullHeight}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: paddingBottom ?? safeAreaPadding },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
  fullHeight: { flexGrow: 1 },
  notice: { marginVertical: spacing.sm },
});
