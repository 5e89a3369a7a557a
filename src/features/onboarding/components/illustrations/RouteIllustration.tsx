import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { CANVAS_CENTER } from '../../utils/canvas';
import { createGroundPlane } from '../../utils/groundPlane';
import { smoothPath } from '../../utils/smoothPath';
import { Canvas } from '../shapes/Canvas';
import { ClaimedCells } from '../shapes/ClaimedCells';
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

const CLUB_WAYPOINTS = [
  [-162, -76],
  [-132, -130],
  [-60, -152],
  [-14, -180],
] as const;
const RIVAL_WAYPOINTS = [
  [58, 152],
  [74, 126],
  [118, 102],
  [146, 50],
] as const;
const ROUTE_WAYPOINTS = [
  [-103, 127],
  [-62, 136],
  [-22, 126],
  [-2, 100],
  [-22, 72],
  [-74, 48],
  [-98, 20],
  [-84, -16],
  [-52, -28],
  [-10, -6],
  [30, 28],
  [66, 26],
  [86, -4],
  [66, -44],
  [38, -76],
  [54, -112],
  [103, -127],
] as const;

/** A route from a start ring to a parking pin, over the cells that it claims. */
export function RouteIllustration() {
  const route = smoothPath(ROUTE_WAYPOINTS);
  const points = route.map(point => GROUND.projectPoint(point));
  const end = points[points.length - 1]!;

  return (
    <>
      <Canvas>
        <Glow center={CANVAS_CENTER} radiusX={195} opacity={0.16} />
        <HexGrid ground={GROUND} centerY={205} radiusY={175} />
        <ClaimedCells
          ground={GROUND}
          cells={GROUND.listCrossedCells(smoothPath(CLUB_WAYPOINTS))}
          color={colors.clubCellColor}
        />
        <ClaimedCells
          ground={GROUND}
          cells={GROUND.listCrossedCells(smoothPath(RIVAL_WAYPOINTS))}
          color={colors.otherCellColor}
          fillOpacity={0.75}
        />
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
