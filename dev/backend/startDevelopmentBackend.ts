import { createServiceContext } from '../../backend/src/createServiceContext';
import { migrateDatabase } from '../../backend/src/database/connection';
import { startServer } from '../../backend/src/startServer';
import type { DriveUpload } from '../../common/api';
import { createLocalConfig } from './createLocalConfig';
import { createTestSession, type TestProfile } from './createTestSession';
import {
  createDatabaseIfMissing,
  getDatabaseUrl,
} from './databaseAdministration';
import { seedDriveUploads } from './seed/seedDriveUploads';
import { seedWorld } from './seed/seedWorld';
import { startSmtpSink } from './smtpSink';

interface DevelopmentBackendOptions {
  /** The default is DATABASE_URL, or else the local `hexmile_dev` database. */
  databaseUrl?: string;
  /** 0 selects a free port. */
  port: number;
  shouldSeedWorld: boolean;
  getTimeMs?: () => number;
}

export type DevelopmentBackend = Awaited<
  ReturnType<typeof startDevelopmentBackend>
>;

/**
 * Runs the real server in this process, with a local SMTP sink. Rejects with a
 * DatabaseConnectionError, and leaves nothing running, if PostgreSQL is unreachable.
 */
export async function startDevelopmentBackend({
  databaseUrl = getDatabaseUrl(),
  port,
  shouldSeedWorld,
  getTimeMs = Date.now,
}: DevelopmentBackendOptions) {
  await createDatabaseIfMissing(databaseUrl);
  const smtpSink = await startSmtpSink();
  const config = createLocalConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpSink.url,
    ...(port !== 0 && {
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
    }),
  });
  const context = {
    ...createServiceContext(config),
    getCurrentTime: () => new Date(getTimeMs()),
  };
  if (shouldSeedWorld) {
    // Seeding comes first, because the server closes past seasons when it starts.
    await migrateDatabase(databaseUrl);
    await seedWorld(context);
  }
  const server = await startServer(config, context);

  return {
    apiUrl: server.url,
    /** Returns the received mails, oldest first. */
    listMails: () => [...smtpSink.mails],
    createTestSession: (email: string, profile?: TestProfile) =>
      createTestSession(context, email, profile),

    /** Returns one result per upload, or null for an upload whose season has ended. */
    async seedDriveUploads(email: string, uploads: DriveUpload[]) {
      const { account } = await createTestSession(context, email);
      if (!account.profile) {
        throw new Error(`${email} has no profile, so it cannot upload drives`);
      }
      return seedDriveUploads(context, account.id, uploads);
    },

    async close(): Promise<void> {
      await server.close();
      await smtpSink.close();
    },
  };
}
