import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useAccessAction } from '../../../shared/hooks/useAccessAction';
import { useInlineApiAction } from '../../../shared/hooks/useApiAction';
import { useSessionStatus } from '../../../shared/hooks/useSession';
import { useDriveSync } from '../hooks/syncQueries';

interface DeviceOnlyOptInSheetProps {
  driveId: string;
  onClose(): void;
}

/** Confirms the upload of one drive, or asks for a sign-in if the session has expired. */
export function DeviceOnlyOptInSheet({
  driveId,
  onClose,
}: DeviceOnlyOptInSheetProps) {
  const { t } = useTranslation('sync');
  const { sendDrive } = useDriveSync(driveId);
  const signInAction = useAccessAction(useSessionStatus());
  const sendAction = useInlineApiAction(async () => {
    await sendDrive();
    onClose();
  });
  const sheetProps = { isVisible: true, isDestructive: false, onClose };

  return signInAction ? (
    <ConfirmationSheet
      {...sheetProps}
      title={t('optIn.expiredTitle')}
      message={t('optIn.expiredMessage')}
      confirmLabel={signInAction.label}
      onConfirm={() => {
        onClose();
        signInAction.onPress();
      }}
    />
  ) : (
    <ConfirmationSheet
      {...sheetProps}
      title={t('optIn.title')}
      message={t('optIn.message')}
      confirmLabel={t('optIn.confirm')}
      isPending={sendAction.isPending}
      errorMessage={sendAction.errorMessage}
      onConfirm={sendAction.run}
    />
  );
}
