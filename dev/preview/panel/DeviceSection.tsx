import type { FakeDeviceState } from '../../fakes/FakeDriveSensor';
import type { PreviewPlatform } from '../createPreviewPlatform';

interface DeviceSectionProps {
  platform: PreviewPlatform;
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

const DEVICE_STATE_LABELS: [keyof FakeDeviceState, string][] = [
  ['isLocationEnabled', 'Location services'],
  ['isBatterySaverOn', 'Battery saver'],
  ['isBackgroundRestricted', 'Background restricted'],
  ['isBatteryOptimized', 'Battery optimization'],
  ['wasCaptureRefused', 'Last start refused'],
];

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function DeviceSection({ platform }: DeviceSectionProps) {
  const { appLifecycle, driveSensor, networkStatus } = platform;
  return (
    <section>
      <h2>Phone</h2>
      <Checkbox
        label="Network"
        isChecked={networkStatus.isOnline()}
        onChange={isOnline => networkStatus.setOnline(isOnline)}
      />
      {DEVICE_STATE_LABELS.map(([key, label]) => (
        <Checkbox
          key={key}
          label={label}
          isChecked={driveSensor.state.device[key]}
          onChange={isChecked => {
            driveSensor.setDeviceState({ [key]: isChecked });
            // On a phone, the user now returns from the system settings.
            appLifecycle.setForeground(true);
          }}
        />
      ))}
    </section>
  );
}
