import type { Feature, LineString, Point, Polygon } from 'geojson';
import type { Ref } from 'react';
import type { Bounds, Coordinate } from '../../../common/geo';

/** Longitudes are continuous within a feature, so they may lie outside [-180, 180]. */
export type MapFeature = Feature<Point | LineString | Polygon>;

/** A constant, or the name of the feature property that holds the value. */
export type LayerValue<Value> = Value | { property: string };

interface BaseLayer {
  /** Unique among all layers of a map. */
  id: string;
  /** #RRGGBB, without an alpha channel. */
  color: LayerValue<string>;
  opacity?: LayerValue<number>;
  /**
   * Makes the layer follow `setProgress`. `features` draws the features whose `progress` property
   * has been reached; they must be sorted by it. `length` draws that fraction of the projected
   * length of a source's only line.
   */
  reveal?: 'features' | 'length';
}

export interface FillLayer extends BaseLayer {
  type: 'fill';
}

/** Draws lines and the outlines of polygons. */
export interface LineLayer extends BaseLayer {
  type: 'line';
  width: number;
  /** The line widens over the 2 zoom levels below this one. The flat map ignores it. */
  wideningZoom?: number;
  /** In multiples of `width`. */
  dashPattern?: [dash: number, gap: number];
}

export interface CircleLayer extends BaseLayer {
  type: 'circle';
  radius: number;
  /** Drawn outside `radius`. */
  stroke?: { color: string; width: number };
}

export type MapLayer = FillLayer | LineLayer | CircleLayer;

/** Every layer draws every feature. A map receives a source again only if its identity changes. */
export interface MapSource {
  id: string;
  features: MapFeature[];
  layers: readonly MapLayer[];
  /** Set if the features are cells. The flat map aligns its grid with them. */
  cellResolution?: number;
}

export interface MapCamera {
  center: Coordinate;
  /** The world is 512 × 2^zoom points wide. */
  zoom: number;
  /** The flat map ignores `pitchDeg` and `headingDeg`. Both default to 0. */
  pitchDeg?: number;
  headingDeg?: number;
}

/** Centres a coordinate in, or fits bounds to, the area inside the map's insets. `camera` is used as is. */
export type CameraTarget =
  | { center: Coordinate; zoom: number }
  | {
      bounds: Bounds;
      padding?: number;
      minZoom?: number;
      maxZoom?: number;
      /** If `bounds` does not fit at `minZoom`: the first of these that does, or else the last. */
      fallbackBounds?: Bounds[];
    }
  | { camera: MapCamera };

export interface CameraTransition {
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface MapViewport {
  /** Covers the whole view, including the area under the insets. */
  bounds: Bounds;
  center: Coordinate;
  zoom: number;
}

/** The width of each edge that panels or system bars cover, in points. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapStyleName = 'dark' | 'satellite';

/** No method re-renders the map's parent, so each may be called on every frame. */
export interface MapViewHandle {
  /** Puts `camera.center` at the centre of the view. Jumps if `transition` is omitted. */
  setCamera(camera: MapCamera, transition?: CameraTransition): void;
  /** Updates the layers that have `reveal`. `progress` is in [0, 1] and starts at 0. */
  setProgress(progress: number): void;
  /** Draws the position marker above all sources. Null hides it. */
  setMarker(coordinate: Coordinate | null): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessToken: string;
  /** `satellite` includes 3D terrain and the sky. */
  styleName: MapStyleName;
  /** Shows place and street names. Read once, on mount. */
  hasLabels: boolean;
  /** In drawing order, bottom first. */
  sources: readonly MapSource[];
  initialCamera: MapCamera;
  /** The attribution and the scale bar stay inside the insets. */
  insets: MapInsets;
  /** Enables panning and zooming. Gestures never rotate or tilt the map. */
  isInteractive: boolean;
  /** Calls to the handle before `onLoad` may have no effect. */
  onLoad(): void;
  /** Called when the camera of an interactive map has stopped moving. */
  onCameraIdle(camera: MapCamera): void;
  onPress(coordinate: Coordinate): void;
}
