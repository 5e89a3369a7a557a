import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { colors, mapColors } from '../../../../shared/constants/theme';

interface PhoneFrameProps {
  /** An SVG transform. The untransformed phone is 136 × 272, centred on the origin. */
  transform: string;
  children?: ReactNode;
}

export function PhoneFrame({ transform, children }: PhoneFrameProps) {
  return (
    <G transform={transform}>
      <Rect
        x={66}
        y={-72}
        width={5.5}
        height={38}
        rx={2}
        fill={mapColors.majorRoad}
      />
      <Rect
        x={-71.5}
        y={-84}
        width={5.5}
        height={22}
        rx={2}
        fill={mapColors.majorRoad}
      />
      <Rect
        x={-71.5}
        y={-56}
        width={5.5}
        height={22}
        rx={2}
        fill={mapColors.majorRoad}
      />
      <Rect
        x={-68}
        y={-136}
        width={136}
        height={272}
        rx={25}
        fill={colors.background}
        stroke={mapColors.horizon}
        strokeWidth={2}
      />
      <Rect
        x={-62}
        y={-130}
        width={124}
        height={260}
        rx={19.5}
        fill={colors.surface}
      />
      {children}
      <Rect
        x={-18}
        y={-123}
        width={36}
        height={11}
        rx={5.5}
        fill={colors.background}
      />
      <Rect
        x={-22}
        y={120}
        width={44}
        height={3}
        rx={1.5}
        fill={mapColors.majorRoad}
      />
    </G>
  );
}
