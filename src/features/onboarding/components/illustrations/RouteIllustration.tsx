import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { CANVAS_CENTER } from '../../utils/canvas';
import { createGroundPlane } from '../../utils/groundPlane';
import { smoothPath } from '../../utils/smoothPath';
import { Canvas } from '../shapes/Canvas';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { MapPin } from '../shapes/MapPin';
import { RevealedCells } from '../shapes/RevealedCells';
import { RouteLine } from '../shapes/RouteLine';

const GROUND = createGroundPlane({
  originY: 195,
  tiltDeg: 36,
  cameraDistance: 560,
  cellRadius: 17,
});

/** A route from a start ring to a parking pin, over the cells that it claims. */
export function RouteIllustration() {
  const route = smoothPath([
    [-103, 128],
    [-40, 134],
    [62, 120],
    [92, 52],
    [10, 20],
    [-92, 6],
    [-104, -74],
    [-20, -84],
    [48, -70],
    [103, -127],
  ]);
  const points = route.map(point => GROUND.projectPoint(point));
  const end = points[points.length - 1]!;

  return (
    <>
      <Canvas>
        <Glow center={CANVAS_CENTER} radiusX={195} opacity={0.12} />
        <HexGrid ground={GROUND} centerY={205} radiusY={175} />
      </Canvas>
      <RevealedCells ground={GROUND} cells={GROUND.listCrossedCells(route)} />
      <Canvas>
        <RouteLine points={points} />
        <MapPin
          tip={{ x: end.x, y: end.y - 10 }}
          scale={0.95}
          color={colors.textPrimary}
        >
          <Path
            d="M-5 10V-9H2A6 6 0 0 1 2 3H-5"
            stroke={colors.textOnAccent}
            strokeWidth={4.5}
          />
        </MapPin>
      </Canvas>
    </>
  );
}
