// Usage: npm run --silent trace:replay -- [--manual | --triggers] FILE...
// Feeds each JSON Lines trace through the recorder, or each *.gpx file through the import, and
// prints one JSON line with its drives.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { importGpxTrace } from '../dev/traces/importGpxTrace';
import { parseTrace } from '../dev/traces/parseTrace';
import {
  replayTrace,
  replayTraceWithTriggers,
} from '../dev/traces/replayTrace';
import type { Database } from '../src/database/createDatabase';
import { getDriveRoute } from '../src/database/driveQueries';
import { prepareDriveUpload } from '../src/services/sync/prepareDriveUpload';
import type { Drive } from '../src/shared/types/drive';
import type { SensorSample } from '../src/shared/types/sensorSample';
import { createTestDatabase } from '../test/support/createTestDatabase';

const MAX_PRINTED_ERROR_COUNT = 5;

interface ReplayOptions {
  manual?: boolean;
  triggers?: boolean;
}

function readSamples(file: string): SensorSample[] {
  const bytes = readFileSync(file);
  const { samples, errors } = parseTrace(
    (/\.gz$/i.test(file) ? gunzipSync(bytes) : bytes).toString(),
  );
  if (errors.length > 0) {
    console.error(`${file}: skipped ${errors.length} malformed line(s)`);
    console.error(errors.slice(0, MAX_PRINTED_ERROR_COUNT).join('\n'));
    if (samples.length === 0) {
      throw new Error(
        'Expected UTF-8 JSON Lines with at least one sensor sample',
      );
    }
  }
  return samples;
}

async function serializeDrive(database: Database, drive: Drive) {
  const { startedAtMs, endedAtMs, ...fields } = drive;
  const route = await getDriveRoute(database, drive.id);
  const upload = await prepareDriveUpload(database, drive, {
    hideParking: true,
  });
  return {
    ...fields,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    cellIds: route?.cellIds,
    uploadCellIds: upload?.body.cellIds,
    events: route?.events,
  };
}

async function storeDrives(
  database: Database,
  file: string,
  options: ReplayOptions,
): Promise<{ drives: Drive[] }> {
  if (/\.gpx$/i.test(file)) {
    return importGpxTrace(database, file, readFileSync(file));
  }
  const samples = readSamples(file);
  if (options.triggers) {
    return replayTraceWithTriggers(database, samples);
  }
  const startMode = options.manual ? 'manual' : 'auto';
  return { drives: await replayTrace(database, samples, startMode) };
}

async function replayFile(file: string, options: ReplayOptions): Promise<void> {
  const database = await createTestDatabase();
  const result = await storeDrives(database, file, options);
  const drives = await Promise.all(
    result.drives.map(drive => serializeDrive(database, drive)),
  );
  database.executor.sqlJsDatabase.close();
  console.log(JSON.stringify({ file, ...result, drives }));
}

function reportFailure(subject: string, error: unknown): void {
  console.error(`${subject}: ${error}`);
  process.exitCode = 1;
}

async function replayFiles(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { manual: { type: 'boolean' }, triggers: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0 || (values.manual && values.triggers)) {
    throw new Error('Expected the arguments [--manual | --triggers] FILE...');
  }
  for (const file of files) {
    await replayFile(file, values).catch(error => reportFailure(file, error));
  }
}

replayFiles().catch(error => reportFailure('trace:replay', error));
