import { v5 as createNameBasedUuid } from 'uuid';
import { getPreviousSeasonId, getSeasonId } from '../../common/seasons';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import { updateDriveSync } from '../../src/database/driveRepository';
import { markRecapSeen } from '../../src/services/session/seenRecaps';
import { prepareDriveUpload } from '../../src/services/sync/prepareDriveUpload';
import type { DevelopmentBackend } from '../backend/startDevelopmentBackend';
import { SAMPLE_DRIVER_EMAIL } from '../backend/testLogins';
import { storeSession } from '../fakes/storeSession';
import type { Installation } from './createInstallation';

/** Uploads the drives of `installation` to the sample driver's account, and stores her session. */
export async function signInSampleDriver(
  installation: Installation,
  backend: DevelopmentBackend,
): Promise<void> {
  const { database } = installation;
  const seasonId = getSeasonId(Date.now());
  const allDrives = await listDrivesByStatus(database, 'done');
  // The server rejects the drives of earlier seasons.
  const drives = allDrives.filter(
    drive => getSeasonId(drive.endedAtMs) === seasonId,
  );
  const uploads = await Promise.all(
    drives.map(drive =>
      prepareDriveUpload(database, drive, { hideParking: true }),
    ),
  );
  const bodies = drives.map((drive, index) => ({
    ...uploads[index]!.body,
    // Each start of the server records the drives anew. A stable ID keeps them from counting twice.
    id: createNameBasedUuid(
      `${drive.day} ${drive.name ?? drive.startedAtMs}`,
      createNameBasedUuid.URL,
    ),
  }));
  const results = await backend.seedDriveUploads(SAMPLE_DRIVER_EMAIL, bodies);
  const session = await backend.createTestSession(SAMPLE_DRIVER_EMAIL);

  for (const drive of allDrives) {
    const index = drives.indexOf(drive);
    await updateDriveSync(database, drive.id, {
      syncState: 'sent',
      syncAccountId: session.account.id,
      takenOverCellCount: results[index]?.takenOverCellCount ?? 0,
      privateCellCount: uploads[index]?.privateCellCount ?? null,
    });
  }
  await storeSession(installation, session);
  // The preview opens on the home screen. Her profile links to the recap.
  await markRecapSeen(
    installation.keyValueStore,
    session.account.id,
    getPreviousSeasonId(seasonId),
  );
}
