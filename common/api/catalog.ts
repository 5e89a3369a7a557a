import { z } from 'zod';
import { languageSchema, searchQuerySchema } from './fields';
import type { RouteTable } from './routeDefinition';

export const citySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  regionCode: z.string().nullable(),
  countryCode: z.string(),
});

const citySearchResultSchema = citySummarySchema.extend({
  countryName: z.string(),
  /** With `nearbyCityName`, it distinguishes the cities of one name and country. */
  regionName: z.string().nullable(),
  nearbyCityName: z.string().nullable(),
});

export const carModelSchema = z.object({
  id: z.int(),
  make: z.string(),
  model: z.string(),
  yearFrom: z.int().nullable(),
});

export type CitySummary = z.infer<typeof citySummarySchema>;
export type CitySearchResult = z.infer<typeof citySearchResultSchema>;
export type CarModel = z.infer<typeof carModelSchema>;

export const catalogRoutes = {
  searchCities: {
    summary: 'Search cities by name',
    method: 'GET',
    path: '/cities',
    auth: 'session',
    query: z.object({ query: searchQuerySchema, language: languageSchema }),
    status: 200,
    response: z.object({ cities: z.array(citySearchResultSchema) }),
  },
  listCarModels: {
    summary: 'List all car models, ordered by make and model',
    method: 'GET',
    path: '/cars',
    auth: 'session',
    status: 200,
    response: z.object({ carModels: z.array(carModelSchema) }),
  },
} as const satisfies RouteTable;
