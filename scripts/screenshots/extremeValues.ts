import type { CitySummary, Driver, DriverDetails } from '../../common/api';

/** Drivers with the longest and least common names that the API accepts. */
export const LONG_NAME_DRIVERS = [
  ['WWW_Wanderwagon_MMXX', 'Mercedes-Benz', 'AMG GT 4-Door Coupé'],
  ['María de los Ángeles', 'Land Rover', 'Range Rover Evoque'],
  ['Длинная_дорога_домой'],
  ['ace', 'Kia', 'EV9'],
  ['kilometerfresser2027', 'Volkswagen', 'Golf Sportsvan'],
  ['the_long_way_round_2'],
].map(([displayName, make, model], index): Driver => ({
  userId: `00000000-0000-4000-8000-00000000000${index}`,
  displayName: displayName!,
  car: make && model ? { id: index, make, model, yearFrom: null } : null,
}));

export const LONG_NAME_CITIES = [
  {
    id: '3837702',
    name: 'San Fernando del Valle de Catamarca',
    regionCode: null,
    countryCode: 'AR',
  },
  {
    id: '5386082',
    name: 'Rancho Santa Margarita',
    regionCode: 'CA',
    countryCode: 'US',
  },
] as const satisfies CitySummary[];

export const CHAMPION_DETAILS: DriverDetails = {
  ...LONG_NAME_DRIVERS[0]!,
  relation: 'none',
  isBlocked: false,
  standing: {
    cellCount: 123_456,
    city: LONG_NAME_CITIES[0],
    cityRank: 10_472,
    worldRank: 104_729,
    club: { id: 'club', name: 'Wednesday Morning Wanderwagons', isOwn: true },
    trophyCounts: {
      city_top_area: 12,
      city_top3_area: 24,
      most_cells_season: 3,
    },
  },
};
