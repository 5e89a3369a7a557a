/** Latin letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Removes zero-width characters and fillers. Names keep them, since some scripts need joiners. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\p{Default_Ignorable_Code_Point}\u2800]/gu, '');
}

/** Returns equal keys for names that differ only in case, spacing or Unicode representation. */
export function createNameKey(name: string): string {
  const normalizedName = removeInvisibleCharacters(name).normalize('NFKC');
  // The round trip through upper case also folds ẞ and ß to ss.
  return collapseWhitespace(normalizedName)
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .normalize('NFKC');
}

/** Returns the name key of `text` without accents and apostrophes. */
export function createSearchKey(text: string): string {
  return createNameKey(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’ʻ`]/g, '')
    .replace(/[^ -~]/g, letter => ASCII_BY_LETTER[letter] ?? letter);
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
