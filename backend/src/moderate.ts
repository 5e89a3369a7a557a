import { closeDatabase, connectDatabase } from './database/connection';
import { createLogger } from './logger';
import { runModerationCommand } from './moderation/moderationCommand';

const CONNECTION_COUNT = 2;

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL?.trim();
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is not set');
  }
  const database = connectDatabase(
    databaseUrl,
    CONNECTION_COUNT,
    createLogger('warn'),
  );
  try {
    console.log(
      await runModerationCommand(database, process.argv.slice(2), new Date()),
    );
  } finally {
    await closeDatabase(database);
  }
}

main().catch((error: Error) => {
  // The message of a failed query is its SQL, and the cause says what went wrong.
  console.error(
    error.cause
      ? `The database query failed (${String(error.cause)}). Check DATABASE_URL, and that the server has applied its migrations.`
      : error.message,
  );
  process.exitCode = 1;
});
