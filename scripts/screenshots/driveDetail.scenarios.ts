import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../dev/simulation/legs';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { storeTestDrive } from '../../test/support/createTestDrive';
import { openSimulatedDrive } from './openSimulatedDrive';
import type { Scenarios } from './scenario';

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(8, 560);
  await page.mouse.wheel(0, 2000);
}

async function dragAlongChart(page: Page): Promise<void> {
  const chart = page.getByRole('slider', {
    name: t('driveDetail:chart.label'),
  });
  await chart.hover();
  const { x, y, width, height } = (await chart.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 0.75 * width, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

/** Changes the stored data of the running app, whose startup would otherwise repair it. */
function executeSql(page: Page, statement: string): Promise<unknown> {
  return page.evaluate(
    sql => window.hexmilePreview.platform.sqlExecutor.executeSql(sql, []),
    statement,
  );
}

export const scenarios: Scenarios = {
  async captureDetail({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, /Along the Rambla/);
    await saveScreenshot(page, 'top');
    await dragAlongChart(page);
    await saveScreenshot(page, 'chart');
    await scrollDown(page);
    await saveScreenshot(page, 'scrolled');

    await pressControl(page, t('moreActions'));
    await saveScreenshot(page, 'menu');
    await pressControl(page, t('driveDetail:actions.rename'));
    await saveScreenshot(page, 'rename');
    await pressControl(page, t('close'));
    await pressControl(page, t('moreActions'));
    await pressControl(page, t('driveDetail:actions.delete'));
    await saveScreenshot(page, 'delete');
  },

  async captureRouteMap({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, /Along the Rambla/);
    await pressControl(page, new RegExp(t('driveDetail:statistics.stops')));
    await saveScreenshot(page, 'map-events');
    await pressControl(page, t('driveDetail:stepper.next'));
    await saveScreenshot(page, 'map-event');
    await pressControl(page, t('driveDetail:map.route'), 'tab');
    await dragAlongChart(page);
    await saveScreenshot(page, 'map-route');
  },

  async captureRoadTrip(context) {
    const page = await openSimulatedDrive(
      context,
      buildRoadTrip(1000, { headingDeg: 5, altitudeM: 3400 }),
      {
        overrides: {
          name: 'The long way north to my grandmother’s farm in the hills',
          startPlace: 'San Fernando del Valle de Catamarca',
        },
        settings: { units: 'mi' },
      },
    );
    await context.saveScreenshot(page, 'road-trip');
    await dragAlongChart(page);
    await context.saveScreenshot(page, 'road-trip-chart');
  },

  async captureIncomplete(context) {
    const street = driveStraight({ distanceM: 900, speedKmh: 35 });
    const legs = [
      street,
      driveCurve({ angleDeg: -80 }),
      omitFixes(street),
      street,
    ];
    const page = await openSimulatedDrive(
      context,
      buildDrive(legs, { altitudeM: null }),
      {
        overrides: { endReason: 'battery_saver' },
        settings: { deviceOnly: true },
      },
    );
    await context.saveScreenshot(page, 'interrupted');
    await scrollDown(page);
    await context.saveScreenshot(page, 'unmeasured');
    await pressControl(page, t('driveDetail:map.open'));
    await context.saveScreenshot(page, 'map-device-only');
  },

  async captureUnconfirmed(context) {
    const page = await openSimulatedDrive(
      context,
      buildRoadTrip(5, { headingDeg: 0 }),
      { overrides: { needsConfirmation: true } },
    );
    await context.saveScreenshot(page, 'unconfirmed');
  },

  async captureUnavailable({ openApp, saveScreenshot }) {
    const states = [
      [
        'finalizing',
        t('driveDetail:finalizing.message'),
        "UPDATE drives SET status = 'finalizing'",
        'DELETE FROM drive_routes',
      ],
      ['missing', t('driveDetail:missing.title'), 'DELETE FROM drives'],
      ['read-error', t('readError.title'), 'DROP TABLE drive_routes'],
    ] as const;
    for (const [name, expectedText, ...statements] of states) {
      const page = await openApp('empty', ({ database }) =>
        storeTestDrive(database),
      );
      await page.getByTestId('drive-row').waitFor();
      for (const statement of statements) {
        await executeSql(page, statement);
      }
      await page.getByTestId('drive-row').click();
      await waitForText(page, expectedText);
      await saveScreenshot(page, name, { isLoading: name === 'finalizing' });
    }
  },
};
