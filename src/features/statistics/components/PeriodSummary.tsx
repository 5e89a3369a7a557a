import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { PeriodStatistics } from '../../../shared/types/periodStatistics';
import { getYear } from '../../../shared/utils/localDay';
import { BarChart } from './BarChart';
import { Grid } from './Grid';
import { TotalFigure } from './TotalFigure';

interface PeriodSummaryProps {
  statistics: PeriodStatistics;
}

const GRID_FIELDS = [
  'durationS',
  'driveCount',
  'activeDayCount',
  'newCellCount',
] as const;

/** Says what the changes refer to. */
function ComparisonCaption({
  statistics: { period, comparison },
}: PeriodSummaryProps) {
  const { t } = useTranslation('statistics');
  const { formatDayRange, formatMonth } = useFormatters();
  if (period.unit === 'allTime') {
    return null;
  }
  const range = comparison?.range;
  const extent = range?.maxLocalStartMs === null ? 'whole' : 'partial';
  return (
    <Text variant="caption" color="textSecondary">
      {range
        ? t(`comparison.${extent}.${period.unit}`, {
            days: formatDayRange(range),
            month: formatMonth(range.firstDay),
            year: getYear(range.firstDay),
          })
        : t('comparison.none')}
    </Text>
  );
}

export function PeriodSummary({ statistics }: PeriodSummaryProps) {
  const { t } = useTranslation('statistics');
  return (
    <Card style={styles.card}>
      <View>
        <TotalFigure field="distanceM" statistics={statistics} size={52} />
        <ComparisonCaption statistics={statistics} />
      </View>
      <View style={styles.chart}>
        <BarChart
          bars={statistics.bars}
          hasYearLabels={statistics.period.unit === 'allTime'}
        />
      </View>
      <View style={styles.totals}>
        {statistics.totals.driveCount === 0 ? (
          <Text color="textSecondary" align="center">
            {t('period.empty')}
          </Text>
        ) : (
          <Grid columnCount={2} rowGap={spacing.md}>
            {GRID_FIELDS.map(field => (
              <TotalFigure
                key={field}
                field={field}
                statistics={statistics}
                size={28}
              />
            ))}
          </Grid>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // Seven touch targets need part of the card's padding on a small phone.
  chart: { marginHorizontal: -spacing.sm },
  totals: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
