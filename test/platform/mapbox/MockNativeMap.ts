import type { CameraStop, MapState, MapView } from '@rnmapbox/maps';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import type { Coordinate } from '../../../common/geo';
import type { MapCamera } from '../../../src/shared/types/map';

export type NativeMapProps = ComponentProps<typeof MapView>;

const ZOOM_GESTURES = [
  'pinchZoomEnabled',
  'doubleTapToZoomInEnabled',
  'doubleTouchToZoomOutEnabled',
  'quickZoomEnabled',
] as const;

function convertToCamera(stop: CameraStop): MapCamera {
  const [longitude, latitude] = stop.centerCoordinate as [number, number];
  return {
    center: { latitude, longitude },
    zoom: stop.zoomLevel!,
    pitchDeg: stop.pitch,
    headingDeg: stop.heading,
  };
}

/** The native view of @rnmapbox/maps 10.3.5 on the current `Platform.OS`. Needs fake timers. */
export class MockNativeMap {
  props: NativeMapProps = {};
  camera: MapCamera = { center: { latitude: 0, longitude: 0 }, zoom: 0 };
  commandCount = 0;
  private isStyleLoaded = false;
  private hasReportedLoad = false;
  private isHidden = false;
  private animationTimer: ReturnType<typeof setTimeout> | undefined;

  applyDefaultStop(stop: CameraStop): void {
    this.jumpTo(convertToCamera(stop));
  }

  /** A command reaches the main thread after the events that are already queued. */
  receiveCommand(stop: CameraStop): void {
    this.commandCount++;
    setTimeout(() => this.executeCommand(stop));
  }

  loadStyle(): void {
    this.isStyleLoaded = true;
    this.props.onDidFinishLoadingStyle?.();
  }

  /** Completes the tiles of the current view. The load event fires only for the first view. */
  loadTiles(): void {
    if (!this.hasReportedLoad) {
      this.hasReportedLoad = true;
      this.props.onDidFinishLoadingMap?.();
    }
    this.props.onMapIdle?.(this.getState());
  }

  /** iOS runs no animation on a map that is off the screen. */
  hideView(): void {
    this.isHidden = Platform.OS === 'ios';
    if (this.isHidden) {
      clearTimeout(this.animationTimer);
    }
  }

  panTo(center: Coordinate): void {
    if (this.props.scrollEnabled) {
      this.setCamera({ ...this.camera, center });
    }
  }

  /** `zoomEnabled` misses one gesture on each platform. */
  listZoomGestures(): string[] {
    const { gestureSettings, zoomEnabled } = this.props;
    const missedGesture =
      Platform.OS === 'ios'
        ? 'doubleTouchToZoomOutEnabled'
        : 'quickZoomEnabled';
    return ZOOM_GESTURES.filter(
      gesture =>
        gestureSettings?.[gesture] ??
        (zoomEnabled || gesture === missedGesture),
    );
  }

  private executeCommand(stop: CameraStop): void {
    const camera = convertToCamera(stop);
    // The only mode that iOS applies directly. It leaves a running animation running.
    if (Platform.OS === 'ios' && stop.animationMode === 'moveTo') {
      this.jumpTo(camera);
      return;
    }
    clearTimeout(this.animationTimer);
    if (Platform.OS === 'android' && stop.animationDuration === 0) {
      this.jumpTo(camera);
    } else if (!this.isHidden) {
      this.animationTimer = setTimeout(
        () => this.setCamera(camera),
        stop.animationDuration,
      );
    }
  }

  /** Android's jump is a flight of zero length, which loses the latitude before the style loads. */
  private jumpTo(camera: MapCamera): void {
    const isClamped = Platform.OS === 'android' && !this.isStyleLoaded;
    const latitude = isClamped ? 0 : camera.center.latitude;
    this.setCamera({ ...camera, center: { ...camera.center, latitude } });
  }

  private setCamera(camera: MapCamera): void {
    this.camera = camera;
    this.props.onCameraChanged?.(this.getState());
  }

  private getState(): MapState {
    const { latitude, longitude } = this.camera.center;
    const center = [longitude, latitude];
    return { properties: { center, zoom: this.camera.zoom } } as MapState;
  }
}
