import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import type { Coordinate } from '../../../common/geo';
import type {
  CameraTransition,
  MapCamera,
  MapViewHandle,
  MapViewProps,
} from '../../../src/shared/types/map';

/** A FakeMapView with this `accessToken` never calls `onLoad`, like a map with a revoked token. */
export const REVOKED_ACCESS_TOKEN = 'pk.revoked';

/** Records the props and commands that a FakeMapView has received. */
export class FakeMap implements MapViewHandle {
  camera: MapCamera;
  transition: CameraTransition | undefined;
  progress = 0;
  marker: Coordinate | null = null;
  renderCount = 0;

  constructor(public props: MapViewProps) {
    this.camera = props.initialCamera;
  }

  setCamera(camera: MapCamera, transition?: CameraTransition): void {
    this.camera = camera;
    this.transition = transition;
  }

  setProgress(progress: number): void {
    this.progress = progress;
  }

  setMarker(coordinate: Coordinate | null): void {
    this.marker = coordinate;
  }
}

/** In the order of mounting, so the last one belongs to the top screen. */
export const mountedFakeMaps = new Set<FakeMap>();

export function FakeMapView(props: MapViewProps) {
  const [map] = useState(() => new FakeMap(props));
  useImperativeHandle(props.ref, () => map, [map]);

  useEffect(() => {
    map.props = props;
    map.renderCount++;
  });

  const reportLoad = useEffectEvent(() => {
    if (props.accessToken !== REVOKED_ACCESS_TOKEN) {
      props.onLoad();
    }
  });
  useEffect(() => {
    mountedFakeMaps.add(map);
    reportLoad();
    return () => {
      mountedFakeMaps.delete(map);
    };
  }, [map]);

  return <View testID="fake-map" />;
}
