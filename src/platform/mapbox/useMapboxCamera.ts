import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import type { MapViewProps } from '../../shared/types/map';
import {
  MapboxCameraController,
  type CameraListeners,
} from './MapboxCameraController';

/** Returns the map's camera controller, and the gesture and event props of its `MapView`. */
export function useMapboxCamera({
  initialCamera,
  isInteractive,
  onLoad,
  onCameraIdle,
}: MapViewProps) {
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  // Until the style loads, the map is blank and its camera may be wrong.
  const hasGestures = isInteractive && isStyleLoaded;

  const listeners: CameraListeners = {
    onLoad() {
      setIsLoaded(true);
      onLoad();
    },
    onCameraIdle(camera) {
      if (hasGestures) {
        onCameraIdle(camera);
      }
    },
  };
  const listenersRef = useRef(listeners);
  useEffect(() => {
    listenersRef.current = listeners;
  });
  const [cameraController] = useState(
    () => new MapboxCameraController(initialCamera, listenersRef),
  );
  useEffect(() => () => cameraController.cancelTimers(), [cameraController]);

  const cameraProps = {
    requestDisallowInterceptTouchEvent: isInteractive,
    scrollEnabled: hasGestures,
    zoomEnabled: hasGestures,
    // `zoomEnabled` omits the first of these gestures on iOS, and the second on Android.
    gestureSettings: {
      doubleTouchToZoomOutEnabled: hasGestures,
      quickZoomEnabled: hasGestures,
    },
    rotateEnabled: false,
    pitchEnabled: false,
    onDidFinishLoadingStyle() {
      setIsStyleLoaded(true);
      cameraController.handleStyleLoad();
    },
    onDidFinishLoadingMap: () => cameraController.handleMapLoad(),
    onMapIdle: () => cameraController.handleMapIdle(),
    // With a handler, the native view sends an event on every frame of a movement.
    onCameraChanged:
      isInteractive || !isLoaded
        ? (state: MapState) => cameraController.handleCameraChange(state)
        : undefined,
  };
  return { cameraController, cameraProps };
}
