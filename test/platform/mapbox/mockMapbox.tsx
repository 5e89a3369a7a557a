import type { CameraStop } from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import {
  createElement,
  useEffect,
  useImperativeHandle,
  useState,
  type Ref,
} from 'react';
import { advanceTime } from '../../support/advanceTime';
import { MockNativeMap, type NativeMapProps } from './MockNativeMap';

interface MockCameraProps {
  ref: Ref<{ setCamera(stop: CameraStop): void }>;
  defaultSettings: CameraStop;
}

const STYLE_COMPONENT_NAMES = [
  'Atmosphere',
  'CircleLayer',
  'FillLayer',
  'LineLayer',
  'RasterDemSource',
  'ShapeSource',
  'Terrain',
];

/** The package's evaluation, calls and renders, in order. */
export const mapboxEvents: string[] = [];

/** The native view of the map that mounted last. */
export let nativeMap: MockNativeMap;

function renderHostElement(name: string, props: { id?: string }) {
  const testID = props.id ? `${name}:${props.id}` : name;
  mapboxEvents.push(testID);
  return createElement(name, { ...props, testID });
}

function MapView(props: NativeMapProps) {
  [nativeMap] = useState(() => new MockNativeMap());
  nativeMap.props = props;
  return renderHostElement('MapView', props);
}

function Camera({ ref, defaultSettings }: MockCameraProps) {
  useImperativeHandle(ref, () => ({
    setCamera: stop => nativeMap.receiveCommand(stop),
  }));
  useEffect(
    () => nativeMap.applyDefaultStop(defaultSettings),
    [defaultSettings],
  );
  return null;
}

/** The factory for `jest.mock('@rnmapbox/maps')`. */
export function createMapboxMock() {
  mapboxEvents.push('evaluate');
  return {
    ...Object.fromEntries(
      STYLE_COMPONENT_NAMES.map(name => [
        name,
        (props: { id?: string }) => renderHostElement(name, props),
      ]),
    ),
    Camera,
    MapView,
    StyleURL: { Satellite: 'mapbox://styles/mapbox/satellite-v9' },
    async setAccessToken(token: string) {
      await Promise.resolve();
      mapboxEvents.push(`token=${token}`);
    },
    setTelemetryEnabled: (isEnabled: boolean) =>
      mapboxEvents.push(`telemetry=${isEnabled}`),
  };
}

/** Waits for the map to mount, loads its style and delivers the commands that follow. */
export async function loadMapStyle(): Promise<void> {
  await screen.findByTestId('MapView');
  act(() => nativeMap.loadStyle());
  await advanceTime(500);
}

export async function loadMapTiles(): Promise<void> {
  act(() => nativeMap.loadTiles());
  await advanceTime(500);
}
