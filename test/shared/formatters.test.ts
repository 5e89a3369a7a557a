import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/units';
import { getInitials } from '../../common/text';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { initializeI18n } from '../../src/i18n';
import { createDateFormatters } from '../../src/shared/utils/dateFormatters';
import {
  createQuantityFormatters,
  formatElapsedTime,
  formatPreciseDuration,
} from '../../src/shared/utils/quantityFormatters';

beforeAll(() => initializeI18n('en-IE'));

describe('quantity formatters', () => {
  const metric = createQuantityFormatters('en-IE', 'km');
  const imperial = createQuantityFormatters('en-US', 'mi');

  it.each([
    [0, '0'],
    [21_440, '21.4'],
    [99_940, '99.9'],
    [99_960, '100'],
    [2_418_300, '2,418'],
  ])('formats distanceM %d as %s km', (distanceM, value) => {
    expect(metric.formatDistance(distanceM)).toMatchObject({
      value,
      unit: 'km',
    });
  });

  it.each([
    ['formatDistance', 16_093.44, '10.0', 'mi'],
    ['formatSpeed', 26.8224, '60', 'mph'],
    ['formatAltitude', 304.8, '1,000', 'ft'],
    ['formatArea', 25_899_881, '10.0', 'mi²'],
  ] as const)(
    '%s converts %d to %s %s',
    (formatterName, input, value, unit) => {
      expect(imperial[formatterName](input)).toMatchObject({ value, unit });
    },
  );

  it('uses the decimal separator of the locale', () => {
    expect(
      createQuantityFormatters('es-UY', 'km').formatDistance(21_440).value,
    ).toBe('21,4');
  });

  it('formats an altitude that rounds to zero without a sign', () => {
    expect(metric.formatAltitude(-0.2).value).toBe('0');
  });

  it.each([
    [2280, '38', 'min'],
    [3590, '1:00', 'h'],
    [90_300, '25:05', 'h'],
  ])('formats durationS %d as %s %s', (durationS, value, unit) => {
    expect(metric.formatDuration(durationS)).toMatchObject({ value, unit });
  });

  it.each([
    [0, '0', 's'],
    [59, '59', 's'],
    [60, '1:00', 'min'],
    [3599, '59:59', 'min'],
    [3600, '1:00', 'h'],
  ])('formats durationS %d precisely as %s %s', (durationS, value, unit) => {
    expect(formatPreciseDuration(durationS)).toMatchObject({ value, unit });
  });

  it('formats an elapsed time that parses back to durationS', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), durationS => {
        const parts = formatElapsedTime(durationS).split(':').map(Number);
        expect(parts.reduce((total, part) => total * 60 + part)).toBe(
          durationS,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('date formatters', () => {
  // The local time is 22:00 on 7 January.
  const clock = new FakeClock(Date.UTC(2027, 0, 8, 1), -180);
  const formatters = createDateFormatters('en-US', true, clock);

  it.each([
    ['2027-01-07', 'Today'],
    ['2027-01-06', 'Yesterday'],
    ['2027-01-05', 'Tuesday, Jan 5'],
    ['2026-12-31', 'Thursday, Dec 31, 2026'],
  ])('formats day %s as "%s"', (day, expected) => {
    expect(formatters.formatRelativeDay(day)).toBe(expected);
  });

  it.each([
    ['en-US', '2027-01', 'January'],
    ['es-ES', '2027-01', 'enero'],
    ['es-UY', '2027-01', 'enero'],
    ['es-PE', '2027-01', 'enero'],
    ['es-UY', '2026-12', 'diciembre de 2026'],
  ])(
    'for locale %s, formats month %s inside a sentence as "%s"',
    (locale, month, expected) => {
      expect(createDateFormatters(locale, true, clock).formatMonth(month)).toBe(
        expected,
      );
    },
  );

  it('formats a time at the given utcOffsetMinutes', () => {
    expect(formatters.formatTime(clock.timeMs, 330)).toBe('06:30');
  });

  it('formats a 12-hour time when uses24HourClock is false', () => {
    expect(
      createDateFormatters('en-US', false, clock).formatTime(clock.timeMs),
    ).toMatch(/^10:00\sPM$/);
  });

  it.each([
    [-MINUTE_MS, 'just now'],
    [MINUTE_MS, '1 minute ago'],
    [5 * HOUR_MS, '5 hours ago'],
    [2 * DAY_MS, '2 days ago'],
  ])('formats an age of %d ms as "%s"', (ageMs, expected) => {
    expect(formatters.formatAge(clock.timeMs - ageMs)).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['hana', 'HA'],
    ['sixth_gear', 'SG'],
    ['_élan', 'ÉL'],
    ['<Ana>', 'AN'],
    ['𠮷田太郎', '𠮷田'],
  ])('abbreviates %s as %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
