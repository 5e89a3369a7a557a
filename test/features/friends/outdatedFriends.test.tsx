import { screen, waitFor } from '@testing-library/react-native';
import {
  createCellIds,
  createFriendship,
  createTestDriver,
} from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import { openHomeLink, selectMenuItem } from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';

const getServer = setUpBackend();

async function setUpDrivers() {
  const { server, driver: ana, platform } = await signInOnPlatform(getServer());
  return { platform, ana, bruno: await createTestDriver(server, 'Bruno') };
}

/** Shows Ana her friend Bruno. */
async function openFriendList() {
  const { platform, ana, bruno } = await setUpDrivers();
  await createFriendship(ana, bruno);
  const { queryClient } = await openHomeLink(platform, 'Friends');
  await screen.findByText('Bruno');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const endFriendship = () =>
    bruno.sendRequest('removeFriend', { params: { userId: ana.id } });
  return { bruno, endFriendship };
}

it('omits a friend from the list after the head-to-head reported the end of the friendship', async () => {
  const { endFriendship } = await openFriendList();
  await endFriendship();

  await pressControl(/Bruno/);
  await pressControl('Go to Friends');

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

it("updates a friend's row after the head-to-head reported a larger area", async () => {
  const { bruno } = await openFriendList();
  await bruno.uploadDrive({ cellIds: createCellIds(20) });

  await pressControl(/Bruno/);
  await screen.findByText('Distance');
  await pressControl('Back');

  expect(await screen.findByText('20 cells')).toBeOnTheScreen();
});

it('closes the removal confirmation of a friendship that has ended', async () => {
  const { endFriendship } = await openFriendList();
  await pressControl(/Bruno/);
  await screen.findByText('Distance');
  await endFriendship();

  await selectMenuItem('Remove friend');

  await screen.findByText('You’re no longer friends');
  expect(screen.queryByText('Remove Bruno?')).toBeNull();
});

it('reports the friendship when a request is cancelled just after it was accepted', async () => {
  const { platform, ana, bruno } = await setUpDrivers();
  await ana.sendRequest('sendFriendRequest', { params: { userId: bruno.id } });
  await openHomeLink(platform, 'Friends');
  await pressControl(/Requested/);
  await screen.findByText('Cancel request');
  await bruno.sendRequest('acceptFriendRequest', {
    params: { userId: ana.id },
  });

  await pressControl('Cancel request');

  expect(
    await screen.findByText(
      'The request was already accepted. You and Bruno are friends.',
    ),
  ).toBeOnTheScreen();
});
