import { describeAccountContract } from './accountContract';
import { describeTerritoryContract } from './territoryContract';

/** The tests that both servers must pass. Each test needs an empty server from `getServer`. */
export const API_CONTRACTS = [
  { name: 'account', describeContract: describeAccountContract },
  { name: 'territory', describeContract: describeTerritoryContract },
];
