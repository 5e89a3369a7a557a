import { t } from 'i18next';
import type { Page } from 'playwright-core';
import type { Installation } from '../../dev/installation/createInstallation';
import { listPlaces, updatePlace } from '../../src/database/placeRepository';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  locateControl,
  locateText,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { storeCityVisits } from '../../test/support/storeCityVisits';
import type { Scenarios } from './scenario';

const LONG_NAME = 'Grandma Inés and Grandpa Joaquín’s house by the old mill';

function locatePlaceRows(page: Page) {
  return page.getByTestId('place-row').filter({ visible: true });
}

async function openPlaces(page: Page): Promise<void> {
  await pressControl(page, t('settings:title'));
  await pressControl(page, new RegExp(`^${t('places:title')}`));
}

async function openPlaceList(page: Page): Promise<void> {
  await openPlaces(page);
  await locatePlaceRows(page).first().waitFor();
}

async function openPlace(page: Page, rowIndex: number): Promise<void> {
  await locatePlaceRows(page).nth(rowIndex).click();
  await locateControl(page, t('places:rename')).waitFor();
}

async function selectZoneSize(page: Page, zoneSize: 'wide' | 'off') {
  const name = t(`places:zone.sizes.${zoneSize}`);
  await pressControl(page, name, 'tab');
  await page.getByRole('tab', { name, selected: true }).waitFor();
}

async function editTopPlaces({ database }: Installation): Promise<void> {
  const [home, work, third, fourth] = await listPlaces(database, { limit: 4 });
  await updatePlace(database, home!.id, {
    name: t('places:suggestions.home'),
    zoneSize: 'wide',
  });
  await updatePlace(database, work!.id, { name: t('places:suggestions.work') });
  await updatePlace(database, third!.id, { name: LONG_NAME, zoneSize: 'off' });
  await updatePlace(database, fourth!.id, { name: null });
}

export const scenarios: Scenarios = {
  async captureList({ openApp, saveScreenshot }) {
    const page = await openApp('sample', editTopPlaces);
    await openPlaceList(page);
    await saveScreenshot(page, 'list');
    await openPlace(page, 3);
    await saveScreenshot(page, 'place-standard');
    await pressControl(page, t('places:suggestions.home'));
    await selectZoneSize(page, 'wide');
    await saveScreenshot(page, 'place-wide');
    await selectZoneSize(page, 'off');
    await saveScreenshot(page, 'place-off');
    await pressControl(page, t('places:rename'));
    await locateControl(page, t('save')).waitFor();
    await saveScreenshot(page, 'rename');
  },

  async captureDeviceOnly({ openApp, saveScreenshot }) {
    const page = await openApp('sample', async installation => {
      await editTopPlaces(installation);
      await createSettingsStore(installation.keyValueStore, 'US').saveState({
        deviceOnly: true,
      });
    });
    await openPlaceList(page);
    await saveScreenshot(page, 'device-only-list');
    await openPlace(page, 0);
    await saveScreenshot(page, 'device-only-place');
    await pressControl(page, t('back'));
    await openPlace(page, 2);
    await saveScreenshot(page, 'device-only-long-name');
  },

  async captureZonesOff({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, t('settings:title'));
    await waitForText(page, t('places:hideParking.description'));
    await saveScreenshot(page, 'settings');
    await pressControl(page, t('places:hideParking.title'), 'switch');
    await waitForText(page, t('places:hideParking.confirmation.message'));
    await saveScreenshot(page, 'zones-off-confirmation');
    await pressControl(page, t('places:hideParking.confirmation.confirm'));
    await pressControl(page, t('back'));
    await openPlaceList(page);
    await saveScreenshot(page, 'zones-off-list');
    await openPlace(page, 0);
    await saveScreenshot(page, 'zones-off-place');
  },

  async captureDriveDetail({ openApp, saveScreenshot }) {
    const page = await openApp('sample', editTopPlaces);
    await page.getByTestId('drive-row').nth(1).click();
    await locatePlaceRows(page).first().waitFor();
    await locateText(
      page,
      t('sync:status.sent.title'),
    ).scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'drive-detail');
  },

  async captureThousands({ openApp, saveScreenshot }) {
    const page = await openApp('empty', async installation => {
      await storeCityVisits(installation.database, 10_000);
      await editTopPlaces(installation);
    });
    await openPlaceList(page);
    await saveScreenshot(page, 'thousands');
  },

  async captureEmpty({ openApp, saveScreenshot }) {
    const page = await openApp('empty');
    await openPlaces(page);
    await waitForText(page, t('places:empty.title'));
    await saveScreenshot(page, 'empty');
  },

  async captureReadError({ openApp, saveScreenshot }) {
    const page = await openApp('sample', async ({ database }) =>
      database.run('DROP TABLE places'),
    );
    await openPlaces(page);
    await waitForText(page, t('readError.message'));
    await saveScreenshot(page, 'error');
  },
};
