import { screen } from '@testing-library/react-native';
import { createFriendship } from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import type { TestPlatform } from '../support/createTestPlatform';
import {
  createDriverWithDrive,
  listRankedLabels,
  openHomeLink,
} from '../support/gameScreens';
import { pressControl, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const getServer = setUpBackend();

/** Ana has the most distance in the city, and hides herself in Settings. */
async function setUpHiddenLeader() {
  const {
    server,
    driver: ana,
    platform: anaPlatform,
  } = await signInOnPlatform(getServer());
  await ana.uploadDrive({ distanceM: 90_000 });
  const bruno = await createDriverWithDrive(server, 'Bruno', {
    distanceM: 20_000,
  });
  await createDriverWithDrive(server, 'Carla', { distanceM: 10_000 });

  await renderApp(anaPlatform);
  await pressControl('Settings');
  await pressControl(/Hide from public leaderboards/, 'switch');
  await screen.findByRole('switch', {
    name: /Hide from public leaderboards/,
    checked: true,
  });

  const { platform: brunoPlatform } = await signInOnPlatform(server, bruno);
  return { ana, anaPlatform, bruno, brunoPlatform };
}

async function readCityDistanceBoard(
  platform: TestPlatform,
): Promise<string[]> {
  await openHomeLink(platform, 'Leaderboards');
  await pressControl('City', 'tab');
  await pressControl('Distance', 'radio');
  await screen.findByLabelText(/Carla, 10.0\skm$/);
  return listRankedLabels();
}

it('omits a hidden driver from the city board of a non-friend', async () => {
  const { brunoPlatform } = await setUpHiddenLeader();

  expect(await readCityDistanceBoard(brunoPlatform)).toEqual([
    'Rank 1, You, 20.0 km',
    'Rank 2, Carla, 10.0 km',
  ]);
});

it('ranks a hidden driver on the city board of a friend', async () => {
  const { ana, bruno, brunoPlatform } = await setUpHiddenLeader();
  await createFriendship(bruno, ana);

  expect(await readCityDistanceBoard(brunoPlatform)).toEqual([
    'Rank 1, Ana, 90.0 km',
    'Rank 2, You, 20.0 km',
    'Rank 3, Carla, 10.0 km',
  ]);
});

it('marks the own row of a hidden driver', async () => {
  const { anaPlatform } = await setUpHiddenLeader();

  expect(await readCityDistanceBoard(anaPlatform)).toContain(
    'Rank 1, You (hidden), 90.0 km',
  );
});
