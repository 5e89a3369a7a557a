import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { REVOKED_ACCESS_TOKEN } from '../../../dev/fakes/map/revokedAccessToken';
import { createAppServices } from '../../../src/app/createAppServices';
import { computeCenterOffset } from '../../../src/domain/geometry/camera';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { ReplayPlayer } from '../../../src/features/replay/components/ReplayPlayer';
import {
  buildReplay,
  type Replay,
} from '../../../src/features/replay/utils/buildReplay';
import type { AppServices } from '../../../src/services/appServices';
import { MAP_LOAD_TIMEOUT_MS } from '../../../src/shared/map/hooks/useMapFallback';
import { advanceTime } from '../../support/advanceTime';
import { createTestRoute } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { createDriveEntry } from '../../support/testEntries';
import { getFakeMap } from '../../support/fakeMap';
import { TestProviders } from '../../support/TestProviders';

let platform: TestPlatform;
let services: AppServices;
/** Has a constant speed, so the map's progress equals the played fraction. */
let replay: Replay;

async function renderPlayer() {
  render(
    <TestProviders services={services}>
      <ReplayPlayer entry={createDriveEntry()} replay={replay} />
    </TestProviders>,
  );
  await advanceTime(0);
}

function pressControl(label: string) {
  fireEvent.press(screen.getByLabelText(label));
}

function getScrubBar() {
  return screen.getByRole('adjustable', { name: 'Moment in the drive' });
}

/** Returns the fraction of the flat map's route that is drawn bright. */
function getFlatRouteFraction(): number {
  const [revealedLength, totalLength] =
    screen.getByTestId('replay-route-core').props.strokeDasharray;
  return revealedLength / totalLength;
}

beforeEach(async () => {
  jest.useRealTimers();
  platform = await createTestPlatform();
  platform.animationSupport.isMotionReduced = () => false;
  services = createAppServices(platform);
  replay = (await buildReplay(joinRoutes([createTestRoute()])))!;
  jest.useFakeTimers();
});

describe('ReplayPlayer', () => {
  it('starts by itself and shows the values at the current moment', async () => {
    await renderPlayer();

    await advanceTime(15_000);

    for (const label of [
      'Distance, 2.5 km',
      'Time, 3:20',
      'Speed, 45 km/h',
      'Altitude, 40 m',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
    expect(getFakeMap()).toMatchObject({
      props: { styleName: 'satellite' },
      camera: { pitchDeg: 75 },
      transition: { easing: 'linear' },
    });
  });

  it('does not render the map again during playback', async () => {
    await renderPlayer();
    const { renderCount } = getFakeMap();

    for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
      await advanceTime(600);
    }

    expect(getFakeMap()).toMatchObject({
      renderCount,
      progress: expect.closeTo(0.2),
    });
  });

  it('continues from the same position when the speed changes', async () => {
    await renderPlayer();
    await advanceTime(15_000);

    pressControl('0.25×');
    await advanceTime(12_000);

    expect(getFakeMap().progress).toBeCloseTo(0.6);
  });

  it('ends on an overview', async () => {
    await renderPlayer();

    await advanceTime(31_000);
    expect(getFakeMap()).toMatchObject({
      progress: 1,
      marker: null,
      transition: { easing: 'ease' },
    });
    expect(getFakeMap().camera.pitchDeg).toBeUndefined();
    expect(screen.getByLabelText('Highest, 60 m')).toBeVisible();
  });

  it('jumps back to the car for "Replay again"', async () => {
    await renderPlayer();
    await advanceTime(31_000);

    pressControl('Replay again');

    const { camera, marker, transition } = getFakeMap();
    expect(computeCenterOffset(camera, marker!).x).toBeCloseTo(0);
    expect(transition).toBeUndefined();
    await advanceTime(3000);
    expect(getFakeMap().progress).toBeCloseTo(0.1);
  });

  it('pauses and resumes', async () => {
    await renderPlayer();
    await advanceTime(3000);

    pressControl('Pause');
    await advanceTime(9000);
    pressControl('Play');
    await advanceTime(3000);

    expect(getFakeMap().progress).toBeCloseTo(0.2);
  });

  it('pauses in the background and stays paused on return', async () => {
    await renderPlayer();
    await advanceTime(3000);

    await act(async () => platform.appLifecycle.setForeground(false));
    await act(async () => platform.appLifecycle.setForeground(true));
    await advanceTime(3000);

    expect(getFakeMap().progress).toBeCloseTo(0.1);
  });

  it('pauses when a recording starts', async () => {
    await renderPlayer();
    await advanceTime(3000);

    act(() =>
      services.recordingStore.setState({
        activeDrive: { id: 'next-drive', startedAtMs: 0, startMode: 'auto' },
      }),
    );
    await advanceTime(3000);

    expect(getFakeMap().progress).toBeCloseTo(0.1);
  });

  it('follows a finger on the scrub bar and resumes on release', async () => {
    await renderPlayer();
    fireEvent(getScrubBar(), 'layout', {
      nativeEvent: { layout: { width: 300, height: 56 } },
    });
    const gesture = createGestureController('scrub-gesture');

    act(() => gesture.begin({ x: 240 }));
    await advanceTime(3000);
    expect(getFakeMap().progress).toBeCloseTo(0.8);

    act(() => {
      gesture.activate({ x: 240 });
      gesture.update({ x: -20 });
      gesture.end();
    });
    await advanceTime(3000);
    expect(getFakeMap().progress).toBeCloseTo(0.1);
  });

  it('lets a screen reader adjust the position', async () => {
    await renderPlayer();

    for (const actionName of [
      'increment',
      'increment',
      'increment',
      'decrement',
    ]) {
      fireEvent(getScrubBar(), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
    }

    expect(getScrubBar()).toHaveAccessibilityValue({
      now: 10,
      text: '0:40 of 6:40',
    });
  });

  it.each([
    [/You’re offline/, () => platform.networkStatus.setOnline(false)],
    [/has no 3D map/, () => (platform.configuration.mapboxAccessToken = null)],
    [
      /Device-only mode/,
      () =>
        services.settingsStore.saveState({
          deviceOnly: true,
        }),
    ],
  ])('plays on the flat map under the notice %s', async (notice, arrange) => {
    await arrange();
    await renderPlayer();

    await advanceTime(3000);

    expect(screen.getByText(notice)).toBeVisible();
    expect(getFlatRouteFraction()).toBeCloseTo(0.1);
  });

  it('continues in 3D from the same position when the network returns', async () => {
    platform.networkStatus.setOnline(false);
    await renderPlayer();
    await advanceTime(3000);

    await act(async () => platform.networkStatus.setOnline(true));
    await advanceTime(3000);

    expect(getFakeMap()).toMatchObject({
      progress: expect.closeTo(0.2),
      camera: { pitchDeg: 75 },
    });
  });

  it('waits for the map, and starts on the flat map after the load timeout', async () => {
    platform.configuration.mapboxAccessToken = REVOKED_ACCESS_TOKEN;
    await renderPlayer();
    expect(screen.getByText('Loading the 3D map…')).toBeVisible();

    await advanceTime(MAP_LOAD_TIMEOUT_MS);
    await advanceTime(3000);

    expect(screen.getByText(/3D map didn’t load/)).toBeVisible();
    expect(getFlatRouteFraction()).toBeCloseTo(0.1, 1);
  });
});
