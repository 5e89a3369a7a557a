import {
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import { useImperativeHandle, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';
import {
  MAX_PITCH_DEG,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../domain/geometry/camera';
import { useFrameStore } from '../../shared/map/hooks/useFrameStore';
import { findUpperLayerId } from '../../shared/map/utils/baseMapStyle';
import { computeOrnamentPosition } from '../../shared/map/utils/ornamentPosition';
import { MARKER_LAYERS } from '../../shared/map/utils/pointSources';
import type { MapSource, MapViewProps } from '../../shared/types/map';
import { buildDarkStyleJson } from './darkStyle';
import { convertToCoordinate } from './MapboxCameraController';
import { MapboxMarker, MapboxSource } from './MapboxSource';
import { MapboxTerrain } from './MapboxTerrain';
import { useMapboxCamera } from './useMapboxCamera';

const LOGO_WIDTH = 88;

/** Must resolve before a map mounts: without a token, Android's map crashes the process. */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Mapbox stacks layers in the order of mounting, so a source remounts if one below it changes. */
function buildSourceKey(sources: readonly MapSource[], index: number): string {
  return sources
    .slice(0, index + 1)
    .map(source => source.id)
    .join();
}

export function MapboxMapView(props: MapViewProps) {
  const { ref, styleName, hasLabels, sources, insets, onPress } = props;
  const { cameraController, cameraProps } = useMapboxCamera(props);
  const { frameStore, setProgress, setMarker } = useFrameStore();
  const [darkStyleJson] = useState(() => buildDarkStyleJson(hasLabels));
  const [safeAreaBottom, setSafeAreaBottom] = useState(0);

  useImperativeHandle(ref, () => ({
    setCamera: (camera, transition) =>
      cameraController.setCamera(camera, transition),
    setProgress,
    setMarker,
  }));

  const isSatellite = styleName === 'satellite';
  // iOS adds the map's own safe area, which is 0 unless the map reaches the home indicator.
  const logoPosition = computeOrnamentPosition({
    ...insets,
    bottom: insets.bottom - (Platform.OS === 'ios' ? safeAreaBottom : 0),
  });
  return (
    <SafeAreaListener
      style={StyleSheet.absoluteFill}
      onChange={safeArea => setSafeAreaBottom(safeArea.insets.bottom)}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        {...(isSatellite
          ? { styleURL: StyleURL.Satellite }
          : { styleJSON: darkStyleJson })}
        {...cameraProps}
        projection="mercator"
        // A SurfaceView on Android ignores the clipping and transitions of its parents.
        surfaceView={false}
        maxPitch={MAX_PITCH_DEG}
        compassEnabled={false}
        scaleBarEnabled={false}
        logoEnabled
        logoPosition={logoPosition}
        attributionEnabled
        attributionPosition={{
          ...logoPosition,
          left: logoPosition.left + LOGO_WIDTH,
        }}
        onPress={({ geometry }) =>
          onPress(convertToCoordinate(geometry.coordinates))
        }
      >
        <Camera
          ref={cameraController.cameraRef}
          defaultSettings={cameraController.initialStop}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        {isSatellite && <MapboxTerrain />}
        <MapboxMarker frameStore={frameStore} />
        {sources.map((source, index) => (
          <MapboxSource
            key={buildSourceKey(sources, index)}
            source={source}
            frameStore={frameStore}
            upperLayerId={
              isSatellite
                ? MARKER_LAYERS[0].id
                : findUpperLayerId(sources, index)
            }
          />
        ))}
      </MapView>
    </SafeAreaListener>
  );
}
