import { StyleSheet, View } from 'react-native';
import { listCalendarPeriods } from '../../../domain/periods/calendarPeriods';
import { computeBarHeight } from '../../../domain/periods/chartBars';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { MapInsets } from '../../../shared/types/map';
import type { PeriodStatistics } from '../../../shared/types/periodStatistics';
import {
  formatBarLabel,
  Grid,
  HexColumn,
  MonthHoneycomb,
} from '../../statistics';
import { convertInsetsToBox } from '../utils/cardLayout';
import { convertBoxToStyle, convertToPoints } from '../utils/cardUnits';
import { CardCanvas } from './CardFrame';
import { CardGlow } from './CardGlow';
import { CardText } from './CardText';

interface PeriodCardArtworkProps {
  statistics: PeriodStatistics;
  insetsPx: MapInsets;
}

const MONTH_WIDTHS_PX = { alone: 880, inYear: 206 };
const YEAR_COLUMN_COUNT = 4;
const LABEL_SIZE_PX = 28;
const BAR_WIDTHS_PX = { week: 88, month: 56 };
const MAX_BAR_HEIGHT_PX = 150;

function MonthCalendar({ period, distancesByDay }: PeriodStatistics) {
  return (
    <View style={styles.centered}>
      <MonthHoneycomb
        month={period}
        distancesByDay={distancesByDay}
        width={convertToPoints(MONTH_WIDTHS_PX.alone)}
        renderDayNumber={(dayNumber, color) => (
          <CardText sizePx={44} font="number" color={color}>
            {dayNumber}
          </CardText>
        )}
      />
    </View>
  );
}

function YearCalendar({ period, distancesByDay }: PeriodStatistics) {
  const { formatShortMonth } = useFormatters();
  return (
    <Grid columnCount={YEAR_COLUMN_COUNT} rowGap={convertToPoints(32)}>
      {listCalendarPeriods('month', period).map(month => (
        <View key={month.firstDay} style={styles.centered}>
          <CardText
            sizePx={LABEL_SIZE_PX}
            font="semiBold"
            color="textSecondary"
          >
            {formatShortMonth(month.firstDay)}
          </CardText>
          <MonthHoneycomb
            month={month}
            distancesByDay={distancesByDay}
            width={convertToPoints(MONTH_WIDTHS_PX.inYear)}
          />
        </View>
      ))}
    </Grid>
  );
}

function DistanceChart({ bars }: PeriodStatistics) {
  const formatters = useFormatters();
  return (
    <Grid columnCount={bars.length}>
      {bars.map(bar => (
        <View key={bar.firstDay} style={[styles.centered, styles.bar]}>
          {bar.unit === 'week' && bar.distanceM !== null && (
            <CardText sizePx={38} font="number">
              {formatters.formatDistance(bar.distanceM).value}
            </CardText>
          )}
          <HexColumn
            width={convertToPoints(
              bar.unit === 'week' ? BAR_WIDTHS_PX.week : BAR_WIDTHS_PX.month,
            )}
            height={computeBarHeight(
              bar,
              bars,
              convertToPoints(MAX_BAR_HEIGHT_PX),
            )}
          />
          <CardText
            sizePx={LABEL_SIZE_PX}
            font="semiBold"
            color="textSecondary"
          >
            {formatBarLabel(bar, formatters)}
          </CardText>
        </View>
      ))}
    </Grid>
  );
}

/** The active days of a month or a year, above its distance chart. */
export function PeriodCardArtwork({
  statistics,
  insetsPx,
}: PeriodCardArtworkProps) {
  const Calendar =
    statistics.period.unit === 'year' ? YearCalendar : MonthCalendar;
  return (
    <>
      <CardCanvas>
        <CardGlow insetsPx={insetsPx} />
      </CardCanvas>
      <View
        aria-hidden
        style={[
          styles.artwork,
          convertBoxToStyle(convertInsetsToBox(insetsPx)),
        ]}
      >
        <Calendar {...statistics} />
        <DistanceChart {...statistics} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { justifyContent: 'space-around' },
  centered: { alignItems: 'center', gap: convertToPoints(10) },
  bar: { flexGrow: 1, justifyContent: 'flex-end' },
});
