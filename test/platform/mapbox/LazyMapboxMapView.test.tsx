import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { driveStraight } from '../../../dev/simulation/legs';
import { NO_INSETS } from '../../../src/domain/geometry/camera';
import { LazyMapboxMapView } from '../../../src/platform/mapbox/LazyMapboxMapView';
import { mapColors } from '../../../src/shared/constants/theme';
import type {
  MapViewHandle,
  MapViewProps,
} from '../../../src/shared/types/map';
import { advanceTime, runFrames } from '../../support/advanceTime';
import { buildTestReplay } from '../../support/buildTestReplay';
import { loadMapStyle, mapboxEvents, nativeMap } from './mockMapbox';

jest.mock('@rnmapbox/maps', () => require('./mockMapbox').createMapboxMock());

const CAMERA = { center: { latitude: -34.9, longitude: -56.2 }, zoom: 12 };
const eventsAfterImport = [...mapboxEvents];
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
  await loadMapStyle();
  return ref.current!;
}

function getProps(testID: string) {
  return screen.getByTestId(testID).props;
}

function getRouteTrim() {
  return getProps('LineLayer:replay-route-core').style.lineTrimOffset;
}

beforeEach(() => {
  jest.useFakeTimers();
  mapboxEvents.length = 0;
});

afterEach(() => jest.restoreAllMocks());

describe('LazyMapboxMapView', () => {
  it('does not evaluate the Mapbox package when it is imported', () => {
    expect(eventsAfterImport).toEqual([]);
  });

  it('sets the token and disables telemetry before it mounts a map', async () => {
    await renderMap({ accessToken: 'pk.new' });

    expect(
      mapboxEvents.filter(event => event !== 'evaluate').slice(0, 3),
    ).toEqual(['token=pk.new', 'telemetry=false', 'MapView']);
  });

  // iOS measures an ornament's position from the map's own safe area, and Android from its edge.
  it.each([
    ['ios', 34, 174],
    ['ios', 0, 208],
    ['android', 34, 208],
  ] as const)(
    'on %s with a safe area of %d keeps the ornaments 8 points above the inset',
    async (operatingSystem, safeAreaBottom, expectedBottom) => {
      jest.replaceProperty(Platform, 'OS', operatingSystem);
      await renderMap({ insets: { ...NO_INSETS, bottom: 200 } });

      fireEvent(screen.getByTestId('MapView'), 'insetsChange', {
        nativeEvent: { insets: { ...NO_INSETS, bottom: safeAreaBottom } },
      });

      expect(getProps('MapView')).toMatchObject({
        logoEnabled: true,
        logoPosition: { bottom: expectedBottom },
        attributionEnabled: true,
        attributionPosition: { bottom: expectedBottom },
      });
    },
  );

  it.each([
    ['ios', false, 0],
    ['android', false, 0],
    ['ios', true, 4],
    ['android', true, 4],
  ] as const)(
    'on %s with isInteractive %s has %d zoom gestures',
    async (operatingSystem, isInteractive, expectedCount) => {
      jest.replaceProperty(Platform, 'OS', operatingSystem);

      await renderMap({ isInteractive });

      expect(nativeMap.listZoomGestures()).toHaveLength(expectedCount);
    },
  );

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

  it('reveals the route and its cells up to the progress', async () => {
    const map = await renderMap({ sources });

    act(() => map.setProgress(0.5));

    expect(getProps('ShapeSource:replay-route').lineMetrics).toBe(true);
    expect(getRouteTrim()).toEqual([0.5, 1]);
    expect(getProps('FillLayer:replay-entered-cells-fill').filter).toEqual([
      '<=',
      ['get', 'progress'],
      expect.closeTo(0.5, 0.5),
    ]);
  });

  describe('during one second of updates at 120 Hz', () => {
    beforeEach(async () => {
      const map = await renderMap({ sources });
      mapboxEvents.length = 0;
      await runFrames(120, fraction => {
        map.setProgress(fraction / 2);
        map.setMarker({ latitude: fraction, longitude: -56.2 });
      });
    });

    it('sends no source but the marker', () => {
      expect(
        new Set(mapboxEvents.filter(event => event.startsWith('ShapeSource'))),
      ).toEqual(new Set(['ShapeSource:marker']));
    });

    it.each(['ShapeSource:marker', 'LineLayer:replay-route-core'])(
      'updates %s about 30 times',
      testID => {
        const { length } = mapboxEvents.filter(event => event === testID);
        expect(length).toBeGreaterThanOrEqual(24);
        expect(length).toBeLessThanOrEqual(31);
      },
    );

    it('ends on the last values', async () => {
      await advanceTime(100);

      expect(getRouteTrim()).toEqual([0.5, 1]);
      expect(
        getProps('ShapeSource:marker').shape.features[0].geometry.coordinates,
      ).toEqual([-56.2, 1]);
    });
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
