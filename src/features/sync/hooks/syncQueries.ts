import { getDrive } from '../../../database/driveQueries';
import { useServices } from '../../../shared/hooks/useServices';

export function useDriveSync(driveId: string) {
  const { database, syncQueue } = useServices();
  return {
    sendDrive: () => syncQueue.sendDrive(driveId),
    /** Resolves to the drive's state after the attempt. */
    async retryUpload() {
      await syncQueue.retryPendingDrives();
      return (await getDrive(database, driveId))?.syncState;
    },
  };
}
