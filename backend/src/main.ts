import closeWithGrace from 'close-with-grace';
import { SECOND_MS } from '../../common/units';
import { parseConfig } from './config';
import { createServiceContext } from './createServiceContext';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const context = createServiceContext(config);
  const { logger } = context;
  const server = await startServer(config, context);
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ signal, err }) => {
      logger[err ? 'error' : 'info']({ signal, err }, 'Shutting down');
      await server.close();
    },
  );
}

main().catch((error: Error) => {
  console.error(
    `The server failed to start. ${error.message}`,
    error.cause ?? '',
  );
  process.exit(1);
});
