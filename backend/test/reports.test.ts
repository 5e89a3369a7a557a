import { randomUUID } from 'node:crypto';
import { reports } from '../src/database/schema';
import { MAX_DAILY_REPORTS } from '../src/services/reportService';
import { createClub } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { DEFAULT_TIME } from './support/testData';

const SUPPORT_EMAIL = 'support@hexmile.test';
const MARKUP_NAME = '<b>Tom & "Jo"</b>';

const server = setUpTestServer({ SUPPORT_EMAIL });
let hana: TestDriver;
let rival: TestDriver;

beforeEach(async () => {
  server.smtpSink.refusalsByRecipient.clear();
  hana = await server.createDriver('hana');
  rival = await server.createDriver('rival');
});

async function sendReport(
  body: object = { userId: rival.userId },
): Promise<number> {
  const response = await hana.sendRequest('createReport', {
    body: { reason: 'harassment', ...body },
  });
  return response.statusCode;
}

function listStoredReports() {
  return server.context.database.select().from(reports);
}

describe('a report', () => {
  it('is stored with the name at that time', async () => {
    await sendReport();
    await rival.updateProfile({ displayName: 'renamed' });
    expect(await listStoredReports()).toMatchObject([
      {
        reporterId: hana.userId,
        userId: rival.userId,
        reportedName: 'rival',
        reason: 'harassment',
      },
    ]);
  });

  it('can be about a club', async () => {
    const { params } = await createClub(rival);
    await sendReport(params);
    expect(await listStoredReports()).toMatchObject([
      { ...params, userId: null, reportedName: 'Rambla Cruisers' },
    ]);
  });

  it('can be about a driver who has blocked the reporter', async () => {
    await rival.callRoute('blockDriver', hana.asTarget);
    expect(await sendReport()).toBe(204);
  });

  it('is mailed to SUPPORT_EMAIL', async () => {
    await sendReport();
    expect(server.smtpSink.mails).toMatchObject([
      {
        to: SUPPORT_EMAIL,
        subject: 'Hexmile report of a driver: harassment',
        text: expect.stringContaining(`rival (${rival.userId})`),
      },
    ]);
  });

  it('escapes the name in the HTML of the mail', async () => {
    await rival.updateProfile({ displayName: MARKUP_NAME });
    await sendReport();
    expect(server.smtpSink.mails[0]!.html).toContain(
      '&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;',
    );
  });

  it.each(['reporter', 'subject'])(
    "is deleted with its %s's account",
    async role => {
      await sendReport();
      await (role === 'reporter' ? hana : rival).callRoute('deleteAccount');
      expect(await listStoredReports()).toEqual([]);
    },
  );
});

describe('a report whose mail is refused', () => {
  beforeEach(() => {
    server.smtpSink.refusalsByRecipient.set(
      SUPPORT_EMAIL,
      '550 5.7.1 Relaying denied',
    );
  });

  it('is accepted', async () => {
    expect(await sendReport()).toBe(204);
    expect(await listStoredReports()).toHaveLength(1);
  });

  it('is logged', async () => {
    await sendReport();
    expect(server.logLines.join()).toContain('Mailing a report failed');
  });
});

describe('a repeated report', () => {
  it('is stored and mailed once', async () => {
    expect(await Promise.all([sendReport(), sendReport()])).toEqual([204, 204]);
    expect(await listStoredReports()).toHaveLength(1);
    expect(server.smtpSink.mails).toHaveLength(1);
  });

  it('is stored again if the name has changed', async () => {
    await sendReport();
    await rival.updateProfile({ displayName: 'renamed' });
    await sendReport();
    expect(await listStoredReports()).toHaveLength(2);
  });
});

describe('one report below the daily limit', () => {
  const sendTwoReports = () =>
    Promise.all([
      sendReport(),
      sendReport({ userId: rival.userId, reason: 'cheating' }),
    ]);

  beforeEach(async () => {
    await server.context.database.insert(reports).values(
      Array(MAX_DAILY_REPORTS - 1).fill({
        reporterId: hana.userId,
        userId: rival.userId,
        reportedName: 'earlier name',
        reason: 'offensive_name',
        createdAt: new Date(DEFAULT_TIME),
      }),
    );
  });

  it('accepts one of two simultaneous reports', async () => {
    server.currentTime = '2026-10-15T15:29:59Z';
    expect((await sendTwoReports()).sort()).toEqual([204, 429]);
  });

  it('accepts both after 24 hours', async () => {
    server.currentTime = '2026-10-15T15:30:00Z';
    expect(await sendTwoReports()).toEqual([204, 204]);
  });
});

it.each<[string, () => object | Promise<object>, number]>([
  ['no subject', () => ({}), 400],
  ['two subjects', () => ({ userId: rival.userId, clubId: randomUUID() }), 400],
  ['an unknown reason', () => ({ userId: rival.userId, reason: 'slow' }), 400],
  ['the reporter', () => ({ userId: hana.userId }), 400],
  ["the reporter's own club", async () => (await createClub(hana)).params, 400],
  ['an unknown driver', () => ({ userId: randomUUID() }), 404],
  ['an unknown club', () => ({ clubId: randomUUID() }), 404],
])(
  'refuses a report with %s',
  async (_description, createBody, expectedStatus) => {
    expect(await sendReport(await createBody())).toBe(expectedStatus);
  },
);
