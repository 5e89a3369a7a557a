import { screen } from '@testing-library/react-native';
import { createCellIds } from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  BUENOS_AIRES_CITY_ID,
  createClub,
  createDriverWithDrive,
  openHomeLink,
} from '../../support/gameScreens';
import { getSharedUrl } from '../../support/invitationActions';
import { pressControl } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';

const getServer = setUpBackend();

describe('with three clubs', () => {
  // In Montevideo, Night Shift holds 20 cells and Ana's club holds 4. Porteños holds 9.
  beforeEach(async () => {
    const {
      server,
      driver: ana,
      platform,
    } = await signInOnPlatform(getServer());
    const bruno = await createDriverWithDrive(server, 'Bruno', {
      cellIds: createCellIds(20, 19),
    });
    const carla = await createDriverWithDrive(server, 'Carla', {
      cellIds: createCellIds(9, 7),
    });
    await ana.uploadDrive({ cellIds: createCellIds(4) });
    await createClub(ana, 'Day Shift');
    await createClub(bruno, 'Night Shift');
    await createClub(carla, 'Porteños', BUENOS_AIRES_CITY_ID);
    await openHomeLink(platform, 'Leaderboards');
    await pressControl('Club vs club');
  });

  it.each([
    ['City', '16 cells behind Night Shift'],
    ['World', '5 cells behind Porteños'],
  ])('compares the own club in scope %s: %s', async (scope, expectedText) => {
    await pressControl(scope, 'tab');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("opens a club's page from its row", async () => {
    await pressControl(/Night Shift/);

    expect(await screen.findByLabelText('Cells, 20')).toBeOnTheScreen();
  });
});

it('leads a driver without a club from the empty ranking to the directory', async () => {
  const { platform } = await signInOnPlatform(getServer());
  await openHomeLink(platform, 'Leaderboards');
  await pressControl('Club vs club');

  await pressControl('Find a club');

  expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
});

it("shares the link of a member's club from the empty ranking", async () => {
  const { driver, platform } = await signInOnPlatform(getServer());
  const { clubId } = await createClub(driver, 'Day Shift');
  await openHomeLink(platform, 'Leaderboards');
  await pressControl('Club vs club');

  await pressControl('Invite to the club');

  expect(getSharedUrl(platform)).toContain(`club=${clubId}`);
});
