import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { Drive } from '../../../shared/types/drive';
import { DriveConfirmationPrompt } from './DriveConfirmationPrompt';
import { InterruptionNotice } from './InterruptionNotice';

interface DriveNoticesProps {
  drive: Drive;
}

/** Two fixes of a standing car can be this far apart. It is shown as 0.1 in both km and mi. */
const MIN_SHOWN_GAP_DISTANCE_M = 100;

/** Everything that qualifies the numbers of a finished drive. */
export function DriveNotices({ drive }: DriveNoticesProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  const { formatDistance, formatDuration } = useFormatters();

  return (
    <>
      {drive.needsConfirmation && (
        <DriveConfirmationPrompt drive={drive} onDeleted={navigation.goBack} />
      )}
      <InterruptionNotice drive={drive} />
      {drive.estimatedStart && (
        <Notice
          icon="map-marker-path"
          color="textSecondary"
          title={t('estimatedStart.title', {
            distance: formatDistance(drive.estimatedStart.distanceM).text,
          })}
          message={t('estimatedStart.message')}
        />
      )}
      {drive.gapDurationS > 0 && (
        <Notice
          icon="crosshairs-off"
          color="textSecondary"
          title={t('gap.title', {
            duration: formatDuration(drive.gapDurationS).text,
          })}
          message={
            drive.gapDistanceM < MIN_SHOWN_GAP_DISTANCE_M
              ? t('gap.haltMessage')
              : t('gap.message', {
                  distance: formatDistance(drive.gapDistanceM).text,
                })
          }
        />
      )}
    </>
  );
}
