import fc from 'fast-check';
import {
  addDays,
  getCalendarPeriod,
  layOutCalendar,
} from '../../../src/domain/periods/calendarPeriods';
import {
  buildChartBars,
  computeBarHeight,
  selectBarUnit,
} from '../../../src/domain/periods/chartBars';
import { sumNumbers } from '../../../src/shared/utils/numbers';

const DECEMBER = getCalendarPeriod('month', '2026-12-01');

it('cuts the first and last week of a month at its bounds', () => {
  const bars = buildChartBars(DECEMBER, 'week', new Map());

  expect([bars[0], bars.at(-1)]).toMatchObject([
    { firstDay: '2026-12-01', lastDay: '2026-12-06' },
    { firstDay: '2026-12-28', lastDay: '2026-12-31' },
  ]);
});

it('counts each day of a period in exactly one bar', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('week', 'month', 'year'),
      fc.nat(3000),
      (unit, dayIndex) => {
        const period = getCalendarPeriod(unit, addDays('2020-01-01', dayIndex));
        const distancesByDay = new Map(
          layOutCalendar(period).map(({ day }) => [day, 1]),
        );
        const bars = buildChartBars(
          period,
          selectBarUnit(period),
          distancesByDay,
        );

        expect(sumNumbers(bars.map(bar => bar.distanceM!))).toBe(
          distancesByDay.size,
        );
      },
    ),
    { seed: 1 },
  );
});

it.each([
  ['2026-07-31', 'month'],
  ['2026-06-30', 'quarter'],
  ['2025-07-01', 'quarter'],
  ['2025-06-30', 'year'],
])(
  'divides all time from %s to January 2027 by %s',
  (firstDay, expectedUnit) => {
    expect(
      selectBarUnit({ unit: 'allTime', firstDay, lastDay: '2027-01-01' }),
    ).toBe(expectedUnit);
  },
);

it('scales bars in proportion to the longest', () => {
  const bars = buildChartBars(
    DECEMBER,
    'week',
    new Map([
      ['2026-12-01', 1000],
      ['2026-12-07', 4000],
    ]),
  );

  expect(bars.map(bar => computeBarHeight(bar, bars, 100))).toEqual([
    25,
    100,
    null,
    null,
    null,
  ]);
});
