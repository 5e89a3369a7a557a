import { cleanup, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { createAppServices } from '../../src/app/createAppServices';
import { listDrivesByStatus } from '../../src/database/driveQueries';
import type { AppServices } from '../../src/services/appServices';
import { runInAsyncAct } from '../support/actScope';
import {
  createTestPlatform,
  type TestPlatform,
} from '../support/createTestPlatform';
import { pressControl } from '../support/renderApp';

let platform: TestPlatform;
let services: AppServices;

async function recordDrive(): Promise<void> {
  const { samples } = buildDrive(
    [
      driveStraight({ distanceM: 2000, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ],
    { startMs: platform.clock.timeMs },
  );
  await runInAsyncAct(async () => {
    platform.driveSensor.emitSamples(samples);
    await services.recorder.processPendingSamples();
  });
}

async function setForeground(isForeground: boolean): Promise<void> {
  await runInAsyncAct(async () =>
    platform.appLifecycle.setForeground(isForeground),
  );
}

// As on iOS, the entry point starts the services and the root view mounts in the background.
beforeEach(async () => {
  platform = await createTestPlatform();
  platform.appLifecycle.setForeground(false);
  services = createAppServices(platform);
  render(<App services={services} />);
  await runInAsyncAct(() => services.start());
});

afterEach(async () => {
  cleanup();
  await services.dispose();
});

it('renders nothing during a drive', async () => {
  await recordDrive();

  expect(screen.toJSON()).toBeNull();
});

it('records a drive', async () => {
  await recordDrive();

  expect(await listDrivesByStatus(platform.database, 'done')).toHaveLength(1);
});

it('lists the drive once the app is opened', async () => {
  await recordDrive();

  await setForeground(true);

  expect(await screen.findByTestId('drive-row')).toBeOnTheScreen();
});

it('keeps the open screen when the app returns to the background', async () => {
  await setForeground(true);
  await pressControl('Settings');

  await setForeground(false);

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
