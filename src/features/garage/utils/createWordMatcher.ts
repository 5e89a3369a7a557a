import Fuse from 'fuse.js';
import { memoize } from '../../../shared/utils/memoize';

interface WordMatch {
  word: string;
  /** 0 for an exact match. Higher is worse. */
  cost: number;
}

const PREFIX_COST = 1;
const TYPO_COST = 2;
const MAX_ERRORS_PER_LETTER = 0.3;

/** With one character changed, a number or a shorter word names a different car. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,16}$/;

/** The short `distance` requires a match to be near the start of a word. */
const FUSE_OPTIONS = {
  threshold: MAX_ERRORS_PER_LETTER,
  distance: 8,
  includeScore: true,
};

/** Fuse counts two swapped letters as two errors, which is too many for a short word. */
function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) =>
      word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Each letter of `queryWord` that `word` lacks is an error. This test is far cheaper than Fuse. */
function canResemble(word: string, queryWord: string): boolean {
  let remainingErrorCount = Math.floor(
    queryWord.length * MAX_ERRORS_PER_LETTER,
  );
  for (
    let index = 0;
    index < queryWord.length && remainingErrorCount >= 0;
    index++
  ) {
    if (!word.includes(queryWord[index]!)) {
      remainingErrorCount--;
    }
  }
  return remainingErrorCount >= 0;
}

function findSimilarWords(
  vocabulary: readonly string[],
  queryWord: string,
): WordMatch[] {
  const candidates = vocabulary.filter(word => canResemble(word, queryWord));
  const transpositions = listTranspositions(queryWord).filter(word =>
    candidates.includes(word),
  );
  if (transpositions.length > 0) {
    return transpositions.map(word => ({ word, cost: TYPO_COST }));
  }
  return new Fuse(candidates, FUSE_OPTIONS)
    .search(queryWord)
    .map(({ item, score = 0 }) => ({ word: item, cost: TYPO_COST + score }));
}

/** Returns a function that finds the words that start with a query word, or else those that resemble it. */
export function createWordMatcher(
  vocabulary: readonly string[],
): (queryWord: string) => WordMatch[] {
  // Each keystroke changes only one word of the query.
  return memoize(queryWord => {
    const prefixMatches = vocabulary
      .filter(word => word.startsWith(queryWord))
      .map(word => ({ word, cost: word === queryWord ? 0 : PREFIX_COST }));
    return prefixMatches.length === 0 &&
      CORRECTABLE_WORD_PATTERN.test(queryWord)
      ? findSimilarWords(vocabulary, queryWord)
      : prefixMatches;
  });
}
