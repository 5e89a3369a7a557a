import { StyleSheet, View } from 'react-native';
import type { PeriodTotal } from '../../../database/totalsRepository';
import { Text } from '../../../shared/components/Text';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { TotalCaption } from './TotalCaption';

interface MonthHeaderProps {
  /** YYYY-MM */
  month: string;
  /** Undefined if the month has no counted drive. */
  total: PeriodTotal | undefined;
}

export function MonthHeader({ month, total }: MonthHeaderProps) {
  const { formatMonthTitle } = useFormatters();
  return (
    <View testID="month-header" style={styles.header}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
        {formatMonthTitle(month)}
      </Text>
      {total && <TotalCaption total={total} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: sizes.screenMargin + spacing.xs,
  },
});
