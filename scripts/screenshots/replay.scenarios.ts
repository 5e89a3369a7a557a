import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { HOUR_MS } from '../../common/units';
import { REVOKED_ACCESS_TOKEN } from '../../dev/fakes/map/revokedAccessToken';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../dev/simulation/legs';
import { MONTEVIDEO_ENDPOINTS } from '../../dev/simulation/montevideoRoutes';
import { simulateDrive } from '../../dev/simulation/simulateDrive';
import { loadStreetRouter } from '../../dev/simulation/streets/loadStreetRouter';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { openSimulatedDrive } from './openSimulatedDrive';
import type { Scenarios } from './scenario';

function openReplay(page: Page): Promise<void> {
  return pressControl(page, t('driveDetail:actions.replay'));
}

async function scrubTo(page: Page, position: number): Promise<void> {
  const scrubBar = page.getByRole('slider', {
    name: t('replay:scrubBar.label'),
  });
  await scrubBar.hover();
  const { x, y, width } = (await scrubBar.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width * position, y, { steps: 2 });
  await page.mouse.up();
}

export const scenarios: Scenarios = {
  async captureCity({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, /Along the Rambla/);
    await openReplay(page);
    await saveScreenshot(page, 'start');
    await scrubTo(page, 0.42);
    await saveScreenshot(page, 'middle');
    await scrubTo(page, 1);
    await saveScreenshot(page, 'end');

    await scrubTo(page, 0.6);
    await setOnline(page, false);
    await saveScreenshot(page, 'offline');
  },

  async captureErrand(context) {
    const { parqueRodo, pocitos } = MONTEVIDEO_ENDPOINTS;
    const route = loadStreetRouter().findRoute(parqueRodo, pocitos);
    const page = await openSimulatedDrive(
      context,
      simulateDrive({ route, seed: 1, startMs: Date.now() - HOUR_MS }),
    );
    await openReplay(page);
    await scrubTo(page, 0.45);
    await pressControl(page, t('replay:actions.play'));
    await page.waitForFunction(
      () =>
        Number(document.querySelector('[aria-valuemax="100"]')?.ariaValueNow) >=
        55,
    );
    await pressControl(page, t('replay:actions.pause'));
    await context.saveScreenshot(page, 'errand');
  },

  async captureRoadTrip(context) {
    const drive = buildRoadTrip(300, { headingDeg: 5, altitudeM: 900 });
    const page = await openSimulatedDrive(context, drive, {
      overrides: { name: 'The long way north to my grandmother’s farm' },
      settings: { units: 'mi' },
    });
    await openReplay(page);
    await scrubTo(page, 0.7);
    await context.saveScreenshot(page, 'road-trip');
    await scrubTo(page, 1);
    await context.saveScreenshot(page, 'road-trip-end');

    await scrubTo(page, 0.7);
    await setOnline(page, false);
    await context.saveScreenshot(page, 'road-trip-offline');
  },

  async captureDeviceOnly(context) {
    const street = driveStraight({ distanceM: 700, speedKmh: 35 });
    const drive = buildDrive(
      [
        street,
        driveCurve({ angleDeg: -80 }),
        omitFixes(street),
        driveCurve({ angleDeg: -50 }),
        street,
      ],
      { altitudeM: null },
    );
    const page = await openSimulatedDrive(context, drive, {
      overrides: { name: 'Through the tunnel' },
      settings: { deviceOnly: true },
    });
    await openReplay(page);
    await scrubTo(page, 0.55);
    await context.saveScreenshot(page, 'device-only');
  },

  async captureLoadTimeout(context) {
    const page = await openSimulatedDrive(
      context,
      buildRoadTrip(20, { headingDeg: 0 }),
    );
    await page.evaluate(token => {
      window.hexmilePreview.platform.configuration.mapboxAccessToken = token;
    }, REVOKED_ACCESS_TOKEN);
    await openReplay(page);
    await page.getByRole('progressbar').waitFor();
    // saveScreenshot would wait for the map, which stays busy until its timeout.
    await context.saveImage('loading', await page.screenshot());
    await waitForText(page, t('replay:fallback.load_timeout'));
    await context.saveScreenshot(page, 'load-timeout');
  },
};
