import { G, Path, Rect } from 'react-native-svg';
import { colors, mapColors } from '../../../../shared/constants/theme';
import { FadingShape } from './FadingShape';
import { Glow } from './Glow';

interface CarRearProps {
  /** An SVG transform. The origin is on the ground, between the wheels. */
  transform: string;
}

const BODY_PATH =
  'M-50 -9Q-58 -9 -58 -18V-38Q-58 -48 -47 -54L-38 -75Q-35 -82 -27 -83Q0 -86 27 -83Q35 -82 38 -75L47 -54Q58 -48 58 -38V-18Q58 -9 50 -9Z';
const WINDOW_PATH =
  'M-38 -57L-32 -73Q-30.5 -77 -26 -77.5Q0 -80 26 -77.5Q30.5 -77 32 -73L38 -57Q0 -60 -38 -57Z';
const TAIL_LIGHT_PATH =
  'M-53 -43Q0 -48 53 -43L52 -37L35 -37.5L30 -42Q0 -43 -30 -42L-35 -37.5L-52 -37Z';

export function CarRear({ transform }: CarRearProps) {
  return (
    <G transform={transform}>
      <Glow
        center={{ x: 0, y: 16 }}
        radiusX={90}
        radiusY={26}
        color={colors.error}
        opacity={0.24}
      />
      <Glow
        center={{ x: 0, y: -2 }}
        radiusX={100}
        radiusY={14}
        color={colors.background}
        opacity={1}
      />
      <Rect
        x={-55}
        y={-20}
        width={19}
        height={21}
        rx={5}
        fill={mapColors.water}
      />
      <Rect
        x={36}
        y={-20}
        width={19}
        height={21}
        rx={5}
        fill={mapColors.water}
      />
      <Path
        d="M-58 -59H-50M50 -59H58"
        stroke={colors.textSecondary}
        strokeWidth={7}
      />
      <Path d={BODY_PATH} fill={colors.textPrimary} />
      <FadingShape
        path={BODY_PATH}
        color={mapColors.majorRoad}
        opacities={[0.05, 0.15, 0.5, 0.9]}
      />
      <Path d={WINDOW_PATH} fill={colors.background} />
      <FadingShape
        path={WINDOW_PATH}
        color={colors.accent}
        opacities={[0.35, 0.05]}
      />
      <Glow
        center={{ x: -44, y: -40 }}
        radiusX={30}
        radiusY={17}
        color={colors.error}
        opacity={0.6}
      />
      <Glow
        center={{ x: 44, y: -40 }}
        radiusX={30}
        radiusY={17}
        color={colors.error}
        opacity={0.6}
      />
      <Path
        d={TAIL_LIGHT_PATH}
        fill={colors.surface}
        stroke={colors.surface}
        strokeWidth={4}
      />
      <Path d={TAIL_LIGHT_PATH} fill={colors.error} />
      <Rect
        x={-14}
        y={-34}
        width={28}
        height={9}
        rx={2}
        fill={colors.surfaceRaised}
      />
      <Path d="M-44 -8L-37 -18H37L44 -8Z" fill={colors.surface} />
    </G>
  );
}
