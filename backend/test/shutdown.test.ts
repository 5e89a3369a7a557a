import { startServerProcess } from './support/serverProcess';
import { setUpTestServer } from './support/setUpTestServer';
import { createHttpRequest } from './support/testClient';

const server = setUpTestServer();

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const { child, url, exit, waitForLogLine } = await startServerProcess({
    DATABASE_URL: server.temporaryDatabase.url,
    SMTP_URL: server.smtpSink.url,
  });
  const request = createHttpRequest('requestSignInLink', {
    body: { email: 'a@example.com' },
  });
  const response = fetch(url + request.url, request);
  await waitForLogLine(/incoming request/);
  child.kill('SIGTERM');
  expect((await response).status).toBe(202);
  expect(await exit).toEqual([0, null]);
});
