import { asc, eq, isNull } from 'drizzle-orm';
import type { DriveSamples } from '../shared/types/drive';
import type { Queryable } from './createDatabase';
import { recorderCheckpoint, sampleChunks } from './schema';
import {
  decodeMotionSamples,
  decodeTrackPoints,
  encodeMotionSamples,
  encodeTrackPoints,
} from './seriesCodec';

type RecorderCheckpoint = typeof recorderCheckpoint.$inferSelect;

const IS_BUFFERED = isNull(sampleChunks.driveId);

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

export async function getDriveSamples(
  database: Queryable,
  driveId: string,
): Promise<DriveSamples> {
  const chunks = await database
    .select()
    .from(sampleChunks)
    .where(eq(sampleChunks.driveId, driveId))
    .orderBy(asc(sampleChunks.id));
  return {
    trackPoints: chunks.flatMap(chunk => decodeTrackPoints(chunk.trackPoints)),
    motionSamples: chunks.flatMap(chunk =>
      decodeMotionSamples(chunk.motionSamples),
    ),
    activitySamples: chunks.flatMap(chunk => chunk.activitySamples),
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
