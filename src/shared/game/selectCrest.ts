import type { IconName } from '../components/Icon';
import type { ColorName } from '../constants/theme';

export interface Crest {
  color: ColorName;
  icon: IconName;
  /** The tinted part of the shield, in a 100 by 100 view box. */
  patternPath: string;
}

const COLORS: ColorName[] = ['success', 'otherCellColor', 'warning', 'silver'];

const ICONS: IconName[] = [
  'steering',
  'flag-checkered',
  'road-variant',
  'lightning-bolt',
  'compass-rose',
  'image-filter-hdr',
  'car-shift-pattern',
  'weather-sunset',
  'engine',
  'fire',
  'star',
];

const PATTERN_PATHS = Object.values({
  stripes: 'M32 0H46V100H32ZM54 0H68V100H54Z',
  diagonalBand: 'M0 0H22L100 78V100H82L0 18Z',
  quarters: 'M0 0H50V48H0ZM50 48H100V100H50Z',
  chevron: 'M0 66L50 26L100 66V94L50 54L0 94Z',
  half: 'M0 0H50V100H0Z',
});

/** The three lengths are pairwise coprime, so that one hash can select every combination. */
const CREST_COUNT = COLORS.length * ICONS.length * PATTERN_PATHS.length;

/** Derives a crest from `clubName`. The driver's own club has the colour of its cells on the map. */
export function selectCrest(clubName: string, isOwnClub: boolean): Crest {
  const hash = [...clubName].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)!) % CREST_COUNT,
    0,
  );
  const selectOption = <Option>(options: Option[]) =>
    options[hash % options.length]!;
  return {
    color: isOwnClub ? 'clubCellColor' : selectOption(COLORS),
    icon: selectOption(ICONS),
    patternPath: selectOption(PATTERN_PATHS),
  };
}
