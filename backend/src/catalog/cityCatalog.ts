import type {
  CitySearchResult,
  CitySummary,
  Language,
} from '../../../common/api';
import { findCityById, type City } from '../../../common/cities';
import { searchCities } from '../../../common/cities/citySearch';
import { createFieldError } from '../ApiError';

const MAX_SEARCH_RESULTS = 20;

function toCitySummary(city: City): CitySummary {
  const { id, name, regionCode, countryCode } = city;
  return { id, name, regionCode, countryCode };
}

export async function findCitySummary(
  cityId: string | null,
): Promise<CitySummary | null> {
  const city = cityId === null ? null : await findCityById(cityId);
  return city && toCitySummary(city);
}

export async function requireCitySummary(cityId: string): Promise<CitySummary> {
  const city = await findCitySummary(cityId);
  if (!city) {
    throw createFieldError('cityId', `${cityId} is not in the city table`);
  }
  return city;
}

export function getCountryName(
  countryCode: string,
  language: Language,
): string {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  return countryNames.of(countryCode) ?? countryCode;
}

export async function searchCityCatalog(
  query: string,
  language: Language,
): Promise<CitySearchResult[]> {
  const cities = await searchCities(query, MAX_SEARCH_RESULTS);
  return cities.map(city => ({
    ...toCitySummary(city),
    countryName: getCountryName(city.countryCode, language),
    regionName: city.regionName,
    nearbyCityName: city.nearbyCityName,
  }));
}
