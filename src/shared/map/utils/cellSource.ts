import { getResolution } from 'h3-js';
import type { MapLayer, MapSource } from '../../types/map';
import { buildCellFeature } from './mapFeatures';

export interface StyledCell {
  cellId: string;
  color: string;
  fillOpacity: number;
  outlineOpacity: number;
  /** With `reveal: 'features'`, the value of `setProgress` at which the cell appears. Ascending. */
  progress?: number;
}

interface CellSourceOptions {
  outlineWidth?: number;
  reveal?: 'features';
}

/** Builds filled and outlined hexagons. Each feature's properties are its `StyledCell`. */
export function buildCellSource(
  sourceId: string,
  cells: readonly StyledCell[],
  { outlineWidth = 1, reveal }: CellSourceOptions = {},
): MapSource {
  const layers: MapLayer[] = [
    {
      id: `${sourceId}-fill`,
      type: 'fill',
      color: { property: 'color' },
      opacity: { property: 'fillOpacity' },
      reveal,
    },
    {
      id: `${sourceId}-outline`,
      type: 'line',
      color: { property: 'color' },
      opacity: { property: 'outlineOpacity' },
      width: outlineWidth,
      reveal,
    },
  ];
  return {
    id: sourceId,
    features: cells.map(cell => buildCellFeature(cell.cellId, cell)),
    layers,
    cellResolution: cells[0] && getResolution(cells[0].cellId),
  };
}
