import fc from 'fast-check';
import { displayNameSchema } from '../../common/api';
import { createSearchKey } from '../../common/text';
import { readCounters, recomputeCounters } from './support/counters';
import { findTablesContaining } from './support/databaseInspection';
import {
  createClub,
  createFriendship,
  getHolderNames,
} from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import {
  DEFAULT_TIME,
  getCellIds,
  MONTEVIDEO_ID,
  PRAGUE_ID,
} from './support/testData';

const server = setUpTestServer();
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

function getProfileError(changes: object) {
  return hana.getRouteError('saveProfile', {
    body: {
      displayName: 'hana',
      cityId: null,
      carModelId: null,
      hidePublic: false,
      ...changes,
    },
  });
}

describe('PUT /profile', () => {
  it('replaces every field except createdAt', async () => {
    server.currentTime = '2026-10-20T00:00:00Z';
    const profile = await hana.updateProfile({
      displayName: 'Hana K',
      cityId: PRAGUE_ID,
      carModelId: 1487,
      hidePublic: true,
    });
    expect(profile).toMatchObject({
      displayName: 'Hana K',
      city: { id: PRAGUE_ID, name: 'Prague' },
      countryCode: 'CZ',
      car: { make: 'Škoda', model: 'Octavia' },
      hidePublic: true,
      createdAt: DEFAULT_TIME,
    });
    expect((await hana.callRoute('getAccount')).profile).toEqual(profile);
  });

  it.each([
    ['nightowl', ' NightOwl '],
    ['José', 'JOSE\u0301'],
    ['Straße', 'STRASSE'],
    ['Οδός', 'ΟΔΌΣ'],
    ['Водитель', 'водитель'],
    ['nightowl', 'ｎｉｇｈｔｏｗｌ'],
    ['nightowl', 'night\u200bowl'],
  ])(
    'treats %j and %j as the same display name',
    async (existingName, displayName) => {
      await server.createDriver(existingName);
      expect(await getProfileError({ displayName })).toMatchObject({
        status: 409,
        code: 'display_name_taken',
        field: 'displayName',
      });
    },
  );

  it.each([
    ['displayName', 'ab'],
    ['displayName', 'a'.repeat(21)],
    ['cityId', '1'],
    ['carModelId', 999_999],
    ['hidePublic', 'yes'],
  ])('rejects %s %j', async (field, value) => {
    expect(await getProfileError({ [field]: value })).toMatchObject({
      status: 400,
      field,
      message: expect.stringContaining(field),
    });
  });

  it('stores any valid display name so that an exact search finds it', async () => {
    const viewer = await server.createDriver('viewer');
    const nameArbitrary = fc
      .string({
        unit: fc.oneof(
          fc.constantFrom(...'\'"\\%_;$<{'),
          fc.string({ unit: 'grapheme', maxLength: 1 }),
        ),
        minLength: 3,
      })
      .filter(name => displayNameSchema.safeParse(name).success);
    await fc.assert(
      fc.asyncProperty(nameArbitrary, async displayName => {
        await hana.updateProfile({ displayName, hidePublic: true });
        const { drivers } = await viewer.callRoute('searchDrivers', {
          query: { query: displayName },
        });
        expect(drivers).toMatchObject([
          { displayName: displayNameSchema.parse(displayName) },
        ]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('home city', () => {
  it('comes from the first drive with a city if the profile has none', async () => {
    await hana.updateProfile({ cityId: null });
    for (const cityId of [null, PRAGUE_ID, MONTEVIDEO_ID]) {
      await hana.uploadDrive({ cityId });
    }
    expect((await hana.callRoute('getAccount')).profile).toMatchObject({
      cityId: PRAGUE_ID,
      countryCode: 'CZ',
    });
  });

  it('is not replaced by a drive once chosen', async () => {
    await hana.uploadDrive({ cityId: PRAGUE_ID });
    expect((await hana.callRoute('getAccount')).profile?.cityId).toBe(
      MONTEVIDEO_ID,
    );
  });

  it("reverts to the first drive's city when cleared", async () => {
    await hana.uploadDrive({ cityId: PRAGUE_ID });
    expect((await hana.updateProfile({ cityId: null })).cityId).toBe(PRAGUE_ID);
  });
});

describe('catalogues', () => {
  it('searches cities and translates the country name', async () => {
    const { cities } = await hana.callRoute('searchCities', {
      query: { query: 'madrid', language: 'es' },
    });
    expect(cities[0]).toEqual({
      id: '3117735',
      name: 'Madrid',
      regionCode: null,
      countryCode: 'ES',
      countryName: 'España',
    });
  });

  it('lists over 1,500 car models with distinct IDs and spellings', async () => {
    const { carModels } = await hana.callRoute('listCarModels');
    const spellings = carModels.map(car =>
      createSearchKey(car.make + car.model).replace(/\W/g, ''),
    );
    expect(carModels.length).toBeGreaterThan(1500);
    expect(new Set(carModels.map(car => car.id)).size).toBe(carModels.length);
    expect(new Set(spellings).size).toBe(carModels.length);
  });

  it('lists car models by their proper names', async () => {
    const { carModels } = await hana.callRoute('listCarModels');
    expect(carModels.map(car => `${car.make} ${car.model}`)).toEqual(
      expect.arrayContaining([
        'Škoda Octavia',
        'Ford F-150',
        'Tesla Model Y',
        'BYD Seal',
        'Dacia Sandero',
      ]),
    );
  });
});

describe('DELETE /account', () => {
  let detour: TestDriver;

  beforeEach(async () => {
    detour = await server.createDriver('detour');
    await createFriendship(hana, detour);
    await createClub(hana, [detour]);
    await hana.uploadDrive();
    server.currentTime = '2026-11-02T12:00:00Z';
    await hana.callRoute('listTrophies');
    await detour.uploadDrive({ cellIds: getCellIds(0, 4) });
    await hana.uploadDrive({ cellIds: getCellIds(2, 6) });
    await detour.uploadDrive({ cellIds: getCellIds(7, 1) });
  });

  it('leaves no row that refers to the user', async () => {
    const { database } = server.context;
    expect(await findTablesContaining(database, hana.userId)).toEqual([
      'area_scores',
      'cell_claims',
      'cell_history',
      'cell_losses',
      'club_members',
      'clubs',
      'drives',
      'friendships',
      'profiles',
      'scores',
      'season_results',
      'sessions',
      'trophies',
      'users',
    ]);
    await hana.callRoute('deleteAccount');
    expect(await findTablesContaining(database, hana.userId)).toEqual([]);
  });

  it('leaves no row with the email address', async () => {
    await hana.callRoute('requestSignInLink', { body: { email: hana.email } });
    await hana.callRoute('deleteAccount');
    expect(
      await findTablesContaining(server.context.database, hana.email),
    ).toEqual([]);
  });

  it("makes the user's cells unclaimed", async () => {
    await hana.callRoute('deleteAccount');
    expect(await getHolderNames(detour, getCellIds(0, 8))).toEqual([
      'detour',
      'detour',
      'detour',
    ]);
  });

  it('keeps every counter equal to a recount', async () => {
    await hana.callRoute('deleteAccount');
    await detour.uploadDrive({ cellIds: getCellIds(6, 2) });
    expect(await readCounters(server.context)).toEqual(
      await recomputeCounters(server.context),
    );
  });

  it("passes the user's club to the remaining member", async () => {
    await hana.callRoute('deleteAccount');
    const { ownClub } = await detour.callRoute('searchClubs');
    expect(
      await detour.callRoute('getClub', { params: { clubId: ownClub!.id } }),
    ).toMatchObject({ viewerRole: 'owner', memberCount: 1, cellCount: 3 });
  });
});
