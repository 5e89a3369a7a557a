import { useTranslation } from 'react-i18next';
import { getDrive } from '../../../database/driveQueries';
import { Button } from '../../../shared/components/Button';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { useAccessAction } from '../../account/hooks/useAccessAction';
import {
  useServerAccess,
  useSessionStatus,
} from '../../account/hooks/useSession';
import type { SyncStatus } from '../utils/getSyncStatus';
import { SendDriveButton } from './SendDriveButton';

interface DriveSyncActionProps {
  driveId: string;
  status: SyncStatus;
}

const SENDABLE_STATUSES: SyncStatus[] = [
  'pending',
  'awaitingSignIn',
  'awaitingProfile',
  'rejected',
  'skipped',
];

/** The button that leads to the drive's upload, if one is possible. */
export function DriveSyncAction({ driveId, status }: DriveSyncActionProps) {
  const { t } = useTranslation('sync');
  const { database, syncQueue } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const sessionStatus = useSessionStatus();
  const access = useServerAccess();
  const accessAction = useAccessAction(access);
  const retryAction = useAsyncAction(async () => {
    await syncQueue.retryPendingDrives();
    const drive = await getDrive(database, driveId);
    if (drive?.syncState === 'pending') {
      showToast(t('stillPending'), 'info');
    }
  });

  if (!SENDABLE_STATUSES.includes(status)) {
    return null;
  }
  if (sessionStatus !== 'ready') {
    // A driver who chose device-only mode is not asked to sign in.
    return (
      access !== 'deviceOnly' &&
      accessAction && <Button isCompact variant="secondary" {...accessAction} />
    );
  }
  if (status === 'pending') {
    return (
      isOnline && (
        <Button
          isCompact
          variant="secondary"
          label={t('syncNow')}
          isLoading={retryAction.isPending}
          onPress={retryAction.run}
        />
      )
    );
  }
  return <SendDriveButton driveId={driveId} />;
}
