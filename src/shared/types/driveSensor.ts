import type { Coordinate } from '../../../common/geo';
import type { SensorSample } from './sensorSample';
import type { Unsubscribe } from './subscription';

export type SensorMode = 'off' | 'monitoring' | 'capturing';

export interface SensorStatus {
  mode: SensorMode;
  /** Changes whenever the sequence restarts at 1, which invalidates every earlier cursor. */
  journalId: string;
  /** The current time on the clock that timestamps samples. */
  timestampMs: number;
  isLocationEnabled: boolean;
  isBatterySaverOn: boolean;
  /** Android's "Restricted" battery usage, or iOS's Background App Refresh switched off. */
  isBackgroundRestricted: boolean;
  /** True on Android until the user exempts the app from battery optimization. */
  isBatteryOptimized: boolean;
  /**
   * Android refused to start a capture. It stays true until a trigger starts one or
   * `isBatteryOptimized` changes.
   */
  wasCaptureRefused: boolean;
}

/** A period in which only vehicle activity or a speed above 40 km/h starts an automatic capture. */
export interface TriggerCooldown {
  durationMs: number;
  /** If true, not even those start one until the user has walked or may have parked. */
  isVehicleIgnored: boolean;
}

export interface SensorConfiguration {
  /** Registers or removes the low-power triggers. A running capture continues either way. */
  isMonitoringEnabled: boolean;
  /** Centre of the exit geofence. Null keeps the current centre. */
  geofenceCenter: Coordinate | null;
}

export interface JournalRecord {
  /** Starts at 1 for each `journalId`, and increases across captures and process restarts. */
  sequence: number;
  /** Null if the record is malformed. */
  sample: SensorSample | null;
}

/**
 * The phone's sensors behind a durable journal. The native side starts a capture on its own
 * triggers and appends samples; the recorder reads them after its cursor and acknowledges them.
 */
export interface DriveSensor {
  configureSensor(configuration: SensorConfiguration): Promise<void>;
  /** Replaces the current cooldown. The start of a capture ends it. */
  startCooldown(cooldown: TriggerCooldown): Promise<void>;
  /**
   * Starts a manual capture, which has no idle timeout, or converts a running capture into one.
   * Resolves once `capture_started` is readable.
   */
  startCapture(): Promise<void>;
  /** Restarts the 10-minute idle timeout of an automatic capture. */
  extendCapture(): Promise<void>;
  /** Resolves once `capture_stopped` is readable. It is journaled even if no capture is running. */
  stopCapture(reason: 'user' | 'recorder'): Promise<void>;
  getStatus(): Promise<SensorStatus>;
  /** Returns fewer than `maxCount` records only at the end of the journal. */
  readSamples(
    afterSequence: number,
    maxCount: number,
  ): Promise<JournalRecord[]>;
  /** Allows the journal to delete all records up to and including `throughSequence`. */
  acknowledgeSamples(throughSequence: number): Promise<void>;
  /** A hint only: records can exist without a call to `listener`. */
  onSamplesAvailable(listener: () => void): Unsubscribe;
}
