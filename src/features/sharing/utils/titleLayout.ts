import { clamp } from '../../../shared/utils/numbers';
import { CARD_CONTENT_WIDTH_PX, LINE_HEIGHT_FACTOR } from './cardLayout';

export interface TitleLayout {
  sizePx: number;
  lineCount: number;
  heightPx: number;
}

const SINGLE_LINE_SIZE_PX = { min: 68, max: 100 };
export const MAX_SINGLE_LINE_HEIGHT_PX =
  SINGLE_LINE_SIZE_PX.max * LINE_HEIGHT_FACTOR;
const TWO_LINE_SIZE_PX = { min: 52, max: 80 };
/** Breaking between words leaves part of each line empty. */
const TWO_LINE_CAPACITY = 1.7;

/** Approximate advance widths in Barlow Bold. The first matching pattern applies. */
const CHARACTER_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\sijlI.,:;!'’]/, 0.27],
  [/[frt()-]/, 0.4],
  [/[mwMW]/, 0.86],
  [/[a-z\d\u00DF-\u00FF]/, 0.56],
  // Capitals, and the alphabets that precede the CJK blocks.
  [/[!-\u10FF]/, 0.66],
];

/** CJK characters and emoji. */
const DEFAULT_WIDTH_EM = 1.15;

/** Slightly overestimates. React Native cannot measure text before it is laid out. */
export function estimateWidthEm(text: string): number {
  let totalWidthEm = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS_EM.find(([pattern]) =>
      pattern.test(character),
    );
    totalWidthEm += match?.[1] ?? DEFAULT_WIDTH_EM;
  }
  return totalWidthEm;
}

/** Shrinks `title` to fit on one line, or on two if it would become too small. */
export function computeTitleLayout(title: string): TitleLayout {
  const fittingSizePx = CARD_CONTENT_WIDTH_PX / estimateWidthEm(title);
  const lineCount = fittingSizePx < SINGLE_LINE_SIZE_PX.min ? 2 : 1;
  const sizePx = Math.floor(
    lineCount === 1
      ? Math.min(fittingSizePx, SINGLE_LINE_SIZE_PX.max)
      : clamp(
          TWO_LINE_CAPACITY * fittingSizePx,
          TWO_LINE_SIZE_PX.min,
          TWO_LINE_SIZE_PX.max,
        ),
  );
  return {
    sizePx,
    lineCount,
    heightPx: lineCount * sizePx * LINE_HEIGHT_FACTOR,
  };
}
