import type { SeasonRecap } from '../../../../common/api';
import { PODIUM_SIZE } from '../../../shared/game/scores';

/** Returns why a recap with a podium rank has no city trophy, or null if there is nothing to explain. */
export function findMissingTrophyReason({
  cityRank,
  worldRank,
  trophies,
}: Pick<SeasonRecap, 'cityRank' | 'worldRank' | 'trophies'>):
  'hidden' | 'noCityDrive' | null {
  const rank = cityRank ?? worldRank;
  if (
    rank === null ||
    rank > PODIUM_SIZE ||
    trophies.some(trophy => trophy.kind !== 'most_cells_season')
  ) {
    return null;
  }
  // Every public driver on a city's podium wins a trophy.
  return cityRank === null ? 'noCityDrive' : 'hidden';
}
