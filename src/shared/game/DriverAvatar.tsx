import type { ListedDriver } from '../../../common/api';
import { HexAvatar } from '../components/HexAvatar';
import { HexBadge } from '../components/HexBadge';
import { Icon } from '../components/Icon';
import type { ColorName } from '../constants/theme';

interface DriverAvatarProps {
  driver: Pick<ListedDriver, 'displayName'> & { isHidden?: boolean };
  size?: number;
  color?: ColorName;
}

/** The driver's initials, or a mask for a hidden driver. */
export function DriverAvatar({ driver, size = 40, color }: DriverAvatarProps) {
  if (!driver.isHidden) {
    return <HexAvatar name={driver.displayName} size={size} color={color} />;
  }
  const maskColor = color ?? 'textMuted';
  return (
    <HexBadge size={size} color={maskColor}>
      <Icon name="incognito" size={Math.round(size * 0.46)} color={maskColor} />
    </HexBadge>
  );
}
