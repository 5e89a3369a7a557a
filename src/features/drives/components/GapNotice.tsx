import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { DriveStatistics } from '../../../shared/types/driveStatistics';

interface GapNoticeProps {
  statistics: DriveStatistics;
}

/** Two fixes of a standing car can be this far apart. It is shown as 0.1 in both km and mi. */
const MIN_SHOWN_GAP_DISTANCE_M = 100;

export function GapNotice({ statistics }: GapNoticeProps) {
  const { t } = useTranslation('driveDetail');
  const { formatDistance, formatDuration } = useFormatters();
  const { gapDistanceM, gapDurationS } = statistics;

  return (
    gapDurationS > 0 && (
      <Notice
        icon="crosshairs-off"
        color="textSecondary"
        title={t('gap.title', { duration: formatDuration(gapDurationS).text })}
        message={
          gapDistanceM < MIN_SHOWN_GAP_DISTANCE_M
            ? t('gap.haltMessage')
            : t('gap.message', { distance: formatDistance(gapDistanceM).text })
        }
      />
    )
  );
}
