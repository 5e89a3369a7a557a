import { SECOND_MS } from '../../common/units';
import type { Recorder } from '../../src/shared/types/recorder';
import type { SensorSample } from '../../src/shared/types/sensorSample';
import { memoize } from '../../src/shared/utils/memoize';
import roadsUrl from '../basemap/roads.geojson?url';
import { buildDrive } from '../simulation/buildDrive';
import { standStill } from '../simulation/legs';
import { MONTEVIDEO_ROUTES } from '../simulation/montevideoRoutes';
import { PHONE_ORIENTATIONS } from '../simulation/phonePose';
import { mergeSamples } from '../simulation/simulatedDrive';
import {
  DEFAULT_PARKING_DURATION_S,
  simulateDrive,
} from '../simulation/simulateDrive';
import { createStreetRouter } from '../simulation/streets/createStreetRouter';
import type { PreviewPlatform } from './createPreviewPlatform';
import { resetCarPosition } from './resetCarPosition';

const TICK_INTERVAL_MS = 200;

const loadRouter = memoize(async () =>
  createStreetRouter(await (await fetch(roadsUrl)).json()),
);

/** Feeds samples to the fake sensor as the clock reaches them, and accelerates the clock. */
export class DrivePlayer {
  playbackRate = 30;
  /** An index into MONTEVIDEO_ROUTES. */
  routeIndex = 1;
  private nextIndex: number;
  private lastTickMs = Date.now();

  /** Resumes `samples` after the last one that the sensor has journaled. */
  constructor(
    private readonly platform: PreviewPlatform,
    private readonly recorder: Recorder,
    public samples: SensorSample[],
  ) {
    this.nextIndex = this.findIndexAfter(
      platform.driveSensor.state.lastTimestampMs,
    );
    setInterval(() => this.handleTick(), TICK_INTERVAL_MS);
  }

  get isPlaying(): boolean {
    return this.nextIndex < this.samples.length;
  }

  get progress(): number {
    return this.isPlaying ? this.nextIndex / this.samples.length : 0;
  }

  /** Moves the car to the start of `samples` and plays them. */
  async playSamples(samples: readonly SensorSample[]): Promise<void> {
    await resetCarPosition(this.platform.driveSensor, this.recorder);
    this.queueSamples(samples);
  }

  async playSelectedRoute(): Promise<void> {
    const router = await loadRouter();
    const startMs = this.platform.clock.getTimeMs();
    const { samples } = simulateDrive({
      route: router.findRoute(...MONTEVIDEO_ROUTES[this.routeIndex]!.waypoints),
      seed: startMs,
      startMs,
      phoneOrientation: PHONE_ORIENTATIONS.upright,
    });
    await this.playSamples(samples);
  }

  /** Ends playback with stationary fixes, because the recorder treats missing fixes as a tunnel. */
  parkCar(): void {
    if (!this.isPlaying) {
      return;
    }
    const { trackPoints } = buildDrive(
      [standStill({ durationS: DEFAULT_PARKING_DURATION_S })],
      {
        origin: this.platform.foregroundLocation.coordinate ?? undefined,
        altitudeM: null,
      },
    );
    this.queueSamples(mergeSamples(trackPoints, []));
    this.skipTime(DEFAULT_PARKING_DURATION_S * SECOND_MS);
  }

  /** Moves the clock forward and emits every sample that is then due. */
  skipTime(durationMs: number): void {
    const { clock, driveSensor, foregroundLocation } = this.platform;
    clock.offsetMs += durationMs;
    const timeMs = clock.getTimeMs();
    const dueSamples = this.samples.slice(
      this.nextIndex,
      this.findIndexAfter(timeMs),
    );
    this.nextIndex += dueSamples.length;

    if (dueSamples.length > 0) {
      driveSensor.emitSamples(dueSamples);
      foregroundLocation.coordinate =
        dueSamples.findLast(sample => sample.type === 'location') ??
        foregroundLocation.coordinate;
    }
    if (driveSensor.mode === 'capturing') {
      driveSensor.emitHeartbeatsUntil(timeMs);
    }
    if (dueSamples.length > 0 && !this.isPlaying) {
      this.queueSamples([]);
    }
  }

  /** Shifts the timestamps of `samples` so that the first is the current time. */
  private queueSamples(samples: readonly SensorSample[]): void {
    const shiftMs =
      this.platform.driveSensor.getTimeMs() - (samples[0]?.timestampMs ?? 0);
    this.samples = samples.map(sample => ({
      ...sample,
      timestampMs: sample.timestampMs + shiftMs,
    }));
    this.nextIndex = 0;
  }

  private findIndexAfter(timeMs: number): number {
    const index = this.samples.findIndex(sample => sample.timestampMs > timeMs);
    return index === -1 ? this.samples.length : index;
  }

  private handleTick(): void {
    const elapsedMs = Date.now() - this.lastTickMs;
    this.lastTickMs += elapsedMs;
    // The limit keeps a suspended tab from skipping days.
    const acceleratedMs = this.isPlaying
      ? Math.min(elapsedMs, 10 * TICK_INTERVAL_MS)
      : 0;
    this.skipTime(acceleratedMs * (this.playbackRate - 1));
  }
}
