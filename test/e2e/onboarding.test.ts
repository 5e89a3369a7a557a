import { createInstallation } from '../../dev/installation/createInstallation';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import {
  pressControl,
  recordSamples,
  waitForText,
} from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';

const getEnvironment = setUpBrowserEnvironment();

it('records a drive automatically after onboarding on a fresh install', async () => {
  const page = await getEnvironment().openApp(await createInstallation(), {
    reducedMotion: 'no-preference',
  });
  await waitForText(page, 'The map fills in.');

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 10 });
  await page.mouse.up();
  await waitForText(page, 'Nothing to tap.');
  for (const button of [
    'Continue',
    'Continue',
    'Allow location',
    'Allow in the background',
    'Allow motion',
    'Allow notifications',
    'Continue on this device',
  ]) {
    await pressControl(page, button);
  }
  await waitForText(page, 'Auto-detect on');
  await recordSamples(
    page,
    buildDrive([
      driveStraight({ distanceM: 5000, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ]).samples,
  );
  const driveRows = page.getByTestId('drive-row');
  await driveRows.getByText(/cells/).waitFor();

  expect(await driveRows.allInnerTexts()).toEqual([
    expect.stringContaining('5.0 km'),
  ]);
});
