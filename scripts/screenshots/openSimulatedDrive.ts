import type { Page } from 'playwright-core';
import type { SimulatedDrive } from '../../dev/simulation/simulatedDrive';
import type { Drive } from '../../src/shared/types/drive';
import type { Settings } from '../../src/shared/types/settings';
import { createSettingsStore } from '../../src/store/settingsStore';
import { storeSimulatedDrive } from '../../test/support/storeSimulatedDrive';
import type { ScenarioContext } from './scenario';

interface DriveOptions {
  overrides?: Partial<Drive>;
  settings?: Partial<Settings>;
}

/** Opens the detail of `drive` on a phone that has no other drive. */
export async function openSimulatedDrive(
  { openApp }: ScenarioContext,
  drive: SimulatedDrive,
  { overrides, settings = {} }: DriveOptions = {},
): Promise<Page> {
  const page = await openApp('empty', async ({ database, keyValueStore }) => {
    await storeSimulatedDrive(database, drive, overrides);
    await createSettingsStore(keyValueStore, 'UY').saveState(settings);
  });
  await page.getByTestId('drive-row').click();
  return page;
}
