import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../shared/components/Notice';
import { useServices } from '../../../shared/hooks/useServices';

export function StorageErrorNotice() {
  const { t } = useTranslation('recording');
  const hasStorageError = useStore(
    useServices().recordingStore,
    state => state.hasStorageError,
  );

  return (
    hasStorageError && (
      <Notice
        icon="database-alert"
        color="error"
        title={t('storageError.title')}
        message={t('storageError.message')}
      />
    )
  );
}
