import { useEffect } from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/shared/types/permissions';
import { createPermissionStatuses } from '../../fakes/FakePermissions';
import type { PreviewPlatform } from '../createPreviewPlatform';
import { Checkbox } from './DeviceSection';

interface PermissionSectionProps {
  platform: PreviewPlatform;
}

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['locationWhenInUse', 'Location while using'],
  ['locationAlways', 'Location always'],
  ['preciseLocation', 'Precise location'],
  ['motion', 'Motion'],
  ['notifications', 'Notifications'],
  ['photoLibraryAdd', 'Add photos'],
];

const STATUSES: PermissionStatus[] = ['granted', 'denied', 'blocked'];

export function PermissionSection({ platform }: PermissionSectionProps) {
  const { appLifecycle, driveSensor, permissions } = platform;
  const hasLocationPermission =
    permissions.statuses.locationWhenInUse === 'granted';
  useEffect(
    () => driveSensor.setDeviceState({ hasLocationPermission }),
    [driveSensor, hasLocationPermission],
  );

  return (
    <section>
      <h2>Permissions</h2>
      <Checkbox
        label="Accept system prompts"
        isChecked={permissions.answers.locationWhenInUse === 'granted'}
        onChange={isAccepted =>
          (permissions.answers = createPermissionStatuses(
            isAccepted ? 'granted' : 'blocked',
          ))
        }
      />
      {PERMISSION_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={permissions.statuses[name]}
            onChange={event => {
              permissions.statuses[name] =
                STATUSES[event.target.selectedIndex]!;
              appLifecycle.setForeground(true);
            }}
          >
            {STATUSES.map(status => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
