import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../common/api';
import { useProfile } from '../hooks/useSession';
import { formatCarName } from '../utils/drivers';

/** Returns the text that identifies `driver`. The signed-in driver's name is "You". */
export function useDriverLabels({ userId, displayName, car }: Driver) {
  const { t } = useTranslation('leaderboards');
  const profile = useProfile();
  const isOwn = userId === profile?.userId;
  return {
    isOwn,
    name: isOwn ? t(profile.hidePublic ? 'youHidden' : 'you') : displayName,
    carName: car && formatCarName(car),
  };
}
