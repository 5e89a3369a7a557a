import NativeAppEnvironment from '../../src/platform/specs/NativeAppEnvironment';
import { systemClock } from '../../src/platform/systemClock';
import { createDateFormatters } from '../../src/shared/utils/dateFormatters';
import { getToday } from '../../src/shared/utils/localDay';

jest.mock('../../src/platform/specs/NativeAppEnvironment', () => ({
  getUtcOffsetMinutes: jest.fn(),
}));

const TIME_MS = Date.parse('2027-01-08T22:30:00Z');

/** As on Hermes, `Date` keeps the zone in which the process started. */
const getNativeOffset = jest.mocked(NativeAppEnvironment.getUtcOffsetMinutes);

beforeEach(() => {
  jest.useFakeTimers({ now: TIME_MS });
  getNativeOffset.mockReturnValue(-180);
});

it('changes the local day with the time zone', () => {
  expect(getToday(systemClock)).toBe('2027-01-08');
  getNativeOffset.mockReturnValue(345);
  expect(getToday(systemClock)).toBe('2027-01-09');
});

it('changes the time of an existing formatter with the time zone', () => {
  const { formatTime } = createDateFormatters('en-IE', true, systemClock);
  expect(formatTime(TIME_MS)).toBe('19:30');
  getNativeOffset.mockReturnValue(345);
  expect(formatTime(TIME_MS)).toBe('04:15');
});

it('returns the offset that applied at timestampMs', () => {
  getNativeOffset.mockImplementation(timestampMs =>
    timestampMs < TIME_MS ? 120 : 60,
  );
  expect(systemClock.getUtcOffsetMinutes(TIME_MS - 1)).toBe(120);
});
