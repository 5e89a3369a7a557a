import type { CarModel, RouteName, RouteResponse } from '../../../common/api';

export type Fixtures = { [Name in RouteName]?: RouteResponse<Name> };

export const CAR_MODELS: CarModel[] = [
  { id: 1, make: 'Ford', model: 'F-150', yearFrom: 1975 },
  { id: 2, make: 'Ford', model: 'Focus', yearFrom: 1998 },
  { id: 3, make: 'Škoda', model: 'Fabia', yearFrom: 1999 },
  { id: 4, make: 'Škoda', model: 'Octavia', yearFrom: 1996 },
  { id: 5, make: 'Toyota', model: 'Hilux', yearFrom: null },
  { id: 6, make: 'Volkswagen', model: 'Golf', yearFrom: 1974 },
];

/** The responses for a driver without friends, a club or an earlier season. */
export const DEFAULT_FIXTURES: Fixtures = {
  listCarModels: { carModels: CAR_MODELS },
  listFriends: { friends: [], incomingRequests: [], outgoingRequests: [] },
  getDriver: {
    userId: '00000000-0000-4000-8000-000000000000',
    displayName: 'Bruno',
    car: null,
    relation: 'none',
    isBlocked: false,
    standing: null,
  },
  getSupportContact: { email: 'support@hexmile.test' },
  searchClubs: { clubs: [], ownClub: null },
  getSeasonRecap: { recap: null },
  listTrophies: { trophies: [] },
};
