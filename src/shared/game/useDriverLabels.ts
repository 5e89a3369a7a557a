import { useTranslation } from 'react-i18next';
import type { ListedDriver } from '../../../common/api';
import { useProfile, useVisibility } from '../hooks/useSession';
import { formatCarName } from '../utils/drivers';

/** Returns the text that identifies `driver`. The signed-in driver's name is "You". */
export function useDriverLabels({
  userId,
  displayName,
  car,
  isHidden,
}: ListedDriver) {
  const { t } = useTranslation(['leaderboards', 'territory']);
  const isOwn = userId === useProfile()?.userId;
  const ownName = t(useVisibility() === 'hidden' ? 'youHidden' : 'you');
  const otherName = isHidden ? t('territory:cell.hiddenHolder') : displayName;
  return {
    isOwn,
    name: isOwn ? ownName : otherName,
    carName: car && formatCarName(car),
  };
}
