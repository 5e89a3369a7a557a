import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DebouncedSearchField } from '../../../shared/components/DebouncedSearchField';
import { MessageState } from '../../../shared/components/MessageState';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { ScreenProps } from '../../../shared/types/navigation';
import { EmptyDriveList } from '../../drives';
import { HistoryList } from '../components/HistoryList';
import { SearchFilters, type FilterValues } from '../components/SearchFilters';
import { TotalCaption } from '../components/TotalCaption';
import {
  useSearchResults,
  useUnindexedDriveCount,
} from '../hooks/historyQueries';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<FilterValues>({
    ...route.params,
    sortOrder: 'newest',
  });
  const query = useSearchResults({ ...filters, text });
  const unindexedDriveCount = useUnindexedDriveCount();
  const paddingBottom = useBottomPadding();
  const { criteria, items, total } = query.data ?? {};
  const isFiltered = Boolean(criteria?.dayRange ?? criteria?.placeId);

  const noMatchState = (
    <MessageState
      isCompact
      icon="magnify"
      title={t('noMatch.title')}
      message={t(isFiltered ? 'noMatch.filteredMessage' : 'noMatch.message')}
      action={
        isFiltered
          ? {
              label: t('noMatch.clearFilters'),
              variant: 'secondary',
              onPress: () => setFilters({ sortOrder: filters.sortOrder }),
            }
          : undefined
      }
    />
  );

  return (
    <Screen title={t('title')} isScrollable={false}>
      <DebouncedSearchField
        autoFocus={!route.params}
        placeholder={t('placeholder')}
        onSearch={setText}
      />
      <SearchFilters values={filters} onChange={setFilters} />
      <HistoryList
        // New results start at the top.
        key={JSON.stringify(criteria)}
        query={query}
        items={items}
        ListHeaderComponent={
          <>
            {unindexedDriveCount > 0 && (
              <Notice
                icon="progress-clock"
                color="accent"
                message={t('unindexed', { count: unindexedDriveCount })}
                style={styles.notice}
              />
            )}
            {total && total.driveCount > 0 && (
              <View style={styles.total}>
                <TotalCaption total={total} />
              </View>
            )}
          </>
        }
        emptyState={
          isFiltered || criteria?.text ? noMatchState : <EmptyDriveList />
        }
        paddingBottom={paddingBottom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.xs },
  total: {
    paddingHorizontal: sizes.screenMargin + spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
