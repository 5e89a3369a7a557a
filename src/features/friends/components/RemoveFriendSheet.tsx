import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { ApiConfirmationSheet } from '../../../shared/components/ApiConfirmationSheet';
import { useToast } from '../../../shared/hooks/useToast';
import { useFriendRemoval } from '../hooks/friendQueries';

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
  const mutation = useFriendRemoval(() => {
    showToast(t('removal.done', { name }));
    onRemoved();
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
