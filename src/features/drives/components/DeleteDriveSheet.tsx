import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useToast } from '../../../shared/hooks/useToast';
import type { Drive } from '../../../shared/types/drive';
import { logError } from '../../../shared/utils/logError';
import { useDriveMutations } from '../hooks/driveQueries';

interface DeleteDriveSheetProps {
  drive: Drive;
  onClose(): void;
  onDeleted?(): void;
}

function selectMessageKey({ needsConfirmation, status, syncState }: Drive) {
  if (needsConfirmation || status !== 'done') {
    return 'unconfirmedMessage';
  }
  return syncState === 'sent' ? 'syncedMessage' : 'message';
}

export function DeleteDriveSheet({
  drive,
  onClose,
  onDeleted,
}: DeleteDriveSheetProps) {
  const { t } = useTranslation('drives');
  const { deleteDrive } = useDriveMutations(drive.id);
  const showToast = useToast();
  const [hasError, setHasError] = useState(false);
  const deleteAction = useAsyncAction(
    () =>
      deleteDrive(() => {
        onClose();
        onDeleted?.();
        showToast(t('deletion.done'));
      }),
    error => {
      logError(`Deleting drive ${drive.id}`, error);
      setHasError(true);
    },
  );

  return (
    <ConfirmationSheet
      isVisible
      title={t('deletion.title')}
      message={t(`deletion.${selectMessageKey(drive)}`)}
      confirmLabel={t('deletion.confirm')}
      isPending={deleteAction.isPending}
      errorMessage={hasError ? t('deletion.error') : null}
      onConfirm={deleteAction.run}
      onClose={onClose}
    />
  );
}
