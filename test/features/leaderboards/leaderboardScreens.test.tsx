import { randomUUID } from 'node:crypto';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { LeaderboardRow, RouteResponse } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { DAY_MS } from '../../../common/units';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { createTestDriver } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { createTestPlatform } from '../../support/createTestPlatform';
import {
  getPinnedRowLabel,
  listRankedLabels,
  openHomeLink,
  pullToRefresh,
} from '../../support/gameScreens';
import { InMemoryApiServer } from '../../support/InMemoryApiServer';
import { pressControl } from '../../support/renderApp';

function createRow(
  rank: number,
  displayName: string,
  cellCount: number,
): LeaderboardRow {
  const value = computeAreaM2(cellCount);
  return { userId: randomUUID(), displayName, car: null, rank, value };
}

/** Ana, who is signed in, is unranked on `board`. Bruno leads it with 20 cells. */
async function setUpRival() {
  const context = await createSignedInPlatform();
  const board: RouteResponse<'getLeaderboard'> = {
    rows: [createRow(1, 'Bruno', 20)],
    ownRow: { ...context.driver.account.profile!, rank: null, value: 0 },
    nextOffset: null,
    scopeName: 'Uruguay',
  };
  context.server.fixtures.getLeaderboard = board;
  return { ...context, board };
}

describe('a board with four drivers', () => {
  beforeEach(async () => {
    const { board, driver, platform } = await setUpRival();
    const ownRow = { ...createRow(4, 'Ana', 2), userId: driver.id };
    const car = { id: 6, make: 'Volkswagen', model: 'Golf', yearFrom: 1974 };
    board.ownRow = ownRow;
    board.rows = [
      { ...createRow(1, 'Bruno', 20), car },
      createRow(2, 'Carla', 8),
      createRow(2, 'Diego', 8),
      ownRow,
    ];
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Bruno');
  });

  it('shows the rank, name, car and value of each driver', () => {
    expect(listRankedLabels()).toEqual([
      'Rank 1, Bruno, Volkswagen Golf, 2.1 km²',
      'Rank 2, Carla, 0.8 km²',
      'Rank 2, Diego, 0.8 km²',
      'Rank 4, You, 0.2 km²',
    ]);
  });

  it('pins the own row', () => {
    expect(getPinnedRowLabel()).toBe('Rank 4, You, 0.2 km²');
  });
});

describe('leaderboards', () => {
  it('shows the empty state and pins the unranked own row', async () => {
    const { platform } = await createSignedInPlatform();

    await openHomeLink(platform, 'Leaderboards');

    await screen.findByText('No drivers yet for this selection.');
    expect(getPinnedRowLabel()).toBe('Not ranked yet, You, 0 km²');
  });

  it('tells a champion without a drive in the period how to be ranked', async () => {
    const { board, platform } = await setUpRival();
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Bruno');
    board.ownRow.value = 2;

    await pressControl('Trophies', 'radio');

    await screen.findByText('Drive to be ranked');
    expect(getPinnedRowLabel()).toBe('Drive to be ranked, You, 2');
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
    const { board, platform } = await setUpRival();
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Bruno');
    board.rows.push(createRow(2, 'Carla', 8));

    await pullToRefresh();

    expect(await screen.findByText('Carla')).toBeOnTheScreen();
  });

  it('sends a friend request to a driver on the board', async () => {
    const { server, board, platform } = await setUpRival();
    server.fixtures.sendFriendRequest = { relation: 'outgoing' };
    await openHomeLink(platform, 'Leaderboards');

    await pressControl(/^Rank 1, Bruno/);
    await pressControl('Add friend');

    await screen.findByText('Request sent to Bruno');
    expect(server.listRequests('sendFriendRequest')).toMatchObject([
      { params: { userId: board.rows[0]!.userId } },
    ]);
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

describe('a failed request for the next page', () => {
  async function failNextPage() {
    const { server, board, platform } = await setUpRival();
    board.nextOffset = 1;
    await openHomeLink(platform, 'Leaderboards');
    await screen.findByText('Bruno');
    server.isUnreachable = true;
    fireEvent(screen.UNSAFE_getAllByType(FlashList).at(-1)!, 'endReached');
    await screen.findByText(/^Couldn’t refresh/);
    server.isUnreachable = false;
    return board;
  }

  it('keeps the loaded rows', async () => {
    await failNextPage();

    expect(listRankedLabels()).toEqual(['Rank 1, Bruno, 2.1 km²']);
  });

  it('appends the page on retry', async () => {
    const board = await failNextPage();
    board.rows = [createRow(2, 'Carla', 8)];
    board.nextOffset = null;

    await pressControl('Show more');

    await screen.findByText('Carla');
    expect(listRankedLabels()).toEqual([
      'Rank 1, Bruno, 2.1 km²',
      'Rank 2, Carla, 0.8 km²',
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
