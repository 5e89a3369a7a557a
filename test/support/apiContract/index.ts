import type { TestApiServer } from '../apiTestDrivers';
import { describeAccountContract } from './accountContract';
import { describeSeasonContract } from './seasonContract';
import { describeSocialContract } from './socialContract';
import { describeTerritoryContract } from './territoryContract';

/** Declares the tests that both servers must pass. Each test needs an empty server from `getServer`. */
export function describeApiContract(getServer: () => TestApiServer): void {
  describeAccountContract(getServer);
  describeTerritoryContract(getServer);
  describeSeasonContract(getServer);
  describeSocialContract(getServer);
}
