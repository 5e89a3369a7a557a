import { notifyManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import { storeSession } from '../../../dev/fakes/storeSession';
import { invalidateServerQueries } from '../../../src/services/api/serverQueries';
import type { AppServices } from '../../../src/services/appServices';
import { createCellIds } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import { createDriverWithDrive } from '../../support/gameScreens';
import {
  closeApp,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../support/renderApp';

function advanceToNextSeason({ clock }: TestPlatform): void {
  clock.advanceTo(getSeasonBounds(getSeasonId(clock.getTimeMs())).endsAtMs);
}

/** In January, Ana, who is signed in, holds 8 cells. Bruno holds 20. */
async function setUpSeason() {
  const { server, driver: ana, platform } = await createSignedInPlatform();
  await ana.uploadDrive({ cellIds: createCellIds(8) });
  const bruno = await createDriverWithDrive(server, 'Bruno', {
    cellIds: createCellIds(20, 8),
  });
  return { server, platform, ana, bruno };
}

/** Refetches the recap, as a return to the foreground does once it is stale, and applies the result. */
async function refetchRecap({ queryClient }: AppServices): Promise<void> {
  await act(async () => {
    await invalidateServerQueries(queryClient);
    await new Promise<void>(resolve => notifyManager.schedule(resolve));
  });
  await flushUpdates();
}

async function launchApp(platform: TestPlatform): Promise<AppServices> {
  const services = await renderApp(platform);
  await refetchRecap(services);
  return services;
}

function isRecapOpen(): boolean {
  return screen.queryByRole('heading', { name: 'Season recap' }) !== null;
}

async function setUpSeenRecap() {
  const context = await setUpSeason();
  advanceToNextSeason(context.platform);
  await launchApp(context.platform);
  await pressControl('Continue');
  return context;
}

describe('season recap', () => {
  it('shows the final rank, area and trophies on the first launch of a season', async () => {
    const { platform } = await setUpSeason();
    advanceToNextSeason(platform);

    await renderApp(platform);

    expect(
      await screen.findByText('#2 in Montevideo · #2 worldwide'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Area held, 0.8 km²')).toBeOnTheScreen();
    expect(screen.getByText('City podium')).toBeOnTheScreen();
  });

  it('does not open again after a restart', async () => {
    const { platform } = await setUpSeenRecap();

    await launchApp(platform);

    expect(isRecapOpen()).toBe(false);
  });

  it('opens again for the next season', async () => {
    const { platform, ana } = await setUpSeenRecap();
    await ana.uploadDrive();
    advanceToNextSeason(platform);

    await launchApp(platform);

    expect(isRecapOpen()).toBe(true);
  });

  it('opens for another account on the same phone', async () => {
    const { platform, bruno } = await setUpSeenRecap();
    await closeApp();
    await storeSession(platform, bruno);

    await launchApp(platform);

    expect(screen.getByText('You came out on top')).toBeOnTheScreen();
  });

  it('does not open for a driver without a drive in the season', async () => {
    const { platform } = await createSignedInPlatform();
    advanceToNextSeason(platform);

    await launchApp(platform);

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
    const { platform } = await setUpSeason();
    const services = await launchApp(platform);
    await pressControl(enterButton);
    await screen.findByRole('button', { name: exitButton });
    advanceToNextSeason(platform);

    await refetchRecap(services);
    expect(
      screen.queryByText('Season recap', { includeHiddenElements: true }),
    ).toBeNull();
    await pressControl(exitButton);

    expect(await screen.findByText('You made the podium')).toBeOnTheScreen();
  });

  it('ignores the cached recap of an earlier season', async () => {
    const { server, platform } = await setUpSeason();
    const services = await launchApp(platform);
    await pressControl('Settings');
    advanceToNextSeason(platform);
    await refetchRecap(services);
    advanceToNextSeason(platform);
    server.isUnreachable = true;

    await launchApp(platform);

    expect(isRecapOpen()).toBe(false);
  });

  it('can be closed if storing it as seen fails', async () => {
    const { platform } = await setUpSeason();
    const services = await launchApp(platform);
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(platform.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    advanceToNextSeason(platform);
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

  it('lists every trophy kind, and the seasons of one that was won', async () => {
    await openProfile();

    await screen.findByLabelText('City champion, Not won yet');
    await screen.findByLabelText('World explorer, Not won yet');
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
