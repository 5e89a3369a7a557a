import { memo } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AreaSeries } from '../../../shared/components/AreaSeries';
import { Text } from '../../../shared/components/Text';
import { colors, spacing, typography } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import type {
  ProfileProjection,
  Rectangle,
} from '../../../shared/utils/profileProjection';
import type { ElevationAxes } from '../utils/elevationAxes';

interface ElevationPlotProps {
  profile: readonly ElevationPoint[];
  axes: ElevationAxes;
  projection: ProfileProjection;
  width: number;
}

const LABEL_CHARACTER_WIDTH = 6;
/** Leaves room for the cursor's readout. */
const PLOT_TOP = 28;
export const PLOT_BOTTOM = 116;
export const CHART_HEIGHT = 140;
const DISTANCE_LABEL_WIDTH = 48;

/** Leaves room on the left for labels as long as `altitudeLabel`. */
export function computePlotFrame(
  chartWidth: number,
  altitudeLabel: string,
): Rectangle {
  const left = LABEL_CHARACTER_WIDTH * altitudeLabel.length + spacing.md;
  return {
    left,
    top: PLOT_TOP,
    width: chartWidth - left,
    height: PLOT_BOTTOM - PLOT_TOP,
  };
}

function AxisLabel({ text, style }: { text: string; style: TextStyle[] }) {
  return (
    <Text
      variant="small"
      color="textMuted"
      allowFontScaling={false}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

/** The static part of the chart: grid lines, axis labels and the profile. */
export const ElevationPlot = memo(function ElevationPlotContent({
  profile,
  axes,
  projection,
  width,
}: ElevationPlotProps) {
  const { formatAltitude, formatDistance, formatNumber } = useFormatters();
  const { projectAltitude, projectDistance, projectPoint } = projection;
  const gridLines = axes.altitudeTicksM.map(
    altitudeM =>
      `M${projectDistance(0)} ${projectAltitude(altitudeM)}H${width}`,
  );

  return (
    <View style={styles.plot}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={gridLines.join('')} stroke={colors.border} strokeWidth={1} />
        <AreaSeries
          points={profile.map(projectPoint)}
          baselineY={PLOT_BOTTOM}
          lineWidth={2}
        />
      </Svg>
      {axes.altitudeTicksM.map(altitudeM => (
        <AxisLabel
          key={altitudeM}
          text={formatAltitude(altitudeM).text}
          style={[styles.altitudeLabel, { top: projectAltitude(altitudeM) }]}
        />
      ))}
      {axes.distanceTicks.map(({ distanceM, value }) => (
        <AxisLabel
          key={distanceM}
          text={formatNumber(value, Number.isInteger(value) ? 0 : 1)}
          style={[styles.distanceLabel, { left: projectDistance(distanceM) }]}
        />
      ))}
      <AxisLabel
        text={formatDistance(axes.domain.endDistanceM).text}
        style={[styles.totalLabel]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none' },
  label: { position: 'absolute' },
  altitudeLabel: { left: 0, marginTop: -typography.small.lineHeight / 2 },
  distanceLabel: {
    top: PLOT_BOTTOM + spacing.xs,
    width: DISTANCE_LABEL_WIDTH,
    marginLeft: -DISTANCE_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  totalLabel: { top: PLOT_BOTTOM + spacing.xs, right: 0 },
});
