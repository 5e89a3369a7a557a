import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../common/units';
import { insertDrive } from '../../../src/database/driveRepository';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { createTestDrive, storeTestDrive } from '../../support/createTestDrive';
import { createTestPlatform } from '../../support/createTestPlatform';
import { pressControl, renderApp } from '../../support/renderApp';
import { getCellId } from '../../support/testCells';
import { HOME } from '../../support/testPlaces';

it('removes the reminder from home when the user dismisses it', async () => {
  const platform = await createTestPlatform();
  for (let index = 1; index <= 20; index++) {
    await insertDrive(
      platform.database,
      createTestDrive({ startedAtMs: index * HOUR_MS }),
    );
  }
  await renderApp(platform);
  await screen.findByText('Export your last 20 drives');

  await pressControl('Remind me in a month');

  await waitFor(() =>
    expect(screen.queryByText(/^Export your/)).not.toBeOnTheScreen(),
  );
});

it.each([
  { result: 'shared', expectedText: /^Last exported 8 Jan$/ },
  { result: 'cancelled', expectedText: /^Never exported/ },
] as const)(
  'shows $expectedText in Settings after the export was $result',
  async ({ result, expectedText }) => {
    const platform = await createTestPlatform();
    platform.shareSheet.result = result;
    const shareFile = jest.spyOn(platform.shareSheet, 'shareFile');
    await storeTestDrive(platform.database);
    await renderApp(platform);
    await pressControl('Settings');
    await pressControl(/^Export drives, Never exported/);

    await pressControl('Export all drives');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    await screen.findByText('Export all drives');
    await pressControl('Back');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('explains the import to an account that has history', async () => {
  const { driver, platform } = await createSignedInPlatform();
  await driver.uploadDrive({ cellIds: [getCellId(HOME)] });

  await renderApp(platform);

  expect(
    await screen.findByText(/routes stay on your old phone/),
  ).toBeOnTheScreen();
});
