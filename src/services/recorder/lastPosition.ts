import type { Coordinate } from '../../../common/geo';
import type { Position } from '../../domain/detection/detectionState';
import { commitCheckpoint, getCheckpoint } from './checkpoint';
import type { RecorderContext } from './recorderContext';

async function saveLastPosition(
  context: RecorderContext,
  lastPosition: Position | null,
): Promise<void> {
  const checkpoint = await getCheckpoint(context);
  await commitCheckpoint(context, {
    ...checkpoint,
    state: { ...checkpoint.state, lastPosition },
  });
}

export async function hasLastPosition(
  context: RecorderContext,
): Promise<boolean> {
  return (await getCheckpoint(context)).state.lastPosition !== null;
}

export async function setInitialPosition(
  context: RecorderContext,
  { latitude, longitude }: Coordinate,
): Promise<void> {
  if (!(await hasLastPosition(context))) {
    const timestampMs = context.clock.getTimeMs();
    await saveLastPosition(context, { latitude, longitude, timestampMs });
  }
}

export async function clearLastPosition(
  context: RecorderContext,
): Promise<void> {
  if (await hasLastPosition(context)) {
    await saveLastPosition(context, null);
  }
}
