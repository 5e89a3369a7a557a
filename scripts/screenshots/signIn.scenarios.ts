import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { SIGN_IN_APP_URL } from '../../common/api';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { enableDeviceOnly, fillField } from './accountActions';
import type { Scenarios } from './scenario';

function openUnknownLink(page: Page): Promise<void> {
  return page.evaluate(
    url => window.hexmilePreview.platform.appLinks.openUrl(url),
    `${SIGN_IN_APP_URL}#token=unknown`,
  );
}

export const scenarios: Scenarios = {
  async captureEmail({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await page.evaluate(
      () => (window.hexmilePreview.platform.appleSignIn.isSupported = true),
    );
    await pressControl(page, t('drives:settings'));
    await pressControl(
      page,
      new RegExp(`^${t('settings:account.signedOut.title')}, `),
    );
    await saveScreenshot(page, 'methods');

    await fillField(page, t('account:signIn.email'), 'lucia.example.com');
    await pressControl(page, t('account:signIn.sendLink'));
    await saveScreenshot(page, 'invalid-email');

    await fillField(page, t('account:signIn.email'), 'lucia@example.invalid');
    await pressControl(page, t('account:signIn.sendLink'));
    await waitForText(page, t('account:errors.email_refused'));
    await saveScreenshot(page, 'refused-email');

    await fillField(page, t('account:signIn.email'), 'lucia@example.com');
    await pressControl(page, t('account:signIn.sendLink'));
    await waitForText(page, t('account:inbox.title'));
    await saveScreenshot(page, 'inbox');

    await setOnline(page, false);
    await openUnknownLink(page);
    await waitForText(page, t('account:link.errorTitle'));
    await saveScreenshot(page, 'link-offline');

    await setOnline(page, true);
    await pressControl(page, t('retry'));
    await waitForText(page, t('account:link.invalidTitle'));
    await saveScreenshot(page, 'link-expired');

    await pressControl(page, t('account:inbox.changeEmail'));
    await page.route('**/api/auth/verify', () => {});
    await openUnknownLink(page);
    await saveScreenshot(page, 'verifying');
  },

  async captureOtherPhone({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await waitForText(page, t('drives:empty.message'));
    await openUnknownLink(page);
    await saveScreenshot(page, 'confirm-email');

    await enableDeviceOnly(page);
    await saveScreenshot(page, 'device-only');
  },

  async captureExpiredSession({ openApp, saveScreenshot }) {
    const page = await openApp('sample', ({ tokenStore }) =>
      tokenStore.writeToken('revoked'),
    );
    await waitForText(page, t('account:notice.expired.title'));
    await saveScreenshot(page, 'expired-notice');

    await pressControl(page, t('account:access.expired.action'));
    await saveScreenshot(page, 'expired');
  },
};
