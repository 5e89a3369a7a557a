import { screen } from '@testing-library/react-native';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  createClub,
  createDriverWithDrive,
  doubleTapButton,
  openHomeLink,
  selectMenuItem,
} from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';

const getServer = setUpBackend();

async function setUpRival() {
  const { server, platform } = await signInOnPlatform(getServer());
  return { platform, bruno: await createDriverWithDrive(server, 'Bruno', {}) };
}

function listReportBodies() {
  return getServer()
    .listRequests('createReport')
    .map(request => request.body);
}

describe('reporting a driver', () => {
  let userId: string;

  beforeEach(async () => {
    const { platform, bruno } = await setUpRival();
    userId = bruno.id;
    await openHomeLink(platform, 'Leaderboards');
    await pressControl(/^Rank 1, Bruno/);
    await pressControl('Report');
  });

  it('requires a reason', () => {
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('sends the selected reason once on a double tap', async () => {
    await pressControl(/^Cheating/, 'radio');
    await doubleTapButton('Send report');

    await screen.findByText('Report sent');
    expect(listReportBodies()).toEqual([{ userId, reason: 'cheating' }]);
  });

  it('then offers to block the driver', async () => {
    await pressControl(/^Harassment/, 'radio');
    await pressControl('Send report');
    await pressControl('Block');

    expect(screen.getByText('Block Bruno?')).toBeOnTheScreen();
  });

  it('explains the daily limit', async () => {
    getServer().refusal = { code: 'rate_limited', routeName: 'createReport' };
    await pressControl(/^Cheating/, 'radio');
    await pressControl('Send report');

    expect(
      await screen.findByText(/^You’ve sent a lot of reports today/),
    ).toBeOnTheScreen();
  });
});

it("reports a club from the club's menu", async () => {
  const { platform, bruno } = await setUpRival();
  const { clubId } = await createClub(bruno, 'Night Shift');
  await openHomeLink(platform, 'Clubs');
  await pressControl(/Night Shift/);

  await selectMenuItem('Report club');
  await pressControl(/^Offensive name/, 'radio');
  await pressControl('Send report');

  await screen.findByText('Report sent');
  expect(listReportBodies()).toEqual([{ clubId, reason: 'offensive_name' }]);
});
