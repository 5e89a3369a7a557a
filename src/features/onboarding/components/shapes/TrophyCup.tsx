import { G, Path } from 'react-native-svg';
import { colors } from '../../../../shared/constants/theme';
import { createHexagonPath } from '../../../../shared/utils/hexagonPath';
import { FadingShape } from './FadingShape';
import { Glow } from './Glow';

interface TrophyCupProps {
  /** An SVG transform. The origin is at the bottom of the base. */
  transform: string;
}

const CUP_PATH =
  'M-25 -74H25V-56Q25 -33 5 -27V-18Q6 -11 17 -9V-2Q0 4 -17 -2V-9Q-6 -11 -5 -18V-27Q-25 -33 -25 -56Z';
const HANDLES_PATH = 'M-24 -66H-38Q-39 -45 -19 -41M24 -66H38Q39 -45 19 -41';
const RIM_PATH = 'M-24 -74A24 6 0 0 1 24 -74A24 6 0 0 1 -24 -74Z';

export function TrophyCup({ transform }: TrophyCupProps) {
  return (
    <G transform={transform}>
      <Glow
        center={{ x: 0, y: -45 }}
        radiusX={90}
        color={colors.gold}
        opacity={0.3}
      />
      <Path d={HANDLES_PATH} stroke={colors.bronze} strokeWidth={5} />
      <Path d={CUP_PATH} fill={colors.gold} />
      <FadingShape
        path={CUP_PATH}
        color={colors.bronze}
        opacities={[0, 0.2, 1, 0.2]}
      />
      <Path
        d={RIM_PATH}
        fill={colors.bronze}
        stroke={colors.gold}
        strokeWidth={2.5}
      />
      <Path
        d={createHexagonPath(0, -50, 10)}
        fill={colors.textPrimary}
        fillOpacity={0.9}
      />
    </G>
  );
}
