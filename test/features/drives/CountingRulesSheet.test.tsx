import { screen } from '@testing-library/react-native';
import { runInAsyncAct } from '../../support/actScope';
import { storeTestDrive } from '../../support/createTestDrive';
import { createTestPlatform } from '../../support/createTestPlatform';
import { openDriveDetail } from '../../support/openDriveDetail';
import { pressControl } from '../../support/renderApp';

async function openCountingRules(sectionTitle: string) {
  const platform = await createTestPlatform();
  await storeTestDrive(platform.database);
  const services = await openDriveDetail(platform);
  await pressControl(`How it’s counted: ${sectionTitle}`);
  return services;
}

describe('CountingRulesSheet', () => {
  it.each([
    ['Elevation', /Hills of 6.m or more/],
    ['Pace', /Held for 3 seconds/],
    ['Handling', /more than 9.km\/h a second/],
  ])(
    'shows the rules of the %s section',
    async (sectionTitle, expectedText) => {
      await openCountingRules(sectionTitle);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('states the thresholds in the selected units', async () => {
    const { settingsStore } = await openCountingRules('Handling');
    await runInAsyncAct(() => settingsStore.saveState({ units: 'mi' }));
    expect(screen.getByText(/turns below 3.mph/)).toBeOnTheScreen();
  });

  it('closes with its Close button', async () => {
    await openCountingRules('Handling');
    await pressControl('Close');
    expect(screen.queryByText('Firm braking only')).toBeNull();
  });
});
