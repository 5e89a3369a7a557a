import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listLatestMonths } from '../../../domain/periods/calendarPeriods';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import type { PeriodStatistics } from '../../../shared/types/periodStatistics';
import { ACTIVE_DAY_STYLES } from '../utils/dayStyles';
import { DayCalendar } from './DayCalendar';
import { SectionCard } from './SectionCard';
import { YearCalendar } from './YearCalendar';

interface CalendarSectionProps {
  statistics: PeriodStatistics;
  onSelectMonth(firstDay: string): void;
}

function DistanceLegend() {
  const { t } = useTranslation('statistics');
  return (
    <View
      accessible
      aria-label={t('calendar.legend.description')}
      style={styles.legend}
    >
      <Text variant="small" color="textMuted">
        {t('calendar.legend.min')}
      </Text>
      {ACTIVE_DAY_STYLES.map((dayStyle, index) => (
        <HexBadge key={index} size={17} color="accent" paint={dayStyle.paint} />
      ))}
      <Text variant="small" color="textMuted">
        {t('calendar.legend.max')}
      </Text>
    </View>
  );
}

export function CalendarSection({
  statistics: { period, distancesByDay },
  onSelectMonth,
}: CalendarSectionProps) {
  const { t } = useTranslation('statistics');
  const months = listLatestMonths(period);
  const isCropped = months[0]!.firstDay > period.firstDay;

  return (
    <SectionCard
      title={t('calendar.title')}
      detail={isCropped ? t('calendar.latestMonths') : undefined}
    >
      <View style={styles.calendar}>
        {period.unit === 'week' || period.unit === 'month' ? (
          <DayCalendar range={period} distancesByDay={distancesByDay} />
        ) : (
          <YearCalendar
            months={months}
            distancesByDay={distancesByDay}
            onSelectMonth={onSelectMonth}
          />
        )}
      </View>
      <DistanceLegend />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.sm, marginVertical: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
