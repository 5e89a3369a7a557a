import { and, asc, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { DriveSamples } from '../shared/types/drive';
import type { MotionSample } from '../shared/types/sensorSample';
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
export type TrackSamples = Omit<DriveSamples, 'motionSamples'>;

/** A chunk holds at most 1,000 samples. */
const MOTION_CHUNKS_PER_PAGE = 10;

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

export function getDriveSamples(
  database: Queryable,
  driveId: string,
): Promise<TrackSamples> {
  return readTrackSamples(database, eq(sampleChunks.driveId, driveId));
}

/** Passes the drive's motion samples to `onPage` in the order of recording, a few chunks at a time. */
export async function readMotionSamples(
  database: Queryable,
  driveId: string,
  onPage: (samples: MotionSample[]) => void,
): Promise<void> {
  const selectPage = (afterId: number) =>
    selectChunks(
      database,
      'motionSamples',
      and(eq(sampleChunks.driveId, driveId), gt(sampleChunks.id, afterId))!,
    ).limit(MOTION_CHUNKS_PER_PAGE);
  let chunks = await selectPage(0);
  while (chunks.length > 0) {
    onPage(decodeChunks(chunks, decodeMotionSamples));
    chunks = await selectPage(chunks.at(-1)!.id);
  }
}

export async function deleteDriveSamples(
  transaction: Queryable,
  driveId: string,
): Promise<void> {
  await transaction
    .delete(sampleChunks)
    .where(eq(sampleChunks.driveId, driveId));
}
