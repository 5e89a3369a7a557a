import { screen } from '@testing-library/react-native';
import type { CityStanding, RouteResponse } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { listRankedLabels, openHomeLink } from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';

function createStanding(
  rank: number,
  name: string,
  cellCount: number,
): CityStanding {
  return {
    rank,
    city: { id: name, name, regionCode: null, countryCode: 'UY' },
    countryName: 'Uruguay',
    cellCount,
    areaM2: computeAreaM2(cellCount),
    driverCount: 1,
  };
}

const LEADING_ROW = createStanding(1, 'Salto', 40);
const OWN_ROW = createStanding(2, 'Montevideo', 20);

/** By default the response has no `rivalRow`, like one that release 1.0.1 cached. */
async function openStandings(
  overrides?: Partial<RouteResponse<'getCityStandings'>>,
) {
  const { server, platform } = await createSignedInPlatform();
  server.fixtures.getCityStandings = {
    seasonId: '2027-01',
    rows: [LEADING_ROW, OWN_ROW],
    ownRow: OWN_ROW,
    nextOffset: null,
    ...overrides,
  };
  await openHomeLink(platform, 'Leaderboards');
  await pressControl('City vs city');
  await screen.findByLabelText(/^Rank 1, Salto/);
}

it('marks the own city', async () => {
  await openStandings();

  expect(listRankedLabels()).toEqual([
    'Rank 1, Salto, Uruguay, 1 driver, 4.2 km²',
    'Rank 2, Montevideo, Your city, 1 driver, 2.1 km²',
  ]);
});

it('states the deficit to the city above, although neither is on the loaded page', async () => {
  await openStandings({
    rows: [LEADING_ROW],
    ownRow: createStanding(61, 'Montevideo', 2),
    rivalRow: createStanding(60, 'Rocha', 3),
  });

  expect(screen.getByText('1 cell behind Rocha')).toBeOnTheScreen();
});
