import { useTranslation } from 'react-i18next';
import type { Driver } from '../../../common/api';
import { useProfile, useVisibility } from '../hooks/useSession';
import { formatCarName } from '../utils/drivers';

/** Returns the text that identifies `driver`. The signed-in driver's name is "You". */
export function useDriverLabels({ userId, displayName, car }: Driver) {
  const { t } = useTranslation('leaderboards');
  const isOwn = userId === useProfile()?.userId;
  const isHidden = useVisibility() === 'hidden';
  return {
    isOwn,
    name: isOwn ? t(isHidden ? 'youHidden' : 'you') : displayName,
    carName: car && formatCarName(car),
  };
}
