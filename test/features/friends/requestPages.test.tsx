import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { FRIEND_REQUEST_PAGE_SIZE, type Driver } from '../../../common/api';
import { countIncomingRequests } from '../../../src/features/friends/utils/friendListItems';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { openHomeLink } from '../../support/gameScreens';
import { pressControl, renderApp } from '../../support/renderApp';

function createDriver(displayName: string): Driver {
  return { userId: randomUUID(), displayName, car: null };
}

const FRIEND_LIST = {
  friends: [],
  incomingRequests: [createDriver('Bruno')],
  outgoingRequests: [],
};

/** Bruno is on the first page of 5,000 requests, and Carla on the second. */
async function setUpRequestPages() {
  const context = await createSignedInPlatform();
  const { fixtures } = context.server;
  fixtures.listFriends = { ...FRIEND_LIST, incomingRequestCount: 5000 };
  fixtures.listFriendRequests = {
    rows: [createDriver('Carla')],
    nextOffset: 2 * FRIEND_REQUEST_PAGE_SIZE,
  };
  return context;
}

it('counts the requests of all pages on the home screen', async () => {
  const { platform } = await setUpRequestPages();

  await renderApp(platform);

  expect(await screen.findByLabelText(/^Friends, 5,?000 /)).toHaveTextContent(
    /99\+/,
  );
});

it('requests the following pages in order', async () => {
  const { server, platform } = await setUpRequestPages();
  await openHomeLink(platform, 'Friends');

  await pressControl('Show more');
  await screen.findByText('Carla');
  server.fixtures.listFriendRequests = {
    rows: [createDriver('Diego')],
    nextOffset: null,
  };
  await pressControl('Show more');
  await screen.findByText('Diego');

  expect(
    server
      .listRequests('listFriendRequests')
      .map(({ query }) => Number(query.offset)),
  ).toEqual([FRIEND_REQUEST_PAGE_SIZE, 2 * FRIEND_REQUEST_PAGE_SIZE]);
});

it('loads a page that failed on retry', async () => {
  const { server, platform } = await setUpRequestPages();
  server.refusal = { code: 'internal_error', routeName: 'listFriendRequests' };
  await openHomeLink(platform, 'Friends');
  await pressControl('Show more');
  await screen.findByText(/^Something went wrong on our side/);
  server.refusal = null;

  await pressControl('Show more');

  expect(await screen.findByText('Carla')).toBeOnTheScreen();
});

it('counts the listed requests of a response that release 1.0.1 cached', () => {
  expect(countIncomingRequests(FRIEND_LIST)).toBe(1);
});
