import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativeSensorStatus = {
  mode: string;
  journalId: string;
  timestampMs: number;
  isLocationEnabled: boolean;
  isBatterySaverOn: boolean;
  isBackgroundRestricted: boolean;
  isBatteryOptimized: boolean;
  wasCaptureRefused: boolean;
};

type NativeJournalRecord = {
  sequence: number;
  /** One journal line, which the native side does not parse. */
  sampleJson: string;
};

/** `DriveSensor` in src/shared/types/driveSensor.ts documents the contract. */
export interface Spec extends TurboModule {
  setMonitoringEnabled(isEnabled: boolean): Promise<void>;
  setGeofenceCenter(latitude: number, longitude: number): Promise<void>;
  startCooldown(durationMs: number, isVehicleIgnored: boolean): Promise<void>;
  startCapture(): Promise<void>;
  extendCapture(): Promise<void>;
  stopCapture(reason: string): Promise<void>;
  getStatus(): Promise<NativeSensorStatus>;
  readSamples(
    afterSequence: number,
    maxCount: number,
  ): Promise<NativeJournalRecord[]>;
  acknowledgeSamples(throughSequence: number): Promise<void>;
  /** Emitted only after the first call to `readSamples`. */
  readonly onSamplesAvailable: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DriveSensor');
