import { t } from 'i18next';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../dev/simulation/legs';
import { MONTEVIDEO_ENDPOINTS } from '../../dev/simulation/montevideoRoutes';
import { PHONE_ORIENTATIONS } from '../../dev/simulation/phonePose';
import { simulateDrive } from '../../dev/simulation/simulateDrive';
import { loadStreetRouter } from '../../dev/simulation/streets/loadStreetRouter';
import { createSettingsStore } from '../../src/store/settingsStore';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { openSimulatedDrive } from './openSimulatedDrive';
import { openShareScreen, saveCardImages } from './saveCardImages';
import type { Scenarios } from './scenario';

export const scenarios: Scenarios = {
  async captureScreen({ openApp, saveScreenshot }) {
    const page = await openApp('sample', async ({ permissions }) => {
      permissions.statuses.photoLibraryAdd = 'blocked';
    });
    await pressControl(page, /Along the Rambla/);
    await openShareScreen(page);
    await saveScreenshot(page, 'simple');
    await pressControl(page, t('sharing:variant.detailed'), 'tab');
    await saveScreenshot(page, 'detailed');
    await pressControl(page, t('sharing:save.label'));
    await saveScreenshot(page, 'permission-denied');
  },

  async captureLoop(context) {
    const { ciudadVieja, lighthouse, malvin, prado } = MONTEVIDEO_ENDPOINTS;
    const drive = simulateDrive({
      route: loadStreetRouter().findRoute(
        prado,
        ciudadVieja,
        lighthouse,
        malvin,
        prado,
      ),
      seed: 1,
      startMs: Date.UTC(2027, 0, 3, 18),
      phoneOrientation: PHONE_ORIENTATIONS.upright,
    });
    const page = await openSimulatedDrive(context, drive);
    await saveCardImages(context, page, 'loop');
    await context.saveScreenshot(page, 'saved');
  },

  async captureShortDrive(context) {
    const street = driveStraight({ distanceM: 286, speedKmh: 16, gradePct: 2 });
    const drive = buildDrive([street, driveCurve({ angleDeg: -90 }), street], {
      headingDeg: 110,
    });
    const page = await openSimulatedDrive(context, drive);
    await saveCardImages(context, page, 'short');
    await context.saveScreenshot(page, 'short');
  },

  async captureZonesOff({ openApp, saveScreenshot }) {
    const page = await openApp('sample', ({ keyValueStore }) =>
      createSettingsStore(keyValueStore, 'UY').saveState({
        hideParking: false,
      }),
    );
    await pressControl(page, /Along the Rambla/);
    await openShareScreen(page);
    await waitForText(page, t('sharing:privacyNote.shown'));
    await saveScreenshot(page, 'zones-off');
  },

  async captureMotorway(context) {
    const legs = [1, -0.5, 0.8, -1].map(gradePct =>
      driveStraight({ distanceM: 12_000, speedKmh: 110, gradePct }),
    );
    const page = await openSimulatedDrive(
      context,
      buildDrive(legs, { headingDeg: 88, startMs: Date.UTC(2026, 8, 30, 9) }),
      {
        overrides: { startPlace: 'San Fernando del Valle de Catamarca' },
        settings: { units: 'mi' },
      },
    );
    await saveCardImages(context, page, 'motorway');
  },

  async captureRoadTrip(context) {
    const page = await openSimulatedDrive(
      context,
      buildRoadTrip(630, { headingDeg: 5, altitudeM: 1200 }),
      {
        overrides: {
          name: 'The long way north to my grandmother’s farm in the hills',
        },
      },
    );
    await saveCardImages(context, page, 'road-trip');
  },

  async captureUnmeasured(context) {
    const street = driveStraight({ distanceM: 900, speedKmh: 35 });
    const legs = [
      street,
      driveCurve({ angleDeg: -80 }),
      omitFixes(street),
      driveCurve({ angleDeg: 70 }),
      street,
    ];
    const page = await openSimulatedDrive(
      context,
      buildDrive(legs, { altitudeM: null }),
      { overrides: { startPlace: null } },
    );
    await saveCardImages(context, page, 'unmeasured');
  },
};
