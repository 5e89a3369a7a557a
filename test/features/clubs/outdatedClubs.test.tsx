import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../../common/units';
import { createCellIds, createTestDriver } from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  createClub,
  openHomeLink,
  selectMenuItem,
} from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';
import { waitForStripText } from '../../support/seasonStrip';
import { setUpBackend } from '../../support/setUpBackend';

const getServer = setUpBackend();

/** Shows Ana the directory, which lists Night Shift with its owner as the only member. */
async function openDirectory(ownerName: 'ana' | 'bruno') {
  const { server, driver: ana, platform } = await signInOnPlatform(getServer());
  const bruno = await createTestDriver(server, 'Bruno');
  const params = await createClub({ ana, bruno }[ownerName], 'Night Shift');
  await openHomeLink(platform, 'Clubs');
  await screen.findByText('Night Shift');
  return { server, ana, bruno, params };
}

async function openClubPage() {
  await pressControl(/Night Shift/);
  await screen.findByText('No drivers yet for this selection.');
}

describe('the directory', () => {
  it('omits a club whose page reported that it is gone', async () => {
    const { bruno, params } = await openDirectory('bruno');
    await bruno.sendRequest('deleteClub', { params });

    await pressControl(/Night Shift/);
    await pressControl('Browse clubs');

    expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
  });

  it('adopts the member count that the club page loaded', async () => {
    const { server, params } = await openDirectory('bruno');
    const carla = await createTestDriver(server, 'Carla');
    await carla.sendRequest('joinClub', { params });

    await openClubPage();
    await pressControl('Back');

    expect(await screen.findByText('2 members · Montevideo')).toBeOnTheScreen();
  });
});

it("updates the home screen after the club's board reported a takeover within the club", async () => {
  const { server, driver: ana, platform } = await signInOnPlatform(getServer());
  const bruno = await createTestDriver(server, 'Bruno');
  const params = await createClub(ana, 'Night Shift');
  await bruno.sendRequest('joinClub', { params });
  await ana.uploadDrive({ cellIds: createCellIds(5) });
  await openHomeLink(platform, 'Clubs');
  await screen.findByText('Night Shift');
  await bruno.uploadDrive({ cellIds: createCellIds(2) });

  await pressControl(/Night Shift/);
  await screen.findByText('Bruno');
  await pressControl('Back');
  await pressControl('Back');

  expect(await waitForStripText('3 cells')).toHaveTextContent(
    /You lost 2 cells/,
  );
});

describe('a confirmation', () => {
  it('names a successor who joined while the page was open', async () => {
    const { server, bruno, params } = await openDirectory('ana');
    await openClubPage();
    await bruno.sendRequest('joinClub', { params });
    server.clock.advanceBy(MINUTE_MS);
    const carla = await createTestDriver(server, 'Carla');
    await carla.sendRequest('joinClub', { params });

    await selectMenuItem('Leave club');

    await screen.findByRole('button', { name: 'Leave' });
    expect(screen.getByText(/^Bruno becomes the owner/)).toBeOnTheScreen();
  });

  it('warns of the deletion if the last other member left while the page was open', async () => {
    const { bruno, params } = await openDirectory('ana');
    await bruno.sendRequest('joinClub', { params });
    await openClubPage();
    await bruno.sendRequest('leaveClub', { params });

    await selectMenuItem('Leave club');

    await screen.findByRole('button', { name: 'Leave' });
    expect(screen.getByText(/the club will be deleted/)).toBeOnTheScreen();
  });

  it('cannot be confirmed if the club cannot be refetched', async () => {
    const { server } = await openDirectory('ana');
    await openClubPage();
    server.refusal = { code: 'internal_error', routeName: 'getClub' };

    await selectMenuItem('Leave club');

    await screen.findByText('Couldn’t load this');
    expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
  });

  it('closes if the member to remove has left', async () => {
    const { bruno, params } = await openDirectory('ana');
    await bruno.sendRequest('joinClub', { params });
    await openClubPage();
    await pressControl('Members', 'tab');
    await bruno.sendRequest('leaveClub', { params });

    await pressControl('Remove Bruno');

    await waitFor(() => expect(screen.queryAllByText(/Bruno/)).toHaveLength(0));
  });
});
