import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { openSignedInApp } from '../support/browser/openSignedInApp';
import {
  locateControl,
  locateText,
  recordSamples,
  waitForText,
} from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';

const getEnvironment = setUpBrowserEnvironment();

it("shows the latest drive's whole row below a season change at 390 × 844", async () => {
  const page = await openSignedInApp(getEnvironment(), 'ana');
  await page.getByTestId('season-strip').waitFor();
  const legs = [
    driveStraight({ distanceM: 5000, speedKmh: 50 }),
    standStill({ durationS: 240 }),
  ];

  await recordSamples(page, buildDrive(legs).samples);
  await waitForText(page, /You won \d+ cells/);

  const rowBox = (await page.getByTestId('drive-row').boundingBox())!;
  const buttonBox = (await locateControl(
    page,
    'Start recording',
  ).boundingBox())!;
  expect(rowBox.y + rowBox.height).toBeLessThan(buttonBox.y);
});

it('shows the whole detection status at 320 points in Spanish', async () => {
  const page = await openSignedInApp(getEnvironment(), 'bruno', {
    viewport: { width: 320, height: 640 },
    locale: 'es-UY',
  });

  const hiddenWidth = await locateText(page, 'Detección activa').evaluate(
    label => label.scrollWidth - label.clientWidth,
  );

  expect(hiddenWidth).toBe(0);
});
