import fc from 'fast-check';
import { displayNameSchema } from '../../common/api';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { DEFAULT_TIME, MONTEVIDEO_ID, PRAGUE_ID } from './support/testData';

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
