import { useApiQuery } from '../../account/hooks/useApiQuery';
import { useServerAccess } from '../../account/hooks/useSession';

/** Returns the number of incoming requests, or 0 while the driver cannot answer them. */
export function useFriendRequestCount(): number {
  const access = useServerAccess();
  const { data: friendList } = useApiQuery('listFriends', {});
  return access === 'ready' ? (friendList?.incomingRequests.length ?? 0) : 0;
}
