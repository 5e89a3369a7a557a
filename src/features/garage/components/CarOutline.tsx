import { Circle, G, Path } from 'react-native-svg';
import { colors, type ColorName } from '../../../shared/constants/theme';
import { GROUND_Y, type CarShape } from '../constants/carShapes';

interface CarOutlineProps {
  shape: CarShape;
  color: ColorName;
  strokeWidth: number;
}

/** The elements of a line drawing of a car, for use inside an `Svg`. */
export function CarOutline({ shape, color, strokeWidth }: CarOutlineProps) {
  return (
    <G
      fill={colors.surface}
      stroke={colors[color]}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    >
      <Path d={shape.bodyPath} fill={colors.surfaceRaised} />
      <Path
        d={shape.windowPath}
        fill={colors[color]}
        fillOpacity={0.45}
        stroke="none"
      />
      {shape.axleXs.map(x => (
        <Circle
          key={x}
          cx={x}
          cy={GROUND_Y - shape.wheelRadius}
          r={shape.wheelRadius}
        />
      ))}
    </G>
  );
}
