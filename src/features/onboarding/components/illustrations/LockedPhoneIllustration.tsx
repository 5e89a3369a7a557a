import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { CANVAS_CENTER } from '../../utils/canvas';
import { createGroundPlane } from '../../utils/groundPlane';
import { smoothPath } from '../../utils/smoothPath';
import { Canvas } from '../shapes/Canvas';
import { CanvasIcon } from '../shapes/CanvasIcon';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { PhoneFrame } from '../shapes/PhoneFrame';
import { RevealedCells } from '../shapes/RevealedCells';
import { RouteLine } from '../shapes/RouteLine';

const GROUND = createGroundPlane({
  originY: 262,
  tiltDeg: 55,
  cameraDistance: 700,
  cellRadius: 20,
});

/** A locked phone, with a route that continues around it. */
export function LockedPhoneIllustration() {
  const route = smoothPath([
    [-121, 30],
    [-90, 98],
    [0, 122],
    [100, 92],
    [140, 0],
    [104, -80],
    [156, -150],
  ]);

  return (
    <>
      <Canvas>
        <Glow center={CANVAS_CENTER} radiusX={195} opacity={0.2} />
        <HexGrid ground={GROUND} centerY={262} radiusY={115} />
      </Canvas>
      <RevealedCells ground={GROUND} cells={GROUND.listCrossedCells(route)} />
      <Canvas>
        <RouteLine points={route.map(point => GROUND.projectPoint(point))} />
        <PhoneFrame transform="translate(186 164) scale(0.88)">
          <Glow center={{ x: 0, y: -26 }} radiusX={60} opacity={0.22} />
          <Rect
            x={-52}
            y={58}
            width={104}
            height={36}
            rx={12}
            fill={colors.border}
          />
          <Circle cx={-34} cy={76} r={6} fill={colors.error} />
          <Path d="M-17 71H36" stroke={colors.textPrimary} strokeWidth={4} />
          <Path d="M-17 82H14" stroke={colors.textMuted} strokeWidth={4} />
        </PhoneFrame>
      </Canvas>
      <CanvasIcon
        name="lock"
        center={{ x: 186, y: 140 }}
        size={52}
        color="textPrimary"
      />
    </>
  );
}
