import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setUpTestServer } from './support/setUpTestServer';
import { createHttpRequest } from './support/testClient';

const server = setUpTestServer();

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../src/main.ts')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: server.temporaryDatabase.url,
        SMTP_URL: server.smtpSink.url,
        MAIL_FROM: 'sign-in@hexmile.test',
        PUBLIC_URL: 'https://hexmile.test',
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
      },
    },
  );
  const exit = once(child, 'exit');
  let response: Promise<Response> | undefined;
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/Server listening at (http:[^"]+)/)?.[1];
    if (url) {
      const request = createHttpRequest('requestSignInLink', {
        body: { email: 'a@example.com' },
      });
      response = fetch(url + request.url, request);
    } else if (line.includes('incoming request')) {
      child.kill('SIGTERM');
    }
  }
  expect((await response)?.status).toBe(202);
  expect(await exit).toEqual([0, null]);
});
