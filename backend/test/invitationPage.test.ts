import { randomUUID } from 'node:crypto';
import { suspendDriver } from '../src/services/moderationService';
import { createClub } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const APP_STORE_URL = 'https://store.test/hexmile';

const server = setUpTestServer({ APP_STORE_URL });
let hana: TestDriver;

beforeEach(async () => {
  hana = await server.createDriver('hana');
});

function openPage(query: string) {
  return server.app.inject(`/invite?${query}`);
}

/** Returns everything that a visitor receives, with `userId` masked. */
async function readDriverResponse(userId: string) {
  const { statusCode, headers, body } = await openPage(`driver=${userId}`);
  return {
    statusCode,
    headers: { ...headers, date: null },
    body: body.replaceAll(userId, 'USER_ID'),
  };
}

describe("a driver's page", () => {
  it.each([
    ['en', 'hana challenges you to claim the map'],
    ['es', 'hana te desafía a conquistar el mapa'],
  ])('names a public driver in language %s', async (language, headline) => {
    const { body } = await openPage(
      `driver=${hana.userId}&language=${language}`,
    );
    expect(body).toContain(`<h1>${headline}</h1>`);
  });

  it('links to the invitation in the app', async () => {
    const { body } = await readDriverResponse(hana.userId);
    expect(body).toContain('href="hexmile://invite?driver=USER_ID"');
  });

  it('keeps the invitation in the link to its translation', async () => {
    const { body } = await readDriverResponse(hana.userId);
    expect(body).toContain('href="invite?driver=USER_ID&amp;language=es"');
  });

  it('links only to the configured stores', async () => {
    const { body } = await readDriverResponse(hana.userId);
    expect(body.match(/<a class="button secondary".*?<\/a>/g)).toEqual([
      `<a class="button secondary" href="${APP_STORE_URL}">App Store</a>`,
    ]);
  });

  it('is excluded from search engines', async () => {
    const { headers } = await openPage(`driver=${hana.userId}`);
    expect(headers['x-robots-tag']).toBe('noindex');
  });

  it.each([
    ['hidden', () => hana.updateProfile({ hidePublic: true })],
    [
      'suspended',
      () => suspendDriver(server.context.database, hana.userId, new Date()),
    ],
    ['deleted', () => hana.callRoute('deleteAccount')],
  ])(
    'is the same for a %s driver as for an unknown ID',
    async (_state, changeDriver) => {
      await changeDriver();
      expect(await readDriverResponse(hana.userId)).toEqual(
        await readDriverResponse(randomUUID()),
      );
    },
  );

  it.each([
    ['"><script>', '&quot;&gt;&lt;script&gt;'],
    ['$& **x** {email}', '$&amp; **x** {email}'],
  ])('shows the name %s as text', async (displayName, expectedHtml) => {
    await hana.updateProfile({ displayName });
    const { body } = await readDriverResponse(hana.userId);
    expect(body.match(/[^">]* challenges you/g)).toEqual(
      Array(3).fill(`${expectedHtml} challenges you`),
    );
  });
});

describe("a club's page", () => {
  let club: Awaited<ReturnType<typeof createClub>>;

  beforeEach(async () => {
    club = await createClub(hana);
  });

  it('shows the city and the totals', async () => {
    await hana.uploadDrive({ cellIds: getCellIds(0, 7) });
    const { body } = await openPage(`club=${club.params.clubId}`);
    expect(body.replace(/(<[^>]+>)+ ?/g, ' ')).toContain(
      'Montevideo 1 member 7 cells held',
    );
  });

  it('names no member', async () => {
    const { body } = await openPage(`club=${club.params.clubId}`);
    expect(body).not.toContain('hana');
  });

  it('answers 404 for a deleted club', async () => {
    await hana.callRoute('deleteClub', club);
    expect(await openPage(`club=${club.params.clubId}`)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('This club is gone'),
    });
  });
});

it.each(['', 'driver=0b0e6f0e-5d55', 'club=%3Cscript%3E'])(
  'answers 400 for the query "%s"',
  async query => {
    expect(await openPage(query)).toMatchObject({
      statusCode: 400,
      body: expect.stringContaining('This link is incomplete'),
    });
  },
);
