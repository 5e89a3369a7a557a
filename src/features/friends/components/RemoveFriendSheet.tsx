import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { ApiConfirmationSheet } from '../../../shared/components/ApiConfirmationSheet';
import type { RefetchableQuery } from '../../../shared/hooks/useRefetchOnMount';
import { useToast } from '../../../shared/hooks/useToast';
import { useFriendRemoval } from '../hooks/friendQueries';

interface RemoveFriendSheetProps {
  friend: Driver;
  /** A query that fails once the friendship has ended. */
  query: RefetchableQuery;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveFriendSheet({
  friend: { userId, displayName: name },
  query,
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
      query={query}
      title={t('removal.title', { name })}
      message={t('removal.message')}
      confirmLabel={t('removal.confirm')}
      onConfirm={() => mutation.mutateAsync({ params: { userId } })}
      onClose={onClose}
    />
  );
}
