import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import {
  createProjection,
  type Projection,
} from '../../../domain/geometry/camera';
import type { FrameStore } from '../utils/frameStore';
import { buildMarkerSource, MARKER_RADIUS } from '../utils/pointSources';
import { FlatMapSource } from './FlatMapSource';

interface FlatMapMarkerProps {
  projection: Projection;
  frameStore: FrameStore;
}

const ICON_SIZE = { width: 2 * MARKER_RADIUS, height: 2 * MARKER_RADIUS };
const ICON_CAMERA = { center: { latitude: 0, longitude: 0 }, zoom: 0 };
const ICON_SOURCE = buildMarkerSource(ICON_CAMERA.center);
const ICON_PROJECTION = createProjection(ICON_CAMERA, ICON_SIZE);

/** Draws the marker once and moves it with a transform. */
export function FlatMapMarker({ projection, frameStore }: FlatMapMarkerProps) {
  const marker = useStore(frameStore, frame => frame.marker);
  if (!marker) {
    return null;
  }
  const { x, y } = projection.project(marker);
  return (
    <View
      testID="flat-map-marker"
      style={[
        styles.marker,
        { transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      <Svg {...ICON_SIZE}>
        <FlatMapSource
          source={ICON_SOURCE}
          projection={ICON_PROJECTION}
          frameStore={frameStore}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER_RADIUS,
    top: -MARKER_RADIUS,
    pointerEvents: 'none',
  },
});
