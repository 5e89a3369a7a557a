import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { useToast } from '../../../shared/hooks/useToast';
import { useApiMutation } from '../../account/hooks/useApiMutation';

export type FriendRequestAction = 'send' | 'cancel' | 'accept' | 'decline';

/** Changes the friend request between the signed-in driver and another driver. */
export function useFriendRequestUpdate(
  { userId, displayName }: Driver,
  onSuccess?: () => void,
) {
  const { t } = useTranslation('friends');
  const showToast = useToast();

  function reportSuccess(action: FriendRequestAction) {
    showToast(t(`actions.${action}.done`, { name: displayName }));
    onSuccess?.();
  }

  const mutations = {
    send: useApiMutation('sendFriendRequest', {
      // Sending a request accepts one that the other driver has sent in the meantime.
      onSuccess: ({ relation }) =>
        reportSuccess(relation === 'friend' ? 'accept' : 'send'),
    }),
    cancel: useApiMutation('cancelFriendRequest', {
      onSuccess: () => reportSuccess('cancel'),
    }),
    accept: useApiMutation('acceptFriendRequest', {
      onSuccess: () => reportSuccess('accept'),
    }),
    decline: useApiMutation('declineFriendRequest', {
      onSuccess: () => reportSuccess('decline'),
    }),
  };

  return {
    isActionPending: (action: FriendRequestAction) =>
      mutations[action].isPending,
    updateRequest: (action: FriendRequestAction) =>
      mutations[action].mutateAsync({ params: { userId } }),
  };
}
