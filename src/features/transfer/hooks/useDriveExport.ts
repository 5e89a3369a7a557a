import { useTranslation } from 'react-i18next';
import { getDrive } from '../../../database/driveQueries';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { logError } from '../../../shared/utils/logError';
import { exportDrives } from '../services/exportDrives';
import { formatLocalStartTime } from '../utils/formatGpx';

/** Shares one drive as a GPX file that is named after its start time. */
export function useDriveExport(driveId: string) {
  const { t } = useTranslation('transfer');
  const services = useServices();
  const showToast = useToast();

  return useAsyncAction(
    async () => {
      const drive = await getDrive(services.database, driveId);
      if (!drive) {
        throw new Error(`No drive has the ID ${driveId}`);
      }
      const startTime = formatLocalStartTime(drive)
        .replace(' ', '-')
        .replace(':', '');
      await exportDrives(services, [driveId], {
        fileName: `hexmile-${startTime}.gpx`,
      });
    },
    error => {
      logError(`Exporting drive ${driveId}`, error);
      showToast(t('driveExportFailed'), 'error');
    },
  );
}
