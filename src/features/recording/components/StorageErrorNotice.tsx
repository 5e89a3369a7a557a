import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../shared/components/Notice';
import { useServices } from '../../../shared/hooks/useServices';
import { ResetDatabaseSheet } from './ResetDatabaseSheet';

function CorruptDatabaseNotice() {
  const { t } = useTranslation('recording');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Notice
        icon="database-alert"
        color="error"
        title={t('corruptDatabase.title')}
        message={t('corruptDatabase.partialMessage')}
        action={{
          label: t('corruptDatabase.action'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      {isSheetVisible && (
        <ResetDatabaseSheet onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

export function StorageErrorNotice() {
  const { t } = useTranslation('recording');
  const { recordingStore } = useServices();
  const hasStorageError = useStore(
    recordingStore,
    state => state.hasStorageError,
  );
  const isDatabaseCorrupt = useStore(
    recordingStore,
    state => state.isDatabaseCorrupt,
  );

  if (isDatabaseCorrupt) {
    return <CorruptDatabaseNotice />;
  }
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
