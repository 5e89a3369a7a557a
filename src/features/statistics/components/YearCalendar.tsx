import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { includesDay } from '../../../domain/periods/calendarPeriods';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { DayRange } from '../../../shared/types/history';
import type { DistancesByDay } from '../../../shared/types/periodStatistics';
import { Grid } from './Grid';
import { MonthHoneycomb } from './MonthHoneycomb';

interface YearCalendarProps {
  months: readonly DayRange[];
  distancesByDay: DistancesByDay;
  onSelectMonth(firstDay: string): void;
}

const COLUMN_COUNT = 3;
/** From the screen's edge to the grid's. */
const SIDE_INSET = sizes.screenMargin + spacing.sm;

export function YearCalendar({
  months,
  distancesByDay,
  onSelectMonth,
}: YearCalendarProps) {
  const { t } = useTranslation('statistics');
  const { formatMonthAndYear, formatShortMonth } = useFormatters();
  const columnWidth =
    (useSafeAreaFrame().width - 2 * SIDE_INSET) / COLUMN_COUNT;
  const activeDays = [...distancesByDay.keys()];

  return (
    <Grid columnCount={COLUMN_COUNT} rowGap={spacing.md}>
      {months.map(month => (
        <Touchable
          key={month.firstDay}
          aria-label={t('calendar.month', {
            month: formatMonthAndYear(month.firstDay),
            count: activeDays.filter(day => includesDay(month, day)).length,
          })}
          onPress={() => onSelectMonth(month.firstDay)}
          style={styles.month}
        >
          <Text variant="small" color="textSecondary">
            {formatShortMonth(month.firstDay)}
          </Text>
          <MonthHoneycomb
            month={month}
            distancesByDay={distancesByDay}
            width={columnWidth - 2 * spacing.sm}
          />
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
