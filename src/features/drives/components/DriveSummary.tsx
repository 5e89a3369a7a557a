import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Drive } from '../../../shared/types/drive';

interface DriveSummaryProps {
  drive: Drive;
}

/** All three numbers grow with the cell count, and must fit on one row of a small phone. */
function selectNumberSize(cellCount: number): number {
  if (cellCount < 100) {
    return 36;
  }
  return cellCount < 1000 ? 32 : 28;
}

/** The headline numbers and the main actions of a finished drive. */
export function DriveSummary({ drive }: DriveSummaryProps) {
  const { t } = useTranslation(['driveDetail', 'common']);
  const navigation = useAppNavigation();
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const statisticProps = {
    size: selectNumberSize(drive.cellCount),
    style: styles.statistic,
  };

  return (
    <>
      <View style={styles.statistics}>
        <Statistic
          {...statisticProps}
          label={t('summary.distance')}
          {...formatDistance(drive.distanceM)}
        />
        <Statistic
          {...statisticProps}
          label={t('summary.duration')}
          {...formatDuration(drive.durationS)}
        />
        <Statistic
          {...statisticProps}
          label={t('summary.cells')}
          value={formatNumber(drive.cellCount)}
          unit={
            drive.newCellCount > 0
              ? t('common:newCellCount', { count: drive.newCellCount })
              : undefined
          }
          unitColor="success"
        />
      </View>
      <View style={styles.actions}>
        <Button
          icon="play"
          label={t('actions.replay')}
          onPress={() => navigation.navigate('Replay', { driveId: drive.id })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('actions.share')}
          onPress={() =>
            navigation.navigate('ShareCard', { driveId: drive.id })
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
