export {
  findCityById,
  findEnclosingCities,
  findLargestCitiesInBounds,
  findStartCity,
} from './cityLookup';
export type { City } from './cityTable';
