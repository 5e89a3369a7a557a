import { t } from 'i18next';
import { SAMPLE_DRIVER_NAME } from '../../dev/backend/testLogins';
import { storeSession } from '../../dev/fakes/storeSession';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import {
  enableDeviceOnly,
  fillField,
  openAppAsDriver,
  openProfile,
} from './accountActions';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureSetup({ backend, openApp, saveScreenshot }) {
    const session = await backend.createTestSession('no-profile@example.com');
    const page = await openApp('empty', installation =>
      storeSession(installation, session),
    );
    await waitForText(page, t('account:notice.profileMissing.title'));
    await saveScreenshot(page, 'missing-notice');

    await pressControl(page, t('account:access.profileMissing.action'));
    await saveScreenshot(page, 'setup');

    await fillField(page, t('account:profileForm.name'), SAMPLE_DRIVER_NAME);
    await pressControl(
      page,
      `${t('account:profileForm.city')}, ${t('account:city.placeholder')}`,
    );
    await saveScreenshot(page, 'city-prompt');

    await fillField(page, t('account:city.search'), 'monte');
    await waitForText(page, 'Uruguay');
    await saveScreenshot(page, 'city-results');

    await pressControl(page, 'Montevideo, Uruguay');
    await pressControl(page, t('account:profileForm.create.submit'));
    await waitForText(page, t('account:errors.display_name_taken'));
    await saveScreenshot(page, 'name-taken');

    await pressControl(page, t('back'));
    await saveScreenshot(page, 'discard');
  },

  async captureSample({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openProfile(page);
    await saveScreenshot(page, 'sample');

    await pressControl(page, t('account:profileForm.edit.title'));
    await saveScreenshot(page, 'edit');
  },

  async captureNewDriver(context) {
    const displayName = 'wanderwagon_mmxxvii_';
    const page = await openAppAsDriver(context, {
      displayName,
      cityId: null,
      hidePublic: true,
    });
    await openProfile(page, displayName);
    await context.saveScreenshot(page, 'new-driver');

    await enableDeviceOnly(page);
    await context.saveScreenshot(page, 'device-only');
  },

  async captureDeletion(context) {
    const page = await openAppAsDriver(context, { displayName: 'last_exit' });
    await pressControl(page, t('drives:settings'));
    await pressControl(page, t('settings:deleteAccount'));
    await context.saveScreenshot(page, 'deletion');

    await setOnline(page, false);
    await fillField(
      page,
      t('account:deletion.confirmation', { word: 'DELETE' }),
      'DELETE',
    );
    await pressControl(page, t('account:deletion.submit'));
    await context.saveScreenshot(page, 'deletion-offline');

    await enableDeviceOnly(page);
    await context.saveScreenshot(page, 'deletion-device-only');
  },
};
