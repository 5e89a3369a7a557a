export {
  findCityById,
  findLargestCitiesInBounds,
  findStartCity,
} from './cityLookup';
export type { City } from './cityTable';
