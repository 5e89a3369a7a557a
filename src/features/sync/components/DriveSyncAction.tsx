import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useAccessAction } from '../../../shared/hooks/useAccessAction';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import {
  useServerAccess,
  useSessionStatus,
} from '../../../shared/hooks/useSession';
import { useToast } from '../../../shared/hooks/useToast';
import { useDriveSync } from '../hooks/syncQueries';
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
  'unconfirmed',
  'skipped',
];

/** The button that leads to the drive's upload, if one is possible. */
export function DriveSyncAction({ driveId, status }: DriveSyncActionProps) {
  const { t } = useTranslation('sync');
  const { retryUpload } = useDriveSync(driveId);
  const showToast = useToast();
  const isOnline = useIsOnline();
  const sessionStatus = useSessionStatus();
  const access = useServerAccess();
  const accessAction = useAccessAction(access);
  const retryAction = useAsyncAction(async () => {
    if ((await retryUpload()) === 'pending') {
      showToast(t('stillPending'), 'info');
    }
  });

  if (!SENDABLE_STATUSES.includes(status)) {
    return null;
  }
  if (access === 'deviceOnly') {
    // A driver who chose this mode is asked to sign in only after trying to send.
    const canOptIn = sessionStatus === 'ready' || sessionStatus === 'expired';
    return canOptIn && <SendDriveButton driveId={driveId} />;
  }
  if (accessAction) {
    return <Button isCompact variant="secondary" {...accessAction} />;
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
