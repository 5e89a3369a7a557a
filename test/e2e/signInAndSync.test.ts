import { createInstallation } from '../../dev/installation/createInstallation';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { createHttpClient } from '../../src/services/api/createHttpClient';
import {
  pressControl,
  recordSamples,
  waitForText,
} from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';
import { loopbackHttpAdapter } from '../support/loopbackHttpAdapter';

const EMAIL = 'lucia@example.com';
const ONBOARDING_BUTTONS = [
  'Continue',
  'Continue',
  'Continue',
  'Allow location',
  'Allow in the background',
  'Allow motion',
  'Allow notifications',
  'Sign in',
];

const getEnvironment = setUpBrowserEnvironment();

it('goes from a fresh install through a sign-in mail to a drive on the server', async () => {
  const { backend, openApp } = getEnvironment();
  const page = await openApp(await createInstallation());
  for (const button of ONBOARDING_BUTTONS) {
    await pressControl(page, button);
  }

  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await pressControl(page, 'Email me a link');
  await waitForText(page, 'Check your inbox');
  expect(backend.listMails()).toMatchObject([{ to: EMAIL }]);
  await page.evaluate(
    link => window.hexmilePreview.platform.appLinks.openUrl(link),
    backend.listMails()[0]!.link,
  );

  await page.getByRole('textbox', { name: 'Display name' }).fill('Lucía');
  await pressControl(page, 'Join the game');
  await waitForText(page, 'Your first drive will appear here after you park.');

  const { samples } = buildDrive([
    driveStraight({ distanceM: 5000, speedKmh: 50 }),
    standStill({ durationS: 240 }),
  ]);
  await recordSamples(page, samples);
  await page.getByTestId('drive-row').getByText(/cells/).click();
  await waitForText(page, /^Synced$/);

  const { sessionToken } = await backend.createTestSession(EMAIL);
  const leaderboard = await createHttpClient(
    backend.apiUrl,
    loopbackHttpAdapter,
  ).sendRequest(
    'getLeaderboard',
    { query: { metric: 'distance', scope: 'city', period: 'season' } },
    { sessionToken },
  );
  expect(leaderboard).toMatchObject({
    scopeName: 'Montevideo',
    rows: [{ rank: 1, displayName: 'Lucía', value: expect.closeTo(5000, -2) }],
  });
});
