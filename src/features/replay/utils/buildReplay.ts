import type { EntryRoute } from '../../../shared/types/history';
import type { MapSource } from '../../../shared/types/map';
import { yieldToEventLoop } from '../../../shared/utils/yieldToEventLoop';
import { buildReplayPath, type ReplayPath } from './replayPath';
import { buildReplaySources } from './replaySources';

export interface Replay extends ReplayPath {
  sources: MapSource[];
}

/**
 * Precomputes everything that playback needs, with each step in its own task. Resolves to null if
 * a leg has fewer than 2 track points.
 */
export async function buildReplay(route: EntryRoute): Promise<Replay | null> {
  if (route.legs.some(leg => leg.trackPoints.length < 2)) {
    return null;
  }
  await yieldToEventLoop();
  const path = buildReplayPath(route);
  await yieldToEventLoop();
  return { ...path, sources: buildReplaySources(path, route) };
}
