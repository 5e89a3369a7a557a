import {
  citySummarySchema,
  type CarModel,
  type catalogRoutes,
  type CitySummary,
  type Language,
} from '../../../common/api';
import { findCityById } from '../../../common/cities';
import { searchCities } from '../../../common/cities/citySearch';
import { assertOrReject, type RouteHandlers } from './serverState';

const MAX_CITY_RESULTS = 10;

const CAR_MODELS: CarModel[] = [
  { id: 1, make: 'Ford', model: 'F-150', yearFrom: 1975 },
  { id: 2, make: 'Ford', model: 'Focus', yearFrom: 1998 },
  { id: 3, make: 'Škoda', model: 'Fabia', yearFrom: 1999 },
  { id: 4, make: 'Škoda', model: 'Octavia', yearFrom: 1996 },
  { id: 5, make: 'Toyota', model: 'Hilux', yearFrom: null },
  { id: 6, make: 'Volkswagen', model: 'Golf', yearFrom: 1974 },
];

export function getCarModel(carModelId: number): CarModel {
  const carModel = CAR_MODELS.find(({ id }) => id === carModelId);
  assertOrReject(carModel, 'invalid_request');
  return carModel;
}

export async function getCitySummary(cityId: string): Promise<CitySummary> {
  const city = await findCityById(cityId);
  assertOrReject(city, 'invalid_request');
  return citySummarySchema.parse(city);
}

export function getCountryName(
  countryCode: string,
  language: Language,
): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode)!;
}

export const catalogHandlers: RouteHandlers<keyof typeof catalogRoutes> = {
  async searchCities(_state, { query: { query, language } }) {
    const cities = await searchCities(query, MAX_CITY_RESULTS);
    return {
      cities: cities.map(city => ({
        ...city,
        countryName: getCountryName(city.countryCode, language),
      })),
    };
  },

  listCarModels: () => ({ carModels: CAR_MODELS }),
};
