import { waitFor } from '@testing-library/react-native';
import { LOST_CELL_SOURCE_ID } from '../../src/features/territory/utils/buildLostCellSource';
import { TERRITORY_SOURCE_ID } from '../../src/features/territory/utils/territorySources';
import { getFakeMap, getMapFeatures, pressMap } from './fakeMap';
import { pressControl } from './renderApp';
import { getCellCenter } from './testCells';

export function listDrawnCellIds(sourceId = TERRITORY_SOURCE_ID): string[] {
  return getMapFeatures(sourceId).map(feature => feature.properties!.cellId);
}

/** Returns undefined if the top map does not draw the cell. */
export function getDrawnCellColor(cellId: string): string | undefined {
  return getMapFeatures(TERRITORY_SOURCE_ID).find(
    feature => feature.properties!.cellId === cellId,
  )?.properties!.color;
}

/** Waits until the top map draws exactly `cellIds`, in any order. */
export async function waitForDrawnCells(
  cellIds: readonly string[],
): Promise<void> {
  await waitFor(() =>
    expect(listDrawnCellIds().sort()).toEqual([...cellIds].sort()),
  );
}

/** Waits until the top map outlines exactly `cellIds` as lost, in any order. */
export async function waitForLostCells(
  cellIds: readonly string[],
): Promise<void> {
  await waitFor(() =>
    expect(listDrawnCellIds(LOST_CELL_SOURCE_ID).sort()).toEqual(
      [...cellIds].sort(),
    ),
  );
}

export function waitForCellColor(cellId: string, color: string): Promise<void> {
  return waitFor(() => expect(getDrawnCellColor(cellId)).toBe(color));
}

/** Opens the territory screen from the home screen, and waits until its map has a source. */
export async function openTerritory(): Promise<void> {
  await pressControl('Territory');
  await waitFor(() => {
    const { isInteractive, sources } = getFakeMap().props;
    expect(isInteractive).toBe(true);
    expect(sources).not.toHaveLength(0);
  });
}

export function pressCell(cellId: string): Promise<void> {
  return pressMap(getCellCenter(cellId));
}
