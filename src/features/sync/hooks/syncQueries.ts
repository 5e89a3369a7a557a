import { skipToken, useQuery } from '@tanstack/react-query';
import { getDrive, listPendingDrives } from '../../../database/driveQueries';
import { useServices } from '../../../shared/hooks/useServices';
import { useAccount } from '../../../shared/hooks/useSession';
import { LOCAL_QUERY_KEY } from '../../../shared/utils/queryClient';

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

/** Returns the number of drives that await upload to the signed-in account. */
export function usePendingDriveCount(): number {
  const { database } = useServices();
  const accountId = useAccount()?.id;
  const { data: driveCount = 0 } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'pendingDriveCount', accountId],
    queryFn: accountId
      ? async () => (await listPendingDrives(database, accountId)).length
      : skipToken,
  });
  return driveCount;
}
