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
  'M58 92h0M96 58h0M128 96h0M268 56h0M300 98h0M338 76h0M150 36h0M30 128h0M362 122h0';
const HILLS_PATH =
  'M6 180L52 150L76 160L112 134L160 168L195 176L236 164L286 128L322 156L342 148L384 180Z';
const ROAD_PATH = 'M190 176H200L352 384H38Z';
const ROAD_EDGES_PATH =
  'M189.5 176H190.5L42 384H34ZM199.5 176H200.5L356 384H348Z';
const LANE_MARKS_PATH =
  'M194.6 182H195.4L195.6 188H194.4ZM194.3 195H195.7L196.1 205H193.9ZM193.7 215H196.3L196.9 231H193.1Z';

/** A car on a straight road toward a hexagonal moon. */
export function SafetyIllustration() {
  const moonPath = createHexagonPath(195, 118, 66);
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
      <Path
        d={createHexagonPath(195, 118, 82)}
        stroke={colors.accent}
        strokeOpacity={0.14}
      />
      <FadingShape
        path={moonPath}
        color={colors.accent}
        opacities={[1, 0.55, 0]}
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
      <Path d={LANE_MARKS_PATH} fill={colors.textPrimary} />
      <CarRear transform="translate(195 330)" />
    </Canvas>
  );
}
