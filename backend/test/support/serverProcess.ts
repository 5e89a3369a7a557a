import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { LOCAL_ENVIRONMENT } from '../../../dev/backend/createLocalConfig';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point in a child process, and resolves once it listens. */
export async function startServerProcess(environment: {
  DATABASE_URL: string;
  SMTP_URL: string;
}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../../src/main.ts')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...LOCAL_ENVIRONMENT,
        ...environment,
        LOG_LEVEL: 'info',
      },
    },
  );
  const exit = once(child, 'exit');
  const log = createInterface(child.stdout);

  async function waitForLogLine(pattern: RegExp): Promise<RegExpExecArray> {
    for await (const [line] of on(log, 'line', { close: ['close'] })) {
      const match = pattern.exec(line);
      if (match) {
        return match;
      }
    }
    throw new Error(`The server exited before it logged ${pattern}`);
  }

  const [, url] = await waitForLogLine(/Server listening at (http:[^"]+)/);
  return { child, url: url!, exit, waitForLogLine };
}
