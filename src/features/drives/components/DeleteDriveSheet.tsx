import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDrive } from '../../../database/driveRepository';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import type { Drive } from '../../../shared/types/drive';
import { logError } from '../../../shared/utils/logError';
import { invalidateLocalQueries } from '../../../shared/utils/queryClient';

interface DeleteDriveSheetProps {
  drive: Drive;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteDriveSheet({
  drive,
  onClose,
  onDeleted,
}: DeleteDriveSheetProps) {
  const { t } = useTranslation('drives');
  const { database, queryClient } = useServices();
  const showToast = useToast();
  const [hasError, setHasError] = useState(false);
  const deleteAction = useAsyncAction(
    async () => {
      await deleteDrive(database, drive.id);
      onClose();
      onDeleted?.();
      showToast(t('deletion.done'));
      await invalidateLocalQueries(queryClient);
    },
    error => {
      logError(`Deleting drive ${drive.id}`, error);
      setHasError(true);
    },
  );

  return (
    <ConfirmationSheet
      isVisible
      title={t('deletion.title')}
      message={t(
        drive.needsConfirmation
          ? 'deletion.unconfirmedMessage'
          : 'deletion.message',
      )}
      confirmLabel={t('deletion.confirm')}
      isPending={deleteAction.isPending}
      errorMessage={hasError ? t('deletion.error') : null}
      onConfirm={deleteAction.run}
      onClose={onClose}
    />
  );
}
