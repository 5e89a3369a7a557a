import { Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { createGroundPlane } from '../../utils/groundPlane';
import { Canvas } from '../shapes/Canvas';
import { CanvasIcon } from '../shapes/CanvasIcon';
import { CarRear } from '../shapes/CarRear';
import { Glow } from '../shapes/Glow';
import { HexGrid } from '../shapes/HexGrid';
import { HexPrism } from '../shapes/HexPrism';

const VIEWPOINT = { originY: 280, tiltDeg: 66, cameraDistance: 1100 };
const GROUND = createGroundPlane({ ...VIEWPOINT, cellRadius: 22 });
const PODIUM_GROUND = createGroundPlane({ ...VIEWPOINT, cellRadius: 64 });

const INNER_WAVES_PATH = 'M133 140A72 72 0 0 1 257 140';
const OUTER_WAVES_PATH = 'M114 126A96 96 0 0 1 276 126';

/** A podium on which a car stands above a pedestrian and a cyclist. */
export function MotionIllustration() {
  return (
    <>
      <Canvas>
        <Glow center={{ x: 195, y: 185 }} radiusX={185} opacity={0.22} />
        <HexGrid ground={GROUND} centerY={285} radiusY={85} />
        <HexPrism
          ground={PODIUM_GROUND}
          cell={[-1, 0]}
          height={20}
          color={colors.textMuted}
          brightness={0.22}
        />
        <HexPrism
          ground={PODIUM_GROUND}
          cell={[1, 0]}
          height={20}
          color={colors.textMuted}
          brightness={0.22}
        />
        <HexPrism
          ground={PODIUM_GROUND}
          cell={[0, 0]}
          height={80}
          color={colors.accent}
          brightness={0.7}
        />
        <Path
          d={INNER_WAVES_PATH}
          stroke={colors.accent}
          strokeOpacity={0.8}
          strokeWidth={4}
        />
        <Path
          d={OUTER_WAVES_PATH}
          stroke={colors.accent}
          strokeOpacity={0.35}
          strokeWidth={4}
        />
        <CarRear transform="translate(195 205) scale(0.7)" />
      </Canvas>
      <CanvasIcon
        name="walk"
        center={{ x: 84, y: 236 }}
        size={60}
        color="textMuted"
      />
      <CanvasIcon
        name="bike"
        center={{ x: 306, y: 238 }}
        size={56}
        color="textMuted"
      />
    </>
  );
}
