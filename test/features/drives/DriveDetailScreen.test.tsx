import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  deleteDrive,
  insertDrive,
} from '../../../src/database/driveRepository';
import type { Drive, DriveRoute } from '../../../src/shared/types/drive';
import { invalidateLocalQueries } from '../../../src/shared/utils/queryClient';
import { runInAsyncAct } from '../../support/actScope';
import {
  createTestDrive,
  createTestRoute,
  storeTestDrive,
} from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { failStatement } from '../../support/failStatement';
import {
  getFakeMap,
  getMapFeatures,
  moveMap,
  pressMap,
} from '../../support/fakeMap';
import { openDriveDetail } from '../../support/openDriveDetail';
import { pressControl, renderApp } from '../../support/renderApp';

const { trackPoints } = createTestRoute();
let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

async function openStoredDrive(
  overrides?: Partial<Drive>,
  routeOverrides?: Partial<DriveRoute>,
) {
  const drive = await storeTestDrive(
    platform.database,
    overrides,
    routeOverrides,
  );
  return { drive, services: await openDriveDetail(platform) };
}

function expectLabels(labels: string[]) {
  expect(labels.filter(label => !screen.queryByLabelText(label))).toEqual([]);
}

describe('statistics', () => {
  it('shows the place, the time, the totals and all thirteen statistics', async () => {
    const { drive } = await openStoredDrive({
      elevLossM: 7,
      maxDescentPct: 2.5,
      topSpeedMps: 20,
      stops: 3,
      stoppedS: 95,
      rightTurns: 2,
      brakes: 4,
      laneChanges: 5,
    });

    expect(
      screen.getByText(/^Montevideo · Friday,? 8 Jan · 08:00–.08:06$/),
    ).toBeOnTheScreen();
    expectLabels([
      'Distance, 5.0 km',
      'Duration, 7 min',
      `Cells, ${drive.cellCount} · all new`,
      'Gain, 40 m',
      'Loss, 7 m',
      'Steepest climb, 0.8 %',
      'Steepest descent, 2.5 %',
      'Highest point, 60 m',
      'Average speed, 45 km/h',
      'Top speed, 72 km/h',
      'Stops, 3',
      'Stopped time, 1:35 min',
      'Left turns, 1',
      'Right turns, 2',
      'Brake presses, 4',
      'Lane changes, 5',
    ]);
  });

  it('follows the units setting', async () => {
    const { services } = await openStoredDrive();
    await runInAsyncAct(() =>
      services.settingsStore.saveState({ units: 'mi' }),
    );
    expectLabels(['Distance, 3.1 mi', 'Gain, 131 ft', 'Top speed, 28 mph']);
  });

  it('explains missing altitude and motion', async () => {
    await openStoredDrive(
      { maxAltM: null, laneChanges: null },
      { elevationProfile: [] },
    );

    expectLabels(['Highest point, Not measured', 'Lane changes, Not measured']);
    expect(screen.getByText(/No altitude was recorded/)).toBeOnTheScreen();
    expect(screen.getByText(/lane changes are missing/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Elevation along the route')).toBeNull();
  });
});

describe('states', () => {
  it.each<[Partial<Drive>, RegExp]>([
    [
      { gapDistanceM: 2400, gapDurationS: 180 },
      /about 2.4 km.*left out of distance/,
    ],
    [{ gapDistanceM: 99, gapDurationS: 90 }, /probably standing still/],
    [{ gapDistanceM: 100, gapDurationS: 90 }, /about 0.1 km/],
    [{ endReason: 'battery_saver' }, /Cut short by battery saver/],
    [{ needsConfirmation: true }, /Were you driving/],
  ])('shows a notice for %j', async (overrides, expectedText) => {
    await openStoredDrive(overrides);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the route as soon as a finalizing drive is done', async () => {
    const { database, queryClient } = await renderApp(platform);
    const drive = createTestDrive({ status: 'finalizing' });
    await insertDrive(database, drive);
    await invalidateLocalQueries(queryClient);
    await pressControl(/Morning drive/);
    await screen.findByText(/will appear here in a moment/);
    expect(screen.queryByLabelText('More actions')).toBeNull();

    await deleteDrive(database, drive.id);
    await storeTestDrive(database, { id: drive.id });
    await invalidateLocalQueries(queryClient);
    expect(await screen.findByLabelText('Map of the route')).toBeOnTheScreen();
  });

  it('reads the drive again after a storage error', async () => {
    await storeTestDrive(platform.database);
    await renderApp(platform);
    const row = await screen.findByTestId('drive-row');
    failStatement(platform.sqlExecutor, 0);
    fireEvent.press(row);

    await pressControl('Try again');
    expect(await screen.findByLabelText('Distance, 5.0 km')).toBeOnTheScreen();
  });
});

describe('elevation chart', () => {
  /** The plot spans x = 36 to 336. */
  async function openChart() {
    await openStoredDrive();
    const chart = screen.getByLabelText('Elevation along the route');
    fireEvent(chart, 'layout', {
      nativeEvent: { layout: { width: 336, height: 140 } },
    });
    return chart;
  }

  it("moves the map's marker during a drag", async () => {
    await openChart();
    act(() =>
      fireGestureHandler(getByGestureTestId('elevation-pan'), [
        { x: 60 },
        { x: 100 },
        { x: 186 },
      ]),
    );

    expect(screen.getByText('2.5 km · 40 m')).toBeOnTheScreen();
    expect(getFakeMap().marker?.longitude).toBeCloseTo(
      trackPoints[200]!.longitude,
      5,
    );
  });

  it('steps along the route with a screen reader', async () => {
    const chart = await openChart();
    for (const actionName of [
      'increment',
      'increment',
      'increment',
      'decrement',
    ]) {
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
    }
    expect(chart).toHaveAccessibilityValue({ text: /^0.5\skm · 24\sm$/ });
  });
});

describe('full-screen map', () => {
  it('opens on a tap, and returns to the whole route after a pan', async () => {
    await openStoredDrive();
    await pressMap(trackPoints[0]!);
    const overviewCamera = getFakeMap().camera;
    await moveMap({ center: { latitude: 0, longitude: 0 }, zoom: 4 });
    await pressControl('Show the whole route');

    expect(getFakeMap().props.isInteractive).toBe(true);
    expect(getFakeMap().camera).toEqual(overviewCamera);
  });

  describe('with events', () => {
    const events = (['stop', 'left_turn', 'stop'] as const).map(
      (type, index) => ({ ...trackPoints[100 * (index + 1)]!, type }),
    );

    beforeEach(async () => {
      await openStoredDrive({ stops: 2 }, { events });
      await pressControl('Stops, 2');
    });

    it('draws the events of the selected type', async () => {
      expect(getMapFeatures('events')).toHaveLength(2);
      await pressControl('1 left turn', 'tab');
      expect(getMapFeatures('events')).toMatchObject([
        {
          geometry: {
            coordinates: [events[1]!.longitude, events[1]!.latitude],
          },
        },
      ]);
    });

    it('steps backwards from the overview to the last event', async () => {
      await pressControl('Previous');
      expect(screen.getByText('2 of 2 · 08:05')).toBeOnTheScreen();
      expect(getFakeMap().marker).toEqual(events[2]);
    });
  });
});
