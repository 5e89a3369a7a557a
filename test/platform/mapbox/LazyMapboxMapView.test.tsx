import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight } from '../../dev/simulation/legs';
import { NO_INSETS } from '../../src/domain/geometry/camera';
import { LazyMapboxMapView } from '../../src/platform/mapbox/LazyMapboxMapView';
import { mapColors } from '../../src/shared/constants/theme';
import type { MapViewHandle, MapViewProps } from '../../src/shared/types/map';
import { buildTestReplay } from '../support/buildTestReplay';

/** The package's evaluation, calls and renders, in order. */
const mockEvents: string[] = [];
const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const React = require('react');
  mockEvents.push('evaluate');
  function createComponent(name: string) {
    return function MockComponent({
      ref,
      ...props
    }: {
      id?: string;
      ref?: unknown;
    }) {
      const testID = props.id ? `${name}:${props.id}` : name;
      mockEvents.push(testID);
      React.useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
      return React.createElement(name, { ...props, testID });
    };
  }
  const componentNames = [
    'Atmosphere',
    'Camera',
    'CircleLayer',
    'FillLayer',
    'LineLayer',
    'MapView',
    'RasterDemSource',
    'ShapeSource',
    'Terrain',
  ];
  return {
    ...Object.fromEntries(
      componentNames.map(name => [name, createComponent(name)]),
    ),
    StyleURL: { Satellite: 'mapbox://styles/mapbox/satellite-v9' },
    async setAccessToken(token: string) {
      await Promise.resolve();
      mockEvents.push(`token=${token}`);
    },
    setTelemetryEnabled: (isEnabled: boolean) =>
      mockEvents.push(`telemetry=${isEnabled}`),
  };
});

const CAMERA = { center: { latitude: -34.9, longitude: -56.2 }, zoom: 12 };
const eventsAfterImport = [...mockEvents];
const { sources } = buildTestReplay(
  buildDrive([driveStraight({ distanceM: 2000, speedKmh: 50 })]),
);

async function renderMap(
  overrides: Partial<MapViewProps> = {},
): Promise<MapViewHandle> {
  const ref = createRef<MapViewHandle>();
  render(
    <LazyMapboxMapView
      ref={ref}
      accessToken="pk.test"
      styleName="dark"
      hasLabels
      sources={[]}
      initialCamera={CAMERA}
      insets={NO_INSETS}
      isInteractive
      onLoad={jest.fn()}
      onCameraIdle={jest.fn()}
      onPress={jest.fn()}
      {...overrides}
    />,
  );
  fireEvent(await screen.findByTestId('MapView'), 'didFinishLoadingMap');
  return ref.current!;
}

function getProps(testID: string) {
  return screen.getByTestId(testID).props;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockEvents.length = 0;
});

describe('LazyMapboxMapView', () => {
  it('does not evaluate the Mapbox package when it is imported', () => {
    expect(eventsAfterImport).toEqual([]);
  });

  it('sets the token and disables telemetry before it mounts a map', async () => {
    await renderMap({ accessToken: 'pk.new' });

    expect(
      mockEvents.filter(event => event !== 'evaluate').slice(0, 3),
    ).toEqual(['token=pk.new', 'telemetry=false', 'MapView']);
  });

  it('keeps the logo and the attribution above the bottom inset', async () => {
    await renderMap({ insets: { ...NO_INSETS, bottom: 200 } });

    expect(getProps('MapView')).toMatchObject({
      logoEnabled: true,
      logoPosition: { bottom: 208 },
      attributionEnabled: true,
      attributionPosition: { bottom: 208 },
    });
  });

  it("draws the dark style in the app's colours, with cells below its labels", async () => {
    await renderMap({ sources });

    const { styleJSON, styleURL } = getProps('MapView');
    const layers: { id: string; type: string; paint: object }[] =
      JSON.parse(styleJSON).layers;
    expect(styleURL).toBeUndefined();
    expect(layers[0]!.paint).toEqual({ 'background-color': mapColors.land });
    const { belowLayerID } = getProps('FillLayer:replay-entered-cells-fill');
    expect(layers.find(layer => layer.id === belowLayerID)!.type).toBe(
      'symbol',
    );
  });

  it('hides every label layer if hasLabels is false', async () => {
    await renderMap({ hasLabels: false });

    const layers: { type: string; layout: { visibility: string } }[] =
      JSON.parse(getProps('MapView').styleJSON).layers;
    const labelLayers = layers.filter(layer => layer.type === 'symbol');
    expect(labelLayers.map(layer => layer.layout.visibility)).toEqual([
      'none',
      'none',
      'none',
    ]);
  });

  it('adds terrain and atmosphere to the satellite style', async () => {
    await renderMap({ styleName: 'satellite' });

    expect(getProps('MapView').styleURL).toContain('satellite');
    const terrainSource = screen.getByTestId('RasterDemSource:terrain');
    expect(terrainSource).toContainElement(screen.getByTestId('Terrain'));
    expect(terrainSource).toContainElement(screen.getByTestId('Atmosphere'));
  });

  it.each([
    [undefined, 'none', 0],
    [{ easing: 'linear', durationMs: 200 }, 'linearTo', 200],
    [{ easing: 'ease', durationMs: 600 }, 'easeTo', 600],
  ] as const)(
    'converts the transition %j to %s',
    async (transition, animationMode, animationDuration) => {
      const map = await renderMap();

      map.setCamera({ ...CAMERA, pitchDeg: 75, headingDeg: 30 }, transition);

      expect(mockSetCamera).toHaveBeenLastCalledWith({
        centerCoordinate: [-56.2, -34.9],
        zoomLevel: 12,
        pitch: 75,
        heading: 30,
        animationMode,
        animationDuration,
      });
    },
  );

  it('reveals the route and moves the marker without sending the route again', async () => {
    const map = await renderMap({ sources });
    mockEvents.length = 0;

    act(() => {
      map.setProgress(0.5);
      map.setMarker(CAMERA.center);
    });

    expect(getProps('ShapeSource:replay-route').lineMetrics).toBe(true);
    expect(
      getProps('LineLayer:replay-route-core').style.lineTrimOffset,
    ).toEqual([0.5, 1]);
    expect(getProps('FillLayer:replay-entered-cells-fill').filter).toEqual([
      '<=',
      ['get', 'progress'],
      expect.closeTo(0.5, 0.5),
    ]);
    expect(
      getProps('ShapeSource:marker').shape.features[0].geometry.coordinates,
    ).toEqual([-56.2, -34.9]);
    expect(mockEvents.filter(event => event.startsWith('ShapeSource'))).toEqual(
      ['ShapeSource:marker'],
    );
  });

  it('reports only the last camera of a gesture', async () => {
    const onCameraIdle = jest.fn();
    await renderMap({ onCameraIdle });

    for (const longitude of [179, 181]) {
      fireEvent(screen.getByTestId('MapView'), 'cameraChanged', {
        properties: { center: [longitude, 10], zoom: 9 },
      });
    }
    jest.runOnlyPendingTimers();

    expect(onCameraIdle.mock.calls).toEqual([
      [{ center: { latitude: 10, longitude: -179 }, zoom: 9 }],
    ]);
  });

  it('reports the coordinate of a tap', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    fireEvent.press(screen.getByTestId('MapView'), {
      geometry: { coordinates: [-56.2, -34.9] },
    });

    expect(onPress).toHaveBeenCalledWith(CAMERA.center);
  });
});
