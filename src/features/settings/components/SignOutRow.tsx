import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';
import { useSignOutAction } from '../../account';
import { usePendingDriveCount } from '../../sync';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const signOutAction = useSignOutAction();
  const pendingDriveCount = usePendingDriveCount();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    setIsConfirming(false);
    signOutAction.run();
  }

  return (
    <>
      <ListRow
        icon="logout"
        title={t('signOut.title')}
        trailing={
          signOutAction.isPending && <ActivityIndicator color={colors.accent} />
        }
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('signOut.confirmation.title')}
        message={t('signOut.confirmation.message')}
        notice={
          pendingDriveCount > 0 && (
            <Notice
              icon="cloud-upload"
              title={t('signOut.pending.title', { count: pendingDriveCount })}
              message={t('signOut.pending.message', {
                count: pendingDriveCount,
              })}
            />
          )
        }
        confirmLabel={t('signOut.confirmation.confirm')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
