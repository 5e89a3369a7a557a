import { completeOnboarding } from '../../dev/fakes/completeOnboarding';
import { createInstallation } from '../../dev/installation/createInstallation';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';
import { storeTestDrive } from '../support/createTestDrive';

const getEnvironment = setUpBrowserEnvironment();

it('lists a simulated drive without any tap in the app, across a reload', async () => {
  const installation = await createInstallation();
  await completeOnboarding(installation);
  const page = await getEnvironment().openApp(installation);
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
