import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { useToast } from '../../../shared/hooks/useToast';
import { useApiMutation } from '../../account/hooks/useApiMutation';
import { ApiConfirmationSheet } from '../../game/components/ApiConfirmationSheet';

interface RemoveFriendSheetProps {
  friend: Driver;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveFriendSheet({
  friend: { userId, displayName: name },
  onRemoved,
  onClose,
}: RemoveFriendSheetProps) {
  const { t } = useTranslation('friends');
  const showToast = useToast();
  const mutation = useApiMutation('removeFriend', {
    onSuccess() {
      showToast(t('removal.done', { name }));
      onRemoved();
    },
  });

  return (
    <ApiConfirmationSheet
      title={t('removal.title', { name })}
      message={t('removal.message')}
      confirmLabel={t('removal.confirm')}
      onConfirm={() => mutation.mutateAsync({ params: { userId } })}
      onClose={onClose}
    />
  );
}
