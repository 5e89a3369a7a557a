import { Cron } from 'croner';
import { runMaintenance } from './services/maintenanceService';
import type { ServiceContext } from './services/serviceContext';

/** Includes the season rollover at 00:00 UTC. */
const EVERY_15_MINUTES = '*/15 * * * *';

/** Returns a function that ends the schedule and waits for the run in progress. */
export function scheduleMaintenance(
  context: ServiceContext,
): () => Promise<void> {
  const abortController = new AbortController();
  let currentRun = Promise.resolve();
  const cron = new Cron(
    EVERY_15_MINUTES,
    { timezone: 'UTC', protect: true },
    () => {
      currentRun = runMaintenance(context, abortController.signal).catch(
        (error: unknown) =>
          context.logger.error({ err: error }, 'Maintenance failed'),
      );
      return currentRun;
    },
  );
  return () => {
    cron.stop();
    abortController.abort();
    return currentRun;
  };
}
