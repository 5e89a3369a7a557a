import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { ApiConfirmationSheet } from '../../../shared/components/ApiConfirmationSheet';
import { useToast } from '../../../shared/hooks/useToast';
import { useClubMutation } from '../hooks/clubQueries';

interface RemoveMemberSheetProps {
  clubId: string;
  member: Driver;
  onClose(): void;
}

export function RemoveMemberSheet({
  clubId,
  member: { userId, displayName: name },
  onClose,
}: RemoveMemberSheetProps) {
  const { t } = useTranslation('clubs');
  const showToast = useToast();
  const mutation = useClubMutation('removeClubMember', {
    onSuccess: () => showToast(t('removeMember.done', { name })),
  });

  return (
    <ApiConfirmationSheet
      title={t('removeMember.title', { name })}
      message={t('removeMember.message')}
      confirmLabel={t('removeMember.confirm')}
      onConfirm={() => mutation.mutateAsync({ params: { clubId, userId } })}
      onClose={onClose}
    />
  );
}
