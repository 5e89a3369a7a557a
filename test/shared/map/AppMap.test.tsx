import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ComponentProps } from 'react';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { REVOKED_ACCESS_TOKEN } from '../../../dev/fakes/map/revokedAccessToken';
import { createAppServices } from '../../../src/app/createAppServices';
import {
  computeCenterOffset,
  NO_INSETS,
} from '../../../src/domain/geometry/camera';
import type { AppServices } from '../../../src/services/appServices';
import {
  AppMap,
  type AppMapHandle,
} from '../../../src/shared/map/components/AppMap';
import { MAP_LOAD_TIMEOUT_MS } from '../../../src/shared/map/hooks/useMapFallback';
import {
  buildRouteSources,
  simplifyLeg,
} from '../../../src/shared/map/utils/routeSources';
import type { MapViewport } from '../../../src/shared/types/map';
import { advanceTime } from '../../support/advanceTime';
import { createTestRoute } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { getFakeMap, moveMap, pressMap } from '../../support/fakeMap';
import { TestProviders } from '../../support/TestProviders';

type AppMapProps = Partial<ComponentProps<typeof AppMap>>;

const CENTER = { latitude: -34.9, longitude: -56.19 };
const SOURCES = buildRouteSources(simplifyLeg(createTestRoute()));
const PANEL_INSETS = { ...NO_INSETS, bottom: 200 };

let platform: TestPlatform;
let services: AppServices;
let viewport: MapViewport;
const mapRef = createRef<AppMapHandle>();

function createMapElement(props: AppMapProps) {
  return (
    <TestProviders services={services}>
      <AppMap
        ref={mapRef}
        accessibilityLabel="Map"
        sources={SOURCES}
        initialTarget={{ center: CENTER, zoom: 12 }}
        onViewportChange={value => (viewport = value)}
        {...props}
      />
    </TestProviders>
  );
}

async function renderMap(props: AppMapProps = {}) {
  render(createMapElement(props));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
  await advanceTime(0);
}

async function performGesture(testID: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testID), events));
  await advanceTime(1000);
}

beforeEach(async () => {
  jest.useRealTimers();
  platform = await createTestPlatform();
  services = createAppServices(platform);
  jest.useFakeTimers();
});

describe('AppMap', () => {
  it('passes the token and the sources to the injected map, and keeps it once it has loaded', async () => {
    await renderMap();
    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    expect(getFakeMap().props).toMatchObject({
      accessToken: platform.configuration.mapboxAccessToken,
      sources: SOURCES,
    });
  });

  it.each([
    ['No streets while offline', () => platform.networkStatus.setOnline(false)],
    ['Simple map', () => (platform.configuration.mapboxAccessToken = null)],
    [
      'No streets in device-only mode',
      () => services.settingsStore.saveState({ deviceOnly: true }),
    ],
  ])(
    'never mounts the injected map when it shows "%s"',
    async (notice, arrange) => {
      services.MapView = jest.fn(() => null);
      await arrange();

      await renderMap();

      expect(screen.getByText(notice)).toBeVisible();
      expect(screen.getByTestId('route-core')).toBeOnTheScreen();
      expect(services.MapView).not.toHaveBeenCalled();
    },
  );

  it('shows the flat map after the load timeout', async () => {
    platform.configuration.mapboxAccessToken = REVOKED_ACCESS_TOKEN;
    await renderMap();
    await advanceTime(MAP_LOAD_TIMEOUT_MS - 1);
    expect(screen.queryByTestId('flat-map')).toBeNull();

    await advanceTime(1);
    expect(screen.getByTestId('flat-map')).toBeOnTheScreen();
  });

  it('loads the map again on request after the timeout', async () => {
    platform.configuration.mapboxAccessToken = REVOKED_ACCESS_TOKEN;
    await renderMap();
    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    fireEvent.press(screen.getByText('Try again'));

    expect(screen.getByTestId('fake-map')).toBeOnTheScreen();
  });

  it('does not time out in the background', async () => {
    platform.configuration.mapboxAccessToken = REVOKED_ACCESS_TOKEN;
    platform.appLifecycle.setForeground(false);
    await renderMap();

    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    expect(screen.getByTestId('fake-map')).toBeOnTheScreen();
  });

  it('keeps the camera, the marker and the progress while the network drops and returns', async () => {
    await renderMap();
    const camera = { center: { latitude: 10, longitude: 20 }, zoom: 9 };
    await moveMap(camera);
    mapRef.current!.setMarker(CENTER);
    mapRef.current!.setProgress(0.4);

    await act(async () => platform.networkStatus.setOnline(false));
    expect(screen.getByTestId('flat-map-marker')).toBeOnTheScreen();
    await act(async () => platform.networkStatus.setOnline(true));

    expect(getFakeMap()).toMatchObject({
      camera,
      marker: CENTER,
      progress: 0.4,
    });
  });

  it('reports the viewport of a new target at once', async () => {
    await renderMap();

    mapRef.current!.showTarget({
      bounds: { west: 10, south: 50, east: 11, north: 50.1 },
      padding: 0,
    });

    expect(viewport.bounds).toMatchObject({
      west: expect.closeTo(10),
      east: expect.closeTo(11),
    });
  });

  it.each([
    [false, { durationMs: 600, easing: 'ease' }],
    [true, undefined],
  ])(
    'with reduced motion %s, moves to a target with the transition %j',
    async (isMotionReduced, transition) => {
      platform.animationSupport.isMotionReduced = () => isMotionReduced;
      await renderMap();

      mapRef.current!.showTarget({ center: CENTER, zoom: 14 });

      expect(getFakeMap().transition).toEqual(transition);
    },
  );

  it('keeps the target centred between the insets when they change', async () => {
    await renderMap();

    screen.rerender(createMapElement({ insets: PANEL_INSETS }));

    expect(computeCenterOffset(getFakeMap().camera, CENTER).y).toBeCloseTo(
      -100,
    );
  });

  it('does not move when the insets change after a tap', async () => {
    await renderMap({ onPress: jest.fn() });
    await pressMap(CENTER);

    screen.rerender(createMapElement({ insets: PANEL_INSETS }));

    expect(computeCenterOffset(getFakeMap().camera, CENTER).y).toBeCloseTo(0);
  });
});

describe('the flat map', () => {
  beforeEach(() => platform.networkStatus.setOnline(false));

  it('shows city names and a scale', async () => {
    await renderMap();

    expect(screen.getByText('Montevideo')).toBeVisible();
    expect(screen.getByLabelText('Map scale: 1 km')).toBeVisible();
  });

  it('shows no text as a backdrop', async () => {
    await renderMap({ isBackdrop: true });

    expect(screen.queryAllByText(/./)).toEqual([]);
  });

  it('follows a pan', async () => {
    await renderMap();

    await performGesture(
      'flat-map-pan',
      [0, 0, 120].map(translationX => ({
        translationX,
        velocityX: 0,
        velocityY: 0,
      })),
    );

    expect(computeCenterOffset(viewport, CENTER).x).toBeCloseTo(120);
  });

  it('continues after a fling', async () => {
    await renderMap();

    await performGesture(
      'flat-map-pan',
      [0, 0, 120].map(translationX => ({
        translationX,
        velocityX: 1000,
        velocityY: 0,
      })),
    );

    expect(computeCenterOffset(viewport, CENTER).x).toBeCloseTo(270);
  });

  it('zooms with a pinch', async () => {
    await renderMap();

    await performGesture(
      'flat-map-pinch',
      [1, 1, 2, 4].map(scale => ({ scale, focalX: 200, focalY: 400 })),
    );

    expect(viewport.zoom).toBeCloseTo(14);
    expect(screen.getByLabelText('Map scale: 200 m')).toBeVisible();
  });

  it('zooms with a double tap', async () => {
    await renderMap();

    await performGesture('flat-map-double-tap', [
      { state: State.ACTIVE, x: 200, y: 400 },
    ]);

    expect(viewport.zoom).toBeCloseTo(13);
  });

  it('reports the coordinate of a tap, also when it is not interactive', async () => {
    const onPress = jest.fn();
    await renderMap({ onPress, isInteractive: false });

    await performGesture('flat-map-tap', [
      { state: State.ACTIVE, x: 250, y: 300 },
    ]);

    expect(computeCenterOffset(viewport, onPress.mock.lastCall[0])).toEqual({
      x: expect.closeTo(50),
      y: expect.closeTo(-100),
    });
  });
});
