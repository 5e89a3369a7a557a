import { computeSimulatedResult } from '../../dev/simulation/computeSimulatedResult';
import type { SimulatedDrive } from '../../dev/simulation/simulatedDrive';
import type { Database } from '../../src/database/createDatabase';
import type { Drive } from '../../src/shared/types/drive';
import { storeTestDrive } from './createTestDrive';

/** Stores the statistics and the route that the app computes for `simulatedDrive`. */
export async function storeSimulatedDrive(
  database: Database,
  simulatedDrive: SimulatedDrive,
  overrides: Partial<Drive> = {},
): Promise<Drive> {
  const { summary, route } = await computeSimulatedResult(simulatedDrive);
  const startedAtMs = route.trackPoints[0]!.timestampMs;
  return storeTestDrive(
    database,
    { ...summary, startedAtMs, ...overrides },
    route,
  );
}
