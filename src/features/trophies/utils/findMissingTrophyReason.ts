import type { SeasonRecap } from '../../../../common/api';
import { PODIUM_SIZE } from '../../../shared/game/scores';

/** Returns why a driver who held cells was not eligible for a city trophy, or null if the rank explains it. */
export function findMissingTrophyReason({
  cityRank,
  worldRank,
  trophies,
}: Pick<SeasonRecap, 'cityRank' | 'worldRank' | 'trophies'>):
  'hidden' | 'noCityDrive' | null {
  if (cityRank === null) {
    // The city's board may have ranked this driver first all season, at any `worldRank`.
    return worldRank === null ? null : 'noCityDrive';
  }
  const hasCityTrophy = trophies.some(
    ({ kind }) => kind !== 'most_cells_season',
  );
  // Every public driver on a city's podium wins a trophy.
  return cityRank <= PODIUM_SIZE && !hasCityTrophy ? 'hidden' : null;
}
