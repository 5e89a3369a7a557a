import { Ellipse, Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { createHexagonPath } from '../../../../shared/utils/hexagonPath';
import { createGroundPlane, type GridCell } from '../../utils/groundPlane';
import { Canvas } from '../shapes/Canvas';
import { ClaimedCells } from '../shapes/ClaimedCells';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { HexPrism } from '../shapes/HexPrism';
import { MapPin } from '../shapes/MapPin';

const GROUND = createGroundPlane({
  originY: 262,
  tiltDeg: 58,
  cameraDistance: 800,
  cellRadius: 32,
});

const NEIGHBOR_CELLS: GridCell[] = [
  [0, -1],
  [1, -1],
  [-1, 0],
  [1, 0],
  [-1, 1],
  [0, 1],
];

/** A map pin above a raised cell. */
export function LocationIllustration() {
  return (
    <Canvas>
      <Glow center={{ x: 195, y: 190 }} radiusX={185} opacity={0.2} />
      <HexGrid ground={GROUND} centerY={260} radiusY={105} />
      <ClaimedCells ground={GROUND} cells={NEIGHBOR_CELLS} opacity={0.65} />
      <HexPrism
        ground={GROUND}
        cell={[0, 0]}
        height={18}
        color={colors.accent}
        brightness={0.75}
      />
      <Ellipse
        cx={195}
        cy={244}
        rx={12}
        ry={5}
        fill={colors.background}
        fillOpacity={0.45}
      />
      <MapPin tip={{ x: 195, y: 228 }} scale={3} color={colors.accent}>
        <Path
          d={createHexagonPath(0, 0, 8.5)}
          fill={colors.background}
          stroke={colors.background}
          strokeWidth={2}
        />
      </MapPin>
    </Canvas>
  );
}
