import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LEADERBOARD_PAGE_SIZE } from '../../../common/api';
import { DAY_MS } from '../../../common/units';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createCellIds, createTestDriver } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { createTestPlatform } from '../../support/createTestPlatform';
import {
  BUENOS_AIRES_CITY_ID,
  createDriverWithDrive,
  getPinnedRowLabel,
  listRankedLabels,
  openHomeLink,
  pullToRefresh,
} from '../../support/gameScreens';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { pressControl } from '../../support/renderApp';

/** Ana, who is signed in, has no drive. Bruno holds 20 cells and has driven 5 km. */
async function setUpRival() {
  const context = await createSignedInPlatform();
  const bruno = await createDriverWithDrive(
    context.server,
    'Bruno',
    { cellIds: createCellIds(20) },
    { carModelId: 6 },
  );
  return { ...context, bruno };
}

describe('leaderboards', () => {
  it('shows the rank, name, car and value of each driver, with a shared rank for a tie', async () => {
    const { server, driver, platform } = await setUpRival();
    await driver.uploadDrive({ cellIds: createCellIds(2, 20) });
    await createDriverWithDrive(server, 'Carla', {
      cellIds: createCellIds(8, 30),
    });
    await createDriverWithDrive(server, 'Diego', {
      cellIds: createCellIds(8, 40),
    });

    await openHomeLink(platform, 'Leaderboards');

    await screen.findByText('Bruno');
    expect(listRankedLabels()).toEqual([
      'Rank 1, Bruno, Volkswagen Golf, 2.1 km²',
      'Rank 2, Carla, 0.8 km²',
      'Rank 2, Diego, 0.8 km²',
      'Rank 4, You, 0.2 km²',
    ]);
    expect(getPinnedRowLabel()).toBe('Rank 4, You, 0.2 km²');
  });

  it('shows the empty state and pins the unranked own row', async () => {
    const { platform } = await createSignedInPlatform();

    await openHomeLink(platform, 'Leaderboards');

    await screen.findByText('No drivers yet for this selection.');
    expect(getPinnedRowLabel()).toBe('Not ranked yet, You, 0 km²');
  });

  it('requests the selected scope, metric and period with the local date', async () => {
    const { server, platform } = await setUpRival();
    platform.clock.utcOffsetMinutes = 13 * 60;
    await openHomeLink(platform, 'Leaderboards');

    await pressControl('Country', 'tab');
    await pressControl('Longest ride', 'radio');
    await pressControl('Period, This season');
    await pressControl(/Today/, 'radio');

    await screen.findByText('Uruguay');
    expect(server.listRequests('getLeaderboard').at(-1)!.url).toContain(
      'scope=country&metric=longest_ride&period=today&day=2027-01-09',
    );
  });

  it('shows the cached week under an offline notice after a restart on the next day', async () => {
    const { server, platform } = await setUpRival();
    async function openWeekBoard() {
      await openHomeLink(platform, 'Leaderboards');
      await pressControl('Period, This season');
      await pressControl(/This week/, 'radio');
      await screen.findByText('Bruno');
    }
    await openWeekBoard();
    server.isUnreachable = true;
    act(() => platform.networkStatus.setOnline(false));
    platform.clock.advanceBy(DAY_MS);

    await openWeekBoard();

    expect(screen.getByText(/^You’re offline\. Updated/)).toBeOnTheScreen();
  });

  it('loads the board when a failed request is retried', async () => {
    const { server, platform } = await setUpRival();
    server.refusal = { code: 'internal_error', routeName: 'getLeaderboard' };
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Couldn’t load this');
    server.refusal = null;

    await pressControl('Try again');

    expect(await screen.findByText('Bruno')).toBeOnTheScreen();
  });

  it('shows a new driver after pull to refresh', async () => {
    const { server, platform } = await setUpRival();
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Bruno');
    await createDriverWithDrive(server, 'Carla', {});

    await pullToRefresh();

    expect(await screen.findByText('Carla')).toBeOnTheScreen();
  });

  it('keeps the rows if the next page fails, and appends it on retry', async () => {
    const { server, platform } = await setUpRival();
    for (let index = 0; index < LEADERBOARD_PAGE_SIZE; index++) {
      await createDriverWithDrive(server, `Driver ${index}`, {
        cellIds: createCellIds(1, 20 + index),
      });
    }
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Bruno');
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1)!;
    const firstPageRowCount = getList().props.data.length;

    server.isUnreachable = true;
    fireEvent(getList(), 'endReached');
    await screen.findByText(/^Couldn’t refresh/);
    expect(getList().props.data).toHaveLength(firstPageRowCount);

    server.isUnreachable = false;
    await pressControl('Show more');
    await waitFor(() =>
      expect(getList().props.data).toHaveLength(firstPageRowCount + 1),
    );
    expect(screen.queryByText('Show more')).toBeNull();
  });

  it('sends a friend request to a driver on the board', async () => {
    const { platform, bruno } = await setUpRival();
    await openHomeLink(platform, 'Leaderboards');

    await pressControl(/^Rank 1, Bruno/);
    await pressControl('Add friend');

    await screen.findByText('Request sent to Bruno');
    expect(await bruno.sendRequest('listFriends', {})).toMatchObject({
      incomingRequests: [{ displayName: 'Ana' }],
    });
  });

  it('leads a driver without a city from the city board to the profile form', async () => {
    const server = new InMemoryApiServer();
    const driver = await createTestDriver(server, 'Ana', { cityId: null });
    const { platform } = await createSignedInPlatform({ server, driver });
    await openHomeLink(platform, 'Leaderboards');

    await pressControl('City', 'tab');
    await pressControl('Choose my city');

    expect(await screen.findByText('Edit profile')).toBeOnTheScreen();
  });
});

describe('city standings', () => {
  it('marks the own city and states its deficit to the city above', async () => {
    const { server, platform } = await setUpRival();
    await createDriverWithDrive(
      server,
      'Carla',
      { cellIds: createCellIds(40, 20) },
      { cityId: BUENOS_AIRES_CITY_ID },
    );
    await openHomeLink(platform, 'Leaderboards');

    await pressControl('City standings');

    await screen.findByText('20 cells behind Buenos Aires');
    expect(listRankedLabels()).toEqual([
      'Rank 1, Buenos Aires, Argentina, 1 driver, 4.2 km²',
      'Rank 2, Montevideo, Your city, 1 driver, 2.1 km²',
    ]);
  });
});

describe.each(['Leaderboards', 'Friends', 'Clubs'] as const)(
  'access to %s',
  linkName => {
    it('offers sign-in to a signed-out driver', async () => {
      await openHomeLink(await createTestPlatform(), linkName);

      expect(
        await screen.findByRole('button', { name: 'Sign in' }),
      ).toBeOnTheScreen();
    });

    it('sends no request in device-only mode', async () => {
      const { server, platform } = await createSignedInPlatform();
      await createSettingsStore(platform.keyValueStore, 'UY').saveState({
        deviceOnly: true,
      });
      server.requests.length = 0;

      await openHomeLink(platform, linkName);

      await screen.findByRole('button', { name: 'Go to Settings' });
      expect(server.requests).toEqual([]);
    });
  },
);
