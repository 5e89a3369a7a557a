import { SECOND_MS } from '../../../../common/units';

/** The length of every replay at 1×. A position is a fraction of it, in [0, 1]. */
export const REPLAY_DURATION_MS = 30 * SECOND_MS;

export const PLAYBACK_SPEEDS = [0.25, 0.5, 1] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

export const KEYFRAMES_PER_SECOND = 40;
export const LAST_KEYFRAME_INDEX =
  (KEYFRAMES_PER_SECOND * REPLAY_DURATION_MS) / SECOND_MS;

/** Returns the position after `durationMs` of playback from `position`. */
export function advancePosition(
  position: number,
  durationMs: number,
  speed: PlaybackSpeed,
): number {
  return Math.min(1, position + (durationMs * speed) / REPLAY_DURATION_MS);
}
