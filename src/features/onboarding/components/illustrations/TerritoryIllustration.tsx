import { colors } from '../../../../shared/constants/theme';
import { createGroundPlane, type GridCell } from '../../utils/groundPlane';
import { Canvas } from '../shapes/Canvas';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { HexPrism } from '../shapes/HexPrism';
import { TrophyCup } from '../shapes/TrophyCup';

const GROUND = createGroundPlane({
  originY: 268,
  tiltDeg: 56,
  cameraDistance: 1000,
  cellRadius: 31,
});

const { ownCellColor, clubCellColor, otherCellColor } = colors;
const MAX_HEIGHT = 112;

/** In drawing order: rows from back to front, and each row from its ends to its middle. */
const PRISMS: [cell: GridCell, height: number, color: string][] = [
  [[-2, -1], 16, clubCellColor],
  [[3, -1], 22, otherCellColor],
  [[-1, -1], 46, clubCellColor],
  [[2, -1], 52, otherCellColor],
  [[0, -1], 68, ownCellColor],
  [[1, -1], 80, ownCellColor],
  [[-2, 0], 28, clubCellColor],
  [[2, 0], 32, otherCellColor],
  [[-1, 0], 56, ownCellColor],
  [[1, 0], 64, ownCellColor],
  [[0, 0], MAX_HEIGHT, ownCellColor],
  [[2, 1], 8, otherCellColor],
  [[-2, 1], 14, clubCellColor],
  [[1, 1], 20, ownCellColor],
  [[-1, 1], 44, ownCellColor],
  [[0, 1], 34, ownCellColor],
  [[-2, 2], 8, ownCellColor],
  [[-1, 2], 16, ownCellColor],
];

function getLighting(color: string, height: number) {
  // A more transparent orange blends to brown on the background.
  return color === otherCellColor
    ? { brightness: 0.95, minOpacity: 0.62 }
    : { brightness: 0.62 + (0.38 * height) / MAX_HEIGHT, minOpacity: 0.2 };
}

/** A skyline of raised cells in the three holder colours, with a trophy on the highest. */
export function TerritoryIllustration() {
  return (
    <Canvas>
      <Glow center={{ x: 195, y: 205 }} radiusX={195} opacity={0.18} />
      <HexGrid ground={GROUND} centerY={275} radiusY={100} />
      {PRISMS.map(([cell, height, color]) => (
        <HexPrism
          key={cell.join()}
          ground={GROUND}
          cell={cell}
          height={height}
          color={color}
          {...getLighting(color, height)}
        />
      ))}
      <TrophyCup transform="translate(195 160)" />
    </Canvas>
  );
}
