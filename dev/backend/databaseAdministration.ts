import { escapeIdentifier } from 'pg';
import { withConnection } from '../../backend/src/database/connection';
import { DatabaseConnectionError } from '../../backend/src/database/databaseErrors';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/hexmile_dev';
const MISSING_DATABASE_SQLSTATE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function executeOnServer(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(statement),
  );
}

export function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  // A cluster with the C locale defaults to SQL_ASCII, and only template0 allows another encoding.
  return executeOnServer(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await withConnection(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    const isMissing =
      error instanceof DatabaseConnectionError &&
      error.code === MISSING_DATABASE_SQLSTATE;
    if (!isMissing) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}
