import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { insertDrive } from '../../src/database/driveRepository';
import {
  locateControl,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import {
  createTestDrive,
  storeTestDrive,
} from '../../test/support/createTestDrive';
import type { Scenarios } from './scenario';

function typeSearchText(page: Page, text: string): Promise<void> {
  return page.getByPlaceholder(t('search:placeholder')).fill(text);
}

async function openFilter(page: Page, name: 'month' | 'place' | 'sort') {
  await pressControl(page, new RegExp(`^${t(`search:${name}.title`)}`));
  await page.getByRole('radio').first().waitFor();
}

export const scenarios: Scenarios = {
  async captureResults({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, t('search:title'));
    await locateControl(page, /Along the Rambla/).waitFor();
    await saveScreenshot(page, 'all');

    await typeSearchText(page, 'piriapolis');
    await waitForText(page, 'Sierras and the coast');
    await saveScreenshot(page, 'town');

    await typeSearchText(page, 'Zanzibar');
    await waitForText(page, t('search:noMatch.message'));
    await saveScreenshot(page, 'no-match');
  },

  async captureFilters({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, t('search:title'));
    await openFilter(page, 'sort');
    await saveScreenshot(page, 'sort-options');
    await pressControl(page, new RegExp(t('search:sort.mostClimb')), 'radio');
    await waitForText(page, 'Sierras and the coast');
    await saveScreenshot(page, 'most-climb');

    await openFilter(page, 'month');
    await saveScreenshot(page, 'month-options');
    await page.getByRole('radio').nth(6).click();
    await openFilter(page, 'place');
    await saveScreenshot(page, 'place-options');
    await pressControl(page, /^Work/, 'radio');
    await waitForText(page, 'Home → Work');
    await saveScreenshot(page, 'filtered');

    await typeSearchText(page, 'Rocha');
    await waitForText(page, t('search:noMatch.filteredMessage'));
    await saveScreenshot(page, 'no-filtered-match');
  },

  async captureStorageStates({ openApp, saveScreenshot }) {
    const page = await openApp('empty', async ({ database }) => {
      await storeTestDrive(database);
      // Without a route, this drive is never indexed.
      await insertDrive(database, createTestDrive());
    });
    await pressControl(page, t('search:title'));
    await waitForText(page, t('search:unindexed', { count: 1 }));
    await saveScreenshot(page, 'indexing');

    await page.evaluate(async () => {
      await window.hexmilePreview.services.database.run('DROP TABLE trips');
    });
    await typeSearchText(page, 'Rocha');
    await waitForText(page, t('readError.title'));
    await saveScreenshot(page, 'read-error');

    await page.evaluate(() => {
      // A transaction that never ends blocks every query.
      window.hexmilePreview.services.database.runTransaction(
        () => new Promise(() => {}),
      );
    });
    await pressControl(page, t('back'));
    await pressControl(page, t('search:title'));
    await page.getByRole('progressbar').waitFor();
    await saveScreenshot(page, 'loading', { isLoading: true });
  },
};
