import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { Point } from '../../../../domain/geometry/mercator';
import { colors } from '../../../../shared/constants/theme';
import { FadingShape } from './FadingShape';

interface MapPinProps {
  tip: Point;
  scale: number;
  color: string;
  /** Drawn with the origin at the centre of the pin's head, whose radius is 20. */
  children: ReactNode;
}

const PIN_PATH =
  'M-2 -1.2C-9 -9 -20 -19.5 -20 -32A20 20 0 0 1 20 -32C20 -19.5 9 -9 2 -1.2Q0 0.8 -2 -1.2Z';

export function MapPin({ tip, scale, color, children }: MapPinProps) {
  return (
    <G transform={`translate(${tip.x} ${tip.y}) scale(${scale})`}>
      <Path d={PIN_PATH} fill={color} />
      <FadingShape
        path={PIN_PATH}
        color={colors.background}
        opacities={[0, 0.06, 0.36]}
      />
      <G transform="translate(0 -32)">{children}</G>
    </G>
  );
}
