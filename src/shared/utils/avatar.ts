import type { ColorName } from '../constants/theme';

// The accent is reserved for the user's own avatar.
const AVATAR_COLORS: ColorName[] = [
  'clubCellColor',
  'success',
  'otherCellColor',
  'warning',
];

export function getAvatarColor(name: string): ColorName {
  const hash = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0)!,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length]!;
}
