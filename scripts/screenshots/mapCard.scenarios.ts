import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { offsetCoordinate, type Coordinate } from '../../common/geo';
import { createRoadNetworkCells } from '../../dev/simulation/createRoadNetworkCells';
import type { Database } from '../../src/database/createDatabase';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { saveShownCard } from '../../test/support/browser/saveShareCard';
import { storeCells } from '../../test/support/testCells';
import { HOME, storeDriveBetween } from '../../test/support/testPlaces';
import type { ScenarioContext, Scenarios } from './scenario';

const MUNICH = { latitude: 48.14, longitude: 11.55 };
const DENVER = { latitude: 39.74, longitude: -105 };
const CANBERRA = { latitude: -35.28, longitude: 149.11 };
const PRETORIA = { latitude: -25.74, longitude: 28.17 };

/** Stores roads around `center`, and a drive that visits its town. */
async function storeTerritory(
  database: Database,
  center: Coordinate,
  maxRoadLengthM: number,
  cellCount: number,
) {
  await storeDriveBetween(database, center, offsetCoordinate(center, 4000, 0));
  await storeCells(
    database,
    createRoadNetworkCells(center, maxRoadLengthM, cellCount),
  );
}

async function openShareScreen(page: Page) {
  await pressControl(page, t('drives:links.Territory'));
  await pressControl(page, t('statistics:share.allTime'));
}

async function saveCard(
  { saveImage, saveScreenshot }: ScenarioContext,
  page: Page,
  name: string,
) {
  await saveScreenshot(page, name);
  await saveImage(
    `card-${name}`,
    await saveShownCard(page, t('sharing:save.label')),
  );
}

export const scenarios: Scenarios = {
  async captureSample(context) {
    const page = await context.openApp('sample');
    await pressControl(page, t('drives:links.Territory'));
    await pressControl(page, t('territory:tabs.allTime'), 'tab');
    await pressControl(page, t('statistics:share.allTime'));
    await saveCard(context, page, 'everywhere');
    await pressControl(page, t('sharing:map.extent.closeUp'), 'tab');
    await saveCard(context, page, 'close-up');
  },

  async captureContinents(context) {
    const page = await context.openApp('empty', async ({ database }) => {
      await storeTerritory(database, MUNICH, 300_000, 95_000);
      await storeTerritory(database, DENVER, 200_000, 3000);
      await storeTerritory(database, HOME, 30_000, 1500);
      await storeTerritory(database, CANBERRA, 40_000, 400);
      await storeTerritory(database, PRETORIA, 10_000, 100);
    });
    await pressControl(page, t('drives:links.Territory'));
    await pressControl(page, t('territory:fit'));
    await context.saveScreenshot(page, 'fitted-map');
    await pressControl(page, t('statistics:share.allTime'));
    await saveCard(context, page, 'continents');
  },

  async captureFirstWeek(context) {
    const page = await context.openApp('empty', ({ database }) =>
      storeTerritory(database, MUNICH, 6000, 70),
    );
    await openShareScreen(page);
    await saveCard(context, page, 'first-week');
  },

  async captureEmpty({ openApp, saveScreenshot }) {
    const page = await openApp('empty', ({ database }) =>
      storeDriveBetween(database, HOME, offsetCoordinate(HOME, 200, 0)),
    );
    await openShareScreen(page);
    await waitForText(page, t('sharing:map.empty.title'));
    await saveScreenshot(page, 'empty');
  },
};
