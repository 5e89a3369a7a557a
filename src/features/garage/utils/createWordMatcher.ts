import Fuse from 'fuse.js';
import { memoize } from '../../../shared/utils/memoize';

interface WordMatch {
  word: string;
  /** 0 for an exact match. Higher is worse. */
  cost: number;
}

const PREFIX_COST = 1;
const TYPO_COST = 2;

/** With one character changed, a number or a shorter word names a different car. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,16}$/;

/** Accepts one error in about three letters, at the start of a word. */
const FUSE_OPTIONS = {
  threshold: 0.3,
  distance: 8,
  includeScore: true,
  isCaseSensitive: true,
};

/** Fuse counts two swapped letters as two errors, which is too many for a short word. */
function listTranspositions(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, index) =>
      word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
}

/** Returns a function that finds the words that start with a query word, or else those that resemble it. */
export function createWordMatcher(
  vocabulary: readonly string[],
): (queryWord: string) => WordMatch[] {
  const correctableWords = vocabulary.filter(word =>
    CORRECTABLE_WORD_PATTERN.test(word),
  );
  const fuse = new Fuse(correctableWords, FUSE_OPTIONS);

  function findSimilarWords(queryWord: string): WordMatch[] {
    const transpositions = listTranspositions(queryWord).filter(word =>
      correctableWords.includes(word),
    );
    return transpositions.length > 0
      ? transpositions.map(word => ({ word, cost: TYPO_COST }))
      : fuse
          .search(queryWord)
          .map(({ item, score = 0 }) => ({
            word: item,
            cost: TYPO_COST + score,
          }));
  }

  // Each keystroke changes only one word of the query.
  return memoize(queryWord => {
    const prefixMatches = vocabulary
      .filter(word => word.startsWith(queryWord))
      .map(word => ({ word, cost: word === queryWord ? 0 : PREFIX_COST }));
    return prefixMatches.length === 0 &&
      CORRECTABLE_WORD_PATTERN.test(queryWord)
      ? findSimilarWords(queryWord)
      : prefixMatches;
  });
}
