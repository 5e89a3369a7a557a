import { screen, waitFor } from '@testing-library/react-native';
import {
  createCellIds,
  createFriendship,
  type TestDriver,
} from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import type { TestPlatform } from '../../support/createTestPlatform';
import {
  createClub,
  createDriverWithDrive,
  listRankedLabels,
  openHomeLink,
} from '../../support/gameScreens';
import { pressControl, renderApp } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';
import { openTerritory, pressCell } from '../../support/territoryMap';
import { typeText } from '../../support/typeText';

const BRUNO_CELL_IDS = createCellIds(20);

const getServer = setUpBackend();
let platform: TestPlatform;
let ana: TestDriver;
let bruno: TestDriver;

beforeEach(async () => {
  ({ platform, driver: ana } = await signInOnPlatform(getServer()));
  bruno = await createDriverWithDrive(getServer(), 'Bruno', {
    cellIds: BRUNO_CELL_IDS,
  });
  await ana.uploadDrive({ cellIds: createCellIds(4, 20) });
});

/** Opens Bruno's sheet with the control named `controlName`, and blocks him. */
async function blockBruno(controlName: RegExp): Promise<void> {
  await pressControl(controlName);
  await pressControl('Block');
  await pressControl('Block driver');
  await screen.findByText('Bruno is blocked');
}

function createBlock(blocker: TestDriver, { id: userId }: TestDriver) {
  return blocker.sendRequest('blockDriver', { params: { userId } });
}

describe('blocking a driver', () => {
  it('on a board hides the name and keeps the ranks', async () => {
    await openHomeLink(platform, 'Leaderboards');

    await blockBruno(/^Rank 1, Bruno/);

    await screen.findByText('Hidden');
    expect(listRankedLabels()).toEqual([
      'Rank 1, A hidden driver, 2.1 km²',
      'Rank 2, You, 0.4 km²',
    ]);
  });

  it('in a friend request removes the request', async () => {
    await bruno.sendRequest('sendFriendRequest', {
      params: { userId: ana.id },
    });
    await openHomeLink(platform, 'Friends');

    await blockBruno(/^Bruno/);

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  it('in the search removes the result', async () => {
    await openHomeLink(platform, 'Friends');
    await typeText('Search drivers by name', 'Bruno');

    await blockBruno(/^Bruno/);

    expect(await screen.findByText('No driver by that name')).toBeOnTheScreen();
  });

  it('in a head-to-head ends the friendship and returns to the list', async () => {
    await createFriendship(ana, bruno);
    await openHomeLink(platform, 'Friends');
    await pressControl(/^Bruno/);

    await blockBruno(/^More actions/);

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  it("in a club's member list hides the member", async () => {
    await createClub(bruno, 'Night Shift');
    await openHomeLink(platform, 'Clubs');
    await pressControl(/Night Shift/);
    await pressControl('Members', 'tab');

    await blockBruno(/^Bruno/);

    expect(
      await screen.findByText('1 more member is hidden'),
    ).toBeOnTheScreen();
  });

  it("on the map hides the name of the cell's holder", async () => {
    await renderApp(platform);
    await openTerritory();
    await pressCell(BRUNO_CELL_IDS[0]!);

    await blockBruno(/^More about Bruno/);

    expect(await screen.findByText('A hidden driver')).toBeOnTheScreen();
  });

  it('removes the name from the stored responses of closed screens', async () => {
    const readStoredCache = () =>
      platform.keyValueStore.entries.get('serverCache');
    await openHomeLink(platform, 'Leaderboards');
    await waitFor(() => expect(readStoredCache()).toContain('Bruno'));
    await openHomeLink(platform, 'Friends');
    await typeText('Search drivers by name', 'Bruno');

    await blockBruno(/^Bruno/);

    await waitFor(() => expect(readStoredCache()).not.toContain('Bruno'));
  });

  it('keeps the sheet open and names the cause if the server is unreachable', async () => {
    await openHomeLink(platform, 'Leaderboards');
    await pressControl(/^Rank 1, Bruno/);
    await pressControl('Block');
    getServer().isUnreachable = true;

    await pressControl('Block driver');

    await screen.findByText(/^Couldn’t reach Hexmile/);
    expect(screen.getByText('Block Bruno?')).toBeOnTheScreen();
  });
});

describe('a blocked driver', () => {
  beforeEach(() => createBlock(bruno, ana));

  it("cannot open the blocker's row on a board", async () => {
    await openHomeLink(platform, 'Leaderboards');

    expect(
      await screen.findByLabelText(/^Rank 1, A hidden driver/),
    ).toBeDisabled();
  });

  it('can remove the blocker from their own club', async () => {
    const params = await createClub(ana, 'Night Shift');
    await bruno.sendRequest('joinClub', { params });
    await openHomeLink(platform, 'Clubs');
    await pressControl(/Night Shift/);
    await pressControl('Members', 'tab');

    await pressControl('Remove A hidden driver');
    await pressControl('Remove');

    expect(await screen.findByLabelText('Cells, 4')).toBeOnTheScreen();
  });
});

describe('the blocked list in Settings', () => {
  beforeEach(async () => {
    await createBlock(ana, bruno);
    await renderApp(platform);
    await pressControl('Settings');
    await pressControl('Blocked drivers');
    await pressControl(/^Bruno/);
  });

  it('unblocks a driver', async () => {
    await pressControl('Unblock driver');

    expect(
      await screen.findByText('You haven’t blocked anyone'),
    ).toBeOnTheScreen();
  });

  it('reports a driver to the operator', async () => {
    await pressControl('Report');
    await pressControl(/^Harassment/, 'radio');
    await pressControl('Send report');

    await screen.findByText('Report sent');
    expect(getServer().smtpSink.mails.at(-1)!.text).toContain(
      'Reported driver: Bruno',
    );
  });
});
