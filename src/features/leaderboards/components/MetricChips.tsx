import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  LEADERBOARD_METRICS,
  type LeaderboardMetric,
} from '../../../../common/api';
import { Chip } from '../../../shared/components/Chip';
import { sizes, spacing } from '../../../shared/constants/theme';

interface MetricChipsProps {
  value: LeaderboardMetric;
  onChange(metric: LeaderboardMetric): void;
}

export function MetricChips({ value, onChange }: MetricChipsProps) {
  const { t } = useTranslation('leaderboards');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('metric')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {LEADERBOARD_METRICS.map(metric => (
        <Chip
          key={metric}
          isCompact
          label={t(`metrics.${metric}`)}
          isSelected={metric === value}
          onPress={() => onChange(metric)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
  },
  chip: { flexGrow: 1, flexShrink: 0 },
});
