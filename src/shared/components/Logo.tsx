import Svg, { Path } from 'react-native-svg';
import {
  LOGO_HEXAGON_PATH,
  LOGO_ROAD_PATH,
  LOGO_VIEW_BOX_SIZE,
} from '../../../common/logo';
import { colors } from '../constants/theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
    >
      <Path d={LOGO_HEXAGON_PATH} fill={colors.accent} />
      <Path d={LOGO_ROAD_PATH} fill={colors.background} />
    </Svg>
  );
}
