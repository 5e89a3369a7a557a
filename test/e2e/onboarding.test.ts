import { SECOND_MS } from '../../common/units';
import { createInstallation } from '../../dev/installation/createInstallation';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import {
  locateControl,
  pressControl,
  recordSamples,
  waitForText,
} from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';

const PERMISSION_BUTTONS = [
  'Allow location',
  'Allow in the background',
  'Allow motion',
  'Allow notifications',
];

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
    ...PERMISSION_BUTTONS,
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

it('starts no recording on a double tap of the last button', async () => {
  const page = await getEnvironment().openApp(await createInstallation());
  for (const button of [
    'Continue',
    'Continue',
    'Continue',
    ...PERMISSION_BUTTONS,
  ]) {
    await pressControl(page, button);
  }
  const box = (await locateControl(
    page,
    'Continue on this device',
  ).boundingBox())!;
  // The protocol sets each event's time, which a busy machine would otherwise delay.
  const session = await page.context().newCDPSession(page);
  const tapButton = async (timestampMs: number) => {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: box.x + box.width / 2,
        y: box.y + box.height / 2,
        button: 'left',
        clickCount: 1,
        timestamp: timestampMs / SECOND_MS,
      });
    }
  };
  const getPressCount = () =>
    page.evaluate(() => window.hexmilePreview.platform.haptics.feedbackCount);
  const firstTapMs = Date.now();

  await tapButton(firstTapMs);
  await locateControl(page, 'Start recording').waitFor();
  const expectedPressCount = await getPressCount();
  await tapButton(firstTapMs + 200);

  expect(await getPressCount()).toBe(expectedPressCount);
  expect(await locateControl(page, 'Stop').count()).toBe(0);
});
