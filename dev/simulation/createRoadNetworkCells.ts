import { offsetCoordinate, type Coordinate } from '../../common/geo';
import { computeRouteCells } from '../../src/domain/geometry/computeRouteCells';
import { createRandom } from './random';

const STEP_COUNT = 40;

/** Returns `cellCount` cells along winding roads that leave `center` and branch from each other. */
export function createRoadNetworkCells(
  center: Coordinate,
  maxRoadLengthM: number,
  cellCount: number,
): string[] {
  const { sampleNormal, sampleUniform } = createRandom(cellCount);
  const junctions = [center];
  const cellIds = new Set<string>();
  while (cellIds.size < cellCount) {
    const path = [
      junctions[Math.floor(sampleUniform(0, 1) ** 2 * junctions.length)]!,
    ];
    const stepM = sampleUniform(0.1, 1) * (maxRoadLengthM / STEP_COUNT);
    let headingRad = sampleUniform(0, 2 * Math.PI);
    while (path.length <= STEP_COUNT) {
      headingRad += sampleNormal(0.2);
      path.push(
        offsetCoordinate(
          path.at(-1)!,
          stepM * Math.sin(headingRad),
          stepM * Math.cos(headingRad),
        ),
      );
    }
    junctions.push(path[STEP_COUNT / 2]!, path.at(-1)!);
    computeRouteCells(path).forEach(cellId => cellIds.add(cellId));
  }
  return [...cellIds].slice(0, cellCount);
}
