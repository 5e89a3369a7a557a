import type { Config } from './config';
import { createApp } from './createApp';
import { closeServiceContext } from './createServiceContext';
import { migrateDatabase } from './database/connection';
import { scheduleMaintenance } from './scheduleMaintenance';
import { closeEndedSeasons } from './services/seasonService';
import type { ServiceContext } from './services/serviceContext';

interface RunningServer {
  url: string;
  /** Finishes the requests in progress, then closes the service context. */
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  context: ServiceContext,
): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  await closeEndedSeasons(context);
  const app = await createApp(config, context);
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const stopMaintenance = scheduleMaintenance(context);
  return {
    url,
    async close() {
      await Promise.all([app.close(), stopMaintenance()]);
      await closeServiceContext(context);
    },
  };
}
