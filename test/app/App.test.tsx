import { screen } from '@testing-library/react-native';
import { buildDrive } from '../../dev/simulation/buildDrive';
import { driveStraight, standStill } from '../../dev/simulation/legs';
import { createAppServices } from '../../src/app/createAppServices';
import { runBackgroundTask } from '../../src/app/runBackgroundTask';
import { getLifetimeTotals } from '../../src/database/totalsRepository';
import { createTestPlatform } from '../support/createTestPlatform';
import { pressControl, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

function silenceErrorLog() {
  return jest.spyOn(console, 'error').mockImplementation(() => {});
}

describe('App', () => {
  it('starts on retry after the storage was unreadable', async () => {
    const platform = await createTestPlatform();
    jest
      .spyOn(platform.keyValueStore, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error'));
    await renderApp(platform);
    await screen.findByText('Couldn’t open your drives');

    await pressControl('Try again');

    expect(await screen.findByText('Start recording')).toBeOnTheScreen();
  });

  it('recovers from a rendering error', async () => {
    silenceErrorLog();
    const platform = await createTestPlatform();
    const GradientView = jest
      .fn(platform.GradientView)
      .mockImplementation(() => {
        throw new Error('Rendering failed');
      });
    await renderApp({ ...platform, GradientView });
    await screen.findByText('Something went wrong');

    GradientView.mockImplementation(platform.GradientView);
    await pressControl('Back to Drives');

    expect(await screen.findByText('Start recording')).toBeOnTheScreen();
  });

  it.each([
    ['es-UY', 'Empezar a grabar'],
    ['de-DE', 'Start recording'],
  ])('with languageTag %s shows "%s"', async (languageTag, expectedLabel) => {
    const platform = await createTestPlatform();
    platform.deviceLocale.languageTag = languageTag;

    await renderApp(platform);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('runBackgroundTask', () => {
  it('records a journaled drive with no component mounted', async () => {
    const platform = await createTestPlatform();
    const services = createAppServices(platform);
    const legs = [
      driveStraight({ distanceM: 3000, speedKmh: 50 }),
      standStill({ durationS: 240 }),
    ];
    await platform.driveSensor.startCapture('automatic');
    platform.driveSensor.emitSamples(
      buildDrive(legs, { startMs: platform.clock.timeMs }).samples,
    );

    await runBackgroundTask(services);
    await services.dispose();

    expect(await getLifetimeTotals(platform.database)).toMatchObject({
      driveCount: 1,
    });
  });

  it('logs a startup failure and resolves', async () => {
    const errorLog = silenceErrorLog();
    const platform = await createTestPlatform();
    jest
      .spyOn(platform.keyValueStore, 'getItem')
      .mockRejectedValue(new Error('I/O error'));

    await runBackgroundTask(createAppServices(platform));

    expect(errorLog).toHaveBeenCalledWith(
      expect.any(String),
      new Error('I/O error'),
    );
  });
});
