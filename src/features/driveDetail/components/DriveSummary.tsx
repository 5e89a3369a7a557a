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

/** From this many cells, the three numbers fit on one row only in a smaller size. */
const LONG_DRIVE_CELL_COUNT = 1000;

/** The headline numbers and the main actions of a finished drive. */
export function DriveSummary({ drive }: DriveSummaryProps) {
  const { t } = useTranslation(['driveDetail', 'common']);
  const navigation = useAppNavigation();
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const statisticProps = {
    size: drive.cellCount < LONG_DRIVE_CELL_COUNT ? 36 : 28,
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
  action: { flex: 1 },
});
