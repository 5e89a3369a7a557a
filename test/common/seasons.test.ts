import fc from 'fast-check';
import {
  getPeriodDays,
  getPeriodLastDay,
  getPreviousSeasonId,
  getSeasonBounds,
  getSeasonId,
} from '../../common/seasons';

describe('seasons', () => {
  it('starts a season at 00:00 UTC on the first of the month', () => {
    const rolloverMs = Date.parse('2026-11-01T00:00:00Z');
    expect(getSeasonId(rolloverMs - 1)).toBe('2026-10');
    expect(getSeasonId(rolloverMs)).toBe('2026-11');
  });

  it('returns the previous season across a year boundary', () => {
    expect(getPreviousSeasonId('2027-01')).toBe('2026-12');
  });

  it('puts every timestamp within the bounds of its season', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e12 }), timestampMs => {
        const bounds = getSeasonBounds(getSeasonId(timestampMs));
        expect(timestampMs).toBeGreaterThanOrEqual(bounds.startsAtMs);
        expect(timestampMs).toBeLessThan(bounds.endsAtMs);
      }),
      { seed: 1 },
    );
  });
});

describe('periods', () => {
  it.each([
    ['today', '2027-01-03', '2027-01-03', '2027-01-03'],
    ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
    ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ] as const)(
    'spans the %s of %s from %s to %s',
    (period, day, firstDay, lastDay) => {
      expect(getPeriodDays(period, day)).toEqual({ firstDay, lastDay });
    },
  );

  it('ends a month by the local day and a season by its UTC ID', () => {
    expect(getPeriodLastDay('month', '2026-10-31', '2026-11')).toBe(
      '2026-10-31',
    );
    expect(getPeriodLastDay('season', '2026-10-31', '2026-11')).toBe(
      '2026-11-30',
    );
  });
});
