import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { ReadErrorState } from '../../../shared/components/ReadErrorState';
import { Screen } from '../../../shared/components/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { sizes, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { DayRange } from '../../../shared/types/history';
import {
  PERIOD_UNITS,
  type PeriodStatistics,
  type PeriodUnit,
} from '../../../shared/types/periodStatistics';
import { usePeriodStatistics } from '../hooks/statisticsQueries';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import { CalendarSection } from './CalendarSection';
import { PeriodStepper } from './PeriodStepper';
import { PeriodSummary } from './PeriodSummary';
import { RecordSection } from './RecordSection';
import { StatisticsSkeleton } from './StatisticsSkeleton';
import { TownSection } from './TownSection';

interface PeriodBrowserProps {
  /** From the first counted drive to the last. */
  drivenRange: DayRange;
}

/** The statistics screen of a driver who has at least one counted drive. */
export function PeriodBrowser({ drivenRange }: PeriodBrowserProps) {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  const { period, comparisonRange, selectPeriod, selectPrevious, selectNext } =
    usePeriodSelection(drivenRange);
  const query = usePeriodStatistics(period, comparisonRange);

  function showPeriod(unit: PeriodUnit, day?: string) {
    selectPeriod(unit, day);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function renderShareButton() {
    const { unit } = period;
    if (unit === 'week' || !query.data?.totals.driveCount) {
      return undefined;
    }
    return (
      <IconButton
        icon="export-variant"
        accessibilityLabel={t(`share.${unit}`)}
        onPress={() =>
          unit === 'allTime'
            ? navigation.navigate('ShareMap')
            : navigation.navigate('SharePeriod', {
                period: { ...period, unit },
              })
        }
      />
    );
  }

  function renderSections(statistics: PeriodStatistics | undefined) {
    if (!statistics) {
      return <StatisticsSkeleton />;
    }
    return (
      <>
        <PeriodSummary statistics={statistics} />
        <CalendarSection
          statistics={statistics}
          onSelectMonth={day => showPeriod('month', day)}
        />
        {statistics.records.length > 0 && (
          <RecordSection records={statistics.records} />
        )}
        {statistics.towns.length > 0 && <TownSection statistics={statistics} />}
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      action={renderShareButton()}
      isScrollable={false}
    >
      <View style={styles.controls}>
        <SegmentedControl
          accessibilityLabel={t('period.label')}
          options={PERIOD_UNITS.map(value => ({
            value,
            label: t(`period.${value}`),
          }))}
          value={period.unit}
          onChange={showPeriod}
        />
        <PeriodStepper
          period={period}
          onPrevious={selectPrevious}
          onNext={selectNext}
        />
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {query.isError ? (
          <ReadErrorState onRetry={query.refetch} />
        ) : (
          renderSections(query.data)
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
