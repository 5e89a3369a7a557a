import { t } from 'i18next';
import { DAY_MS } from '../../common/units';
import { drives, localCells, trips } from '../../src/database/schema';
import { refreshLifetimeTotals } from '../../src/database/totalsRepository';
import { createExportStore } from '../../src/store/exportStore';
import {
  locateText,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { scrollToText } from './accountActions';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureReminder({ openApp, saveScreenshot }) {
    const page = await openApp('sample', ({ keyValueStore }) =>
      createExportStore(keyValueStore).saveState({
        exportedAtMs: Date.now() - 40 * DAY_MS,
      }),
    );
    await scrollToText(page, t('transfer:reminder.message'));
    await saveScreenshot(page, 'home');

    await pressControl(page, t('settings:title'));
    await locateText(page, t('settings:importDrives')).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'settings');
  },

  async captureNewPhone({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await waitForText(page, t('transfer:offer.action'));
    await saveScreenshot(page, 'new-phone');

    await pressControl(page, t('settings:title'));
    await locateText(
      page,
      t('transfer:lastExport.never'),
    ).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'never-exported');
  },

  async captureReturningAccount({ openApp, saveScreenshot }) {
    const page = await openApp('sample', async ({ database }) => {
      await database.delete(drives);
      await database.delete(trips);
      await database.update(localCells).set({ driveCount: 0 });
      await refreshLifetimeTotals(database);
    });
    await waitForText(page, t('transfer:offer.title'));
    await saveScreenshot(page, 'returning-account');
  },
};
