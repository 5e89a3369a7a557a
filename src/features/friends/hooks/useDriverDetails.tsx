import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Driver } from '../../../../common/api';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAccount } from '../../../shared/hooks/useSession';
import { DriverSheet } from '../components/DriverSheet';
import { useFriendList } from './friendQueries';

/**
 * `openDriver` opens the own profile, the head-to-head with a friend, or a sheet for anyone else.
 * The caller renders `driverSheet`.
 */
export function useDriverDetails() {
  const navigation = useAppNavigation();
  const ownUserId = useAccount()?.id;
  const { data: friendList } = useFriendList();
  const [sheetDriver, setSheetDriver] = useState<Driver | null>(null);

  const openDriver = useCallback(
    (driver: Driver) => {
      const { userId } = driver;
      Keyboard.dismiss();
      if (userId === ownUserId) {
        navigation.navigate('Profile');
      } else if (friendList?.friends.some(friend => friend.userId === userId)) {
        navigation.navigate('HeadToHead', { userId });
      } else {
        setSheetDriver(driver);
      }
    },
    [friendList, navigation, ownUserId],
  );

  return {
    openDriver,
    driverSheet: sheetDriver && (
      <DriverSheet driver={sheetDriver} onClose={() => setSheetDriver(null)} />
    ),
  };
}
