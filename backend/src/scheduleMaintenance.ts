import { Cron } from 'croner';
import { runMaintenance } from './services/maintenanceService';
import type { ServiceContext } from './services/serviceContext';

/** Every 15 minutes, which includes the season rollover at 00:00 UTC. */
const MAINTENANCE_SCHEDULE = '*/15 * * * *';

/** Returns a function that stops the schedule and waits for the current run. */
export function scheduleMaintenance(
  context: ServiceContext,
): () => Promise<void> {
  const abortController = new AbortController();
  let currentRun = Promise.resolve();
  const job = new Cron(
    MAINTENANCE_SCHEDULE,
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
    job.stop();
    abortController.abort();
    return currentRun;
  };
}
