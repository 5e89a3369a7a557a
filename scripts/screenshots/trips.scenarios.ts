import { t } from 'i18next';
import type { Page } from 'playwright-core';
import type { Installation } from '../../dev/installation/createInstallation';
import { listStoredTrips, renameTrip } from '../../src/database/tripRepository';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  locateControl,
  locateText,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { saveCardImages } from './saveCardImages';
import type { Scenarios } from './scenario';

async function openRoadTrip(page: Page): Promise<void> {
  await pressControl(page, t('search:title'));
  await page.getByPlaceholder(t('search:placeholder')).fill('Rocha');
  await page.getByTestId('trip-row').click();
  await waitForText(page, t('driveDetail:summary.drivingTime'));
}

async function pressMenuItem(page: Page, name: string): Promise<void> {
  await pressControl(page, t('moreActions'));
  await pressControl(page, name);
}

function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return locateText(page, text).evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

async function removeNameAndUseMiles({
  database,
  keyValueStore,
}: Installation) {
  const [trip] = await listStoredTrips(database);
  await renameTrip(database, trip!.id, null);
  await createSettingsStore(keyValueStore, 'US').saveState({ units: 'mi' });
}

export const scenarios: Scenarios = {
  async captureDetail({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openRoadTrip(page);
    await saveScreenshot(page, 'detail');
    await scrollToText(page, 'Rocha → Punta del Este');
    await saveScreenshot(page, 'detail-drives');

    await pressControl(page, t('moreActions'));
    await saveScreenshot(page, 'menu');
    await pressControl(page, t('trips:actions.separate'));
    await waitForText(page, t('trips:separation.title'));
    await saveScreenshot(page, 'separate');
    await pressControl(page, t('cancel'));

    await pressMenuItem(page, t('trips:actions.edit'));
    await page.getByRole('checkbox', { checked: true }).first().waitFor();
    await saveScreenshot(page, 'change-drives');
    await pressControl(page, t('back'));

    await pressControl(page, /Minas → Rocha/);
    await waitForText(page, t('driveDetail:partOfTrip'));
    await saveScreenshot(page, 'drive-of-trip');
  },

  async captureReplay({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openRoadTrip(page);
    await pressControl(page, t('driveDetail:actions.replay'));
    await page.getByRole('slider').click();
    await saveScreenshot(page, 'replay');
  },

  async captureCards(context) {
    const page = await context.openApp('sample');
    await openRoadTrip(page);
    await saveCardImages(context, page, 'named');
    await context.saveScreenshot(page, 'share');
    await pressControl(page, t('back'));
    await pressControl(page, /Rocha → Punta del Este/);
    await waitForText(page, t('driveDetail:partOfTrip'));
    await saveCardImages(context, page, 'between-towns');

    const unnamedPage = await context.openApp('sample', removeNameAndUseMiles);
    await openRoadTrip(unnamedPage);
    await saveCardImages(context, unnamedPage, 'unnamed');
  },

  async captureSuggestion({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await page.getByTestId('drive-row').first().hover();
    const suggestion = locateText(page, t('trips:suggestion.title'));
    while ((await suggestion.count()) === 0) {
      await page.mouse.wheel(0, 200);
    }
    await scrollToText(page, t('trips:suggestion.title'));
    await saveScreenshot(page, 'suggestion');

    await pressControl(page, t('trips:suggestion.combine'));
    await page.getByTestId('trip-row').waitFor();
    await saveScreenshot(page, 'combined');
  },

  async capturePicker({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, /Along the Rambla/);
    await pressMenuItem(page, t('driveDetail:actions.combine'));
    await locateControl(page, t('trips:picker.submit.drive')).waitFor();
    await saveScreenshot(page, 'picker');
  },
};
