import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  DAYS_PER_WEEK,
  layOutCalendar,
} from '../../../domain/periods/calendarPeriods';
import type { ColorName } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import type { DayRange } from '../../../shared/types/history';
import type { DistancesByDay } from '../../../shared/types/periodStatistics';
import { createHexagonPath } from '../../../shared/utils/hexagonPath';
import { getToday } from '../../../shared/utils/localDay';
import { createDayStyleSelector } from '../utils/dayStyles';
import { getDayOfMonth } from '../utils/periodLabels';

interface MonthHoneycombProps {
  month: DayRange;
  distancesByDay: DistancesByDay;
  width: number;
  renderDayNumber?(dayNumber: number, color: ColorName): ReactNode;
}

// In multiples of the radius at which neighbours would touch.
const ROW_STEP_FACTOR = 1.5;
const DRAWN_RADIUS_FACTOR = 0.88;
const STROKE_WIDTH_FACTOR = 0.05;

/** The days of a month as interlocking hexagons, with one row per week. */
export function MonthHoneycomb({
  month,
  distancesByDay,
  width,
  renderDayNumber,
}: MonthHoneycombProps) {
  const today = getToday(useServices().clock);
  const selectDayStyle = createDayStyleSelector(distancesByDay, today);
  // Every other row is shifted by half a column.
  const columnWidth = width / (DAYS_PER_WEEK + 0.5);
  const radius = columnWidth / Math.sqrt(3);
  const hexagons = layOutCalendar(month).map(
    ({ day, columnIndex, rowIndex }) => ({
      day,
      x: (columnIndex + (rowIndex % 2) / 2 + 0.5) * columnWidth,
      y: (1 + ROW_STEP_FACTOR * rowIndex) * radius,
      dayStyle: selectDayStyle(day),
    }),
  );
  // Days of one style share a path, because each SVG element is a native view.
  const dayStyles = [...new Set(hexagons.map(hexagon => hexagon.dayStyle))];

  return (
    <View>
      <Svg width={width} height={hexagons.at(-1)!.y + radius}>
        {dayStyles.map((dayStyle, index) => (
          <Path
            key={index}
            d={hexagons
              .filter(hexagon => hexagon.dayStyle === dayStyle)
              .map(({ x, y }) =>
                createHexagonPath(x, y, DRAWN_RADIUS_FACTOR * radius),
              )
              .join('')}
            strokeWidth={STROKE_WIDTH_FACTOR * radius}
            strokeLinejoin="round"
            {...dayStyle.paint}
          />
        ))}
      </Svg>
      {renderDayNumber &&
        hexagons.map(({ day, x, y, dayStyle }) => (
          <View
            key={day}
            aria-hidden
            style={[
              styles.dayNumber,
              { left: x - radius, top: y - radius, width: 2 * radius },
            ]}
          >
            {renderDayNumber(getDayOfMonth(day), dayStyle.textColor)}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dayNumber: {
    position: 'absolute',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
