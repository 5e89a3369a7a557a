import type { Camera, CameraStop, MapState } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import { createRef, type RefObject } from 'react';
import { wrapDegrees, type Coordinate } from '../../../common/geo';
import { MAP_UPDATE_INTERVAL_MS } from '../../shared/map/utils/frameStore';
import type {
  CameraTransition,
  MapCamera,
  MapViewProps,
} from '../../shared/types/map';

export type CameraListeners = Pick<MapViewProps, 'onLoad' | 'onCameraIdle'>;

/** Mapbox's own idle event also waits for tiles, which a slow network delays. */
const CAMERA_IDLE_DELAY_MS = 120;
const EQUATOR_TOLERANCE_DEG = 1e-6;
const ANIMATION_MODES = { ease: 'easeTo', linear: 'linearTo' } as const;

export function convertToCoordinate(position: Position): Coordinate {
  return { longitude: wrapDegrees(position[0]!), latitude: position[1]! };
}

function convertToCameraStop(
  { center, zoom, pitchDeg = 0, headingDeg = 0 }: MapCamera,
  animationMode: CameraStop['animationMode'],
  animationDuration = 0,
): CameraStop {
  return {
    centerCoordinate: [center.longitude, center.latitude],
    zoomLevel: zoom,
    pitch: pitchDeg,
    heading: headingDeg,
    animationMode,
    animationDuration,
  };
}

/**
 * A jump takes two stops. On iOS only `moveTo` moves a map that is off the screen, and only
 * another animation cancels a running one.
 */
function buildCameraStops(
  camera: MapCamera,
  transition?: CameraTransition,
): CameraStop[] {
  if (transition) {
    const { easing, durationMs } = transition;
    return [convertToCameraStop(camera, ANIMATION_MODES[easing], durationMs)];
  }
  return [
    convertToCameraStop(camera, 'linearTo'),
    convertToCameraStop(camera, 'moveTo'),
  ];
}

function isOnEquator({ center }: MapCamera): boolean {
  return Math.abs(center.latitude) < EQUATOR_TOLERANCE_DEG;
}

/** Sends cameras to a Mapbox map, and derives `onLoad` and `onCameraIdle` from its events. */
export class MapboxCameraController {
  readonly cameraRef = createRef<Camera>();
  readonly initialStop: CameraStop;
  private reportedCamera: MapCamera | null = null;
  /** Android can replace the latitude with 0 in a camera that it receives before the style loads. */
  private isLatitudeClamped = false;
  private isLoadPending = false;

  private readonly sendCamera = throttle(
    (camera: MapCamera, transition?: CameraTransition) => {
      for (const stop of buildCameraStops(camera, transition)) {
        this.cameraRef.current?.setCamera(stop);
      }
    },
    MAP_UPDATE_INTERVAL_MS,
  );

  private readonly reportIdle = debounce((camera: MapCamera) => {
    this.reportedCamera = camera;
    this.listenersRef.current.onCameraIdle(camera);
  }, CAMERA_IDLE_DELAY_MS);

  constructor(
    private targetCamera: MapCamera,
    private readonly listenersRef: RefObject<CameraListeners>,
  ) {
    this.initialStop = convertToCameraStop(targetCamera, 'moveTo');
  }

  setCamera(camera: MapCamera, transition?: CameraTransition): void {
    // Sending the map's own camera back would interrupt a gesture that has continued since.
    if (camera !== this.reportedCamera) {
      this.targetCamera = camera;
      this.reportedCamera = null;
      this.reportIdle.cancel();
      this.sendCamera(camera, transition);
    }
  }

  handleStyleLoad(): void {
    this.sendCamera(this.targetCamera);
  }

  handleCameraChange({ properties: { center, zoom } }: MapState): void {
    const camera = { center: convertToCoordinate(center), zoom };
    this.isLatitudeClamped =
      isOnEquator(camera) && !isOnEquator(this.targetCamera);
    if (!this.isLatitudeClamped) {
      this.reportIdle(camera);
    }
  }

  /** Mapbox reports only the first view that loads. The idle event marks the load of a later one. */
  handleMapLoad(): void {
    this.isLoadPending = true;
    this.handleMapIdle();
  }

  handleMapIdle(): void {
    if (!this.isLoadPending) {
      return;
    }
    if (this.isLatitudeClamped) {
      this.sendCamera(this.targetCamera);
    } else {
      this.isLoadPending = false;
      // `onLoad` restores the camera that the parent knows, so a pending one is reported first.
      this.reportIdle.flush();
      this.listenersRef.current.onLoad();
    }
  }

  cancelTimers(): void {
    this.sendCamera.cancel();
    this.reportIdle.cancel();
  }
}
