import { Component } from 'react';
import { View } from 'react-native';
import type { Coordinate } from '../../../common/geo';
import type {
  CameraTransition,
  MapCamera,
  MapViewHandle,
  MapViewProps,
} from '../../../src/shared/types/map';
import { REVOKED_ACCESS_TOKEN } from './revokedAccessToken';

/** The map of the Jest tests. It draws nothing and records the commands that it receives. */
export class FakeMapView
  extends Component<MapViewProps>
  implements MapViewHandle
{
  camera = this.props.initialCamera;
  transition: CameraTransition | undefined;
  progress = 0;
  marker: Coordinate | null = null;
  renderCount = 0;

  override componentDidMount(): void {
    if (this.props.accessToken !== REVOKED_ACCESS_TOKEN) {
      // Waits for one more commit, because React attaches the parent's ref after this method.
      this.forceUpdate(() => this.props.onLoad());
    }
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

  override render() {
    this.renderCount++;
    return <View testID="fake-map" />;
  }
}
