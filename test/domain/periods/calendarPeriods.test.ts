import {
  getCalendarPeriod,
  layOutCalendar,
  listLatestMonths,
} from '../../../src/domain/periods/calendarPeriods';

it.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-11-30', '2026-10-01', '2026-12-31'],
  ['year', '2026-12-31', '2026-01-01', '2026-12-31'],
] as const)(
  'finds that the %s of %s runs from %s to %s',
  (unit, day, firstDay, lastDay) => {
    expect(getCalendarPeriod(unit, day)).toEqual({ unit, firstDay, lastDay });
  },
);

it('starts each row of a calendar on Monday', () => {
  expect(
    layOutCalendar({ firstDay: '2026-11-01', lastDay: '2026-11-02' }),
  ).toEqual([
    { day: '2026-11-01', columnIndex: 6, rowIndex: 0 },
    { day: '2026-11-02', columnIndex: 0, rowIndex: 1 },
  ]);
});

it.each([
  ['2020-05-17', 12, '2026-02-01'],
  ['2026-12-31', 2, '2026-12-01'],
])(
  'lists the latest months of a range from %s',
  (firstDay, expectedCount, expectedFirstDay) => {
    const months = listLatestMonths({ firstDay, lastDay: '2027-01-31' });

    expect([months.length, months[0]!.firstDay]).toEqual([
      expectedCount,
      expectedFirstDay,
    ]);
  },
);
