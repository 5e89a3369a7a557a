import { completeOnboarding } from '../../dev/fakes/completeOnboarding';
import { createInstallation } from '../../dev/installation/createInstallation';
import { waitForText } from '../support/browser/pageActions';
import { setUpBrowserEnvironment } from '../support/browser/setUpBrowserEnvironment';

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
