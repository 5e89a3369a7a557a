import { notifyManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import type { Trophy } from '../../../common/api';
import { computeAreaM2 } from '../../../common/cells';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import { storeSession } from '../../../dev/fakes/storeSession';
import { invalidateServerQueries } from '../../../src/services/api/serverQueries';
import type { AppServices } from '../../../src/services/appServices';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestDriver,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import { getLabel } from '../../support/gameScreens';
import type { InMemoryApiServer } from '../../support/InMemoryApiServer';
import {
  closeApp,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../support/renderApp';

let server: InMemoryApiServer;
let driver: TestDriver;
let platform: TestPlatform;

beforeEach(async () => {
  ({ server, driver, platform } = await createSignedInPlatform());
});

/** Starts the next season. The driver ended the current one with 8 cells, at `rank`. */
function advanceToNextSeason(rank = 2): void {
  const seasonId = getSeasonId(server.clock.getTimeMs());
  server.clock.advanceTo(getSeasonBounds(seasonId).endsAtMs);
  const { city } = driver.account.profile!;
  const trophies: Trophy[] = [
    {
      id: seasonId,
      kind: rank === 1 ? 'city_top_area' : 'city_top3_area',
      seasonId,
      city,
      awardedAt: new Date(server.clock.getTimeMs()).toISOString(),
    },
  ];
  server.fixtures.listTrophies = { trophies };
  server.fixtures.getSeasonRecap = {
    recap: {
      seasonId,
      cellCount: 8,
      areaM2: computeAreaM2(8),
      distanceM: 5000,
      driveCount: 1,
      city,
      cityRank: rank,
      worldRank: rank,
      trophies,
    },
  };
}

/** Refetches the recap, as a return to the foreground does once it is stale, and applies the result. */
async function refetchRecap({ queryClient }: AppServices): Promise<void> {
  await runInAsyncAct(async () => {
    await invalidateServerQueries(queryClient);
    await new Promise<void>(resolve => notifyManager.schedule(resolve));
  });
  await flushUpdates();
}

async function launchApp(): Promise<AppServices> {
  const services = await renderApp(platform);
  await refetchRecap(services);
  return services;
}

function isRecapOpen(): boolean {
  return screen.queryByRole('heading', { name: 'Season recap' }) !== null;
}

async function setUpSeenRecap(): Promise<void> {
  advanceToNextSeason();
  await launchApp();
  await pressControl('Continue');
}

describe('season recap', () => {
  it('shows the final rank, area and trophies on the first launch of a season', async () => {
    advanceToNextSeason();

    await renderApp(platform);

    expect(
      await screen.findByText('#2 in Montevideo · #2 worldwide'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Area held, 0.8 km²')).toBeOnTheScreen();
    expect(screen.getByText('City podium')).toBeOnTheScreen();
  });

  it('congratulates the winner', async () => {
    advanceToNextSeason(1);

    await renderApp(platform);

    expect(await screen.findByText('You came out on top')).toBeOnTheScreen();
  });

  it('tells a hidden driver why rank 1 won no trophy', async () => {
    advanceToNextSeason(1);
    server.fixtures.getSeasonRecap!.recap!.trophies = [];

    await renderApp(platform);

    expect(
      await screen.findByText('No trophy, because you were hidden'),
    ).toBeOnTheScreen();
  });

  it('does not open again after a restart', async () => {
    await setUpSeenRecap();

    await launchApp();

    expect(isRecapOpen()).toBe(false);
  });

  it('opens again for the next season', async () => {
    await setUpSeenRecap();
    advanceToNextSeason();

    await launchApp();

    expect(isRecapOpen()).toBe(true);
  });

  it('opens for another account on the same phone', async () => {
    await setUpSeenRecap();
    await closeApp();
    await storeSession(platform, await createTestDriver(server, 'Bruno'));

    await launchApp();

    expect(isRecapOpen()).toBe(true);
  });

  it('does not open for a driver without a drive in the season', async () => {
    advanceToNextSeason();
    server.fixtures.getSeasonRecap = { recap: null };

    await launchApp();

    expect(isRecapOpen()).toBe(false);
  });

  it.each([
    {
      condition: 'the home screen is focused',
      enterButton: 'Settings',
      exitButton: 'Back',
    },
    {
      condition: 'the recording has stopped',
      enterButton: 'Start recording',
      exitButton: 'Stop',
    },
  ])('waits until $condition', async ({ enterButton, exitButton }) => {
    const services = await launchApp();
    await pressControl(enterButton);
    await screen.findByRole('button', { name: exitButton });
    advanceToNextSeason();

    await refetchRecap(services);
    expect(
      screen.queryByText('Season recap', { includeHiddenElements: true }),
    ).toBeNull();
    await pressControl(exitButton);

    expect(await screen.findByText('You made the podium')).toBeOnTheScreen();
  });

  it('ignores the cached recap of an earlier season', async () => {
    const services = await launchApp();
    await pressControl('Settings');
    advanceToNextSeason();
    await refetchRecap(services);
    advanceToNextSeason();
    server.isUnreachable = true;

    await launchApp();

    expect(isRecapOpen()).toBe(false);
  });

  it('can be closed if storing it as seen fails', async () => {
    const services = await launchApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(platform.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    advanceToNextSeason();
    await refetchRecap(services);

    await pressControl('Continue');
    await flushUpdates();

    expect(isRecapOpen()).toBe(false);
    expect(consoleError).toHaveBeenCalledWith(
      'Marking the season recap as seen failed:',
      expect.any(Error),
    );
    consoleError.mockRestore();
  });
});

describe('trophy shelf', () => {
  async function openProfile(): Promise<void> {
    await setUpSeenRecap();
    await pressControl('Settings');
    await pressControl(/^Ana, /);
  }

  it('lists the kinds that were not won', async () => {
    await openProfile();

    const kinds = await screen.findAllByLabelText(/, Not won yet$/);
    expect(kinds.map(getLabel)).toEqual([
      'City champion, Not won yet',
      'World explorer, Not won yet',
    ]);
  });

  it('lists the seasons of a kind that was won', async () => {
    await openProfile();

    await pressControl('City podium, Won once');

    expect(
      screen.getByText('Top three by area in Montevideo'),
    ).toBeOnTheScreen();
  });

  it('reopens the recap', async () => {
    await openProfile();

    await pressControl('Season recap, January season');

    expect(await screen.findByText('You made the podium')).toBeOnTheScreen();
  });
});
