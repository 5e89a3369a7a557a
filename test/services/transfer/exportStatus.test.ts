import { DAY_MS, HOUR_MS } from '../../../common/units';
import { insertDrive } from '../../../src/database/driveRepository';
import {
  dismissExportReminder,
  getExportStatus,
  recordExport,
} from '../../../src/services/transfer/exportStatus';
import { createTestDrive } from '../../support/createTestDrive';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';

let platform: TestPlatform;

beforeEach(async () => {
  platform = await createTestPlatform();
});

async function addHourlyDrives(driveCount: number, isImported = false) {
  const { clock, database } = platform;
  for (let index = 0; index < driveCount; index++) {
    await insertDrive(
      database,
      createTestDrive({ startedAtMs: clock.timeMs, isImported }),
    );
    clock.advanceBy(HOUR_MS);
  }
}

const isReminderDue = async () =>
  (await getExportStatus(platform)).isReminderDue;

it.each([
  { driveCount: 19, expected: false },
  { driveCount: 20, expected: true },
])(
  'isReminderDue is $expected at $driveCount drives after an export',
  async ({ driveCount, expected }) => {
    await addHourlyDrives(5);
    await recordExport(platform, platform.clock.timeMs);
    await addHourlyDrives(driveCount);
    expect(await isReminderDue()).toBe(expected);
  },
);

it('does not remind of imported drives', async () => {
  await addHourlyDrives(20, true);
  expect(await isReminderDue()).toBe(false);
});

it.each([
  { dayCount: 30, expected: false },
  { dayCount: 31, expected: true },
])(
  'isReminderDue is $expected at $dayCount days after a dismissal',
  async ({ dayCount, expected }) => {
    await addHourlyDrives(20);
    await dismissExportReminder(platform);
    platform.clock.advanceBy(dayCount * DAY_MS);
    expect(await isReminderDue()).toBe(expected);
  },
);

it('does not remind again in the month in which the user followed a reminder', async () => {
  await addHourlyDrives(20);
  await recordExport(platform, platform.clock.timeMs);
  await addHourlyDrives(20);
  expect(await isReminderDue()).toBe(false);
});
