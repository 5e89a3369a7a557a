import { StyleSheet, View } from 'react-native';
import type { LeaderboardMetric } from '../../../../common/api';
import type { Period } from '../../../../common/seasons';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { MetricChips } from './MetricChips';
import { PeriodPicker } from './PeriodPicker';

export interface BoardSelection {
  metric: LeaderboardMetric;
  period: Period;
}

interface BoardFiltersProps {
  /** Names the drivers who are ranked. */
  title: string;
  value: BoardSelection;
  onChange(selection: BoardSelection): void;
}

export const DEFAULT_BOARD_SELECTION: BoardSelection = {
  metric: 'area',
  period: 'season',
};

export function BoardFilters({ title, value, onChange }: BoardFiltersProps) {
  return (
    <>
      <MetricChips
        value={value.metric}
        onChange={metric => onChange({ ...value, metric })}
      />
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <PeriodPicker
          value={value.period}
          onChange={period => onChange({ ...value, period })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
});
