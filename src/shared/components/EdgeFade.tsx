import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors } from '../constants/theme';
import { useServices } from '../hooks/useServices';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

const OPACITIES = { top: [1, 0.7, 0], bottom: [0, 0.7, 1] };

/** Fades the parent's content into the background at `edge`. Touches pass through. */
export function EdgeFade({ edge, height }: EdgeFadeProps) {
  const { GradientView } = useServices();
  return (
    <View style={[styles.fade, { [edge]: 0, height }]}>
      <GradientView
        colors={OPACITIES[edge].map(opacity =>
          applyOpacity(colors.background, opacity),
        )}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
