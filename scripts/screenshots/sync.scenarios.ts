import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { MINUTE_MS } from '../../common/units';
import { storeSession } from '../../dev/fakes/storeSession';
import type { Drive } from '../../src/shared/types/drive';
import { createSyncRetryStore } from '../../src/store/syncRetryStore';
import { createCellIds } from '../../test/support/apiTestDrivers';
import {
  pressControl,
  setOnline,
} from '../../test/support/browser/pageActions';
import { storeTestDrive } from '../../test/support/createTestDrive';
import { enableDeviceOnly, scrollToText } from './accountActions';
import type { ScenarioContext, Scenarios } from './scenario';

const DRIVES = {
  pending: {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'School run',
    syncState: 'pending',
  },
  sent: { name: 'Coast to coast', syncState: 'sent', takenOverCellCount: 214 },
  seasonEnded: {
    name: 'New Year’s Eve',
    syncState: 'failed',
    syncError: { code: 'season_ended', message: '' },
  },
  rejected: {
    name: 'Cross-country relay',
    syncState: 'failed',
    syncError: { code: 'daily_limit_reached', message: '' },
  },
  skipped: { name: 'Sunday market', syncState: 'skipped' },
} satisfies Record<string, Partial<Drive>>;

async function openAppWithDrives({
  backend,
  openApp,
}: ScenarioContext): Promise<Page> {
  const session = await backend.createTestSession('sync-states@example.com', {
    displayName: 'slow_lane',
  });
  return openApp('empty', async installation => {
    await storeSession(installation, session);
    for (const [index, drive] of Object.values(DRIVES).entries()) {
      await storeTestDrive(
        installation.database,
        {
          ...drive,
          syncAccountId: session.account.id,
          startedAtMs: Date.now() - (index + 1) * 10 * MINUTE_MS,
        },
        drive === DRIVES.sent ? { cellIds: createCellIds(5312) } : {},
      );
    }
    await createSyncRetryStore(installation.keyValueStore).saveState({
      retryAtMs: Date.now() + 20 * MINUTE_MS,
      deferredDriveIds: [DRIVES.pending.id],
    });
  });
}

export const scenarios: Scenarios = {
  async captureStates(context) {
    const { saveScreenshot } = context;
    const page = await openAppWithDrives(context);
    await scrollToText(page, DRIVES.sent.name);
    await saveScreenshot(page, 'rows');

    for (const status of [
      'pending',
      'sent',
      'seasonEnded',
      'rejected',
      'skipped',
    ] as const) {
      await pressControl(page, new RegExp(DRIVES[status].name));
      await page.getByRole('button', { name: t('back') }).waitFor();
      await scrollToText(page, t(`sync:status.${status}.title`));
      await saveScreenshot(page, status);
      await pressControl(page, t('back'));
    }

    await enableDeviceOnly(page);
    await pressControl(page, new RegExp(DRIVES.skipped.name));
    await pressControl(page, t('sync:send'));
    await saveScreenshot(page, 'opt-in');

    await setOnline(page, false);
    await pressControl(page, t('sync:optIn.confirm'));
    await saveScreenshot(page, 'opt-in-offline');
  },
};
