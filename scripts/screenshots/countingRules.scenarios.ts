import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import {
  driveStraight,
  omitFixes,
  standStill,
} from '../../dev/simulation/legs';
import type { StatisticSectionName } from '../../src/features/drives/utils/statisticItems';
import {
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import { openSimulatedDrive } from './openSimulatedDrive';
import type { Scenarios } from './scenario';

async function openCountingRules(
  page: Page,
  sectionName: StatisticSectionName,
): Promise<void> {
  const section = t(`driveDetail:sections.${sectionName}`);
  await pressControl(page, t('countingRules:openLabel', { section }));
  await waitForText(page, t(`countingRules:notes.${sectionName}`));
}

export const scenarios: Scenarios = {
  async captureSections({ openApp, saveScreenshot }) {
    const page = await openApp('sample');
    await pressControl(page, /Along the Rambla/);
    for (const sectionName of ['elevation', 'pace', 'handling'] as const) {
      await openCountingRules(page, sectionName);
      await saveScreenshot(page, sectionName);
      await pressControl(page, t('close'));
    }
    await saveScreenshot(page, 'closed');
  },

  async captureHaltWithoutFixes(context) {
    const street = driveStraight({ distanceM: 900, speedKmh: 35 });
    const halt = omitFixes(standStill({ durationS: 120 }));
    const page = await openSimulatedDrive(
      context,
      buildDrive([street, halt, street]),
    );
    await page
      .getByText(t('driveDetail:gap.haltMessage'))
      .scrollIntoViewIfNeeded();
    await context.saveScreenshot(page, 'halt');
  },

  async captureMiles(context) {
    const page = await openSimulatedDrive(context, buildRoadTrip(5), {
      settings: { units: 'mi' },
    });
    await openCountingRules(page, 'handling');
    await context.saveScreenshot(page, 'miles');
  },
};
