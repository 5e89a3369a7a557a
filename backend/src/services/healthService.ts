import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '../../../common/units';
import { ApiError } from '../ApiError';
import { pingDatabase } from '../database/connection';
import type { ServiceContext } from './serviceContext';

/** A database that drops packets causes no error before the much longer query timeout. */
const HEALTH_TIMEOUT_MS = 2 * SECOND_MS;

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(HEALTH_TIMEOUT_MS, undefined, { ref: false });
  throw new ApiError(
    'service_unavailable',
    `The database did not answer within ${HEALTH_TIMEOUT_MS} ms`,
  );
}

export function assertDatabaseAnswers({
  database,
}: ServiceContext): Promise<void> {
  return Promise.race([pingDatabase(database), rejectAfterTimeout()]);
}
