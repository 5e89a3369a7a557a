/** Approximate advance widths in Barlow Bold. The first matching pattern applies. */
const CHARACTER_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\sijlI.,:;!'’]/, 0.28],
  [/[frt()-]/, 0.4],
  [/[mwMW]/, 0.86],
  [/[a-z\d\u00DF-\u00FF]/, 0.57],
  // Capitals, and the alphabets that precede the CJK blocks.
  [/[!-\u10FF]/, 0.66],
];

/** CJK characters and emoji. */
const DEFAULT_WIDTH_EM = 1.15;

/** Errs on the wide side. React Native cannot measure text before it is laid out. */
export function estimateTextWidthEm(text: string): number {
  let totalWidthEm = 0;
  for (const character of text) {
    const match = CHARACTER_WIDTHS_EM.find(([pattern]) =>
      pattern.test(character),
    );
    totalWidthEm += match?.[1] ?? DEFAULT_WIDTH_EM;
  }
  return totalWidthEm;
}
