import { G, Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { buildPolygonPath } from '../../utils/canvas';
import type { GridCell, GroundPlane } from '../../utils/groundPlane';
import { FadingShape } from './FadingShape';

interface HexPrismProps {
  ground: GroundPlane;
  cell: GridCell;
  height: number;
  color: string;
  /** The opacity of `color` on the top face. */
  brightness: number;
  /** The opacity of `color` in full shade. */
  minOpacity?: number;
}

/** The faces that can face the camera, back to front. Each spans two consecutive vertices. */
const SIDE_FACES = [
  { vertexIndex: 1, shading: 0.3 },
  { vertexIndex: 4, shading: 0.8 },
  { vertexIndex: 2, shading: 0.4 },
  { vertexIndex: 3, shading: 0.7 },
];

/** An opaque raised cell. Draw prisms from back to front. */
export function HexPrism({
  ground,
  cell,
  height,
  color,
  brightness,
  minOpacity = 0,
}: HexPrismProps) {
  const baseVertices = ground.projectCell(cell);
  const topVertices = ground.projectCell(cell, height);
  const topPath = buildPolygonPath(topVertices);

  return (
    <>
      {SIDE_FACES.map(({ vertexIndex, shading }) => {
        const path = buildPolygonPath([
          ...topVertices.slice(vertexIndex, vertexIndex + 2),
          ...baseVertices.slice(vertexIndex, vertexIndex + 2).reverse(),
        ]);
        const opacities = [shading, 0.3 * shading].map(
          factor => minOpacity + (brightness - minOpacity) * factor,
        );
        return (
          <G key={vertexIndex}>
            <Path d={path} fill={colors.background} />
            <FadingShape path={path} color={color} opacities={opacities} />
          </G>
        );
      })}
      <Path d={topPath} fill={colors.background} />
      <Path
        d={topPath}
        fill={color}
        fillOpacity={brightness}
        stroke={color}
        strokeOpacity={Math.min(1, 2.5 * brightness)}
        strokeWidth={1.25}
      />
    </>
  );
}
