import { useEffect, useEffectEvent, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  computeCenterOffset,
  createProjection,
  NO_INSETS,
  type Size,
} from '../../../domain/geometry/camera';
import type { MapViewProps } from '../../types/map';
import { OVERSCAN, useFlatCamera } from '../hooks/useFlatCamera';
import { useFlatMapGesture } from '../hooks/useFlatMapGesture';
import { useFrameStore } from '../hooks/useFrameStore';
import { CityLabels } from './CityLabels';
import { FlatMapDrawing } from './FlatMapDrawing';
import { FlatMapMarker } from './FlatMapMarker';
import { ScaleBar } from './ScaleBar';

interface FlatMapViewProps extends Omit<
  MapViewProps,
  'accessToken' | 'styleName'
> {
  size: Size;
}

/** On Android, each change of the progress rasterizes a bitmap of the map's size. */
const PROGRESS_INTERVAL_MS = 100;

/** A north-up SVG map that needs no network. */
export function FlatMapView({
  ref,
  sources,
  initialCamera,
  insets,
  size,
  isInteractive,
  hasLabels,
  onLoad,
  onCameraIdle,
  onPress,
}: FlatMapViewProps) {
  const { frameStore, setProgress, setMarker } =
    useFrameStore(PROGRESS_INTERVAL_MS);
  const { camera, drawnCamera, controls } = useFlatCamera(
    initialCamera,
    onCameraIdle,
  );
  const gesture = useFlatMapGesture(controls, { size, isInteractive, onPress });

  useImperativeHandle(ref, () => ({
    setCamera: (nextCamera, transition) =>
      controls.animateCamera(nextCamera, transition?.durationMs ?? 0),
    setProgress,
    setMarker,
  }));
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => reportLoad(), []);

  const overscan = isInteractive ? OVERSCAN : 0;
  const drawingSize = useMemo(
    () => ({
      width: size.width + 2 * overscan,
      height: size.height + 2 * overscan,
    }),
    [size.width, size.height, overscan],
  );
  const offset = computeCenterOffset(camera, drawnCamera.center);
  const drawingLayout = {
    ...drawingSize,
    left: -overscan,
    top: -overscan,
    transform: [
      { translateX: offset.x },
      { translateY: offset.y },
      { scale: 2 ** (camera.zoom - drawnCamera.zoom) },
    ],
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="flat-map"
        style={StyleSheet.absoluteFill}
        collapsable={false}
      >
        <View style={[styles.drawing, drawingLayout]}>
          <FlatMapDrawing
            sources={sources}
            camera={drawnCamera}
            size={drawingSize}
            frameStore={frameStore}
          />
          {hasLabels && (
            <CityLabels
              camera={drawnCamera}
              size={drawingSize}
              sources={sources}
              {...(isInteractive ? NO_INSETS : insets)}
            />
          )}
        </View>
        <FlatMapMarker
          projection={createProjection(camera, size)}
          frameStore={frameStore}
        />
        {hasLabels && <ScaleBar camera={camera} insets={insets} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
