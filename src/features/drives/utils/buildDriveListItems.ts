import type { ListedDrive } from '../../../database/driveQueries';
import type { Drive } from '../../../shared/types/drive';

export type DriveListItem =
  | { type: 'day'; key: string; day: string; distanceM: number }
  | { type: 'drive'; key: string; drive: Drive };

/** Inserts a day header before each run of `drives` that share a day. */
export function buildDriveListItems(
  drives: readonly ListedDrive[],
): DriveListItem[] {
  return drives.flatMap((drive, index): DriveListItem[] => {
    const driveItem = { type: 'drive', key: drive.id, drive } as const;
    if (drive.day === drives[index - 1]?.day) {
      return [driveItem];
    }
    // Across time zones a day can occur twice, so the day alone is not a unique key.
    const key = `day-${drive.id}`;
    return [
      { type: 'day', key, day: drive.day, distanceM: drive.dayDistanceM },
      driveItem,
    ];
  });
}
