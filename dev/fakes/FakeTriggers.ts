import { computeDistanceM } from '../../common/geo';
import { convertKmhToMps, MINUTE_MS, SECOND_MS } from '../../common/units';
import {
  AUTO_STATIONARY_TIMEOUT_MS,
  MAX_ACCURACY_M,
} from '../../src/domain/detection/thresholds';
import type { Permissions } from '../../src/shared/types/permissions';
import type {
  ActivitySample,
  LocationSample,
  SensorSample,
} from '../../src/shared/types/sensorSample';
import { FakeActivityHistory } from './FakeActivityHistory';
import type { FakeDriveSensor } from './FakeDriveSensor';

const GEOFENCE_RADIUS_M = 150;
const EXIT_LATENCY_MS = MINUTE_MS;
const MAX_CYCLING_SPEED_MPS = convertKmhToMps(40);
const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;
const MIN_MOVING_SPEED_MPS = convertKmhToMps(15);

function computeMinDistanceM(
  center: LocationSample,
  fix: LocationSample,
): number {
  return computeDistanceM(center, fix) - (fix.accuracyM ?? 0);
}

function impliesVehicleSpeed(
  center: LocationSample,
  fix: LocationSample,
): boolean {
  const durationS = (fix.timestampMs - center.timestampMs) / SECOND_MS;
  const minDistanceM =
    computeMinDistanceM(center, fix) - (center.accuracyM ?? 0);
  return durationS > 0 && minDistanceM > MAX_CYCLING_SPEED_MPS * durationS;
}

/**
 * Runs `sensor` as the native SensorController runs a locked phone. The geofence starts at the first
 * fix and reports each exit late. Android also wakes on an activity transition; iOS reads its
 * activity history once an exit has woken it.
 */
export class FakeTriggers {
  captureDurationMs = 0;
  private readonly history = new FakeActivityHistory();
  private center: LocationSample | undefined;
  private pendingExit: { reportedAtMs: number; fix: LocationSample } | null =
    null;

  constructor(
    readonly sensor: FakeDriveSensor,
    private readonly operatingSystem: Permissions['operatingSystem'],
  ) {}

  /** False while nothing can happen before the next sample. */
  get isActive(): boolean {
    return this.sensor.state.isCapturing || this.pendingExit !== null;
  }

  async advanceTime(timeMs: number): Promise<void> {
    const { sensor, pendingExit } = this;
    const { isCapturing, isCaptureManual, idleSinceMs } = sensor.state;
    if (isCapturing) {
      this.captureDurationMs += Math.max(0, timeMs - sensor.getTimeMs());
      this.pendingExit = null;
    }
    sensor.emitHeartbeatsUntil(timeMs);
    if (isCapturing) {
      if (!isCaptureManual && timeMs - idleSinceMs >= IDLE_TIMEOUT_MS) {
        await sensor.stopCapture('timeout');
      }
    } else if (pendingExit && timeMs >= pendingExit.reportedAtMs) {
      this.pendingExit = null;
      await this.handleExit(pendingExit.fix);
    }
  }

  async deliverSample(sample: SensorSample): Promise<void> {
    if (this.sensor.state.isCapturing) {
      this.sensor.appendSample(sample);
    }
    if (sample.type === 'location') {
      await this.handleFix(sample);
    } else if (sample.type === 'activity') {
      await this.handleActivity(sample);
    }
  }

  private get activeCooldown() {
    const { cooldown } = this.sensor.state;
    return cooldown &&
      this.sensor.getTimeMs() < cooldown.startsAtMs + cooldown.durationMs
      ? cooldown
      : null;
  }

  private get isVehicleIgnored(): boolean {
    const cooldown = this.activeCooldown;
    return (
      cooldown !== null &&
      cooldown.isVehicleIgnored &&
      !this.history.findLastWalk(cooldown.startsAtMs, this.sensor.getTimeMs())
    );
  }

  private async handleFix(fix: LocationSample): Promise<void> {
    this.center ??= fix;
    const hasLeft = computeMinDistanceM(this.center, fix) > GEOFENCE_RADIUS_M;
    if (this.sensor.state.isCapturing) {
      if (hasLeft || (fix.accuracyM ?? 0) <= MAX_ACCURACY_M) {
        this.center = fix;
      }
      if ((fix.speedMps ?? 0) > MIN_MOVING_SPEED_MPS) {
        await this.sensor.extendCapture();
      }
    } else if (hasLeft) {
      const reportedAtMs =
        this.pendingExit?.reportedAtMs ??
        this.sensor.getTimeMs() + EXIT_LATENCY_MS;
      this.pendingExit = { reportedAtMs, fix };
    }
  }

  private isExitDeferred(center: LocationSample, fix: LocationSample): boolean {
    if (!this.activeCooldown) {
      return false;
    }
    const hasVehicleSpeed = impliesVehicleSpeed(center, fix);
    if (this.isVehicleIgnored) {
      return (
        hasVehicleSpeed ||
        fix.timestampMs - center.timestampMs < AUTO_STATIONARY_TIMEOUT_MS
      );
    }
    return (
      !hasVehicleSpeed &&
      !(this.operatingSystem === 'ios' && this.history.isInVehicle)
    );
  }

  private async handleExit(fix: LocationSample): Promise<void> {
    if (!this.isExitDeferred(this.center ?? fix, fix)) {
      await this.startCapture();
    }
    this.center = fix;
  }

  private async handleActivity(sample: ActivitySample): Promise<void> {
    const isTransition = this.history.isTransition(sample);
    this.history.addSample(sample);
    if (
      !isTransition ||
      this.operatingSystem === 'ios' ||
      this.sensor.mode !== 'monitoring'
    ) {
      return;
    }
    if (sample.activity === 'in_vehicle' && !this.isVehicleIgnored) {
      await this.startCapture();
    }
    this.sensor.appendSample(sample);
  }

  private async startCapture(): Promise<void> {
    const { sensor } = this;
    if (sensor.mode !== 'monitoring') {
      return;
    }
    await sensor.startCapture('automatic', this.center);
    if (this.operatingSystem === 'ios') {
      for (const sample of this.history.listStartSamples(sensor.getTimeMs())) {
        sensor.appendSample(sample);
      }
    }
  }
}
