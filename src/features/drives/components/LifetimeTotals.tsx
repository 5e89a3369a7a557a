import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Statistic } from '../../../shared/components/Statistic';
import { spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useLifetimeTotals } from '../hooks/driveQueries';

export function LifetimeTotals() {
  const { t } = useTranslation('drives');
  const { formatDistance, formatNumber } = useFormatters();
  const { data: totals, isPending } = useLifetimeTotals();

  if (!totals) {
    return (
      isPending && (
        <Skeleton>
          <SkeletonBlock height={59} />
        </Skeleton>
      )
    );
  }
  return (
    <View style={styles.row}>
      <Statistic
        label={t('totals.distance')}
        {...formatDistance(totals.distanceM)}
        style={styles.total}
      />
      <Statistic
        label={t('totals.drives', { count: totals.driveCount })}
        value={formatNumber(totals.driveCount)}
        style={styles.total}
      />
      <Statistic
        label={t('totals.activeDays', { count: totals.activeDayCount })}
        value={formatNumber(totals.activeDayCount)}
        style={styles.total}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  total: { flexGrow: 1 },
});
