import { completeOnboarding } from '../../dev/fakes/completeOnboarding';
import { createInstallation } from '../../dev/installation/createInstallation';
import {
  locateControl,
  pressControl,
  setOnline,
  waitForText,
} from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';
import { storeTestDrive } from '../support/createTestDrive';

const getEnvironment = setUpBrowserEnvironment();

async function openOnboardedApp() {
  const installation = await createInstallation();
  await completeOnboarding(installation);
  return getEnvironment().openApp(installation);
}

it('lists a simulated drive without any tap in the app, across a reload', async () => {
  const page = await openOnboardedApp();
  await waitForText(page, 'Your first drive will appear here after you park.');

  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  await page.getByLabel('Playback rate').fill('60');
  await page.getByRole('button', { name: 'Simulate drive' }).click();
  await waitForText(page, /^[2-9]:\d\d$/);
  await page.reload();
  const driveRows = page.getByTestId('drive-row');
  await driveRows.getByText(/cells/).waitFor();

  expect(await driveRows.allInnerTexts()).toEqual([
    expect.stringMatching(/\d\.\d km/),
  ]);
});

it('ends an automatic drive when the dev panel parks the car', async () => {
  const page = await openOnboardedApp();
  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  await page.getByLabel('Playback rate').fill('60');
  await page.getByRole('button', { name: 'Simulate drive' }).click();
  await waitForText(page, /^[3-9]:\d\d$/);

  await page.getByRole('button', { name: 'Park the car' }).click();
  await page.getByTestId('drive-row').waitFor();

  expect(await locateControl(page, 'Stop').count()).toBe(0);
});

it('positions Stop so that a double tap on Start recording cannot press it', async () => {
  const page = await openOnboardedApp();
  const startBounds = (await locateControl(
    page,
    'Start recording',
  ).boundingBox())!;

  await pressControl(page, 'Start recording');
  const stopBounds = (await locateControl(page, 'Stop').boundingBox())!;

  expect(stopBounds.y + stopBounds.height).toBeLessThan(startBounds.y);
});

it('opens the home screen without loading the city table', async () => {
  const installation = await createInstallation();
  await completeOnboarding(installation);
  await storeTestDrive(installation.database);
  const page = await getEnvironment().openApp(installation);
  const hasLoadedCityTable = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => name.includes('cities.generated')),
    );

  await page.locator('[data-map-state="idle"]').waitFor();
  expect(await hasLoadedCityTable()).toBe(false);

  // The flat map labels cities, which shows that the check can detect the table.
  await setOnline(page, false);
  await pressControl(page, 'Territory');
  await waitForText(page, 'Montevideo');
  expect(await hasLoadedCityTable()).toBe(true);
});
