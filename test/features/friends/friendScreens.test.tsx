import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../common/units';
import { runInAsyncAct } from '../../support/actScope';
import {
  createCellIds,
  createFriendship,
  createTestDriver,
} from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  doubleTapButton,
  getLabel,
  openHomeLink,
  pullToRefresh,
  selectMenuItem,
} from '../../support/gameScreens';
import { pressControl, renderApp } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';
import { typeText } from '../../support/typeText';

const getServer = setUpBackend();

/** Ana is signed in, and has no relation to Bruno. */
async function setUpDrivers() {
  const { server, driver: ana, platform } = await signInOnPlatform(getServer());
  return {
    server,
    platform,
    ana,
    bruno: await createTestDriver(server, 'Bruno'),
  };
}

async function setUpIncomingRequest() {
  const context = await setUpDrivers();
  await context.bruno.sendRequest('sendFriendRequest', {
    params: { userId: context.ana.id },
  });
  return context;
}

describe('outgoing requests', () => {
  it('finds a driver by part of the name', async () => {
    const { platform } = await setUpDrivers();
    await openHomeLink(platform, 'Friends');

    await typeText('Search drivers by name', '  BRU ');

    expect(await screen.findByText('Bruno')).toBeOnTheScreen();
  });

  it('sends one request on a double tap', async () => {
    const { server, platform } = await setUpDrivers();
    await openHomeLink(platform, 'Friends');
    await typeText('Search drivers by name', 'Bruno');

    await doubleTapButton('Add Bruno');

    await screen.findByText('Requested');
    expect(server.listRequests('sendFriendRequest')).toHaveLength(1);
  });

  it('reports a friendship if the other driver has sent a request in the meantime', async () => {
    const { platform, ana, bruno } = await setUpDrivers();
    await openHomeLink(platform, 'Friends');
    await typeText('Search drivers by name', 'Bruno');
    await screen.findByLabelText('Add Bruno');
    await bruno.sendRequest('sendFriendRequest', {
      params: { userId: ana.id },
    });

    await pressControl('Add Bruno');

    expect(
      await screen.findByText('You and Bruno are now friends'),
    ).toBeOnTheScreen();
  });

  it('explains the wait after a declined request', async () => {
    const { platform, ana, bruno } = await setUpDrivers();
    await ana.sendRequest('sendFriendRequest', {
      params: { userId: bruno.id },
    });
    await bruno.sendRequest('declineFriendRequest', {
      params: { userId: ana.id },
    });
    await openHomeLink(platform, 'Friends');
    await typeText('Search drivers by name', 'Bruno');

    await pressControl('Add Bruno');

    expect(
      await screen.findByText(/You can ask again 30 days after/),
    ).toBeOnTheScreen();
  });

  it('cancels a sent request', async () => {
    const { platform, ana, bruno } = await setUpDrivers();
    await ana.sendRequest('sendFriendRequest', {
      params: { userId: bruno.id },
    });
    await openHomeLink(platform, 'Friends');

    await pressControl(/Requested/);
    await pressControl('Cancel request');

    await screen.findByText('No friends yet');
    expect(await bruno.sendRequest('listFriends', {})).toMatchObject({
      incomingRequests: [],
    });
  });
});

describe('incoming requests', () => {
  it('shows a badge on the home screen until the request is accepted', async () => {
    const { platform } = await setUpIncomingRequest();
    await renderApp(platform);

    await pressControl(/^Friends, 1 /);
    await pressControl('Accept Bruno');
    await screen.findByText('Your friends');
    await pressControl('Back');

    expect(await screen.findByLabelText('Friends')).toBeOnTheScreen();
  });

  it('declines a request', async () => {
    const { platform, bruno } = await setUpIncomingRequest();
    await openHomeLink(platform, 'Friends');

    await pressControl('Decline Bruno');

    await screen.findByText('No friends yet');
    expect(await bruno.sendRequest('listFriends', {})).toMatchObject({
      friends: [],
      outgoingRequests: [],
    });
  });

  it('keeps the request and names the cause if the server is unreachable', async () => {
    const { server, platform } = await setUpIncomingRequest();
    await openHomeLink(platform, 'Friends');
    await screen.findByText('Bruno');
    server.isUnreachable = true;

    await pressControl('Accept Bruno');

    await screen.findByText(/^Couldn’t reach Hexmile/);
    expect(
      await screen.findByRole('button', {
        name: 'Accept Bruno',
        disabled: false,
      }),
    ).toBeOnTheScreen();
  });

  it('removes a request that was cancelled before it is accepted', async () => {
    const { platform, ana, bruno } = await setUpIncomingRequest();
    await openHomeLink(platform, 'Friends');
    await screen.findByText('Bruno');
    await bruno.sendRequest('cancelFriendRequest', {
      params: { userId: ana.id },
    });

    await pressControl('Accept Bruno');

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });
});

it("shows a friend's cells and distance of the season on their row", async () => {
  const { platform, ana, bruno } = await setUpDrivers();
  await createFriendship(ana, bruno);
  await bruno.uploadDrive({ distanceM: 12_000, cellIds: createCellIds(7) });

  await openHomeLink(platform, 'Friends');

  expect(
    await screen.findByRole('button', { name: /Bruno/ }),
  ).toHaveTextContent(/7 cells12.0 km/);
});

describe('head-to-head', () => {
  /** Ana drove yesterday and today. Bruno drove yesterday. */
  async function openHeadToHead() {
    const context = await setUpDrivers();
    const { platform, ana, bruno } = context;
    await createFriendship(ana, bruno);
    await ana.uploadDrive({ distanceM: 30_000, cellIds: createCellIds(4) });
    await bruno.uploadDrive({
      distanceM: 40_000,
      cellIds: createCellIds(20, 10),
    });
    platform.clock.advanceBy(DAY_MS);
    await ana.uploadDrive({ distanceM: 15_000, cellIds: createCellIds(4, 4) });
    const services = await openHomeLink(platform, 'Friends');
    await pressControl(/Bruno/);
    await screen.findByLabelText('All square, 3 to 3');
    return { ...context, services };
  }

  it('shows the seven statistics side by side', async () => {
    await openHeadToHead();

    expect(screen.getAllByLabelText(/, You .*, Bruno /).map(getLabel)).toEqual([
      'Distance, You 45.0 km, Bruno 40.0 km',
      'Drives, You 2, Bruno 1',
      'Active days, You 2, Bruno 1',
      'Area held, You 0.8 km², Bruno 2.1 km²',
      'Cells claimed, You 8, Bruno 20',
      'Longest ride, You 30.0 km, Bruno 40.0 km',
      'Trophies, You 0, Bruno 0',
    ]);
  });

  it('compares the selected period', async () => {
    await openHeadToHead();

    await pressControl('Today', 'tab');

    expect(await screen.findByLabelText('You lead, 6 to 0')).toBeOnTheScreen();
  });

  it('shows distances in the selected units', async () => {
    const { services } = await openHeadToHead();

    await runInAsyncAct(() =>
      services.settingsStore.saveState({ units: 'mi' }),
    );

    expect(
      screen.getByLabelText('Distance, You 28.0 mi, Bruno 24.9 mi'),
    ).toBeOnTheScreen();
  });

  it('asks before it removes the friend', async () => {
    const { server } = await openHeadToHead();

    await selectMenuItem('Remove friend');

    await screen.findByRole('button', { name: 'Remove' });
    expect(server.listRequests('removeFriend')).toEqual([]);
  });

  it('removes the friend once on a double tap', async () => {
    const { server } = await openHeadToHead();

    await selectMenuItem('Remove friend');
    await doubleTapButton('Remove');

    await screen.findByText('No friends yet');
    expect(server.listRequests('removeFriend')).toHaveLength(1);
  });

  it('hides the cached statistics after the friend has ended the friendship', async () => {
    const { ana, bruno } = await openHeadToHead();
    await bruno.sendRequest('removeFriend', { params: { userId: ana.id } });

    await pullToRefresh();

    await screen.findByText('You’re no longer friends');
    expect(screen.queryByText('Distance')).toBeNull();
  });
});
