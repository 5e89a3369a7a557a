import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import {
  useFormatters,
  type Formatters,
} from '../../../shared/hooks/useFormatters';
import type {
  DriveTotals,
  PeriodStatistics,
} from '../../../shared/types/periodStatistics';
import { formatTotal } from '../utils/formatTotal';

interface TotalFigureProps {
  field: keyof DriveTotals;
  statistics: PeriodStatistics;
  size: number;
}

// Driving less is no failure, so a decrease is neutral and not red.
const CHANGE_ICONS = {
  more: { name: 'arrow-up-bold', color: 'success' },
  less: { name: 'arrow-down-bold', color: 'textSecondary' },
  same: { name: 'equal', color: 'textSecondary' },
} as const;

/** A difference that is displayed as zero counts as no change. */
function describeChange(
  field: keyof DriveTotals,
  difference: number,
  formatters: Formatters,
) {
  const amount = formatTotal(field, Math.abs(difference), formatters).text;
  const direction = difference > 0 ? 'more' : 'less';
  return {
    amount,
    direction: /[1-9]/.test(amount) ? direction : 'same',
  } as const;
}

/** One total of a period, and its change since the period before. */
export function TotalFigure({
  field,
  statistics: { totals, comparison },
  size,
}: TotalFigureProps) {
  const { t } = useTranslation('statistics');
  const formatters = useFormatters();
  const label = t(`totals.${field}`);
  const total = formatTotal(field, totals[field], formatters);
  const change =
    comparison &&
    describeChange(field, totals[field] - comparison.totals[field], formatters);
  const changeText =
    change && t(`change.${change.direction}`, { amount: change.amount });

  return (
    <View
      accessible
      aria-label={[label, total.text, changeText].filter(Boolean).join(', ')}
    >
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <View style={styles.figures}>
        <NumberText {...total} size={size} />
        {change && (
          <View style={styles.change}>
            <Icon {...CHANGE_ICONS[change.direction]} size={14} />
            <Text
              variant="captionStrong"
              color={CHANGE_ICONS[change.direction].color}
              maxFontSizeMultiplier={1.4}
            >
              {change.direction === 'same' ? changeText : change.amount}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
