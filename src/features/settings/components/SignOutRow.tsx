import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ConfirmationSheet } from '../../../shared/components/ConfirmationSheet';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';
import { useSignOut } from '../../account';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const signOutAction = useSignOut();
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
        confirmLabel={t('signOut.confirmation.confirm')}
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
