import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { createHexagonPath } from '../../../../shared/utils/hexagonPath';
import { CANVAS_CENTER } from '../../utils/canvas';
import { createGroundPlane } from '../../utils/groundPlane';
import { smoothPath } from '../../utils/smoothPath';
import { Canvas } from '../shapes/Canvas';
import { CanvasIcon } from '../shapes/CanvasIcon';
import { ClaimedCells } from '../shapes/ClaimedCells';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { PhoneFrame } from '../shapes/PhoneFrame';
import { RouteLine } from '../shapes/RouteLine';

const GROUND = createGroundPlane({
  originY: 200,
  tiltDeg: 0,
  cameraDistance: 1,
  cellRadius: 19,
});

const STREETS_PATH =
  'M-61 -84L61 -96M-61 -28L61 -40M-61 30L61 18M-61 88L61 76M-40 -128L-16 128M16 -128L40 128';
const CELLS_OFFSET_X = 99;
const BADGE_CENTER = { x: 172, y: 306 };

/** A route on a phone's screen, and beside the phone only the cells that it crosses. */
export function PrivacyIllustration() {
  const route = smoothPath([
    [-20, 84],
    [-24, 44],
    [-26, 26],
    [-8, 25],
    [12, 23],
    [30, 21],
    [28, 2],
    [24, -40],
    [20, -84],
  ]);
  const cells = GROUND.listCrossedCells(
    route.map(({ x, y }) => ({ x: x + CELLS_OFFSET_X, y })),
  );

  return (
    <>
      <Canvas>
        <Glow center={CANVAS_CENTER} radiusX={195} opacity={0.14} />
        <HexGrid ground={GROUND} centerY={200} radiusY={172} />
        <ClaimedCells ground={GROUND} cells={cells} />
        <PhoneFrame transform="translate(112 196) rotate(-5)">
          <Path d={STREETS_PATH} stroke={colors.border} strokeWidth={3} />
          <RouteLine points={route} />
        </PhoneFrame>
        <Path
          d="M196 192l7 8l-7 8M210 192l7 8l-7 8"
          stroke={colors.textPrimary}
          strokeWidth={3}
        />
        <Glow
          center={BADGE_CENTER}
          radiusX={70}
          color={colors.success}
          opacity={0.35}
        />
        <Path
          d={createHexagonPath(BADGE_CENTER.x, BADGE_CENTER.y, 32)}
          fill={colors.success}
          stroke={colors.success}
          strokeWidth={8}
        />
      </Canvas>
      <CanvasIcon
        name="lock"
        center={BADGE_CENTER}
        size={34}
        color="textOnAccent"
      />
    </>
  );
}
