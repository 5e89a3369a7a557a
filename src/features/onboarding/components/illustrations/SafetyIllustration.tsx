import { Path } from 'react-native-svg';
import { colors, mapColors } from '../../../../shared/constants/theme';
import { createHexagonPath } from '../../../../shared/utils/hexagonPath';
import { createGroundPlane } from '../../utils/groundPlane';
import { Canvas } from '../shapes/Canvas';
import { CarRear } from '../shapes/CarRear';
import { FadingShape } from '../shapes/FadingShape';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';

const GROUND = createGroundPlane({
  originY: 250,
  tiltDeg: 72,
  cameraDistance: 420,
  cellRadius: 30,
});

const STARS_PATH =
  'M58 92h0.1M96 58h0.1M112 96h0.1M268 56h0.1M300 98h0.1M338 76h0.1M150 36h0.1M30 128h0.1M362 122h0.1';
const HILLS_PATH =
  'M6 180L52 150L76 160L112 134L160 168L195 176L236 164L286 128L322 156L342 148L384 180Z';
const ROAD_PATH = 'M190 176H200L352 384H38Z';
const ROAD_EDGES_PATH =
  'M189.5 176H190.5L42 384H34ZM199.5 176H200.5L356 384H348Z';
const LANE_MARKS_PATH = 'M190 183L116 348M200 183L274 348';
/** Dashes and gaps grow toward the camera. */
const LANE_DASH_LENGTHS = [3, 7, 7, 11, 12, 16, 19, 22, 26, 28, 34];

/** A car on a straight road toward a hexagonal moon. */
export function SafetyIllustration() {
  const moonPath = createHexagonPath(195, 138, 80);
  return (
    <Canvas>
      <Glow
        center={{ x: 195, y: 150 }}
        radiusX={195}
        radiusY={150}
        opacity={0.24}
      />
      <Path
        d={STARS_PATH}
        stroke={colors.textSecondary}
        strokeOpacity={0.6}
        strokeWidth={2}
      />
      <FadingShape
        path={moonPath}
        color={colors.accent}
        opacities={[1, 0.8, 0.45, 0, 0]}
      />
      <Path d={HILLS_PATH} fill={colors.background} />
      <FadingShape
        path={HILLS_PATH}
        color={mapColors.horizon}
        opacities={[0.7, 0.25, 0]}
      />
      <HexGrid ground={GROUND} centerY={275} radiusY={92} />
      <FadingShape
        path={ROAD_PATH}
        color={colors.surfaceRaised}
        opacities={[1, 1, 1, 1, 0]}
      />
      <FadingShape
        path={ROAD_PATH}
        color={colors.accent}
        opacities={[0.5, 0.25, 0.06, 0, 0]}
      />
      <FadingShape
        path={ROAD_EDGES_PATH}
        color={colors.accent}
        opacities={[1, 1, 1, 0.8, 0]}
      />
      <Path
        d={LANE_MARKS_PATH}
        stroke={colors.textPrimary}
        strokeOpacity={0.5}
        strokeWidth={1.5}
        strokeDasharray={LANE_DASH_LENGTHS}
      />
      <CarRear transform="translate(195 334) scale(0.92)" />
    </Canvas>
  );
}
