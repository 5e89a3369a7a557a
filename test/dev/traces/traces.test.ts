import { parseTrace } from '../../../dev/traces/parseTrace';
import {
  replayTrace,
  replayTraceWithTriggers,
} from '../../../dev/traces/replayTrace';
import { createTestDatabase } from '../../support/createTestDatabase';
import { buildSamples, holdSpeed } from '../../support/recordingScenarios';

const SAMPLES = buildSamples([holdSpeed(50, 150)]);
const LINES = SAMPLES.map(sample => JSON.stringify(sample));

describe('parseTrace', () => {
  it('ignores a byte order mark, CRLF and blank lines', () => {
    expect(parseTrace(`\uFEFF${LINES.join('\r\n \r\n')}\r\n`)).toEqual({
      samples: SAMPLES,
      errors: [],
    });
  });

  it('skips each malformed line and reports its number', () => {
    expect(
      parseTrace(
        [LINES[0], '{"type":"loc', '{"type":"location"}', LINES[1]].join('\n'),
      ),
    ).toEqual({
      samples: SAMPLES.slice(0, 2),
      errors: [
        expect.stringContaining('Line 2'),
        expect.stringContaining('Line 3'),
      ],
    });
  });
});

describe('replayTrace', () => {
  it.each([
    ['auto', 'signal_lost'],
    ['manual', 'user_stopped'],
  ] as const)('ends an open %s drive with %s', async (startMode, endReason) => {
    const drives = await replayTrace(
      await createTestDatabase(),
      SAMPLES,
      startMode,
    );

    expect(drives).toMatchObject([{ startMode, endReason, durationS: 150 }]);
  });

  it.each([1000, Date.UTC(2100, 0)])(
    'skips one fix with timestampMs %i',
    async timestampMs => {
      const samples = SAMPLES.with(70, { ...SAMPLES[70]!, timestampMs });

      expect(
        await replayTrace(await createTestDatabase(), samples, 'auto'),
      ).toMatchObject([{ durationS: 150 }]);
    },
  );
});

describe('replayTraceWithTriggers', () => {
  it('captures from 60 s after the geofence exit until the car has parked', async () => {
    const { captureS } = await replayTraceWithTriggers(
      await createTestDatabase(),
      buildSamples([holdSpeed(54, 300), holdSpeed(0, 600)]),
    );

    // The exit is at 11 s, and the drive ends 180 s after the stop.
    const expectedS = 300 + 180 - (11 + 60);
    expect(Math.abs(captureS - expectedS)).toBeLessThanOrEqual(10);
  });
});
