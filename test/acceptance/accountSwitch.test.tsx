import { screen, waitFor } from '@testing-library/react-native';
import { getDrive } from '../../src/database/driveQueries';
import type { Drive } from '../../src/shared/types/drive';
import { signInByEmail, signOut } from '../support/accountActions';
import { runInAsyncAct } from '../support/actScope';
import { createCellIds } from '../support/apiTestDrivers';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import { storeTestDrive } from '../support/createTestDrive';
import { pressControl, renderApp } from '../support/renderApp';
import { waitForDrawnCells } from '../support/territoryMap';

let phone: Awaited<ReturnType<typeof createSignedInPlatform>>;

const signInAsBruno = () => signInByEmail(phone, 'bruno@example.com', 'Bruno');
const signInAsAna = () => signInByEmail(phone, phone.driver.email);

function storeDriveOfAna(overrides: Partial<Drive>) {
  return storeTestDrive(phone.platform.database, {
    name: 'Coast road',
    syncAccountId: phone.driver.id,
    ...overrides,
  });
}

beforeEach(async () => {
  phone = await createSignedInPlatform();
});

describe("the cells of Ana's account", () => {
  const cellIds = createCellIds(40);

  beforeEach(async () => {
    await phone.driver.uploadDrive({ cellIds });
    await renderApp(phone.platform);
    await waitForDrawnCells(cellIds);
    await signOut();
  });

  it("are not on Bruno's map", async () => {
    await signInAsBruno();
    await pressControl('Territory');
    await pressControl('All-time', 'tab');

    expect(await screen.findByText('Your map starts here')).toBeOnTheScreen();
    await waitForDrawnCells([]);
  });

  it('return when she signs in again', async () => {
    await signInAsAna();
    await pressControl('Territory');
    await pressControl('All-time', 'tab');

    expect(await screen.findByLabelText('Cells, 40')).toBeOnTheScreen();
  });
});

describe("Ana's pending drive, after Bruno has toggled device-only", () => {
  let drive: Drive;

  beforeEach(async () => {
    drive = await storeDriveOfAna({ syncState: 'pending' });
    phone.platform.networkStatus.setOnline(false);
    await renderApp(phone.platform);
    await signOut();
    await runInAsyncAct(async () =>
      phone.platform.networkStatus.setOnline(true),
    );
    await signInAsBruno();
    await pressControl('Settings');
    await pressControl('Device-only', 'switch');
    await pressControl('Turn on device-only');
    await pressControl('Device-only', 'switch');
    await pressControl('Back');
  });

  it('cannot be sent by him', async () => {
    await pressControl(/Coast road/);

    expect(
      await screen.findByText(/^It will sync when the account/),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Send this drive' }),
    ).toBeNull();
    expect(phone.server.listRequests('uploadDrive')).toEqual([]);
  });

  it('is sent when she signs in again', async () => {
    await signOut();
    await signInAsAna();

    await waitFor(async () =>
      expect(await getDrive(phone.platform.database, drive.id)).toMatchObject({
        syncState: 'sent',
        syncAccountId: phone.driver.id,
      }),
    );
  });
});

it("shows Bruno that Ana's synced drive counted for another account", async () => {
  await storeDriveOfAna({ syncState: 'sent', takenOverCellCount: 61 });
  await renderApp(phone.platform);
  await screen.findByText('61 taken from others');
  await signOut();
  await signInAsBruno();

  await pressControl(/Coast road/);

  expect(
    await screen.findByText(/^It was synced by another account/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Counted for another account')).toBeOnTheScreen();
  expect(
    screen.queryByText(/61 (cells|taken)/, { includeHiddenElements: true }),
  ).toBeNull();
});
