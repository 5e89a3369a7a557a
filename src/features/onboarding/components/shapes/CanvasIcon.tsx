import { StyleSheet, View } from 'react-native';
import type { Point } from '../../../../domain/geometry/mercator';
import { Icon, type IconName } from '../../../../shared/components/Icon';
import type { ColorName } from '../../../../shared/constants/theme';

interface CanvasIconProps {
  name: IconName;
  center: Point;
  size: number;
  color: ColorName;
}

/** An icon above a `Canvas`. It is a view, so it cannot be a child of the canvas. */
export function CanvasIcon({ center, size, ...iconProps }: CanvasIconProps) {
  const frame = {
    left: center.x - size,
    top: center.y - size,
    width: 2 * size,
    height: 2 * size,
  };
  return (
    <View style={[styles.icon, frame]}>
      <Icon {...iconProps} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
