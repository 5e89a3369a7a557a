import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { logError } from '../../../shared/utils/logError';

interface ResetDatabaseSheetProps {
  onClose(): void;
  onReset?(): void;
}

export function ResetDatabaseSheet({
  onClose,
  onReset,
}: ResetDatabaseSheetProps) {
  const { t } = useTranslation('recording');
  const { resetDatabase } = useServices();
  const [hasError, setHasError] = useState(false);
  const resetAction = useAsyncAction(
    async () => {
      await resetDatabase();
      onClose();
      onReset?.();
    },
    error => {
      logError('Resetting the database', error);
      setHasError(true);
    },
  );

  return (
    <ConfirmationSheet
      isVisible
      title={t('reset.title')}
      message={t('reset.message')}
      confirmLabel={t('reset.confirm')}
      isPending={resetAction.isPending}
      errorMessage={hasError ? t('reset.error') : null}
      onConfirm={resetAction.run}
      onClose={onClose}
    />
  );
}
