import { t } from 'i18next';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { fillField, openAppAsDriver, openProfile } from './accountActions';
import type { ScenarioContext, Scenarios } from './scenario';

async function openProfileWithoutCar(
  context: ScenarioContext,
  displayName: string,
) {
  const page = await openAppAsDriver(context, {
    displayName,
    carModelId: null,
  });
  await openProfile(page, displayName);
  return page;
}

export const scenarios: Scenarios = {
  async captureChooseCar(context) {
    const { saveScreenshot } = context;
    const page = await openProfileWithoutCar(context, 'test_drive');
    await pressControl(page, t('account:profile.chooseCar'));
    await saveScreenshot(page, 'no-car');

    await pressControl(page, /^Alfa Romeo/);
    await saveScreenshot(page, 'models');

    await fillField(page, t('garage:search'), 'zeppelin');
    await saveScreenshot(page, 'no-match');

    await fillField(page, t('garage:search'), 'ford');
    await saveScreenshot(page, 'search');

    await fillField(page, t('garage:search'), 'f150');
    await pressControl(page, 'Ford F-150', 'radio');
    await waitForText(page, t('garage:remove'));
    await saveScreenshot(page, 'chosen');
  },

  async captureUnavailable(context) {
    const page = await openProfileWithoutCar(context, 'no_signal');
    await setOnline(page, false);
    await pressControl(page, t('account:profile.chooseCar'));
    await context.saveScreenshot(page, 'offline');

    // A request stays pending if its route handler does not answer it.
    await page.route('**/api/cars', () => {});
    await setOnline(page, true);
    await context.saveScreenshot(page, 'loading', { isLoading: true });
  },
};
