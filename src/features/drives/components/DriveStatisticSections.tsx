import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton, SkeletonBlock } from '../../../shared/components/Skeleton';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type {
  DriveEventType,
  DriveStatistics,
  ElevationPoint,
} from '../../../shared/types/driveStatistics';
import { buildStatisticItems } from '../utils/statisticItems';
import { ElevationChart } from './ElevationChart';
import { CHART_HEIGHT } from './ElevationPlot';
import { StatisticSection } from './StatisticSection';

interface DriveStatisticSectionsProps {
  statistics: DriveStatistics;
  /** Undefined while the route is loading. */
  elevationProfile: ElevationPoint[] | undefined;
  onSelectPoint(point: ElevationPoint): void;
  onShowEvents(eventType: DriveEventType): void;
  /** Follows the elevation chart, which stays near the map that it controls. */
  children?: ReactNode;
}

export function DriveStatisticSections({
  statistics,
  elevationProfile,
  onSelectPoint,
  onShowEvents,
  children,
}: DriveStatisticSectionsProps) {
  const { t } = useTranslation('driveDetail');
  const items = buildStatisticItems(statistics, useFormatters());
  const hasAltitude = statistics.maxAltM !== null;
  const hasOnlySpeedBrakes =
    statistics.laneChanges === null && statistics.brakes !== null;

  return (
    <>
      <StatisticSection
        sectionName="elevation"
        items={items.elevation}
        footnote={hasAltitude ? undefined : t('noAltitude')}
        onShowEvents={onShowEvents}
      >
        {hasAltitude && !elevationProfile && (
          <Skeleton>
            <SkeletonBlock height={CHART_HEIGHT} />
          </Skeleton>
        )}
        {elevationProfile && elevationProfile.length > 1 && (
          <ElevationChart
            profile={elevationProfile}
            totalDistanceM={statistics.distanceM}
            onSelectPoint={onSelectPoint}
          />
        )}
      </StatisticSection>
      {children}
      <StatisticSection
        sectionName="pace"
        items={items.pace}
        footnote={statistics.stops === null ? t('fewPoints') : undefined}
        onShowEvents={onShowEvents}
      />
      <StatisticSection
        sectionName="handling"
        items={items.handling}
        footnote={hasOnlySpeedBrakes ? t('noMotion') : undefined}
        onShowEvents={onShowEvents}
      />
    </>
  );
}
