import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPeriodDays } from '../../../../common/seasons';
import type { PeriodTotal } from '../../../database/totalsRepository';
import { splitRuns } from '../../../domain/statistics/splitRuns';
import { RadioRow } from '../../../shared/components/RadioRow';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { LabeledDayRange } from '../../../shared/types/history';
import { getYear } from '../../../shared/utils/localDay';
import { useMonthTotals } from '../hooks/historyQueries';

interface MonthOptionsProps {
  value: LabeledDayRange | undefined;
  onChange(dayRange: LabeledDayRange | undefined): void;
}

function MonthTile({
  total,
  value,
  onChange,
}: MonthOptionsProps & { total: PeriodTotal }) {
  const { formatDistance, formatMonthTitle, formatShortMonth } =
    useFormatters();
  const { firstDay, lastDay } = getPeriodDays('month', `${total.period}-01`);
  const label = formatMonthTitle(total.period);
  const distance = formatDistance(total.distanceM).text;
  const isSelected = value?.firstDay === firstDay && value.lastDay === lastDay;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-label={`${label}, ${distance}`}
        aria-checked={isSelected}
        onPress={() => onChange({ firstDay, lastDay, label })}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Text
          variant="row"
          color={isSelected ? 'accent' : 'textPrimary'}
          {...textProps}
        >
          {formatShortMonth(total.period)}
        </Text>
        <Text variant="small" color="textSecondary" {...textProps}>
          {distance}
        </Text>
      </Touchable>
    </View>
  );
}

/** The months that have drives, under their years, latest year first. */
export function MonthOptions(props: MonthOptionsProps) {
  const { t } = useTranslation('search');
  const { data: totals, isError, refetch } = useMonthTotals();

  if (isError) {
    return <ReadErrorState isCompact onRetry={refetch} />;
  }
  if (!totals) {
    return (
      <Skeleton>
        <SkeletonBlock height={240} />
      </Skeleton>
    );
  }
  const years = splitRuns(
    totals,
    (previous, next) => getYear(previous.period) !== getYear(next.period),
  );
  return (
    <View role="radiogroup" aria-label={t('month.title')}>
      <RadioRow
        icon="calendar-blank-outline"
        title={t('month.any')}
        isSelected={!props.value}
        onPress={() => props.onChange(undefined)}
      />
      {years.reverse().map(months => (
        <View key={months[0]!.period}>
          <SectionHeading title={getYear(months[0]!.period)} />
          <View style={styles.grid}>
            {months.map(total => (
              <MonthTile key={total.period} total={total} {...props} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: {
    backgroundColor: colors.surfaceAccent,
    borderColor: colors.accent,
  },
});
