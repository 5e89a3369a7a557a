import { useIsFocused } from '@react-navigation/native';
import { useApiQuery } from '../../account/hooks/useApiQuery';
import { useServerAccess } from '../../account/hooks/useSession';

/** Returns the number of incoming requests, or 0 while the driver cannot answer them. */
export function useFriendRequestCount(): number {
  const access = useServerAccess();
  // Re-enabling the query refetches a stale list when the driver returns to the screen.
  const { data: friendList } = useApiQuery(
    'listFriends',
    {},
    { enabled: useIsFocused() },
  );
  return access === 'ready' ? (friendList?.incomingRequests.length ?? 0) : 0;
}
