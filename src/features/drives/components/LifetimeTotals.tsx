import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '../../../shared/components/Icon';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Statistic } from '../../../shared/components/Statistic';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useLifetimeTotals } from '../hooks/driveQueries';

/** Below this screen width, the three totals share a row only at a smaller size. */
const MIN_FULL_SIZE_WIDTH = 360;

/** A tap opens the statistics. */
export function LifetimeTotals() {
  const { t } = useTranslation(['drives', 'statistics']);
  const navigation = useAppNavigation();
  const { formatDistance, formatNumber } = useFormatters();
  const { data: totals, isPending } = useLifetimeTotals();
  const size = useSafeAreaFrame().width < MIN_FULL_SIZE_WIDTH ? 28 : 36;

  if (!totals) {
    return (
      isPending && (
        <Skeleton>
          <SkeletonBlock height={59} />
        </Skeleton>
      )
    );
  }
  const { distanceM, driveCount, activeDayCount } = totals;
  const statistics: { label: string; value: string; text?: string }[] = [
    { label: t('totals.distance'), ...formatDistance(distanceM) },
    {
      label: t('totals.drives', { count: driveCount }),
      value: formatNumber(driveCount),
    },
    {
      label: t('totals.activeDays', { count: activeDayCount }),
      value: formatNumber(activeDayCount),
    },
  ];
  const descriptions = statistics.map(
    ({ label, value, text = value }) => `${label}, ${text}`,
  );

  return (
    <Touchable
      aria-label={[t('statistics:title'), ...descriptions].join('. ')}
      onPress={() => navigation.navigate('Statistics')}
      style={styles.row}
    >
      {statistics.map(statistic => (
        <Statistic
          key={statistic.label}
          {...statistic}
          size={size}
          style={styles.total}
        />
      ))}
      <View style={styles.chevron}>
        <Icon name="chevron-right" size={26} color="accent" />
      </View>
    </Touchable>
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
  // It takes no width, because the last number is narrower than its label.
  chevron: { position: 'absolute', top: spacing.sm, right: -spacing.sm },
});
