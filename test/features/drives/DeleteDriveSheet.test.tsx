import { screen } from '@testing-library/react-native';
import { storeTestDrive } from '../../support/createTestDrive';
import { createTestPlatform } from '../../support/createTestPlatform';
import { openDriveDetail } from '../../support/openDriveDetail';
import { pressControl } from '../../support/renderApp';

it.each([
  ['sent', /stays on the leaderboards/],
  ['skipped', /Its cells stay on your all-time map\.$/],
] as const)(
  'says what remains of a drive whose syncState is %s',
  async (syncState, expectedText) => {
    const platform = await createTestPlatform();
    await storeTestDrive(platform.database, { syncState });
    await openDriveDetail(platform);

    await pressControl('More actions');
    await pressControl('Delete');

    expect(screen.getByText(/^Its route and/)).toHaveTextContent(expectedText);
  },
);
