import { v4 as createUuid } from 'uuid';
import type { Coordinate } from '../../common/geo';
import { HOUR_MS, SECOND_MS } from '../../common/units';
import type { Clock } from '../../src/shared/types/device';
import type {
  DriveSensor,
  JournalRecord,
  SensorConfiguration,
  SensorMode,
  SensorStatus,
  TriggerCooldown,
} from '../../src/shared/types/driveSensor';
import type {
  CaptureStartedSample,
  CaptureStoppedSample,
  LocationSample,
  SensorSample,
} from '../../src/shared/types/sensorSample';
import type { Unsubscribe } from '../../src/shared/types/subscription';
import { ListenerSet } from './ListenerSet';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
/** Only the end of a longer pause between samples gets heartbeats. */
const MAX_HEARTBEAT_SPAN_MS = HOUR_MS;

export interface FakeDeviceState {
  isBatterySaverOn: boolean;
  /** True for the Android modes that disable GPS, false for iOS's Low Power Mode. */
  doesBatterySaverStopFixes: boolean;
  isLocationEnabled: boolean;
  hasLocationPermission: boolean;
  isBackgroundRestricted: boolean;
  isBatteryOptimized: boolean;
  wasCaptureRefused: boolean;
}

/** What the native side persists. It is JSON-serializable. */
export interface FakeDriveSensorState {
  isMonitoringEnabled: boolean;
  isCapturing: boolean;
  isCaptureManual: boolean;
  geofenceCenter: Coordinate | null;
  device: FakeDeviceState;
  journalId: string;
  /** The unacknowledged records, with consecutive sequences that end at `lastSequence`. */
  journal: JournalRecord[];
  lastSequence: number;
  lastTimestampMs: number;
  nextHeartbeatAtMs: number;
  /** When the idle timeout of the capture was last restarted. */
  idleSinceMs: number;
  cooldown: (TriggerCooldown & { startsAtMs: number }) | null;
}

function createInitialState(): FakeDriveSensorState {
  return {
    isMonitoringEnabled: false,
    isCapturing: false,
    isCaptureManual: false,
    geofenceCenter: null,
    device: {
      isBatterySaverOn: false,
      doesBatterySaverStopFixes: true,
      isLocationEnabled: true,
      hasLocationPermission: true,
      isBackgroundRestricted: false,
      isBatteryOptimized: false,
      wasCaptureRefused: false,
    },
    journalId: createUuid(),
    journal: [],
    lastSequence: 0,
    lastTimestampMs: 0,
    nextHeartbeatAtMs: 0,
    idleSinceMs: 0,
    cooldown: null,
  };
}

/** A sample with a wrong, future timestamp still arrives before `nextSample`. */
export function getDeliveryTimeMs(
  sample: SensorSample,
  nextSample?: SensorSample | null,
): number {
  return Math.min(sample.timestampMs, nextSample?.timestampMs ?? Infinity);
}

/**
 * An in-memory journal whose captures start at once. Play samples through `FakeTriggers` for a
 * locked phone's latency, cooldown and idle timeout.
 */
export class FakeDriveSensor implements DriveSensor {
  private readonly listeners = new ListenerSet<void>();

  constructor(
    private readonly clock: Clock,
    readonly state = createInitialState(),
  ) {}

  get mode(): SensorMode {
    if (this.state.isCapturing) {
      return 'capturing';
    }
    return this.state.isMonitoringEnabled ? 'monitoring' : 'off';
  }

  /** Returns the clock's time, or the last journaled timestamp if that is later. */
  getTimeMs(): number {
    return Math.max(this.clock.getTimeMs(), this.state.lastTimestampMs);
  }

  /**
   * Journals `samples` with the heartbeats between them. While monitoring, the first one starts a
   * capture; while off, all are dropped. Null is a malformed record.
   */
  emitSamples(samples: readonly (SensorSample | null)[]): void {
    if (this.mode === 'off') {
      return;
    }
    samples.forEach((sample, index) => {
      if (sample) {
        const deliveredAtMs = getDeliveryTimeMs(sample, samples[index + 1]);
        if (!this.state.isCapturing) {
          this.appendCaptureStart('automatic', deliveredAtMs);
        }
        this.advanceTime(deliveredAtMs);
      }
      this.appendSample(sample);
    });
    this.listeners.emit();
  }

  /** Journals `sample` in any mode, without a hint, unless the device state prevents it. */
  appendSample(sample: SensorSample | null): void {
    if (sample?.type !== 'location' || this.canDeliverFixes()) {
      this.state.journal.push({ sequence: ++this.state.lastSequence, sample });
    }
  }

  /** Lets a running capture continue without samples until `timestampMs`. */
  emitHeartbeatsUntil(timestampMs: number): void {
    this.advanceTime(timestampMs);
    this.listeners.emit();
  }

  setDeviceState(changes: Partial<FakeDeviceState>): void {
    Object.assign(this.state.device, changes);
    if (this.state.isCapturing) {
      this.appendDeviceState(this.getTimeMs());
      this.listeners.emit();
    }
  }

  /** Simulates the loss of the journal's directory. */
  recreateJournal(): void {
    this.state.journalId = createUuid();
    this.state.journal = [];
    this.state.lastSequence = 0;
  }

  async configureSensor(configuration: SensorConfiguration): Promise<void> {
    this.state.isMonitoringEnabled = configuration.isMonitoringEnabled;
    this.state.geofenceCenter =
      configuration.geofenceCenter ?? this.state.geofenceCenter;
  }

  async startCooldown(cooldown: TriggerCooldown): Promise<void> {
    this.state.cooldown = { ...cooldown, startsAtMs: this.getTimeMs() };
  }

  async startCapture(
    trigger: CaptureStartedSample['trigger'] = 'manual',
    geofenceCenter?: LocationSample,
  ): Promise<void> {
    this.appendCaptureStart(trigger, this.getTimeMs(), geofenceCenter);
    this.listeners.emit();
  }

  async extendCapture(): Promise<void> {
    this.state.idleSinceMs = this.getTimeMs();
  }

  async stopCapture(reason: CaptureStoppedSample['reason']): Promise<void> {
    this.state.isCapturing = false;
    this.appendSample({
      type: 'capture_stopped',
      timestampMs: this.getTimeMs(),
      reason,
    });
    this.listeners.emit();
  }

  async getStatus(): Promise<SensorStatus> {
    const { device } = this.state;
    return {
      mode: this.mode,
      journalId: this.state.journalId,
      timestampMs: this.getTimeMs(),
      isLocationEnabled: device.isLocationEnabled,
      isBatterySaverOn: device.isBatterySaverOn,
      isBackgroundRestricted: device.isBackgroundRestricted,
      isBatteryOptimized: device.isBatteryOptimized,
      wasCaptureRefused: device.wasCaptureRefused,
    };
  }

  async readSamples(
    afterSequence: number,
    maxCount: number,
  ): Promise<JournalRecord[]> {
    const startIndex = this.countRecordsThrough(afterSequence);
    return this.state.journal.slice(startIndex, startIndex + maxCount);
  }

  async acknowledgeSamples(throughSequence: number): Promise<void> {
    this.state.journal.splice(0, this.countRecordsThrough(throughSequence));
  }

  onSamplesAvailable(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  private countRecordsThrough(sequence: number): number {
    const { journal, lastSequence } = this.state;
    return Math.max(0, journal.length - (lastSequence - sequence));
  }

  private canDeliverFixes(): boolean {
    const { device } = this.state;
    return (
      device.isLocationEnabled &&
      device.hasLocationPermission &&
      !(device.isBatterySaverOn && device.doesBatterySaverStopFixes)
    );
  }

  private appendCaptureStart(
    trigger: CaptureStartedSample['trigger'],
    timestampMs: number,
    geofenceCenter?: LocationSample,
  ): void {
    this.state.isCapturing = true;
    if (trigger !== 'recovery') {
      this.state.isCaptureManual = trigger === 'manual';
    }
    this.state.cooldown = null;
    this.state.idleSinceMs = timestampMs;
    this.state.lastTimestampMs = timestampMs;
    this.state.nextHeartbeatAtMs = timestampMs + HEARTBEAT_INTERVAL_MS;
    this.appendSample({
      type: 'capture_started',
      timestampMs,
      trigger,
      geofenceCenter,
    });
    this.appendDeviceState(timestampMs);
  }

  private appendDeviceState(timestampMs: number): void {
    const { device } = this.state;
    this.appendSample({
      type: 'device_state',
      timestampMs,
      isBatterySaverOn: device.isBatterySaverOn,
      isLocationEnabled: device.isLocationEnabled,
      hasLocationPermission: device.hasLocationPermission,
    });
  }

  private advanceTime(untilMs: number): void {
    this.state.lastTimestampMs = Math.max(this.state.lastTimestampMs, untilMs);
    this.state.nextHeartbeatAtMs = Math.max(
      this.state.nextHeartbeatAtMs,
      untilMs - MAX_HEARTBEAT_SPAN_MS,
    );
    while (this.state.isCapturing && this.state.nextHeartbeatAtMs <= untilMs) {
      this.appendSample({
        type: 'heartbeat',
        timestampMs: this.state.nextHeartbeatAtMs,
      });
      this.state.nextHeartbeatAtMs += HEARTBEAT_INTERVAL_MS;
    }
  }
}
