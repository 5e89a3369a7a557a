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
          message={t('gap.message', {
            distance: formatDistance(drive.gapDistanceM).text,
          })}
        />
      )}
    </>
  );
}
