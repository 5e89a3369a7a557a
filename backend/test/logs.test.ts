import { getHeldCells } from './support/driverActions';
import { setUpTestServer, type TestDriver } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const CELL_ID = getCellIds(0, 1)[0]!;

const server = setUpTestServer();

describe('the request log', () => {
  let hana: TestDriver;

  beforeEach(async () => {
    hana = await server.createDriver('hana');
    await hana.callRoute('requestSignInLink', { body: { email: hana.email } });
    await hana.uploadDrive({ cellIds: [CELL_ID] });
    await getHeldCells(hana, [CELL_ID]);
    await server.app.inject(`/unknown?ids=${CELL_ID}`);
  });

  it('names the route', () => {
    expect(server.logLines.join('')).toContain('"route":"/cells"');
  });

  it.each([
    ['session token', () => hana.sessionToken],
    ['sign-in token', () => server.smtpSink.mails[0]!.token],
    ['email address', () => hana.email],
    ['IP address', () => '127.0.0.1'],
    ['cell ID', () => CELL_ID],
  ])('holds no %s', (_description, getSecret) => {
    expect(server.logLines.join('')).not.toContain(getSecret());
  });
});

describe('the log of a failed query', () => {
  beforeEach(async () => {
    const { database, logger } = server.context;
    await database
      .execute("SELECT 'hana@example.com'::uuid")
      .catch((error: unknown) => logger.error({ err: error }, 'Query failed'));
  });

  it('names the SQLSTATE', () => {
    expect(server.logLines).toEqual([
      expect.stringContaining('"code":"22P02"'),
    ]);
  });

  it('holds no value of the query', () => {
    expect(server.logLines).toEqual([expect.not.stringContaining('hana@')]);
  });
});
