import type { AppServices } from '../services/appServices';
import { logError } from '../shared/utils/logError';

/**
 * Android's headless task. JavaScript timers run in the background only while it is pending.
 * It never rejects, because React Native does not finish a rejected task.
 */
export async function runBackgroundTask(services: AppServices): Promise<void> {
  try {
    await services.start();
    await services.recorder.waitUntilIdle();
    await services.syncQueue.uploadPendingDrives();
  } catch (error) {
    logError('Running the background task', error);
  }
}
