import { screen } from '@testing-library/react-native';
import { sampleChunks } from '../../../src/database/schema';
import { createTestPlatform } from '../../support/createTestPlatform';
import { failDriveCompletion } from '../../support/failStatement';
import { recordTestDrive } from '../../support/recordTestDrive';
import { pressControl, renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

async function recordFailingDrive() {
  jest.spyOn(console, 'error').mockImplementation();
  const platform = await createTestPlatform();
  const cancelFailure = await failDriveCompletion(
    platform.sqlExecutor,
    'constraint failed',
  );
  await renderApp(platform);
  await recordTestDrive(platform);
  await screen.findByText('Couldn’t add up this drive');
  return { platform, cancelFailure };
}

it('deletes a drive that cannot finalize, with its samples', async () => {
  const { platform } = await recordFailingDrive();

  await pressControl('Delete');
  await pressControl('Delete drive');

  expect(await screen.findByText('The road is all yours')).toBeOnTheScreen();
  expect(await platform.database.select().from(sampleChunks)).toEqual([]);
});

it('finalizes the drive on retry', async () => {
  const { cancelFailure } = await recordFailingDrive();
  await cancelFailure();

  await pressControl('Try again');

  expect(
    await screen.findByRole('button', { name: /^\d+ cells/ }),
  ).toHaveTextContent(/3\.0\skm/);
});
