import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { DAY_MS } from '../../common/units';
import { createRandom } from '../../dev/simulation/random';
import { insertDrive } from '../../src/database/driveRepository';
import { refreshLifetimeTotals } from '../../src/database/totalsRepository';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  locateText,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { saveShownCard } from '../../test/support/browser/saveShareCard';
import {
  createTestDrive,
  storeTestDrive,
} from '../../test/support/createTestDrive';
import type { ScenarioContext, Scenarios } from './scenario';

function openStatistics(page: Page): Promise<void> {
  return pressControl(page, new RegExp(`^${t('statistics:title')}`));
}

async function showPreviousPeriod(page: Page, unit: 'week' | 'month' | 'year') {
  await pressControl(page, t(`statistics:period.${unit}`), 'tab');
  await pressControl(page, t(`statistics:period.previous.${unit}`));
}

function scrollToSection(
  page: Page,
  section: 'calendar' | 'records' | 'towns',
): Promise<void> {
  return locateText(page, t(`statistics:${section}.title`)).evaluate(element =>
    element.scrollIntoView(),
  );
}

async function savePeriodCard(
  context: ScenarioContext,
  page: Page,
  unit: 'month' | 'year',
  name: string,
) {
  await pressControl(page, t(`statistics:share.${unit}`));
  await context.saveScreenshot(page, `share-${name}`);
  await context.saveImage(
    `card-${name}`,
    await saveShownCard(page, t('sharing:save.label')),
  );
  await pressControl(page, t('back'));
}

export const scenarios: Scenarios = {
  async capturePeriods({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openStatistics(page);
    await saveScreenshot(page, 'current-month');
    for (const unit of ['week', 'month', 'year'] as const) {
      await showPreviousPeriod(page, unit);
      await saveScreenshot(page, unit);
      await scrollToSection(page, 'calendar');
      await saveScreenshot(page, `${unit}-calendar`);
    }
    await pressControl(page, t('statistics:period.allTime'), 'tab');
    await saveScreenshot(page, 'all-time');
    await scrollToSection(page, 'records');
    await saveScreenshot(page, 'records');
    await pressControl(page, t('statistics:towns.showAll'));
    await saveScreenshot(page, 'towns');
  },

  async captureCards(context) {
    const page = await context.openApp('sample');
    await openStatistics(page);
    await savePeriodCard(context, page, 'month', 'current-month');
    for (const unit of ['month', 'year'] as const) {
      await showPreviousPeriod(page, unit);
      await savePeriodCard(context, page, unit, unit);
    }
  },

  async captureLargeValues(context) {
    const page = await context.openApp(
      'empty',
      async ({ database, keyValueStore }) => {
        const { sampleUniform } = createRandom(1);
        await createSettingsStore(keyValueStore, 'US').saveState({
          units: 'mi',
        });
        for (let ageDays = 0; ageDays < 3400; ageDays += 5) {
          const drive = createTestDrive({
            name: 'The long way round to my grandmother’s house by the sea',
            startedAtMs: Date.now() - ageDays * DAY_MS,
            distanceM: sampleUniform(1e6, 4e6),
            durationS: Math.round(sampleUniform(4e4, 9e4)),
            newCellCount: Math.round(sampleUniform(1000, 5000)),
            elevGainM: 12_345,
            maxAltM: null,
          });
          await insertDrive(database, { ...drive, searchKey: '' });
        }
        await refreshLifetimeTotals(database);
      },
    );
    await openStatistics(page);
    await pressControl(page, t('statistics:period.allTime'), 'tab');
    await context.saveScreenshot(page, 'large-all-time');
    await showPreviousPeriod(page, 'year');
    await context.saveScreenshot(page, 'large-year');
    await savePeriodCard(context, page, 'year', 'large-year');
  },

  async captureEmpty({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await openStatistics(page);
    await waitForText(page, t('statistics:empty.title'));
    await saveScreenshot(page, 'empty');
  },

  async captureStates({ openApp, saveScreenshot }) {
    const page = await openApp('empty', ({ database }) =>
      storeTestDrive(database, { startedAtMs: Date.now() - 70 * DAY_MS }),
    );
    await openStatistics(page);
    await saveScreenshot(page, 'empty-month');

    await page.evaluate(() =>
      window.hexmilePreview.platform.sqlExecutor.executeSql(
        'DROP TABLE drive_towns',
        [],
      ),
    );
    await pressControl(page, t('statistics:period.year'), 'tab');
    await waitForText(page, t('readError.title'));
    await saveScreenshot(page, 'error');

    await page.evaluate(() => {
      // A transaction that never ends blocks every query.
      window.hexmilePreview.services.database.runTransaction(
        () => new Promise(() => {}),
      );
      window.hexmilePreview.services.queryClient.resetQueries();
    });
    await page.getByRole('progressbar').filter({ visible: true }).waitFor();
    await saveScreenshot(page, 'loading', { isLoading: true });
  },
};
