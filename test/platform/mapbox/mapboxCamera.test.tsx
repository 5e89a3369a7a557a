import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import type { Coordinate } from '../../../common/geo';
import { createAppServices } from '../../../src/app/createAppServices';
import { LazyMapboxMapView } from '../../../src/platform/mapbox/LazyMapboxMapView';
import {
  AppMap,
  type AppMapHandle,
} from '../../../src/shared/map/components/AppMap';
import type { MapViewport } from '../../../src/shared/types/map';
import { advanceTime, runFrames } from '../../support/advanceTime';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { TestProviders } from '../../support/TestProviders';
import { loadMapStyle, loadMapTiles, nativeMap } from './mockMapbox';

jest.mock('@rnmapbox/maps', () => require('./mockMapbox').createMapboxMock());

const INITIAL_CENTER = { latitude: -34.9, longitude: -56.2 };
const OTHER_CENTER = { latitude: -34.8, longitude: -56.1 };
const OTHER_CAMERA = { center: OTHER_CENTER, zoom: 12 };

const mapRef = createRef<AppMapHandle>();
let platform: TestPlatform;
let viewports: MapViewport[];
/** The centre of the native map at each `onLoad`. */
let loadedCenters: Coordinate[];

async function mountMap({
  center = INITIAL_CENTER,
  isInteractive = true,
} = {}) {
  const MapView = LazyMapboxMapView;
  render(
    <TestProviders services={createAppServices({ ...platform, MapView })}>
      <AppMap
        ref={mapRef}
        accessibilityLabel="Map"
        sources={[]}
        initialTarget={{ center, zoom: 12 }}
        isInteractive={isInteractive}
        onLoad={() => loadedCenters.push(nativeMap.camera.center)}
        onViewportChange={viewport => viewports.push(viewport)}
      />
    </TestProviders>,
  );
  await screen.findByTestId('MapView');
  await advanceTime(500);
}

async function openMap(options?: Parameters<typeof mountMap>[0]) {
  await mountMap(options);
  await loadMapStyle();
  await loadMapTiles();
}

function matchCoordinate({ latitude, longitude }: Coordinate) {
  return {
    latitude: expect.closeTo(latitude, 6),
    longitude: expect.closeTo(longitude, 6),
  };
}

function hideMap() {
  nativeMap.hideView();
  act(() => platform.appLifecycle.setForeground(false));
}

describe.each(['ios', 'android'] as const)('on %s', operatingSystem => {
  beforeEach(async () => {
    jest.useRealTimers();
    platform = await createTestPlatform();
    platform.animationSupport.isMotionReduced = () => false;
    viewports = [];
    loadedCenters = [];
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', operatingSystem);
  });

  afterEach(() => jest.restoreAllMocks());

  describe('while the map loads', () => {
    it('reports the load of the initial view once', async () => {
      await openMap();
      await loadMapTiles();

      expect(loadedCenters).toEqual([matchCoordinate(INITIAL_CENTER)]);
    });

    it('reports no other view as loaded if tiles arrive with the style', async () => {
      await mountMap({ isInteractive: false });

      act(() => {
        nativeMap.loadStyle();
        nativeMap.loadTiles();
      });
      await advanceTime(500);
      await loadMapTiles();

      expect(loadedCenters).toEqual([matchCoordinate(INITIAL_CENTER)]);
    });

    it('reports the load of a view on the equator', async () => {
      const center = { latitude: 0, longitude: -78.5 };

      await openMap({ center });

      expect(loadedCenters).toEqual([matchCoordinate(center)]);
    });

    it('reports no viewport at latitude 0', async () => {
      await openMap();

      expect(viewports).toMatchObject([
        { center: matchCoordinate(INITIAL_CENTER) },
      ]);
    });

    it('loads a target that was set before the style loaded', async () => {
      await mountMap();
      act(() => mapRef.current!.showTarget(OTHER_CAMERA, 0));
      await advanceTime(500);

      await loadMapStyle();
      await loadMapTiles();

      expect(loadedCenters).toEqual([matchCoordinate(OTHER_CENTER)]);
    });

    it('reports a pan before the tiles arrive', async () => {
      await mountMap();
      await loadMapStyle();

      nativeMap.panTo(OTHER_CENTER);
      await advanceTime(500);

      expect(viewports.at(-1)!.center).toEqual(matchCoordinate(OTHER_CENTER));
    });

    it('does not interrupt a pan when the tiles arrive', async () => {
      await mountMap();
      await loadMapStyle();

      nativeMap.panTo({ latitude: -34.85, longitude: -56.15 });
      act(() => nativeMap.loadTiles());
      nativeMap.panTo(OTHER_CENTER);
      await advanceTime(500);

      expect(nativeMap.camera.center).toEqual(OTHER_CENTER);
    });
  });

  describe('after the load', () => {
    it('reports only the last camera of a gesture', async () => {
      await openMap();
      viewports.length = 0;

      nativeMap.panTo({ latitude: 10, longitude: 179 });
      nativeMap.panTo({ latitude: 10, longitude: 181 });
      await advanceTime(500);

      expect(viewports).toMatchObject([
        { center: { latitude: 10, longitude: -179 } },
      ]);
    });

    it('receives no camera events from a map that is not interactive', async () => {
      await openMap({ isInteractive: false });

      expect(nativeMap.props.onCameraChanged).toBeUndefined();
    });

    it('takes durationMs for a transition', async () => {
      await openMap({ isInteractive: false });
      const camera = { ...OTHER_CAMERA, pitchDeg: 75, headingDeg: 30 };

      mapRef.current!.setCamera(camera, { easing: 'linear', durationMs: 200 });

      await advanceTime(190);
      expect(nativeMap.camera).not.toEqual(camera);
      await advanceTime(20);
      expect(nativeMap.camera).toEqual(camera);
    });

    it('cancels a running transition with a jump', async () => {
      await openMap({ isInteractive: false });
      act(() =>
        mapRef.current!.showTarget({ center: INITIAL_CENTER, zoom: 5 }),
      );
      await advanceTime(100);

      mapRef.current!.setCamera(OTHER_CAMERA);
      await advanceTime(1000);

      expect(nativeMap.camera).toMatchObject(OTHER_CAMERA);
    });

    it('moves a hidden map to its target', async () => {
      await openMap({ isInteractive: false });
      hideMap();

      act(() => mapRef.current!.showTarget(OTHER_CAMERA));
      await advanceTime(1000);

      expect(nativeMap.camera.center).toEqual(matchCoordinate(OTHER_CENTER));
    });

    it('completes a transition during which the map is hidden', async () => {
      await openMap({ isInteractive: false });
      act(() => mapRef.current!.showTarget(OTHER_CAMERA));
      await advanceTime(100);

      hideMap();
      await advanceTime(1000);

      expect(nativeMap.camera.center).toEqual(matchCoordinate(OTHER_CENTER));
    });

    it('sends at most 31 of 120 jumps in a second, at two commands each', async () => {
      await openMap({ isInteractive: false });
      nativeMap.commandCount = 0;

      await runFrames(120, fraction =>
        mapRef.current!.setCamera({ ...OTHER_CAMERA, zoom: 10 + fraction }),
      );

      expect(nativeMap.commandCount).toBeLessThanOrEqual(2 * 31);
    });
  });
});
