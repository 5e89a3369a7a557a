import type { CarModel } from '../../../../common/api';
import { createSearchKey } from '../../../../common/text';
import { memoize } from '../../../shared/utils/memoize';
import { createWordMatcher } from './createWordMatcher';

const MAKE_ALIASES: Record<string, string> = {
  Chevrolet: 'chevy',
  GWM: 'great wall',
  'Mercedes-Benz': 'merc mb',
  Volkswagen: 'vw',
};

const MAX_QUERY_WORD_COUNT = 6;
const MAX_RESULT_COUNT = 100;

/** Returns the runs of letters and of digits, so that `F-150` and `f150` yield the same words. */
function splitWords(text: string): string[] {
  // Most names are ASCII, and normalization would dominate the time to build the index.
  const key = /[^ -~]/.test(text) ? createSearchKey(text) : text.toLowerCase();
  return key.match(/[a-z]+|\d+/g) ?? [];
}

/** Adds the words' concatenation, so that `crv` finds the CR-V. */
function listIndexWords(name: string): string[] {
  const words = splitWords(name);
  return words.length > 1 ? [...words, words.join('')] : words;
}

function indexCarsByWord(cars: readonly CarModel[]): Map<string, CarModel[]> {
  const listMakeWords = memoize((make: string) => [
    ...listIndexWords(make),
    ...splitWords(MAKE_ALIASES[make] ?? ''),
  ]);
  const carsByWord = new Map<string, CarModel[]>();
  for (const car of cars) {
    for (const word of listMakeWords(car.make).concat(
      listIndexWords(car.model),
    )) {
      const wordCars = carsByWord.get(word) ?? [];
      wordCars.push(car);
      carsByWord.set(word, wordCars);
    }
  }
  return carsByWord;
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
  function matchCars(queryWord: string): Map<CarModel, number> {
    const costsByCar = new Map<CarModel, number>();
    for (const { word, cost } of matchWords(queryWord)) {
      for (const car of carsByWord.get(word)!) {
        costsByCar.set(car, Math.min(cost, costsByCar.get(car) ?? cost));
      }
    }
    return costsByCar;
  }

  return query => {
    const matches = new Map<
      CarModel,
      { car: CarModel; wordCount: number; cost: number }
    >();
    let maxWordCount = 0;
    for (const queryWord of new Set(
      splitWords(query).slice(0, MAX_QUERY_WORD_COUNT),
    )) {
      matchCars(queryWord).forEach((cost, car) => {
        const match = matches.get(car) ?? { car, wordCount: 0, cost: 0 };
        match.wordCount++;
        match.cost += cost;
        matches.set(car, match);
        maxWordCount = Math.max(maxWordCount, match.wordCount);
      });
    }
    return [...matches.values()]
      .filter(match => match.wordCount === maxWordCount)
      .sort(
        (first, second) =>
          first.cost - second.cost ||
          first.car.model.length - second.car.model.length,
      )
      .slice(0, MAX_RESULT_COUNT)
      .map(match => match.car);
  };
}
