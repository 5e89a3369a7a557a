import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { clamp } from '../../../shared/utils/numbers';
import { PLOT_BOTTOM } from './ElevationPlot';

interface ElevationCursorProps {
  x: number;
  y: number;
  readout: string;
  chartWidth: number;
}

const DOT_SIZE = 14;
const READOUT_WIDTH = 128;

export function ElevationCursor({
  x,
  y,
  readout,
  chartWidth,
}: ElevationCursorProps) {
  const readoutLeft = clamp(
    x - READOUT_WIDTH / 2,
    0,
    chartWidth - READOUT_WIDTH + spacing.sm,
  );
  return (
    <View style={styles.overlay}>
      <View style={[styles.line, { left: x }]} />
      <View style={[styles.readout, { left: readoutLeft }]}>
        <Text
          variant="captionStrong"
          color="textOnAccent"
          align="center"
          allowFontScaling={false}
        >
          {readout}
        </Text>
      </View>
      <View style={[styles.dot, { left: x, top: y }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    top: 0,
    width: 1,
    height: PLOT_BOTTOM,
    marginLeft: -0.5,
    backgroundColor: colors.textPrimary,
  },
  readout: {
    position: 'absolute',
    top: 0,
    width: READOUT_WIDTH,
    paddingVertical: 1,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    backgroundColor: colors.accent,
  },
});
