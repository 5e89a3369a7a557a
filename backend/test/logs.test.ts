import { getHeldCells } from './support/driverActions';
import { setUpTestServer } from './support/setUpTestServer';
import { getCellIds } from './support/testData';

const CELL_ID = getCellIds(0, 1)[0]!;

const server = setUpTestServer();

describe('logs', () => {
  it('name the route but no token, email address, IP address or cell ID', async () => {
    const hana = await server.createDriver('hana');
    await hana.callRoute('requestSignInLink', { body: { email: hana.email } });
    await hana.uploadDrive({ cellIds: [CELL_ID] });
    await getHeldCells(hana, [CELL_ID]);
    await server.app.inject(`/unknown?ids=${CELL_ID}`);
    const log = server.logLines.join('');
    expect(log).toContain('"route":"/cells"');
    for (const secret of [
      hana.sessionToken,
      server.smtpSink.mails[0]!.token,
      hana.email,
      '127.0.0.1',
      CELL_ID,
    ]) {
      expect(log).not.toContain(secret);
    }
  });

  it("name a failed query's SQLSTATE but not its values", async () => {
    const { database, logger } = server.context;
    await database
      .execute("SELECT 'hana@example.com'::uuid")
      .catch((error: unknown) => logger.error({ err: error }, 'Query failed'));
    expect(server.logLines).toEqual([
      expect.stringContaining('"code":"22P02"'),
    ]);
    expect(server.logLines[0]).not.toContain('hana@');
  });
});
