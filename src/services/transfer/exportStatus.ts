import { DAY_MS } from '../../../common/units';
import { countDrivesRecordedAfter } from '../../database/transferQueries';
import { createExportStore } from '../../store/exportStore';
import type { CoreServices } from '../appServices';

const MIN_REMINDER_DRIVE_COUNT = 20;
const REMINDER_INTERVAL_MS = 31 * DAY_MS;

type StatusServices = Pick<
  CoreServices,
  'clock' | 'database' | 'keyValueStore'
>;

interface ExportStatus {
  /** Null if the drives were never exported. */
  exportedAtMs: number | null;
  unexportedDriveCount: number;
  isReminderDue: boolean;
}

async function loadExportStore({ keyValueStore }: StatusServices) {
  const store = createExportStore(keyValueStore);
  await store.loadState();
  return store;
}

export async function getExportStatus(
  services: StatusServices,
): Promise<ExportStatus> {
  const { exportedAtMs, remindedAtMs } = (
    await loadExportStore(services)
  ).getState();
  const unexportedDriveCount = await countDrivesRecordedAfter(
    services.database,
    exportedAtMs ?? 0,
  );
  // The absolute value covers a clock that was far ahead at the last reminder.
  const reminderAgeMs = Math.abs(
    services.clock.getTimeMs() - (remindedAtMs ?? -Infinity),
  );
  return {
    exportedAtMs,
    unexportedDriveCount,
    isReminderDue:
      unexportedDriveCount >= MIN_REMINDER_DRIVE_COUNT &&
      reminderAgeMs >= REMINDER_INTERVAL_MS,
  };
}

/** An export also counts as the answer to a reminder that is due. */
export async function recordExport(
  services: StatusServices,
  exportedAtMs: number,
): Promise<void> {
  const { isReminderDue } = await getExportStatus(services);
  const store = await loadExportStore(services);
  await store.saveState(
    isReminderDue
      ? { exportedAtMs, remindedAtMs: exportedAtMs }
      : { exportedAtMs },
  );
}

export async function dismissExportReminder(
  services: StatusServices,
): Promise<void> {
  const store = await loadExportStore(services);
  await store.saveState({ remindedAtMs: services.clock.getTimeMs() });
}
