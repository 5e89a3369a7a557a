import { screen, waitFor } from '@testing-library/react-native';
import { getSeasonBounds, getSeasonId } from '../../../common/seasons';
import {
  createCellIds,
  createFriendship,
  createTestDriver,
} from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  createClub,
  createDriverWithDrive,
  getLabel,
  openHomeLink,
} from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';
import { typeText } from '../../support/typeText';

const getServer = setUpBackend();

/** Bruno won the last season, holds one cell and owns Night Shift. Ana is signed in. */
async function setUpChampion() {
  const server = getServer();
  const bruno = await createDriverWithDrive(
    server,
    'Bruno',
    {},
    { carModelId: 1 },
  );
  server.clock.advanceTo(
    getSeasonBounds(getSeasonId(server.clock.getTimeMs())).endsAtMs,
  );
  await bruno.uploadDrive({ cellIds: createCellIds(1) });
  await createClub(bruno, 'Night Shift');
  const { driver: ana, platform } = await signInOnPlatform(server);
  return { platform, ana, bruno };
}

describe("a public driver's sheet", () => {
  beforeEach(async () => {
    const { platform } = await setUpChampion();
    await openHomeLink(platform, 'Leaderboards');
    await pressControl(/^Rank 1, Bruno/);
    await screen.findByText('Add friend');
  });

  it('shows the ranks, cells and trophies', () => {
    expect(
      screen.getAllByLabelText(/ rank, | held, |, Won /).map(getLabel),
    ).toEqual([
      'City rank, #1',
      'World rank, #1',
      'Cell held, 1',
      'City champion, Won once',
      'World explorer, Won once',
    ]);
  });

  it('opens the club', async () => {
    await pressControl('Club, Night Shift');

    expect(await screen.findByText('Join club')).toBeOnTheScreen();
  });
});

it('says that only friends see the ranks of a hidden driver', async () => {
  const { server, platform } = await signInOnPlatform(getServer());
  await createTestDriver(server, 'Bruno', { hidePublic: true });
  await openHomeLink(platform, 'Friends');
  await typeText('Search drivers by name', 'Bruno');

  await pressControl('Bruno');

  expect(await screen.findByText(/^Only friends see/)).toBeOnTheScreen();
});

it('opens for a friend from the head-to-head', async () => {
  const { platform, ana, bruno } = await setUpChampion();
  await createFriendship(ana, bruno);
  await openHomeLink(platform, 'Friends');
  await pressControl(/Bruno/);

  await pressControl('More about Bruno');

  expect(await screen.findByText('Night Shift')).toBeOnTheScreen();
});

it('updates the board when the sheet reports more cells', async () => {
  const { platform, bruno } = await setUpChampion();
  await openHomeLink(platform, 'Leaderboards');
  await screen.findByText('Bruno');
  await bruno.uploadDrive({ cellIds: createCellIds(20) });

  await pressControl(/^Rank 1, Bruno/);
  await screen.findByLabelText('Cells held, 20');
  await pressControl('Close');

  expect(await screen.findByText('2.1 km²')).toBeOnTheScreen();
});

it('removes a deleted driver from the board that opened the sheet', async () => {
  const { platform, bruno } = await setUpChampion();
  await openHomeLink(platform, 'Leaderboards');
  await screen.findByText('Bruno');
  await bruno.sendRequest('deleteAccount', {});

  await pressControl(/^Rank 1, Bruno/);
  await screen.findByText('This driver is no longer available.');
  await pressControl('Close');

  await waitFor(() => expect(screen.queryAllByText('Bruno')).toHaveLength(0));
});
