import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { loadCityTable } from '../../../common/cities/cityTable';
import {
  createSearchKey,
  removeInvisibleCharacters,
} from '../../../common/text';
import { ApiError } from '../ApiError';
import {
  ADDITIONAL_EXCEPTIONS,
  ADDITIONAL_PATTERNS,
  ENGLISH_DATA_SET,
  ORDINARY_PHRASE_PATTERN,
  ORDINARY_WORD_PATTERN,
} from './offensiveTerms';

/** A run of letters. A capital after a lower-case letter starts a new word. */
const WORD_PATTERN = /\p{Lu}+(?!\p{Ll})|\p{Lu}?[^\P{L}\p{Lu}]+/gu;

/** Keeps ñ apart from n, because "cono" is an ordinary word. */
function foldText(text: string): string {
  return createSearchKey(text.replace(/ñ/gi, 'ny'));
}

const englishMatcher = new RegExpMatcher({
  ...ENGLISH_DATA_SET.build(),
  ...englishRecommendedTransformers,
});

const additionalMatcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(
    ADDITIONAL_PATTERNS.map(pattern => parseRawPattern(foldText(pattern))),
  ),
  whitelistedTerms: ADDITIONAL_EXCEPTIONS,
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({
      defaultThreshold: 1,
      customThresholds: new Map(
        Object.entries({ g: 2, k: 3, l: 2, r: 2, s: 2 }),
      ),
    }),
  ],
});

/** Returns the folded words of `text`, separated by spaces. */
function createWordKey(text: string): string {
  return foldText((text.match(WORD_PATTERN) ?? []).join(' '));
}

/** Returns `text` with the digits and symbols that can stand for letters, and with "a.b.c" as "abc". */
function createLeetKey(text: string): string {
  return foldText(text)
    .replace(/(?<=\p{L})!(?=\p{L})/gu, 'i')
    .replace(/[^\p{L}\d@$*]+/gu, ' ')
    .replace(/(?<=(?:^| )\S) (?=\S(?: |$))/gu, '')
    .replace(/(?<!\S)\d+(?!\S)/g, '');
}

/** The matchers read other scripts as lookalikes of Latin letters, so a key needs a Latin letter. */
function createMatchKeys(text: string): string[] {
  return [createWordKey(text), createLeetKey(text)].filter(key =>
    /[a-z]/.test(key),
  );
}

/** A match in the middle of a word is usually a coincidence, as in "Vodička", and is ignored. */
function containsEnglishTerm(text: string): boolean {
  const remainder = text
    .replace(ORDINARY_PHRASE_PATTERN, ' ')
    .replace(WORD_PATTERN, word =>
      ORDINARY_WORD_PATTERN.test(foldText(word)) ? ' ' : word,
    );
  return createMatchKeys(remainder).some(key => {
    const isBoundary = (index: number) => (key[index] ?? ' ') === ' ';
    return englishMatcher
      .getAllMatches(key)
      .some(
        match =>
          isBoundary(match.startIndex - 1) || isBoundary(match.endIndex + 1),
      );
  });
}

function containsAdditionalTerm(text: string): boolean {
  return createMatchKeys(text).some(key => additionalMatcher.hasMatch(key));
}

/** Returns each run of consecutive words in `text`. A run precedes the shorter ones that it starts with. */
function listPhrases(text: string): string[] {
  const words = [...text.matchAll(WORD_PATTERN)];
  return words.flatMap((first, index) =>
    words
      .slice(index)
      .reverse()
      .map(last => text.slice(first.index, last.index + last[0].length)),
  );
}

/** Returns whether `text` contains a term that is not part of a city's name, as in "Penistone". */
function containsTermOutsideCities(
  text: string,
  containsTerm: (text: string) => boolean,
  isCity: (phrase: string) => boolean,
): boolean {
  const remainder = listPhrases(text)
    .filter(phrase => isCity(phrase) && containsTerm(phrase))
    .reduce((result, phrase) => result.replace(phrase, ' '), text);
  return containsTerm(remainder);
}

let cachedCities: { names: Set<string>; keys: Set<string> } | undefined;

async function loadCities() {
  const { names } = await loadCityTable();
  cachedCities ??= {
    names: new Set(names),
    keys: new Set(names.map(createWordKey)),
  };
  return cachedCities;
}

export async function isOffensiveName(name: string): Promise<boolean> {
  const text = removeInvisibleCharacters(name).normalize('NFKC');
  if (!containsEnglishTerm(text) && !containsAdditionalTerm(text)) {
    return false;
  }
  const { names, keys } = await loadCities();
  return (
    containsTermOutsideCities(text, containsEnglishTerm, phrase =>
      keys.has(createWordKey(phrase)),
    ) ||
    // Only its exact spelling tells a city such as Maricá from an insult.
    containsTermOutsideCities(text, containsAdditionalTerm, phrase =>
      names.has(phrase),
    )
  );
}

/** `field` is the request field that holds `name`. */
export async function assertNameIsAllowed(
  field: string,
  name: string,
): Promise<void> {
  if (await isOffensiveName(name)) {
    throw new ApiError(
      'name_not_allowed',
      `${field} "${name}" contains an offensive term`,
      { field },
    );
  }
}
