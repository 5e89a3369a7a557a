import { sql } from 'drizzle-orm';
import { t } from 'i18next';
import { HOUR_MS } from '../../common/units';
import { insertDrive } from '../../src/database/driveRepository';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import {
  createTestDrive,
  storeTestDrive,
} from '../../test/support/createTestDrive';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureHome({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await waitForText(page, 'Along the Rambla');
    await saveScreenshot(page, 'home');

    await pressControl(page, t('recording:start'));
    await waitForText(page, t('recording:hint.manual'));
    await saveScreenshot(page, 'recording');
  },

  async captureEmpty({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await waitForText(page, t('drives:empty.message'));
    await saveScreenshot(page, 'empty');

    await page.evaluate(() => (window.hexmilePreview.player.playbackRate = 1));
    await pressControl(page, t('recording:start'));
    await pressControl(page, t('recording:stop'));
    await page.getByRole('alert').waitFor();
    await saveScreenshot(page, 'discarded');
  },

  async captureRowStates({ openApp, saveScreenshot }) {
    const page = await openApp('empty', async ({ database }) => {
      await storeTestDrive(database, {
        startedAtMs: Date.now() - 3 * HOUR_MS,
        endReason: 'battery_saver',
      });
      await storeTestDrive(database, {
        startedAtMs: Date.now() - 2 * HOUR_MS,
        needsConfirmation: true,
      });
    });
    await page.getByTestId('drive-row').first().hover();
    await page.mouse.wheel(0, 1000);
    await saveScreenshot(page, 'row-states');

    await pressControl(page, t('drives:confirmation.reject'));
    await saveScreenshot(page, 'delete-unconfirmed');
  },

  async captureStorageFaults({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await waitForText(page, t('drives:empty.message'));
    await page.evaluate(() =>
      window.hexmilePreview.services.recordingStore.setState({
        hasStorageError: true,
      }),
    );
    await saveScreenshot(page, 'write-error');

    await page.evaluate(async () => {
      const { platform, services } = window.hexmilePreview;
      services.recordingStore.setState({ hasStorageError: false });
      await platform.sqlExecutor.executeSql('DROP TABLE drives', []);
      await services.queryClient.invalidateQueries();
    });
    await saveScreenshot(page, 'read-error');

    await page.evaluate(() => {
      const { database, queryClient } = window.hexmilePreview.services;
      // A transaction that never ends blocks every query.
      database.runTransaction(() => new Promise(() => {}));
      queryClient.resetQueries({ queryKey: ['local'] });
    });
    await saveScreenshot(page, 'loading', { isLoading: true });
  },

  async captureStartupError({ openApp, saveScreenshot }) {
    // The first migration fails, because its tables exist.
    const page = await openApp('empty', async ({ database }) =>
      database.run(sql`PRAGMA user_version = 0`),
    );
    await waitForText(page, t('startupError.title'));
    await saveScreenshot(page, 'startup-error');
  },

  async captureLargeValues({ openApp, saveScreenshot }) {
    const page = await openApp('empty', async ({ database, keyValueStore }) => {
      await createSettingsStore(keyValueStore, 'US').saveState({ units: 'mi' });
      await insertDrive(
        database,
        createTestDrive({
          startedAtMs: Date.UTC(2020, 5, 1),
          distanceM: 400_000_000,
        }),
      );
      await storeTestDrive(database, {
        name: 'The long way round to my grandmother’s house by the sea',
        distanceM: 2_345_000,
        durationS: 83_000,
      });
    });
    await page.getByTestId('drive-row').first().waitFor();
    await saveScreenshot(page, 'large-values');
  },
};
