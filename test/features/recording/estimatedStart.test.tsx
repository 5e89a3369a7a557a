import { screen } from '@testing-library/react-native';
import { computeDistanceM } from '../../../common/geo';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { buildRouteMap } from '../../../src/features/drives/utils/buildRouteMap';
import { buildReplay } from '../../../src/features/replay/utils/buildReplay';
import { runInAsyncAct } from '../../support/actScope';
import { createTestPlatform } from '../../support/createTestPlatform';
import {
  buildLateDrive,
  PARKING_POINT,
  recordLateDrive,
  startParkedRecorder,
} from '../../support/lateTrigger';
import {
  pressControl,
  recordSamples,
  renderApp,
} from '../../support/renderApp';

describe('a route with an estimated start', () => {
  let recording: Awaited<ReturnType<typeof recordLateDrive>>;

  beforeAll(async () => {
    recording = await recordLateDrive(await startParkedRecorder());
  });

  it('has a dashed line from the parking position on the map', async () => {
    const { sources } = await buildRouteMap(joinRoutes([recording.route]));

    const dashedSource = sources.find(source => source.id === 'route-gaps');
    const coordinates = [PARKING_POINT, recording.route.trackPoints[0]!].map(
      point => [
        expect.closeTo(point.longitude, 4),
        expect.closeTo(point.latitude, 4),
      ],
    );
    expect(dashedSource?.features).toMatchObject([
      { geometry: { coordinates } },
    ]);
  });

  it('is replayed from the parking position, without a speed', async () => {
    const [keyframe] = (await buildReplay(joinRoutes([recording.route])))!
      .keyframes;

    expect(computeDistanceM(keyframe!.coordinate, PARKING_POINT)).toBeLessThan(
      1,
    );
    expect(keyframe).toMatchObject({ trackPoint: null, speedMps: null });
  });

  it("ends its replay at the drive's distance and duration", async () => {
    const { distanceM, durationS } = recording.drive;

    expect(
      (await buildReplay(joinRoutes([recording.route])))!.keyframes.at(-1),
    ).toMatchObject({
      distanceM: expect.closeTo(distanceM, 0),
      elapsedS: durationS,
    });
  });
});

it('starts the first drive where the app was set up, and explains it on the detail', async () => {
  const platform = await createTestPlatform();
  platform.foregroundLocation.coordinate = PARKING_POINT;
  await renderApp(platform);

  await recordSamples(buildLateDrive().samples);
  await pressControl(/^\d+ cells/);

  expect(
    await screen.findByText(/^The first 1\.0\skm is estimated/),
  ).toBeOnTheScreen();
});

it('takes no last known position from a fix with an accuracy of 1.5 km', async () => {
  const platform = await createTestPlatform();
  platform.foregroundLocation.accuracyM = 1500;

  const { recorder } = await renderApp(platform);

  expect(await recorder.hasLastPosition()).toBe(false);
});

it('removes the last known position when auto-detect is switched off', async () => {
  const { recorder, refreshPermissions, settingsStore } = await renderApp(
    await createTestPlatform(),
  );
  expect(await recorder.hasLastPosition()).toBe(true);

  await runInAsyncAct(async () => {
    await settingsStore.saveState({ autoDetect: false });
    await refreshPermissions();
  });

  expect(await recorder.hasLastPosition()).toBe(false);
});
