import { getInitials } from '../../../common/text';
import type { ColorName } from '../constants/theme';
import { getAvatarColor } from '../utils/avatar';
import { HexBadge } from './HexBadge';
import { Text } from './Text';

interface HexAvatarProps {
  name: string;
  size?: number;
  /** Defaults to a colour derived from `name`. */
  color?: ColorName;
}

export function HexAvatar({
  name,
  size = 40,
  color = getAvatarColor(name),
}: HexAvatarProps) {
  const fontSize = Math.max(12, Math.round(size * 0.33));
  return (
    <HexBadge size={size} color={color}>
      <Text
        variant="button"
        color={color}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </Text>
    </HexBadge>
  );
}
