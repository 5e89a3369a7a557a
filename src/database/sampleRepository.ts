import { asc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { DriveSamples } from '../shared/types/drive';
import { logError } from '../shared/utils/logError';
import { activitySampleSchema } from '../shared/utils/parseSensorSample';
import type { Queryable } from './createDatabase';
import { recorderCheckpoint, sampleChunks } from './schema';
import {
  decodeMotionSamples,
  decodeTrackPoints,
  encodeMotionSamples,
  encodeTrackPoints,
} from './seriesCodec';

type RecorderCheckpoint = typeof recorderCheckpoint.$inferSelect;
type TrackSamples = Omit<DriveSamples, 'motionSamples'>;

const IS_BUFFERED = isNull(sampleChunks.driveId);
const activitySamplesSchema = activitySampleSchema.array();

export async function getRecorderCheckpoint(
  database: Queryable,
): Promise<RecorderCheckpoint> {
  const [checkpoint] = await database.select().from(recorderCheckpoint);
  return checkpoint!;
}

export async function saveRecorderCheckpoint(
  transaction: Queryable,
  checkpoint: typeof recorderCheckpoint.$inferInsert,
): Promise<void> {
  await transaction.update(recorderCheckpoint).set(checkpoint);
}

export async function appendToSampleBuffer(
  transaction: Queryable,
  { trackPoints, motionSamples, activitySamples }: DriveSamples,
): Promise<void> {
  await transaction.insert(sampleChunks).values({
    trackPoints: encodeTrackPoints(trackPoints),
    motionSamples: encodeMotionSamples(motionSamples),
    activitySamples,
  });
}

export async function clearSampleBuffer(transaction: Queryable): Promise<void> {
  await transaction.delete(sampleChunks).where(IS_BUFFERED);
}

/** Moves all buffered samples to the drive. */
export async function assignSampleBuffer(
  transaction: Queryable,
  driveId: string,
): Promise<void> {
  await transaction.update(sampleChunks).set({ driveId }).where(IS_BUFFERED);
}

/** Joins one series of `chunks`. A damaged chunk is logged and skipped. */
function decodeChunks<Item>(
  chunks: { id: number; encodedSeries: string }[],
  decodeSeries: (encodedSeries: string) => Item[],
): Item[] {
  return chunks.flatMap(({ id, encodedSeries }) => {
    try {
      return decodeSeries(encodedSeries);
    } catch (error) {
      logError(`Decoding sample chunk ${id}`, error);
      return [];
    }
  });
}

function selectChunks(
  database: Queryable,
  seriesName: keyof DriveSamples,
  condition: SQL,
) {
  return database
    .select({
      id: sampleChunks.id,
      // The raw text, because drizzle would reject the whole query for one invalid JSON value.
      encodedSeries: sql<string>`${sampleChunks[seriesName]}`,
    })
    .from(sampleChunks)
    .where(condition)
    .orderBy(asc(sampleChunks.id));
}

async function readTrackSamples(
  database: Queryable,
  condition: SQL,
): Promise<TrackSamples> {
  return {
    trackPoints: decodeChunks(
      await selectChunks(database, 'trackPoints', condition),
      decodeTrackPoints,
    ),
    activitySamples: decodeChunks(
      await selectChunks(database, 'activitySamples', condition),
      json => activitySamplesSchema.parse(JSON.parse(json)),
    ),
  };
}

export function getBufferedSamples(database: Queryable): Promise<TrackSamples> {
  return readTrackSamples(database, IS_BUFFERED);
}

export async function getDriveSamples(
  database: Queryable,
  driveId: string,
): Promise<DriveSamples> {
  const condition = eq(sampleChunks.driveId, driveId);
  return {
    ...(await readTrackSamples(database, condition)),
    motionSamples: decodeChunks(
      await selectChunks(database, 'motionSamples', condition),
      decodeMotionSamples,
    ),
  };
}

export async function deleteDriveSamples(
  transaction: Queryable,
  driveId: string,
): Promise<void> {
  await transaction
    .delete(sampleChunks)
    .where(eq(sampleChunks.driveId, driveId));
}
