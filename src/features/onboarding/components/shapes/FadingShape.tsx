import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface FadingShapeProps {
  path: string;
  color: string;
  /** Evenly spaced from the top of the shape to its bottom. */
  opacities: readonly number[];
}

export function FadingShape({ path, color, opacities }: FadingShapeProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}
