import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../../common/units';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useServices } from '../../../shared/hooks/useServices';
import { logRejection } from '../../../shared/utils/logError';

/** Measures on the sensor's monotonic clock, so a change of the phone's time has no effect. */
export function useElapsedTimeS(startedAtMs: number): number {
  const { driveSensor } = useServices();
  const wallTimeMs = useCurrentTimeMs(SECOND_MS);
  const [sensorTimeMs, setSensorTimeMs] = useState(wallTimeMs);

  useEffect(() => {
    logRejection(
      'Reading the sensor clock',
      driveSensor
        .getStatus()
        .then(status => setSensorTimeMs(status.timestampMs)),
    );
  }, [driveSensor, wallTimeMs]);

  return (sensorTimeMs - startedAtMs) / SECOND_MS;
}
