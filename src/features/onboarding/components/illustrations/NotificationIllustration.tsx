import { Circle, G, Path, Rect } from 'react-native-svg';
import { LOGO_HEXAGON_PATH, LOGO_ROAD_PATH } from '../../../../../common/logo';
import { colors } from '../../../../shared/constants/theme';
import { CANVAS_CENTER } from '../../utils/canvas';
import { createGroundPlane } from '../../utils/groundPlane';
import { Canvas } from '../shapes/Canvas';
import { CanvasIcon } from '../shapes/CanvasIcon';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { PhoneFrame } from '../shapes/PhoneFrame';

const GROUND = createGroundPlane({
  originY: 200,
  tiltDeg: 0,
  cameraDistance: 1,
  cellRadius: 19,
});

/** A muted phone that shows the recording notification. */
export function NotificationIllustration() {
  return (
    <>
      <Canvas>
        <Glow center={CANVAS_CENTER} radiusX={195} opacity={0.2} />
        <HexGrid ground={GROUND} centerY={200} radiusY={172} />
        <PhoneFrame transform="translate(195 200) scale(1.08)" />
        <Glow
          center={{ x: 195, y: 146 }}
          radiusX={190}
          radiusY={80}
          opacity={0.3}
        />
        <Rect
          x={65}
          y={108}
          width={260}
          height={72}
          rx={22}
          fill={colors.surfaceRaised}
          stroke={colors.accent}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
        <G transform="translate(80 122) scale(0.44)">
          <Path d={LOGO_HEXAGON_PATH} fill={colors.accent} />
          <Path d={LOGO_ROAD_PATH} fill={colors.surfaceRaised} />
        </G>
        <Path d="M141 134H220" stroke={colors.textPrimary} strokeWidth={8} />
        <Path d="M140 154H256" stroke={colors.textMuted} strokeWidth={6} />
        <Circle
          cx={294}
          cy={144}
          r={14}
          fill={colors.error}
          fillOpacity={0.2}
        />
        <Circle cx={294} cy={144} r={7} fill={colors.error} />
        <Circle cx={195} cy={254} r={34} fill={colors.surfaceRaised} />
      </Canvas>
      <CanvasIcon
        name="volume-off"
        center={{ x: 195, y: 254 }}
        size={36}
        color="textSecondary"
      />
    </>
  );
}
