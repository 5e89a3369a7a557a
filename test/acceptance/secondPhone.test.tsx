import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../common/units';
import { signInByEmail } from '../support/accountActions';
import { createCellIds } from '../support/apiTestDrivers';
import { signInOnPlatform } from '../support/createSignedInPlatform';
import { storeTestDrive } from '../support/createTestDrive';
import { pressControl, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import { waitForDrawnCells } from '../support/territoryMap';

const getServer = setUpBackend();

it("shows the other phone's drive on the all-time map after a restart", async () => {
  const { server, driver, platform } = await signInOnPlatform(getServer());
  await driver.uploadDrive({ cellIds: createCellIds(7) });
  await renderApp(platform);
  await waitForDrawnCells(createCellIds(7));
  server.clock.advanceBy(HOUR_MS);
  await driver.uploadDrive({ cellIds: createCellIds(12, 7) });

  await renderApp(platform);
  await pressControl('Settings');
  await pressControl(/^Ana,/);

  expect(await screen.findByLabelText('Ever held, 19')).toBeOnTheScreen();
});

it('sends a drive again after the other phone has deleted the account', async () => {
  const phone = await signInOnPlatform(getServer());
  await storeTestDrive(phone.platform.database, {
    name: 'Coast road',
    syncState: 'sent',
    syncAccountId: phone.driver.id,
  });
  await phone.driver.sendRequest('deleteAccount', {});
  await renderApp(phone.platform);
  await screen.findByText('Your account was deleted');
  await signInByEmail(phone, phone.driver.email, 'Ana');

  await pressControl(/Coast road/);
  await pressControl('Send this drive');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});
