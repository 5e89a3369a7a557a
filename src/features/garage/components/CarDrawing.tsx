import { useId } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { colors } from '../../../shared/constants/theme';
import { GROUND_Y, type CarShape } from '../constants/carShapes';

interface CarDrawingProps {
  shape: CarShape;
}

const WHEEL_ARCH_GAP = 4;
const SPOKE_ANGLES_DEG = [10, 82, 154, 226, 298];
const MIRROR_PATH = 'c-1-6 2-8 7-8c5 0 8 4 8 9z';
const WINDOW_REFLECTION_PATH = 'M196 0h26l-52 90h-26zM230 0h7l-52 90h-7z';

/** Drawn with a radius of 100 and scaled to `radius`. */
function Wheel({ x, radius }: { x: number; radius: number }) {
  return (
    <G
      transform={`translate(${x} ${GROUND_Y - radius}) scale(${radius / 100})`}
    >
      <Circle
        r={98}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={4}
      />
      <Circle
        r={72}
        fill={colors.background}
        stroke={colors.silver}
        strokeWidth={5}
      />
      <Circle r={48} fill={colors.border} />
      {SPOKE_ANGLES_DEG.map(angleDeg => (
        <Path
          key={angleDeg}
          d="M-15 -69L0 -8L15 -69"
          transform={`rotate(${angleDeg})`}
          fill="none"
          stroke={colors.silver}
          strokeWidth={7}
        />
      ))}
      <Circle
        r={13}
        fill={colors.surface}
        stroke={colors.silver}
        strokeWidth={7}
      />
    </G>
  );
}

/** The elements of a painted car, for use inside an `Svg`. */
export function CarDrawing({ shape }: CarDrawingProps) {
  const id = useId();
  const { axleXs, wheelRadius, mirror } = shape;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={`${id}highlight`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.textPrimary} stopOpacity={0.6} />
          <Stop offset={0.55} stopColor={colors.textPrimary} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={`${id}shade`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0.16} />
          <Stop
            offset={0.45}
            stopColor={colors.background}
            stopOpacity={0.52}
          />
          <Stop
            offset={0.62}
            stopColor={colors.background}
            stopOpacity={0.36}
          />
          <Stop offset={1} stopColor={colors.background} stopOpacity={0.8} />
        </LinearGradient>
        <ClipPath id={`${id}body`}>
          <Path d={shape.bodyPath} />
        </ClipPath>
        <ClipPath id={`${id}window`}>
          <Path d={shape.windowPath} />
        </ClipPath>
      </Defs>

      <Path d={shape.bodyPath} fill={colors.accent} />
      <Path d={shape.bodyPath} fill={`url(#${id}highlight)`} />
      <G clipPath={`url(#${id}body)`}>
        <Path
          d={shape.shadePath}
          fill={`url(#${id}shade)`}
          stroke={colors.textPrimary}
          strokeOpacity={0.4}
          strokeWidth={0.8}
        />
        <Path
          d={shape.seamPath}
          fill="none"
          stroke={colors.background}
          strokeOpacity={0.5}
          strokeWidth={0.9}
        />
        <Path d={shape.claddingPath} fill={colors.surfaceRaised} />
        {axleXs.map(x => (
          <Circle
            key={x}
            cx={x}
            cy={GROUND_Y - wheelRadius}
            r={wheelRadius + WHEEL_ARCH_GAP}
            fill={colors.background}
            stroke={colors.accent}
            strokeOpacity={0.6}
            strokeWidth={1.5}
          />
        ))}
        <Path
          d={shape.headlightPath}
          fill={colors.textPrimary}
          stroke={colors.surface}
        />
        <Path
          d={shape.tailLightPath}
          fill={colors.error}
          stroke={colors.surface}
        />
      </G>

      <Path
        d={shape.windowPath}
        fill={colors.surfaceRaised}
        stroke={colors.background}
        strokeWidth={1.5}
      />
      <G clipPath={`url(#${id}window)`}>
        <Path
          d={WINDOW_REFLECTION_PATH}
          fill={colors.textPrimary}
          fillOpacity={0.1}
        />
        <Path
          d={shape.pillarPath}
          fill="none"
          stroke={colors.background}
          strokeWidth={6}
        />
      </G>
      <Path
        d={shape.trimPath}
        fill="none"
        stroke={colors.silver}
        strokeWidth={2.2}
      />
      <Path
        d={`M${mirror.x} ${mirror.y}${MIRROR_PATH}`}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={0.8}
      />
      {axleXs.map(x => (
        <Wheel key={x} x={x} radius={wheelRadius} />
      ))}
    </G>
  );
}
