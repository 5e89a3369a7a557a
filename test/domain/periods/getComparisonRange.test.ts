import { getCalendarPeriod } from '../../../src/domain/periods/calendarPeriods';
import { getComparisonRange } from '../../../src/domain/periods/getComparisonRange';

const FIRST_DRIVE_DAY = '2020-01-01';
const LOCAL_TIME_MS = Date.parse('2027-01-08T09:00Z');

it('compares a finished period with the whole period before it', () => {
  const period = getCalendarPeriod('month', '2026-12-01');

  expect(getComparisonRange(period, LOCAL_TIME_MS, FIRST_DRIVE_DAY)).toEqual({
    firstDay: '2026-11-01',
    lastDay: '2026-11-30',
    maxLocalStartMs: null,
  });
});

it.each([
  ['week', '2027-01-05', '2026-12-28', '2026-12-29', '09:00'],
  ['month', '2027-01-08', '2026-12-01', '2026-12-08', '09:00'],
  ['year', '2027-01-08', '2026-01-01', '2026-01-08', '09:00'],
  ['month', '2027-03-30', '2027-02-01', '2027-02-28', '23:59:59.999'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28', '23:59:59.999'],
] as const)(
  'compares the running %s at 09:00 on %s with %s to %s %s',
  (unit, today, firstDay, lastDay, time) => {
    const localTimeMs = Date.parse(`${today}T09:00Z`);

    expect(
      getComparisonRange(
        getCalendarPeriod(unit, today),
        localTimeMs,
        FIRST_DRIVE_DAY,
      ),
    ).toEqual({
      firstDay,
      lastDay,
      maxLocalStartMs: Date.parse(`${lastDay}T${time}Z`),
    });
  },
);

it.each([
  ['2026-12-08', true],
  ['2026-12-09', false],
])(
  'with a first drive on %s, has a comparison on 8 January: %s',
  (firstDriveDay, isExpected) => {
    const period = getCalendarPeriod('month', '2027-01-08');

    expect(
      getComparisonRange(period, LOCAL_TIME_MS, firstDriveDay) !== null,
    ).toBe(isExpected);
  },
);

it('compares all time with nothing', () => {
  const period = {
    unit: 'allTime',
    firstDay: FIRST_DRIVE_DAY,
    lastDay: '2027-01-08',
  } as const;

  expect(getComparisonRange(period, LOCAL_TIME_MS, FIRST_DRIVE_DAY)).toBeNull();
});
