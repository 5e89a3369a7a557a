import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { includesDay } from '../../../domain/periods/calendarPeriods';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useServices } from '../../../shared/hooks/useServices';
import type {
  DriveTotals,
  PeriodStatistics,
} from '../../../shared/types/periodStatistics';
import { getToday } from '../../../shared/utils/localDay';
import { formatPeriodTitle, formatTotal } from '../../statistics';
import { BLOCK_HEIGHTS_PX, computeArtworkInsetsPx } from '../utils/cardLayout';
import { computeTitleLayout } from '../utils/titleLayout';
import { CardDivider } from './CardDivider';
import { CardFrame } from './CardFrame';
import { CardHeader } from './CardHeader';
import { CardStatisticGrid } from './CardStatisticGrid';
import { CardTotals } from './CardTotals';
import { PeriodCardArtwork } from './PeriodCardArtwork';

interface PeriodCardProps {
  /** Of a month or a year. */
  statistics: PeriodStatistics;
}

const FOOTER_HEIGHT_PX =
  BLOCK_HEIGHTS_PX.detailedTotals +
  BLOCK_HEIGHTS_PX.divider +
  BLOCK_HEIGHTS_PX.statisticRow;

export const PeriodCard = memo(function PeriodCardView({
  statistics,
}: PeriodCardProps) {
  const { t } = useTranslation(['sharing', 'statistics']);
  const formatters = useFormatters();
  const { period, totals, records, towns } = statistics;
  const unit = period.unit === 'year' ? 'year' : 'month';
  const state = includesDay(period, getToday(useServices().clock))
    ? 'unfinished'
    : 'finished';
  const title = formatPeriodTitle(period, formatters);
  const titleLayout = computeTitleLayout(title);
  const longestDistanceM =
    records.find(record => record.field === 'distanceM')?.value ?? 0;
  const describeTotal = (field: keyof DriveTotals) => ({
    label: t(`statistics:totals.${field}`),
    ...formatTotal(field, totals[field], formatters),
  });

  return (
    <CardFrame
      artwork={
        <PeriodCardArtwork
          statistics={statistics}
          insetsPx={computeArtworkInsetsPx(
            titleLayout.heightPx,
            FOOTER_HEIGHT_PX,
          )}
        />
      }
      header={
        <CardHeader
          date={t(`period.${state}.${unit}`)}
          title={title}
          subtitle={null}
          titleLayout={titleLayout}
        />
      }
      footer={
        <>
          <CardTotals
            variant="detailed"
            statistics={(['distanceM', 'durationS', 'driveCount'] as const).map(
              describeTotal,
            )}
          />
          <CardDivider />
          <CardStatisticGrid
            statistics={[
              describeTotal('activeDayCount'),
              describeTotal('newCellCount'),
              {
                label: t('card.towns', { count: towns.length }),
                value: formatters.formatNumber(towns.length),
              },
              {
                label: t('card.longest'),
                ...formatters.formatDistance(longestDistanceM),
              },
            ]}
          />
        </>
      }
    />
  );
});
