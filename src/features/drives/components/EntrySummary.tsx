import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { HistoryEntry } from '../../../shared/types/history';
import { formatNewCells } from '../../../shared/utils/cellFormatters';

interface EntrySummaryProps {
  entry: HistoryEntry;
}

/** All three numbers grow with the cell count, and must fit on one row of a small phone. */
function selectNumberSize(cellCount: number): number {
  if (cellCount < 100) {
    return 36;
  }
  return cellCount < 1000 ? 32 : 28;
}

/** The headline numbers and the main actions of a finished drive or a trip. */
export function EntrySummary({ entry }: EntrySummaryProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const newCells = formatNewCells(entry);
  const statisticProps = {
    size: selectNumberSize(entry.cellCount),
    style: styles.statistic,
  };

  return (
    <>
      <View style={styles.statistics}>
        <Statistic
          {...statisticProps}
          label={t('summary.distance')}
          {...formatDistance(entry.distanceM)}
        />
        <Statistic
          {...statisticProps}
          label={t(
            entry.type === 'trip' ? 'summary.drivingTime' : 'summary.duration',
          )}
          {...formatDuration(entry.durationS)}
        />
        <Statistic
          {...statisticProps}
          label={t('summary.cells')}
          value={formatNumber(entry.cellCount)}
          unit={newCells ? `· ${newCells}` : undefined}
          unitColor="success"
        />
      </View>
      <View style={styles.actions}>
        <Button
          icon="play"
          label={t('actions.replay')}
          onPress={() => navigation.navigate('Replay', { entryId: entry.id })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('actions.share')}
          onPress={() =>
            navigation.navigate('ShareCard', { entryId: entry.id })
          }
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  action: { flex: 1, paddingHorizontal: spacing.xs },
});
