import { Cron } from 'croner';
import type { Logger } from 'pino';
import { flushCellLosses } from './services/cellLossService';
import { runMaintenance } from './services/maintenanceService';
import type { ServiceContext } from './services/serviceContext';

const EVERY_SECOND = '* * * * * *';
/** Includes the season rollover at 00:00 UTC. */
const EVERY_15_MINUTES = '*/15 * * * *';

interface Job {
  name: string;
  cronPattern: string;
  run(signal: AbortSignal): Promise<void>;
}

/** Ends a schedule and waits for the runs in progress. */
type StopFunction = () => Promise<void>;

function scheduleJob(job: Job, logger: Logger): StopFunction {
  const abortController = new AbortController();
  let currentRun = Promise.resolve();
  const cron = new Cron(
    job.cronPattern,
    { timezone: 'UTC', protect: true },
    () => {
      currentRun = job
        .run(abortController.signal)
        .catch((error: unknown) =>
          logger.error({ err: error }, `${job.name} failed`),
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

export function scheduleJobs(context: ServiceContext): StopFunction {
  const jobs: Job[] = [
    {
      name: 'Flushing cell losses',
      cronPattern: EVERY_SECOND,
      run: () => flushCellLosses(context.database),
    },
    {
      name: 'Maintenance',
      cronPattern: EVERY_15_MINUTES,
      run: signal => runMaintenance(context, signal),
    },
  ];
  const stopFunctions = jobs.map(job => scheduleJob(job, context.logger));
  return async () => {
    await Promise.all(stopFunctions.map(stopJob => stopJob()));
  };
}
