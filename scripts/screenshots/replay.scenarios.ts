import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import { computeSimulatedResult } from '../../dev/simulation/computeSimulatedResult';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../dev/simulation/legs';
import type { SimulatedDrive } from '../../dev/simulation/simulatedDrive';
import {
  createSettingsStore,
  type Settings,
} from '../../src/store/settingsStore';
import {
  pressControl,
  setOnline,
  waitForText,
} from '../../test/support/browser/pageActions';
import { storeTestDrive } from '../../test/support/createTestDrive';
import type { ScenarioContext, Scenarios } from './scenario';

async function openSimulatedDrive(
  { openApp }: ScenarioContext,
  name: string,
  drive: SimulatedDrive,
  settings: Partial<Settings> = {},
): Promise<Page> {
  const page = await openApp('empty', async ({ database, keyValueStore }) => {
    const { summary, route } = await computeSimulatedResult(drive);
    await storeTestDrive(database, { ...summary, name }, route);
    await createSettingsStore(keyValueStore, 'UY').saveState(settings);
  });
  await pressControl(page, new RegExp(name));
  return page;
}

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
  async city({ openApp, saveScreenshot }) {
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

  async roadTrip(context) {
    const drive = buildRoadTrip(300, { headingDeg: 5, altitudeM: 900 });
    const page = await openSimulatedDrive(
      context,
      'The long way north to my grandmother’s farm',
      drive,
      { units: 'mi' },
    );
    await openReplay(page);
    await scrubTo(page, 0.7);
    await context.saveScreenshot(page, 'road-trip');
    await scrubTo(page, 1);
    await context.saveScreenshot(page, 'road-trip-end');

    await scrubTo(page, 0.7);
    await setOnline(page, false);
    await context.saveScreenshot(page, 'road-trip-offline');
  },

  async deviceOnly(context) {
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
    const page = await openSimulatedDrive(
      context,
      'Through the tunnel',
      drive,
      { deviceOnly: true },
    );
    await openReplay(page);
    await scrubTo(page, 0.55);
    await context.saveScreenshot(page, 'device-only');
  },

  async loadTimeout(context) {
    const page = await openSimulatedDrive(
      context,
      'Out of town',
      buildRoadTrip(20, { headingDeg: 0 }),
    );
    // Requests for the base map never complete.
    await page.context().route('**/*.geojson', () => {});
    await openReplay(page);
    await waitForText(page, t('replay:fallback.load_timeout'));
    await context.saveScreenshot(page, 'load-timeout');
  },
};
