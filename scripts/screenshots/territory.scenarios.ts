import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { findLargestCitiesInBounds } from '../../common/cities';
import { computeDistanceM, type Coordinate } from '../../common/geo';
import { DAY_MS, HOUR_MS } from '../../common/units';
import { MONTEVIDEO_ID } from '../../dev/backend/seed/sampleDrivers';
import { storeSession } from '../../dev/fakes/storeSession';
import type { Installation } from '../../dev/installation/createInstallation';
import { MONTEVIDEO_ENDPOINTS } from '../../dev/simulation/montevideoRoutes';
import { simulateDrive } from '../../dev/simulation/simulateDrive';
import { loadStreetRouter } from '../../dev/simulation/streets/loadStreetRouter';
import { computeRouteCells } from '../../src/domain/geometry/computeRouteCells';
import { buildDriveUpload } from '../../src/services/sync/buildDriveUpload';
import { createSessionStore } from '../../src/store/sessionStore';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  pressControl,
  recordSamples,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { pressTerritoryCell } from '../../test/support/browser/pressTerritoryCell';
import {
  createTestDrive,
  storeTestDrive,
} from '../../test/support/createTestDrive';
import {
  createCellDisk,
  getCellId,
  storeCells,
} from '../../test/support/testCells';
import type { Scenarios } from './scenario';

const { centro, pocitos } = MONTEVIDEO_ENDPOINTS;
const BAY = { latitude: -34.888, longitude: -56.215 };
const SUBURB = { latitude: -34.87, longitude: -56.125 };
const SOUTHERN_CONE = { west: -71, south: -42, east: -48, north: -24 };
const ANTIMERIDIAN = { latitude: -16.8, longitude: 180 };
/** Uncovered on every screen size. */
const MAP_POINT = { x: 180, y: 300 };
const SEASON_REQUEST_PATTERN = /\/api\/(season$|territory)/;
const TILE_REQUEST_PATTERN = /\/api\/territory/;

function openTerritory(page: Page): Promise<void> {
  return pressControl(page, t('drives:links.Territory'));
}

function pressCellAt(page: Page, coordinate: Coordinate): Promise<void> {
  return pressTerritoryCell(page, getCellId(coordinate), t('territory:locate'));
}

/** One wheel event zooms the preview's map by at most one level. */
async function zoomOut(page: Page, levelCount: number): Promise<void> {
  await page.mouse.move(MAP_POINT.x, MAP_POINT.y);
  for (let level = 0; level < levelCount; level++) {
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(400);
  }
}

/** Connects each large city to the nearest larger one. */
async function storeRoadTrips({ database }: Installation): Promise<void> {
  const cities = await findLargestCitiesInBounds(SOUTHERN_CONE, 40);
  for (const [index, city] of cities.slice(1).entries()) {
    const [origin] = cities
      .slice(0, index + 1)
      .sort((a, b) => computeDistanceM(a, city) - computeDistanceM(b, city));
    await storeTestDrive(
      database,
      {
        startedAtMs: Date.now() - (3 * index + 1) * DAY_MS,
        distanceM: computeDistanceM(origin!, city),
      },
      { cellIds: computeRouteCells([origin!, city]) },
    );
    await storeCells(database, createCellDisk(city, 3000));
  }
}

export const scenarios: Scenarios = {
  async captureAllTime({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openTerritory(page);
    await pressControl(page, t('territory:tabs.allTime'), 'tab');
    await saveScreenshot(page, 'all-time');
    await pressControl(page, t('territory:fit'));
    await saveScreenshot(page, 'all-time-city');
    await pressCellAt(page, pocitos);
    await saveScreenshot(page, 'all-time-cell');
    await pressCellAt(page, BAY);
    await saveScreenshot(page, 'all-time-unexplored');
  },

  async captureReadError({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await openTerritory(page);
    await waitForText(page, t('territory:season.area'));
    await page.evaluate(() =>
      window.hexmilePreview.platform.sqlExecutor.executeSql(
        'DROP TABLE local_cells',
        [],
      ),
    );
    await pressControl(page, t('territory:tabs.allTime'), 'tab');
    await waitForText(page, t('readError.message'));
    await saveScreenshot(page, 'all-time-error');
  },

  async captureContinent({ openApp, saveScreenshot }) {
    const page = await openApp('empty', storeRoadTrips);
    await saveScreenshot(page, 'home-road-trip');
    await openTerritory(page);
    await pressControl(page, t('territory:fit'));
    await saveScreenshot(page, 'all-time-continent');
  },

  async captureAntimeridian({ openApp, saveScreenshot }) {
    const page = await openApp('empty', ({ database }) =>
      storeCells(database, createCellDisk(ANTIMERIDIAN, 127)),
    );
    await openTerritory(page);
    await saveScreenshot(page, 'all-time-antimeridian');
  },

  async captureSeason({ backend, openApp, saveScreenshot }) {
    const email = 'hidden-holder@example.com';
    await backend.createTestSession(email, {
      displayName: 'unlisted',
      hidePublic: true,
    });
    await backend.seedDriveUploads(email, [
      buildDriveUpload(createTestDrive({ startedAtMs: Date.now() }), [
        getCellId(SUBURB),
      ]),
    ]);
    const page = await openApp('sample');
    await openTerritory(page);
    await saveScreenshot(page, 'season');
    await setOnline(page, false);
    await saveScreenshot(page, 'season-offline');
    await setOnline(page, true);
    await pressControl(page, t('territory:fit'));
    await saveScreenshot(page, 'season-city');
    await zoomOut(page, 6);
    await saveScreenshot(page, 'season-continent');
    await pressCellAt(page, centro);
    await saveScreenshot(page, 'season-cell');
    await pressCellAt(page, SUBURB);
    await saveScreenshot(page, 'season-hidden-holder');
    await pressCellAt(page, BAY);
    await saveScreenshot(page, 'season-unclaimed');
  },

  async captureSeasonFailures({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await page.route(SEASON_REQUEST_PATTERN, route => route.abort());
    await openTerritory(page);
    await waitForText(page, t('account:query.offlineTitle'));
    await saveScreenshot(page, 'season-error');

    await page.unrouteAll();
    await page.route(TILE_REQUEST_PATTERN, route =>
      route.fulfill({ status: 502 }),
    );
    await pressControl(page, t('retry'));
    await waitForText(page, t('territory:season.loadError'));
    await saveScreenshot(page, 'season-cells-error');
  },

  async captureSeasonLoading({ openApp, saveScreenshot }) {
    for (const [name, pattern] of [
      ['season-loading', SEASON_REQUEST_PATTERN],
      ['season-cells-loading', TILE_REQUEST_PATTERN],
    ] as const) {
      const page = await openApp('sample');
      // Matching requests never complete.
      await page.route(pattern, () => {});
      await openTerritory(page);
      await saveScreenshot(page, name, { isLoading: true });
    }
  },

  async captureEmpty({ backend, openApp, saveScreenshot }) {
    const signedOutPage = await openApp('empty');
    await openTerritory(signedOutPage);
    await saveScreenshot(signedOutPage, 'all-time-empty');

    const session = await backend.createTestSession('no-cells@example.com', {
      displayName: 'first_gear',
      cityId: MONTEVIDEO_ID,
    });
    const page = await openApp('empty', installation =>
      storeSession(installation, session),
    );
    await openTerritory(page);
    await saveScreenshot(page, 'season-empty');
  },

  async captureSignedOut({ openApp, saveScreenshot }) {
    const page = await openApp('sample', ({ keyValueStore }) =>
      createSessionStore(keyValueStore).saveState({ account: null }),
    );
    await openTerritory(page);
    await saveScreenshot(page, 'signed-out');
  },

  async captureDeviceOnly({ openApp, saveScreenshot }) {
    const page = await openApp('sample', ({ keyValueStore }) =>
      createSettingsStore(keyValueStore, 'US').saveState({ deviceOnly: true }),
    );
    await saveScreenshot(page, 'home-device-only');
    await openTerritory(page);
    await saveScreenshot(page, 'device-only');
    await page.mouse.click(MAP_POINT.x, MAP_POINT.y);
    await page.getByRole('button', { name: t('close') }).waitFor();
    await saveScreenshot(page, 'device-only-cell');
  },

  async captureHome({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await saveScreenshot(page, 'home');
    const route = loadStreetRouter().findRoute(centro, SUBURB);
    await recordSamples(
      page,
      simulateDrive({ route, seed: 1, startMs: Date.now() - HOUR_MS }).samples,
    );
    await saveScreenshot(page, 'home-new-cells');
  },
};
