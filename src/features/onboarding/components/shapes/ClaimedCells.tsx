import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import type { GridCell, GroundPlane } from '../../utils/groundPlane';

interface ClaimedCellsProps {
  ground: GroundPlane;
  cells: readonly GridCell[];
  color?: string;
  opacity?: number;
  fillOpacity?: number;
}

export function ClaimedCells({
  ground,
  cells,
  color = colors.ownCellColor,
  opacity = 1,
  fillOpacity = 0.38 * opacity,
}: ClaimedCellsProps) {
  return (
    <Path
      d={cells.map(ground.buildCellPath).join('')}
      fill={color}
      fillOpacity={fillOpacity}
      stroke={color}
      strokeOpacity={0.85 * opacity}
      strokeWidth={1.25}
    />
  );
}
