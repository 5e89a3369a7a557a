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

/** Returns the first code point of the first two words, or the first two of a single word. */
export function getInitials(name: string): string {
  const [firstWord = name, secondWord] =
    name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const characters = secondWord
    ? [[...firstWord][0], [...secondWord][0]]
    : [...firstWord].slice(0, 2);
  return characters.join('').toUpperCase();
}
