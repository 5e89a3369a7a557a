import { useTranslation } from 'react-i18next';
import {
  MIN_DRIVE_DISTANCE_M,
  MIN_DRIVE_DURATION_S,
} from '../../../domain/detection/thresholds';
import {
  SKIP_REASONS,
  type ImportResult,
  type SkipReason,
} from '../../../domain/gpx/transferTypes';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { NumberText } from '../../../shared/components/NumberText';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { ResultSection } from './ResultSection';

interface SkippedItemsCardProps {
  result: ImportResult;
}

const ICONS: Record<SkipReason, IconName> = {
  duplicate: 'content-copy',
  overlap: 'set-center',
  notDriving: 'walk',
  untimed: 'clock-remove-outline',
  sparse: 'dots-horizontal',
  tooShort: 'ruler',
  inaccurate: 'crosshairs-question',
  implausibleDate: 'calendar-alert',
};

export function hasSkippedItems(result: ImportResult): boolean {
  return (
    Object.keys(result.skipCounts).length > 0 ||
    result.invalidPoints.length > 0 ||
    result.gapDistanceM >= MIN_DRIVE_DISTANCE_M
  );
}

export function SkippedItemsCard({
  result: { skipCounts, gapDistanceM, invalidPoints },
}: SkippedItemsCardProps) {
  const { t } = useTranslation('transfer');
  const { formatDistance, formatDuration, formatNumber } = useFormatters();
  const limits = {
    minDistance: formatDistance(MIN_DRIVE_DISTANCE_M).text,
    minDuration: formatDuration(MIN_DRIVE_DURATION_S).text,
  };
  const { value, unit } = formatDistance(gapDistanceM);

  return (
    <ResultSection title={t('skipped.title')}>
      {SKIP_REASONS.filter(reason => skipCounts[reason]).map(reason => (
        <ListRow
          key={reason}
          icon={ICONS[reason]}
          title={t(`skipped.${reason}.title`)}
          subtitle={t(`skipped.${reason}.message`, limits)}
          trailing={<NumberText value={formatNumber(skipCounts[reason]!)} />}
        />
      ))}
      {gapDistanceM >= MIN_DRIVE_DISTANCE_M && (
        <ListRow
          icon="signal-off"
          title={t('skipped.gaps.title')}
          subtitle={t('skipped.gaps.message')}
          trailing={<NumberText value={value} unit={unit} />}
        />
      )}
      {invalidPoints.map(({ fileName, pointCount, firstLineNumber }, index) => (
        <ListRow
          key={index}
          icon="map-marker-question-outline"
          title={t('skipped.invalidPoints.title')}
          subtitle={t('skipped.invalidPoints.message', {
            fileName,
            lineNumber: firstLineNumber,
          })}
          trailing={<NumberText value={formatNumber(pointCount)} />}
        />
      ))}
    </ResultSection>
  );
}
