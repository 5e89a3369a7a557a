import { useTranslation } from 'react-i18next';
import type { ListedDriver } from '../../../../common/api';
import { ApiConfirmationSheet } from '../../../shared/components/ApiConfirmationSheet';
import { useDriverLabels } from '../../../shared/game/useDriverLabels';
import type { RefetchableQuery } from '../../../shared/hooks/useRefetchOnMount';
import { useToast } from '../../../shared/hooks/useToast';
import { useClubMutation } from '../hooks/clubQueries';

interface RemoveMemberSheetProps {
  clubId: string;
  member: ListedDriver;
  /** The query that returned `member`. */
  query: RefetchableQuery;
  onClose(): void;
}

export function RemoveMemberSheet({
  clubId,
  member,
  query,
  onClose,
}: RemoveMemberSheetProps) {
  const { t } = useTranslation('clubs');
  const { name } = useDriverLabels(member);
  const showToast = useToast();
  const mutation = useClubMutation('removeClubMember', {
    onSuccess: () => showToast(t('removeMember.done', { name })),
  });

  return (
    <ApiConfirmationSheet
      query={query}
      title={t('removeMember.title', { name })}
      message={t('removeMember.message')}
      confirmLabel={t('removeMember.confirm')}
      onConfirm={() =>
        mutation.mutateAsync({ params: { clubId, userId: member.userId } })
      }
      onClose={onClose}
    />
  );
}
