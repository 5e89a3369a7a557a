import type { EntryRoute } from '../../../shared/types/history';
import type { MapSource } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildKeyframes } from './keyframes';
import { buildReplayPath, type ReplayPath } from './replayPath';
import { buildReplaySources } from './replaySources';
import { appendLeg, createTimeline } from './timeline';

export interface Replay extends ReplayPath {
  sources: MapSource[];
}

/**
 * Precomputes everything that playback needs, with each leg and stage in its own task. Resolves to
 * null if a leg has fewer than 2 track points.
 */
export async function buildReplay(route: EntryRoute): Promise<Replay | null> {
  if (route.legs.some(leg => leg.trackPoints.length < 2)) {
    return null;
  }
  const timeline = createTimeline();
  for (const leg of route.legs) {
    await yieldToEventLoop();
    appendLeg(timeline, leg);
  }
  await yieldToEventLoop();
  const keyframes = buildKeyframes(timeline);
  await yieldToEventLoop();
  const path = buildReplayPath(keyframes, route.elevationProfile);
  await yieldToEventLoop();
  return { ...path, sources: buildReplaySources(path, route) };
}
