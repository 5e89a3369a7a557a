import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../../common/api';
import { useToast } from '../../../shared/hooks/useToast';
import { useApiMutation } from '../../account/hooks/useApiMutation';

export type FriendRequestAction = 'send' | 'cancel' | 'accept' | 'decline';

/** Changes the friend request between the signed-in driver and `driver`. */
export function useFriendRequestUpdate({ userId, displayName }: Driver) {
  const { t } = useTranslation('friends');
  const showToast = useToast();
  const mutations = {
    send: useApiMutation('sendFriendRequest'),
    cancel: useApiMutation('cancelFriendRequest'),
    accept: useApiMutation('acceptFriendRequest'),
    decline: useApiMutation('declineFriendRequest'),
  };

  return {
    isActionPending: (action: FriendRequestAction) =>
      mutations[action].isPending,

    async updateRequest(action: FriendRequestAction): Promise<void> {
      const response = await mutations[action].mutateAsync({
        params: { userId },
      });
      // Sending a request accepts one that the other driver has sent in the meantime.
      const outcome = response?.relation === 'friend' ? 'accept' : action;
      showToast(t(`actions.${outcome}.done`, { name: displayName }));
    },
  };
}
