import { useTranslation } from 'react-i18next';
import type { ClubSummary } from '../../../common/api';
import { getInvitationPath } from '../../../common/invitations';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useServerUrl, useServices } from '../hooks/useServices';
import { useAccount } from '../hooks/useSession';

/** Returns the props of a button that shares the link of `club`, or else of the signed-in driver. */
export function useInviteAction(club?: ClubSummary) {
  const { t } = useTranslation('invitations');
  const { shareSheet } = useServices();
  const serverUrl = useServerUrl();
  const account = useAccount();
  const kind = club ? 'club' : 'driver';
  const shareAction = useAsyncAction(() => {
    const path = getInvitationPath({ kind, id: (club ?? account!).id });
    return shareSheet.shareText(
      t(`share.${kind}.message`, {
        name: club?.name,
        url: `${serverUrl}/${path}`,
      }),
    );
  });

  return {
    label: t(`share.${kind}.action`),
    icon: 'link-variant',
    onPress: shareAction.run,
  } as const;
}
