import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import type { ProfileInput } from '../../../common/api';
import { runInAsyncAct } from '../../support/actScope';
import { createCellIds } from '../../support/apiTestDrivers';
import { createSignedInPlatform } from '../../support/createSignedInPlatform';
import { pressControl, renderApp } from '../../support/renderApp';
import { typeText } from '../../support/typeText';

const DUBLIN_CITY_ID = '2964574';

let phone: Awaited<ReturnType<typeof createSignedInPlatform>>;

async function openProfile() {
  await renderApp(phone.platform);
  await pressControl('Settings');
  await pressControl(/^Ana,/);
}

async function getServerProfile() {
  return (await phone.driver.sendRequest('getAccount', {})).profile;
}

function saveOnOtherPhone(changes: Partial<ProfileInput>) {
  return phone.driver.sendRequest('saveProfile', {
    body: { ...phone.driver.account.profile!, ...changes },
  });
}

beforeEach(async () => {
  phone = await createSignedInPlatform();
  await phone.driver.uploadDrive({ cellIds: createCellIds(7) });
  await openProfile();
});

it("shows the season's cells and the restored all-time cells", async () => {
  expect(await screen.findByLabelText('Cells held, 7')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Ever held, 7')).toBeOnTheScreen();
});

describe('editing', () => {
  beforeEach(() => pressControl('Edit profile'));

  it('saves a normalized name and a searched city', async () => {
    await typeText('Display name', '  Ana   Mari\u0301a ');
    await pressControl(/^Home city/);
    await typeText('Search cities', 'dublin');
    await pressControl(/^Dublin, .*Ireland/);
    await pressControl('Save');

    await screen.findByText('Profile saved');
    expect(
      screen.getByRole('button', { name: 'Choose car' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Ana María')).toBeOnTheScreen();
    expect(await getServerProfile()).toMatchObject({
      displayName: 'Ana María',
      countryCode: 'IE',
    });
  });

  it('shows a distinct row for each city of one name', async () => {
    await pressControl(/^Home city/);
    await typeText('Search cities', 'san jose, philippines');

    const rows = await screen.findAllByText(/Philippines$/);
    expect(rows.map(row => row.props.children)).toEqual([
      'Mimaropa, Philippines',
      'Bicol Region, Philippines',
      'Central Luzon, Philippines',
      'Northern Mindanao, Philippines',
      'Near Puerto Princesa · Mimaropa, Philippines',
      'Cagayan Valley, Philippines',
    ]);
  });

  it("keeps another phone's rename when only the city is changed", async () => {
    await saveOnOtherPhone({ displayName: 'Anita' });
    await pressControl(/^Home city/);
    await typeText('Search cities', 'dublin');
    await pressControl(/^Dublin, .*Ireland/);
    await pressControl('Save');

    await screen.findByText('Profile saved');
    expect(await getServerProfile()).toMatchObject({
      displayName: 'Anita',
      cityId: DUBLIN_CITY_ID,
    });
  });

  it("keeps another phone's city when only the name is changed", async () => {
    await saveOnOtherPhone({ cityId: DUBLIN_CITY_ID });
    await typeText('Display name', 'Anita');
    await pressControl('Save');

    await screen.findByText('Profile saved');
    expect(await getServerProfile()).toMatchObject({
      displayName: 'Anita',
      cityId: DUBLIN_CITY_ID,
    });
  });

  it('shows a length error without a request', async () => {
    await typeText('Display name', 'Al');
    phone.server.requests.length = 0;
    await pressControl('Save');

    expect(
      await screen.findByText('Use at least 3 characters.'),
    ).toBeOnTheScreen();
    expect(phone.server.listRequests('saveProfile')).toEqual([]);
  });

  it('shows a taken name under the field and keeps the input', async () => {
    phone.server.refusal = {
      code: 'display_name_taken',
      routeName: 'saveProfile',
    };
    await typeText('Display name', 'Bruno');
    await pressControl('Save');

    expect(
      await screen.findByRole('alert', { name: 'That name is already taken.' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Bruno');
  });

  it('disables the back swipe only while there are unsaved changes', async () => {
    const isSwipeEnabled = () =>
      screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!.props.gestureEnabled;

    await typeText('Display name', 'Anita');
    expect(isSwipeEnabled()).toBe(false);

    await typeText('Display name', 'Ana');
    expect(isSwipeEnabled()).toBe(true);
  });

  it('asks before discarding typed text', async () => {
    await typeText('Display name', 'Anita');
    await pressControl('Back');
    await pressControl('Discard changes');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });
});

describe('garage', () => {
  beforeEach(() => pressControl('Choose car'));

  it('shows a searched car on the profile', async () => {
    await typeText('Search makes and models', 'skoda oct');
    await pressControl('Škoda Octavia', 'radio');
    await pressControl('Back');

    expect(
      await screen.findByLabelText('Your car, Škoda Octavia'),
    ).toBeOnTheScreen();
    expect((await getServerProfile())?.car?.model).toBe('Octavia');
  });

  it('removes a car', async () => {
    await pressControl('Ford, 2 models');
    await pressControl('Ford Focus', 'radio');
    await pressControl('Remove');

    expect(await screen.findByText('Not chosen yet')).toBeOnTheScreen();
    expect((await getServerProfile())?.car).toBeNull();
  });

  it("closes an open make with Android's back button", async () => {
    await pressControl('Ford, 2 models');
    await runInAsyncAct(async () => phone.platform.backButton.press());

    expect(await screen.findByText('All makes')).toBeOnTheScreen();
  });

  it('lists the cached catalogue after an offline restart, and reports a failed save', async () => {
    await screen.findByText('All makes');
    await runInAsyncAct(async () =>
      phone.platform.networkStatus.setOnline(false),
    );
    await openProfile();
    await pressControl('Choose car');
    await pressControl('Ford, 2 models');
    await pressControl('Ford Focus', 'radio');

    expect(
      screen.getByText('You’re offline. Updated just now.'),
    ).toBeOnTheScreen();
    expect(
      await screen.findByText(/^Couldn’t reach Hexmile/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ford Focus' })).not.toBeChecked();
  });
});
