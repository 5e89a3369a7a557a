import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../constants/theme';
import { useServices } from '../hooks/useServices';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
  /** The background's opacity at half of `height`. */
  middleOpacity?: number;
}

/** Fades the parent's content into the background at `edge`. Touches pass through. */
export function EdgeFade({ edge, height, middleOpacity = 0.7 }: EdgeFadeProps) {
  const { GradientView } = useServices();
  const opacities =
    edge === 'top' ? [1, middleOpacity, 0] : [0, middleOpacity, 1];
  return (
    <View
      style={[
        styles.fade,
        edge === 'top' ? styles.top : styles.bottom,
        { height },
      ]}
    >
      <GradientView
        colors={opacities.map(opacity =>
          applyOpacity(colors.background, opacity),
        )}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
