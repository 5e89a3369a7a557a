import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { MINUTE_MS } from '../../common/units';
import { storeSession } from '../../dev/fakes/storeSession';
import type { Drive } from '../../src/shared/types/drive';
import { createOnboardingStore } from '../../src/store/onboardingStore';
import { createSyncRetryStore } from '../../src/store/syncRetryStore';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { storeTestDrive } from '../../test/support/createTestDrive';
import {
  enableDeviceOnly,
  fillField,
  openAppAsDriver,
  openProfile,
  scrollToText,
} from './accountActions';
import type { ScenarioContext, Scenarios } from './scenario';
import { stubError } from './serverStates';

/** The server handles the next request with `method`, and is unreachable from its response on. */
async function loseNextResponse(page: Page, method: string): Promise<void> {
  let isUnreachable = false;
  await page.route('**/api/**', async route => {
    if (!isUnreachable && route.request().method() === method) {
      isUnreachable = true;
      await route.fetch({ url: route.request().url().replace('/api/', '/') });
    }
    await (isUnreachable ? route.abort() : route.fallback());
  });
}

/** Opens a phone with two pending drives of the signed-in account, and three of another. */
async function openSharedPhone({ backend, openApp }: ScenarioContext) {
  const session = await backend.createTestSession(
    'maria.fernanda.rodriguez.etcheverry@correo.example.com',
    { displayName: 'second_driver' },
  );
  const { account } = await backend.createTestSession(
    'first-driver@example.com',
  );
  const drives: Partial<Drive>[] = [
    {
      name: 'School run',
      syncState: 'pending',
      syncAccountId: session.account.id,
    },
    { name: 'Bakery', syncState: 'pending', syncAccountId: session.account.id },
    {
      name: 'Coast road',
      syncState: 'sent',
      syncAccountId: account.id,
      takenOverCellCount: 61,
    },
    { name: 'Airport', syncState: 'pending', syncAccountId: account.id },
    { name: 'Sunday market', syncState: 'skipped', syncAccountId: account.id },
  ];
  return openApp('empty', async installation => {
    await storeSession(installation, session);
    const deferredDriveIds = [];
    for (const [index, drive] of drives.entries()) {
      const { id } = await storeTestDrive(installation.database, {
        ...drive,
        startedAtMs: Date.now() - (index + 1) * 10 * MINUTE_MS,
      });
      deferredDriveIds.push(id);
    }
    await createSyncRetryStore(installation.keyValueStore).saveState({
      retryAtMs: Date.now() + 20 * MINUTE_MS,
      deferredDriveIds,
    });
  });
}

export const scenarios: Scenarios = {
  async captureSharedPhone(context) {
    const { saveScreenshot } = context;
    const page = await openSharedPhone(context);
    await scrollToText(page, 'Coast road');
    await saveScreenshot(page, 'rows');

    for (const [name, status] of [
      ['Coast road', 'sentForOtherAccount'],
      ['Sunday market', 'unsentForOtherAccount'],
    ] as const) {
      await pressControl(page, new RegExp(name));
      await scrollToText(page, t(`sync:status.${status}.message`));
      await saveScreenshot(page, status);
      await pressControl(page, t('back'));
    }

    await pressControl(page, t('drives:settings'));
    await scrollToText(page, t('settings:deleteAccount'));
    await saveScreenshot(page, 'address');

    await pressControl(page, t('settings:signOut.title'));
    await waitForText(page, t('settings:signOut.pending.title', { count: 2 }));
    await saveScreenshot(page, 'sign-out');
  },

  async captureOptIn(context) {
    const page = await openSharedPhone(context);
    await pressControl(page, /School run/);
    await enableDeviceOnly(page);
    await pressControl(page, t('sync:send'));
    await page.route('**/api/drives', route => route.abort());
    await pressControl(page, t('sync:optIn.confirm'));
    await waitForText(page, t('account:errors.response_lost'));
    await context.saveScreenshot(page, 'opt-in-response-lost');

    await pressControl(page, t('cancel'));
    await scrollToText(page, t('sync:status.unconfirmed.message'));
    await context.saveScreenshot(page, 'drive-unconfirmed');

    await stubError(page, 'uploadDrive', 'unauthorized');
    await pressControl(page, t('sync:send'));
    await pressControl(page, t('sync:optIn.confirm'));
    await waitForText(page, t('sync:optIn.expiredTitle'));
    await context.saveScreenshot(page, 'opt-in-expired');
  },

  async captureLostVisibilityResponse(context) {
    const page = await openAppAsDriver(context, {
      displayName: 'dead_zone',
      hidePublic: true,
    });
    await pressControl(page, t('drives:settings'));
    await loseNextResponse(page, 'PUT');
    await pressControl(page, t('settings:hidePublic.title'), 'switch');
    await scrollToText(page, t('settings:hidePublic.unconfirmed'));
    await context.saveScreenshot(page, 'visibility-unconfirmed');
  },

  async captureLostDeletionResponse(context) {
    const page = await openAppAsDriver(context, { displayName: 'last_tunnel' });
    await pressControl(page, t('drives:settings'));
    await loseNextResponse(page, 'DELETE');
    await pressControl(page, t('settings:deleteAccount'));
    await fillField(
      page,
      t('account:deletion.confirmation', { word: 'DELETE' }),
      'DELETE',
    );
    await pressControl(page, t('account:deletion.submit'));
    await waitForText(page, t('account:errors.response_lost'));
    await context.saveScreenshot(page, 'deletion-unconfirmed');

    await page.unroute('**/api/**');
    await setOnline(page, true);
    await scrollToText(page, t('account:notice.deleted.title'));
    await context.saveScreenshot(page, 'deleted-notice');
  },

  async captureOnboarding({ backend, openApp, saveScreenshot }) {
    const session = await backend.createTestSession('lucia.early@example.com');
    const page = await openApp('empty', async installation => {
      await storeSession(installation, session);
      await createOnboardingStore(installation.keyValueStore).saveState({
        isComplete: false,
      });
    });
    for (const step of ['automaticRecording', 'safety', 'privacy'] as const) {
      await waitForText(page, t(`onboarding:steps.${step}.message`));
      await pressControl(page, t('onboarding:continue'));
    }
    await waitForText(page, t('onboarding:continueSignedIn'));
    await saveScreenshot(page, 'onboarding');
  },

  async captureEqualCityNames({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openProfile(page);
    await pressControl(page, t('account:profileForm.edit.title'));
    await pressControl(page, `${t('account:profileForm.city')}, Montevideo`);
    await fillField(page, t('account:city.search'), 'san jose, philippines');
    await waitForText(page, 'Central Luzon');
    await saveScreenshot(page, 'equal-city-names');
  },
};
