import type { Coordinate } from '../../../common/geo';
import type { DetectionState } from '../../domain/detection/detectionState';
import { createRunTracker } from '../../domain/detection/runTracker';
import { commitCheckpoint, getCheckpoint } from './checkpoint';
import type { RecorderContext } from './recorderContext';

async function updateState(
  context: RecorderContext,
  changes: Partial<DetectionState>,
): Promise<void> {
  const checkpoint = await getCheckpoint(context);
  await commitCheckpoint(context, {
    ...checkpoint,
    state: { ...checkpoint.state, ...changes },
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
    await updateState(context, {
      lastPosition: { latitude, longitude, timestampMs },
    });
  }
}

export async function clearLastPosition(
  context: RecorderContext,
): Promise<void> {
  if (await hasLastPosition(context)) {
    await updateState(context, {
      lastPosition: null,
      runTracker: createRunTracker(),
    });
  }
}
