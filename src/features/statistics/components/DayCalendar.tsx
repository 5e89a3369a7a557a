import { StyleSheet, View } from 'react-native';
import {
  DAYS_PER_WEEK,
  getCalendarPeriod,
  layOutCalendar,
} from '../../../domain/periods/calendarPeriods';
import { HexBadge } from '../../../shared/components/HexBadge';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import type { DayRange } from '../../../shared/types/history';
import type { DistancesByDay } from '../../../shared/types/periodStatistics';
import { getToday } from '../../../shared/utils/localDay';
import { useDriveListLink } from '../hooks/useDriveListLink';
import { createDayStyleSelector, type DayStyle } from '../utils/dayStyles';
import { getDayOfMonth } from '../utils/periodLabels';
import { Grid } from './Grid';

interface DayCalendarProps {
  range: DayRange;
  distancesByDay: DistancesByDay;
}

interface DayButtonProps {
  day: string;
  distanceM: number | null;
  dayStyle: DayStyle;
}

function DayButton({ day, distanceM, dayStyle }: DayButtonProps) {
  const linkProps = useDriveListLink({
    unit: 'day',
    firstDay: day,
    lastDay: day,
    distanceM,
  });
  return (
    <Touchable {...linkProps} style={styles.day}>
      <HexBadge size={sizes.touchTarget} color="accent" paint={dayStyle.paint}>
        <NumberText
          size={16}
          value={String(getDayOfMonth(day))}
          color={dayStyle.textColor}
        />
      </HexBadge>
    </Touchable>
  );
}

/** A week or a month. Tapping an active day lists its drives. */
export function DayCalendar({ range, distancesByDay }: DayCalendarProps) {
  const { formatWeekday } = useFormatters();
  const selectDayStyle = createDayStyleSelector(
    distancesByDay,
    getToday(useServices().clock),
  );
  const days = layOutCalendar(range);
  const weekdays = layOutCalendar(getCalendarPeriod('week', range.firstDay));

  return (
    <View style={styles.calendar}>
      <View aria-hidden>
        <Grid columnCount={DAYS_PER_WEEK}>
          {weekdays.map(({ day }) => (
            <Text
              key={day}
              variant="small"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {formatWeekday(day)}
            </Text>
          ))}
        </Grid>
      </View>
      <Grid columnCount={DAYS_PER_WEEK} rowGap={2}>
        {[
          ...Array.from({ length: days[0]!.columnIndex }, () => null),
          ...days.map(({ day }) => (
            <DayButton
              key={day}
              day={day}
              distanceM={distancesByDay.get(day) ?? null}
              dayStyle={selectDayStyle(day)}
            />
          )),
        ]}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm },
  day: { alignItems: 'center' },
});
