import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import {
  getLeadingSide,
  SIDE_COLORS,
  type ComparisonSide,
} from '../../../shared/game/comparison';
import { ComparisonBar } from '../../../shared/game/ComparisonBar';
import { formatScore } from '../../../shared/game/scores';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { StatisticComparison } from '../utils/compareStatistics';

interface StatisticComparisonRowProps {
  statistic: StatisticComparison;
  friendName: string;
}

const NUMBER_SIZE = 23;

export function StatisticComparisonRow({
  statistic: { name, dimension, values },
  friendName,
}: StatisticComparisonRowProps) {
  const { t } = useTranslation(['friends', 'leaderboards']);
  const formatters = useFormatters();
  const label = t(`headToHead.statistics.${name}`);
  const own = formatScore(formatters, dimension, values.own);
  const rival = formatScore(formatters, dimension, values.rival);
  const getColor = (side: ComparisonSide) =>
    side === getLeadingSide(values) ? SIDE_COLORS[side] : 'textPrimary';

  return (
    <View
      accessible
      aria-label={`${label}, ${t('leaderboards:you')} ${own.text}, ${friendName} ${rival.text}`}
      style={styles.row}
    >
      <View style={styles.values}>
        <NumberText
          {...own}
          size={NUMBER_SIZE}
          color={getColor('own')}
          style={styles.value}
        />
        <Text
          variant="label"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
        <NumberText
          {...rival}
          size={NUMBER_SIZE}
          color={getColor('rival')}
          style={[styles.value, styles.rivalValue]}
        />
      </View>
      <ComparisonBar values={values} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  values: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: '30%', flexShrink: 0 },
  rivalValue: { textAlign: 'right' },
  label: { flex: 1 },
});
