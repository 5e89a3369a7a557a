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

/** How a finished drive began and ended, and whether it counts. */
export function DriveNotices({ drive }: DriveNoticesProps) {
  const { t } = useTranslation('driveDetail');
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();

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
    </>
  );
}
