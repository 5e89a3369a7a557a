import { z } from 'zod';
import { detectionStateSchema, type DetectionState } from './detectionState';

/** Renames the fields of a state that release 1.0.1 stored. */
const releasedStateSchema = z
  .looseObject({
    lastLabelAtMs: z.number(),
    movement: z.looseObject({ hasVehicleLabel: z.boolean() }),
  })
  .transform(state => ({
    ...state,
    lastActivityAtMs: state.lastLabelAtMs,
    movement: {
      ...state.movement,
      hasVehicleActivity: state.movement.hasVehicleLabel,
    },
  }));

/** Parses the state that any release stored. Throws if `json` is not a valid state. */
export function parseDetectionState(json: string): DetectionState {
  const storedState: unknown = JSON.parse(json);
  return detectionStateSchema.parse(
    releasedStateSchema.safeParse(storedState).data ?? storedState,
  );
}
