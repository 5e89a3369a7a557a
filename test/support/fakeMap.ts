import { screen } from '@testing-library/react-native';
import type { Coordinate } from '../../common/geo';
import { FakeMapView } from '../../dev/fakes/map/FakeMapView';
import type { MapCamera, MapFeature } from '../../src/shared/types/map';
import { runInAsyncAct } from './actScope';

/** Returns the map of the topmost screen that has one. */
export function getFakeMap(): FakeMapView {
  return screen.UNSAFE_getAllByType(FakeMapView).at(-1)!.instance;
}

/** Returns an empty array if the map has no source with `sourceId`. */
export function getMapFeatures(sourceId: string): MapFeature[] {
  const { sources } = getFakeMap().props;
  return sources.find(source => source.id === sourceId)?.features ?? [];
}

export async function pressMap(coordinate: Coordinate): Promise<void> {
  await runInAsyncAct(async () => getFakeMap().props.onPress(coordinate));
}

/** Simulates a pan or pinch that ends at `camera`. */
export async function moveMap(camera: MapCamera): Promise<void> {
  const map = getFakeMap();
  map.setCamera(camera);
  await runInAsyncAct(async () => map.props.onCameraIdle(camera));
}
