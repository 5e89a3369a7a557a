import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../constants/theme';
import {
  SIDE_COLORS,
  type ComparisonSide,
  type ComparisonValues,
} from './comparison';

interface ComparisonBarProps {
  values: ComparisonValues;
}

const SIDES: ComparisonSide[] = ['own', 'rival'];
const BAR_HEIGHT = 6;
const TRAILING_OPACITY = 0.35;

/** A bar divided in the ratio of `values`. The trailing side is dimmed. */
export function ComparisonBar({ values }: ComparisonBarProps) {
  const total = values.own + values.rival;

  return (
    <View style={styles.bar}>
      {SIDES.map(side => (
        <View
          key={side}
          style={[
            styles.segment,
            total > 0 && {
              flexGrow: (100 * values[side]) / total,
              backgroundColor: applyOpacity(
                colors[SIDE_COLORS[side]],
                values[side] < total / 2 ? TRAILING_OPACITY : 1,
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flexGrow: 1,
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    backgroundColor: colors.border,
    borderRadius: radii.full,
  },
});
