import { screen } from '@testing-library/react-native';
import type { ProfileInput } from '../../../common/api';
import {
  createFriendship,
  createTestDriver,
} from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import { createClub } from '../../support/gameScreens';
import { openInvitation } from '../../support/invitationActions';
import { pressControl, renderApp } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';

const getServer = setUpBackend();

/** Ana's app is running, and she has no relation to Bruno. */
async function setUpDrivers(brunoProfile?: Partial<ProfileInput>) {
  const { server, driver: ana, platform } = await signInOnPlatform(getServer());
  const bruno = await createTestDriver(server, 'Bruno', brunoProfile);
  await renderApp(platform);
  const openLink = (id = bruno.id) =>
    openInvitation(platform, { kind: 'driver', id });
  return { server, platform, ana, bruno, openLink };
}

it("offers to share one's own link", async () => {
  const { ana, openLink } = await setUpDrivers();

  await openLink(ana.id);

  await screen.findByText('This is your own link');
  expect(
    screen.getByRole('button', { name: 'Invite a friend' }),
  ).toBeOnTheScreen();
});

it("leads from a friend's link to the head-to-head", async () => {
  const { ana, bruno, openLink } = await setUpDrivers();
  await createFriendship(ana, bruno);

  await openLink();
  await pressControl('Go head-to-head');

  expect(await screen.findByLabelText('All square, 0 to 0')).toBeOnTheScreen();
});

it("accepts the inviter's pending request", async () => {
  const { ana, bruno, openLink } = await setUpDrivers();
  await bruno.sendRequest('sendFriendRequest', { params: { userId: ana.id } });

  await openLink();
  await pressControl('Accept request');

  expect(await screen.findByText('You’re friends.')).toBeOnTheScreen();
});

it('shows the second of two links', async () => {
  const { server, openLink } = await setUpDrivers();
  await openLink();
  await screen.findByText('Bruno invited you');

  await openLink((await createTestDriver(server, 'Carla')).id);

  expect(await screen.findByText('Carla invited you')).toBeOnTheScreen();
});

it('loads the inviter when a failed request is retried', async () => {
  const { server, openLink } = await setUpDrivers();
  server.isUnreachable = true;
  await openLink();
  await screen.findByText('No connection');
  server.isUnreachable = false;

  await pressControl('Try again');

  expect(await screen.findByText('Bruno invited you')).toBeOnTheScreen();
});

describe('a hidden inviter', () => {
  beforeEach(async () => {
    const { openLink } = await setUpDrivers({ hidePublic: true });
    await openLink();
    await screen.findByText('A hidden driver invited you');
  });

  it('is not named', () => {
    expect(screen.queryByText(/Bruno/)).toBeNull();
  });

  it('is named after a request', async () => {
    await pressControl('Add friend');

    expect(await screen.findByText('Waiting for Bruno')).toBeOnTheScreen();
  });
});

it("leads from a blocked driver's link to the blocked list", async () => {
  const { ana, bruno, openLink } = await setUpDrivers();
  await ana.sendRequest('blockDriver', { params: { userId: bruno.id } });

  await openLink();
  await screen.findByText('You blocked this driver');
  await pressControl('Blocked drivers');

  expect(await screen.findByText('Bruno')).toBeOnTheScreen();
});

it("leads from a deleted driver's link to Friends", async () => {
  const { bruno, openLink } = await setUpDrivers();
  await bruno.sendRequest('deleteAccount', {});

  await openLink();
  await pressControl('Go to Friends');

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

it("leads from a deleted club's link to the directory", async () => {
  const { platform, bruno } = await setUpDrivers();
  const params = await createClub(bruno, 'Night Shift');
  await bruno.sendRequest('deleteClub', { params });

  await openInvitation(platform, { kind: 'club', id: params.clubId });
  await screen.findByText('This club is gone');
  await pressControl('Browse clubs');

  expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
});
