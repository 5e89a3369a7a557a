import type { CarModel } from '../../../../common/api';
import { createSearchKey } from '../../../../common/text';
import { memoize } from '../../../shared/utils/memoize';
import { createWordMatcher } from './createWordMatcher';

interface IndexedCar {
  car: CarModel;
  catalogIndex: number;
  /** The model's concatenated words, so that `crv` finds the CR-V. */
  modelKey: string;
  /** The number of words in the make and the model. */
  nameWordCount: number;
}

interface CarMatch {
  indexedCar: IndexedCar;
  wordCount: number;
  cost: number;
}

const MAKE_ALIASES: Record<string, string> = {
  Chevrolet: 'chevy',
  GWM: 'great wall',
  'Mercedes-Benz': 'merc mb',
  Volkswagen: 'vw',
};

/** Ranks the Golf above the e-Golf for a query that ends in `golf`. */
const WHOLE_MODEL_COST = -0.5;
const MAX_QUERY_WORD_COUNT = 6;

/** Returns the runs of letters and of digits, so that `F-150` and `f150` yield the same words. */
function splitWords(text: string): string[] {
  // Most names are ASCII, and normalization would dominate the time to build the index.
  const key = /[^ -~]/.test(text) ? createSearchKey(text) : text.toLowerCase();
  return key.match(/[a-z]+|\d+/g) ?? [];
}

function parseMake(make: string) {
  const words = splitWords(make);
  const aliases = splitWords(MAKE_ALIASES[make] ?? '');
  return {
    wordCount: words.length,
    indexWords: [...new Set([...words, words.join(''), ...aliases])],
  };
}

function indexCarsByWord(cars: readonly CarModel[]): Map<string, IndexedCar[]> {
  const getParsedMake = memoize(parseMake);
  const carsByWord = new Map<string, IndexedCar[]>();
  cars.forEach((car, catalogIndex) => {
    const make = getParsedMake(car.make);
    const modelWords = splitWords(car.model);
    const indexedCar = {
      car,
      catalogIndex,
      modelKey: modelWords.join(''),
      nameWordCount: make.wordCount + modelWords.length,
    };
    for (const word of make.indexWords.concat(
      modelWords,
      indexedCar.modelKey,
    )) {
      const wordCars = carsByWord.get(word) ?? [];
      wordCars.push(indexedCar);
      carsByWord.set(word, wordCars);
    }
  });
  return carsByWord;
}

function isWholeName({ wordCount, indexedCar }: CarMatch): boolean {
  return wordCount >= indexedCar.nameWordCount;
}

function compareMatches(first: CarMatch, second: CarMatch): number {
  return (
    first.cost - second.cost ||
    Number(isWholeName(second)) - Number(isWholeName(first)) ||
    first.indexedCar.catalogIndex - second.indexedCar.catalogIndex
  );
}

/**
 * Returns a function that finds the cars that match the most words of a query, best match first.
 * A word that matches no car, such as a model year, is therefore ignored.
 */
export function createCarSearch(
  cars: readonly CarModel[],
): (query: string) => CarModel[] {
  const carsByWord = indexCarsByWord(cars);
  const matchWords = createWordMatcher([...carsByWord.keys()]);

  /** Maps each matching car to the cost of its best word. */
  function matchCars(queryWord: string): Map<IndexedCar, number> {
    const costsByCar = new Map<IndexedCar, number>();
    for (const { word, cost } of matchWords(queryWord)) {
      for (const indexedCar of carsByWord.get(word)!) {
        costsByCar.set(
          indexedCar,
          Math.min(cost, costsByCar.get(indexedCar) ?? cost),
        );
      }
    }
    return costsByCar;
  }

  return query => {
    const queryWords = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
    const suffixKeys = queryWords.map((_word, index) =>
      queryWords.slice(index).join(''),
    );
    const matches = new Map<IndexedCar, CarMatch>();
    let maxWordCount = 0;
    for (const queryWord of new Set(queryWords)) {
      matchCars(queryWord).forEach((cost, indexedCar) => {
        const match = matches.get(indexedCar) ?? {
          indexedCar,
          wordCount: 0,
          cost: suffixKeys.includes(indexedCar.modelKey) ? WHOLE_MODEL_COST : 0,
        };
        match.wordCount++;
        match.cost += cost;
        matches.set(indexedCar, match);
        maxWordCount = Math.max(maxWordCount, match.wordCount);
      });
    }
    return [...matches.values()]
      .filter(match => match.wordCount === maxWordCount)
      .sort(compareMatches)
      .map(match => match.indexedCar.car);
  };
}
