import { t } from 'i18next';
import {
  locateText,
  pressControl,
} from '../../test/support/browser/pageActions';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureSignedIn({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, t('drives:settings'));
    await saveScreenshot(page, 'signed-in');

    await pressControl(page, t('settings:deviceOnly.title'), 'switch');
    await saveScreenshot(page, 'device-only-confirmation');
    await pressControl(page, t('settings:deviceOnly.confirmation.confirm'));

    await locateText(
      page,
      t('settings:deleteAccount'),
    ).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'device-only');

    await pressControl(page, t('settings:signOut.title'));
    await saveScreenshot(page, 'sign-out');
  },

  async captureHidePublicPending({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, t('drives:settings'));
    await page.route('**/profile', () => {});
    await pressControl(page, t('settings:hidePublic.title'), 'switch');
    await saveScreenshot(page, 'hide-public-pending', { isLoading: true });
  },

  async captureSessionExpired({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, t('drives:settings'));
    await page.evaluate(() =>
      window.hexmilePreview.services.sessionStore.saveState({
        isExpired: true,
      }),
    );
    await saveScreenshot(page, 'session-expired');
  },

  async captureSignedOut({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await pressControl(page, t('drives:settings'));
    await saveScreenshot(page, 'signed-out');

    await pressControl(page, t('settings:about.title'));
    await saveScreenshot(page, 'about');
    await locateText(
      page,
      t('settings:credits.icons.attribution'),
    ).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'about-credits');

    await pressControl(page, t('settings:privacy.link'));
    await saveScreenshot(page, 'privacy');
    await locateText(
      page,
      t('settings:privacy.controls.title'),
    ).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'privacy-controls');

    await pressControl(page, t('back'));
    await pressControl(page, t('settings:licenses.title'));
    await saveScreenshot(page, 'licenses');

    await pressControl(page, /^@babel\/runtime/);
    await saveScreenshot(page, 'license-text');
  },
};
