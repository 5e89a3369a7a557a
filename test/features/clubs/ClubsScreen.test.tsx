import { screen, waitFor } from '@testing-library/react-native';
import {
  createTestDriver,
  MONTEVIDEO_CITY_ID,
} from '../../support/apiTestDrivers';
import { signInOnPlatform } from '../../support/createSignedInPlatform';
import {
  BUENOS_AIRES_CITY_ID,
  createClub,
  doubleTapButton,
  openHomeLink,
} from '../../support/gameScreens';
import { pressControl } from '../../support/renderApp';
import { setUpBackend } from '../../support/setUpBackend';
import { typeText } from '../../support/typeText';

const getServer = setUpBackend();

describe('club directory', () => {
  async function openDirectory() {
    const {
      server,
      platform,
      driver: ana,
    } = await signInOnPlatform(getServer());
    const bruno = await createTestDriver(server, 'Bruno');
    await createClub(bruno, 'Avenue Drivers', BUENOS_AIRES_CITY_ID);
    await createClub(await createTestDriver(server, 'Carla'), 'Beach Drivers');
    await createClub(ana, 'Coast Drivers', BUENOS_AIRES_CITY_ID);
    await openHomeLink(platform, 'Clubs');
    await screen.findByText('In Montevideo');
  }

  function listClubNames(): string[] {
    return screen.getAllByText(/ Drivers$/).map(text => text.props.children);
  }

  it('lists the own club, then the clubs of the home city, then the others', async () => {
    await openDirectory();

    expect(listClubNames()).toEqual([
      'Coast Drivers',
      'Beach Drivers',
      'Avenue Drivers',
    ]);
  });

  it('lists only the clubs that match the search', async () => {
    await openDirectory();

    await typeText('Search clubs', 'aven');

    await waitFor(() => expect(listClubNames()).toEqual(['Avenue Drivers']));
  });
});

describe('club creation', () => {
  async function fillClubForm(
    name: string,
    cityId: string | null = MONTEVIDEO_CITY_ID,
  ) {
    const driver = await createTestDriver(getServer(), 'Ana', { cityId });
    const { platform } = await signInOnPlatform(getServer(), driver);
    await openHomeLink(platform, 'Clubs');
    await pressControl('Start a club');
    await typeText('Club name', name);
  }

  it('creates a club in the home city and opens it', async () => {
    await fillClubForm('Night Shift');

    await pressControl('Create club');

    expect(
      await screen.findByText('Montevideo · You own this club'),
    ).toBeOnTheScreen();
  });

  it('sends one request on a double tap', async () => {
    await fillClubForm('  Night   Shift ');

    await doubleTapButton('Create club');

    await screen.findByText(/You own this club$/);
    expect(getServer().listRequests('createClub')).toMatchObject([
      { body: { name: 'Night Shift' } },
    ]);
  });

  it.each([
    ['ab', MONTEVIDEO_CITY_ID, 'Use at least 3 characters.'],
    ['a'.repeat(31), MONTEVIDEO_CITY_ID, 'Use at most 30 characters.'],
    ['Night Shift', null, 'Choose a city.'],
  ])(
    'rejects name %j with cityId %j without a request',
    async (name, cityId, expectedMessage) => {
      await fillClubForm(name, cityId);

      await pressControl('Create club');

      await screen.findByText(expectedMessage);
      expect(getServer().listRequests('createClub')).toEqual([]);
    },
  );

  it('keeps the name and reports that it is taken', async () => {
    await fillClubForm('night shift');
    await createClub(
      await createTestDriver(getServer(), 'Bruno'),
      'Night Shift',
    );

    await pressControl('Create club');

    await screen.findByText('That name is already taken in this city.');
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue(
      'night shift',
    );
  });

  it('asks before discarding a typed name', async () => {
    await fillClubForm('Night Shift');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
