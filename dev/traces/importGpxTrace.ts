import type { Database } from '../../src/database/createDatabase';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { importDrives } from '../../src/services/transfer/importDrives';
import { FakeClock } from '../fakes/FakeClock';
import { FakeFilePicker, InMemoryFileSystem } from '../fakes/fileFakes';

/** Imports a GPX file into `database`, and returns its done drives, oldest first. */
export async function importGpxTrace(
  database: Database,
  name: string,
  bytes: Uint8Array,
) {
  const clock = new FakeClock();
  clock.advanceTo(Date.now());
  const fileSystem = new InMemoryFileSystem();
  const filePicker = new FakeFilePicker(fileSystem);
  filePicker.selectFiles = async () => [{ name, bytes }];
  const { skipCounts, invalidPoints } = await importDrives(
    { clock, database, fileSystem },
    await filePicker.pickFiles(),
  );
  return {
    skipCounts,
    invalidPointCount: invalidPoints[0]?.pointCount ?? 0,
    drives: await listDrivesByStatus(database, 'done'),
  };
}
