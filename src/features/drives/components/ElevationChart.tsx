import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Text } from '../../../shared/components/Text';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useLayoutSize } from '../../../shared/hooks/useLayoutSize';
import { useSettings } from '../../../shared/hooks/useSettings';
import type { ElevationPoint } from '../../../shared/types/driveStatistics';
import { clamp } from '../../../shared/utils/numbers';
import { createProfileProjection } from '../../../shared/utils/profileProjection';
import { computeElevationAxes } from '../utils/elevationAxes';
import { ElevationCursor } from './ElevationCursor';
import { CHART_HEIGHT, computePlotFrame, ElevationPlot } from './ElevationPlot';

interface ElevationChartProps {
  /** At least 2 points. */
  profile: readonly ElevationPoint[];
  totalDistanceM: number;
  onSelectPoint(point: ElevationPoint): void;
}

/** A touch that first moves this far horizontally is a drag. Vertically, it scrolls the screen. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap or a drag selects a point, which stays selected after the finger lifts. */
export function ElevationChart({
  profile,
  totalDistanceM,
  onSelectPoint,
}: ElevationChartProps) {
  const { t } = useTranslation('driveDetail');
  const { formatAltitude, formatDistance } = useFormatters();
  const units = useSettings(settings => settings.units);
  const { size, onLayout } = useLayoutSize();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const width = size?.width ?? 0;
  const axes = useMemo(
    () => computeElevationAxes(profile, totalDistanceM, units),
    [profile, totalDistanceM, units],
  );
  const topLabel = formatAltitude(axes.domain.maxAltitudeM).text;
  const projection = useMemo(
    () =>
      createProfileProjection(axes.domain, computePlotFrame(width, topLabel)),
    [axes, topLabel, width],
  );
  const selectedPoint =
    selectedIndex === null ? undefined : profile[selectedIndex];
  const readout =
    selectedPoint &&
    `${formatDistance(selectedPoint.distanceM).text} · ${formatAltitude(selectedPoint.altitudeM).text}`;

  function selectIndex(index: number) {
    setSelectedIndex(index);
    onSelectPoint(profile[index]!);
  }

  function selectNearestPoint({ x }: { x: number }) {
    const offsets = profile.map(point =>
      Math.abs(projection.projectDistance(point.distanceM) - x),
    );
    selectIndex(offsets.indexOf(Math.min(...offsets)));
  }

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = Math.ceil(profile.length / ACCESSIBILITY_STEP_COUNT);
    selectIndex(
      selectedIndex === null
        ? 0
        : clamp(selectedIndex + direction * step, 0, profile.length - 1),
    );
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      testID: 'elevation-pan',
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      onUpdate: selectNearestPoint,
    }),
    useTapGesture({
      maxDistance: DRAG_THRESHOLD,
      onActivate: selectNearestPoint,
    }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('chart.label')}
        aria-valuetext={readout}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.chart}
      >
        {size && (
          <ElevationPlot
            profile={profile}
            axes={axes}
            projection={projection}
            width={width}
          />
        )}
        {selectedPoint && readout ? (
          <ElevationCursor
            {...projection.projectPoint(selectedPoint)}
            readout={readout}
            chartWidth={width}
          />
        ) : (
          <Text
            variant="small"
            color="textMuted"
            allowFontScaling={false}
            style={styles.hint}
          >
            {t('chart.hint')}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  hint: { position: 'absolute', top: 0, alignSelf: 'center' },
});
