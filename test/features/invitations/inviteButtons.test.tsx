import { screen } from '@testing-library/react-native';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { openHomeLink } from '../../support/gameScreens';
import { getSharedUrl } from '../../support/invitationActions';
import { pressControl } from '../../support/renderApp';

it.each(['Leaderboards', 'Friends'] as const)(
  "shares the driver's link from the empty %s screen",
  async linkName => {
    const { driver, platform } = await createSignedInPlatform();
    await openHomeLink(platform, linkName);

    await pressControl('Invite a friend');

    expect(getSharedUrl(platform)).toBe(
      `${platform.configuration.apiBaseUrl}/invite?driver=${driver.id}`,
    );
  },
);

it("shares the driver's link from the empty city ranking", async () => {
  const { server, driver, platform } = await createSignedInPlatform();
  server.fixtures.getCityStandings = {
    seasonId: '2027-01',
    rows: [],
    ownRow: null,
    nextOffset: null,
  };
  await openHomeLink(platform, 'Leaderboards');
  await pressControl('City vs city');
  await screen.findByText('The season is wide open');

  await pressControl('Invite a friend');

  expect(getSharedUrl(platform)).toContain(`driver=${driver.id}`);
});

it('shares the link above a list of friends while the server is unreachable', async () => {
  const { server, driver, platform } = await createSignedInPlatform();
  server.fixtures.listFriends = {
    friends: [{ userId: 'bruno', displayName: 'Bruno', car: null }],
    incomingRequests: [],
    outgoingRequests: [],
  };
  await openHomeLink(platform, 'Friends');
  await screen.findByText('Bruno');
  server.isUnreachable = true;

  await pressControl(/^Invite a friend/);

  expect(getSharedUrl(platform)).toContain(driver.id);
});
