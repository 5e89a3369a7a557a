import {
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { wrapDegrees, type Coordinate } from '../../../common/geo';
import {
  MAX_PITCH_DEG,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../domain/geometry/camera';
import { findUpperLayerId } from '../../shared/map/utils/baseMapStyle';
import { createFrameStore } from '../../shared/map/utils/frameStore';
import { computeOrnamentPosition } from '../../shared/map/utils/ornamentPosition';
import { MARKER_LAYERS } from '../../shared/map/utils/pointSources';
import type {
  CameraTransition,
  MapCamera,
  MapSource,
  MapViewProps,
} from '../../shared/types/map';
import { buildDarkStyleJson } from './darkStyle';
import { MapboxMarker, MapboxSource } from './MapboxSource';
import { MapboxTerrain } from './MapboxTerrain';

/** Mapbox's own idle event also waits for tiles, which a slow network delays. */
const CAMERA_IDLE_DELAY_MS = 120;
const LOGO_WIDTH = 88;
const ANIMATION_MODES = { ease: 'easeTo', linear: 'linearTo' } as const;

/** Must resolve before a map mounts: without a token, Android's map crashes the process. */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

function convertToCameraStop(
  { center, zoom, pitchDeg = 0, headingDeg = 0 }: MapCamera,
  transition?: CameraTransition,
): CameraStop {
  return {
    centerCoordinate: [center.longitude, center.latitude],
    zoomLevel: zoom,
    pitch: pitchDeg,
    heading: headingDeg,
    animationMode: transition ? ANIMATION_MODES[transition.easing] : 'none',
    animationDuration: transition?.durationMs ?? 0,
  };
}

function convertToCoordinate(position: Position): Coordinate {
  return { longitude: wrapDegrees(position[0]!), latitude: position[1]! };
}

/** Mapbox stacks layers in the order of mounting, so a source remounts if one below it changes. */
function buildSourceKey(sources: readonly MapSource[], index: number): string {
  return sources
    .slice(0, index + 1)
    .map(source => source.id)
    .join();
}

export function MapboxMapView({
  ref,
  styleName,
  hasLabels,
  sources,
  initialCamera,
  insets,
  isInteractive,
  onLoad,
  onCameraIdle,
  onPress,
}: MapViewProps) {
  const cameraRef = useRef<Camera>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const [frameStore] = useState(createFrameStore);
  const [darkStyleJson] = useState(() => buildDarkStyleJson(hasLabels));
  const [initialStop] = useState(() => convertToCameraStop(initialCamera));

  useImperativeHandle(ref, () => ({
    setCamera: (camera, transition) =>
      cameraRef.current?.setCamera(convertToCameraStop(camera, transition)),
    setProgress: progress => frameStore.setState({ progress }),
    setMarker: marker => frameStore.setState({ marker }),
  }));
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function handleLoad() {
    setIsLoaded(true);
    onLoad();
  }

  function handleCameraChange({ properties: { center, zoom } }: MapState) {
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(
      () => onCameraIdle({ center: convertToCoordinate(center), zoom }),
      CAMERA_IDLE_DELAY_MS,
    );
  }

  const isSatellite = styleName === 'satellite';
  const logoPosition = computeOrnamentPosition(insets);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      {...(isSatellite
        ? { styleURL: StyleURL.Satellite }
        : { styleJSON: darkStyleJson })}
      projection="mercator"
      // A SurfaceView on Android ignores the clipping and transitions of its parents.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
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

      onDidFinishLoadingMap={handleLoad}
      onCameraChanged={
        isInteractive && isLoaded ? handleCameraChange : undefined
      }
      onPress={({ geometry }) =>
        onPress(convertToCoordinate(geometry.coordinates))
      }
    >
      <Camera
        ref={cameraRef}
        defaultSettings={initialStop}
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
            isSatellite ? MARKER_LAYERS[0].id : findUpperLayerId(sources, index)
          }
        />
      ))}
    </MapView>
  );
}
