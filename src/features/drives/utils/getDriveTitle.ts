import { t } from 'i18next';
import { MINUTE_MS } from '../../../../common/units';
import type { Drive } from '../../../shared/types/drive';

function getPartOfDay(hour: number) {
  if (hour < 5 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns the user's name for the drive, or a default that follows its local start time. */
export function getDriveTitle(
  drive: Pick<Drive, 'name' | 'startedAtMs' | 'utcOffsetMinutes'>,
): string {
  const localStart = new Date(
    drive.startedAtMs + drive.utcOffsetMinutes * MINUTE_MS,
  );
  return (
    drive.name ??
    t(`drives:defaultName.${getPartOfDay(localStart.getUTCHours())}`)
  );
}
