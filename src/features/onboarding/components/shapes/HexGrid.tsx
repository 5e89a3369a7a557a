import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { CANVAS_CENTER } from '../../utils/canvas';
import type { GridCell, GroundPlane } from '../../utils/groundPlane';

interface HexGridProps {
  ground: GroundPlane;
  /** The grid fades out toward an ellipse with this canvas centre and vertical radius. */
  centerY: number;
  radiusY: number;
}

const FADE_RADIUS_X = 182;
const MAX_CELL_INDEX = 16;
/** From the centre of the ellipse to its edge. */
const RING_OPACITIES = [0.26, 0.26, 0.24, 0.21, 0.17, 0.13, 0.08, 0.04];

function groupCellsByRing({
  ground,
  centerY,
  radiusY,
}: HexGridProps): GridCell[][] {
  const rings = RING_OPACITIES.map((): GridCell[] => []);
  for (let row = -MAX_CELL_INDEX; row <= MAX_CELL_INDEX; row++) {
    for (let column = -MAX_CELL_INDEX; column <= MAX_CELL_INDEX; column++) {
      const { x, y } = ground.projectPoint(ground.getCellCenter([column, row]));
      const distance = Math.hypot(
        (x - CANVAS_CENTER.x) / FADE_RADIUS_X,
        (y - centerY) / radiusY,
      );
      rings[Math.floor(distance * rings.length)]?.push([column, row]);
    }
  }
  return rings;
}

export function HexGrid(props: HexGridProps) {
  return groupCellsByRing(props).map((cells, index) => (
    <Path
      key={index}
      d={props.ground.buildCellsPath(cells, 1.5)}
      stroke={colors.accent}
      strokeOpacity={RING_OPACITIES[index]}
    />
  ));
}
