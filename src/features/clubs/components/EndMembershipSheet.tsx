import { useTranslation } from 'react-i18next';
import type { Club } from '../../../../common/api';
import { ApiConfirmationSheet } from '../../../shared/components/ApiConfirmationSheet';
import { useCloseScreen } from '../../../shared/hooks/useCloseScreen';
import type { RefetchableQuery } from '../../../shared/hooks/useRefetchOnMount';
import { useToast } from '../../../shared/hooks/useToast';
import { useClubMutation } from '../hooks/clubQueries';

interface EndMembershipSheetProps {
  club: Club;
  /** The query that returned `club`. */
  query: RefetchableQuery;
  action: 'leave' | 'delete';
  onClose(): void;
}

/** Confirms leaving or deleting `club`, and then closes its screen. */
export function EndMembershipSheet({
  club,
  query,
  action,
  onClose,
}: EndMembershipSheetProps) {
  const { t } = useTranslation(['clubs', 'territory']);
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const mutation = useClubMutation(
    action === 'leave' ? 'leaveClub' : 'deleteClub',
    {
      onSuccess() {
        showToast(t(`${action}.done`, { name: club.name }));
        closeScreen();
      },
    },
  );

  function getMessage(): string {
    if (action === 'delete' || club.viewerRole !== 'owner') {
      return t(`${action}.message`);
    }
    // The members are in joining order, and the longest-standing one becomes the owner.
    const successor = club.members.find(member => !member.isOwner);
    return successor
      ? t('leave.ownerMessage', {
          name: successor.isHidden
            ? t('territory:cell.hiddenHolder')
            : successor.displayName,
        })
      : t('leave.lastMemberMessage');
  }

  return (
    <ApiConfirmationSheet
      query={query}
      title={t(`${action}.title`, { name: club.name })}
      message={getMessage()}
      confirmLabel={t(`${action}.confirm`)}
      onConfirm={() => mutation.mutateAsync({ params: { clubId: club.id } })}
      onClose={onClose}
    />
  );
}
