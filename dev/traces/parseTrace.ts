import type { SensorSample } from '../../src/shared/types/sensorSample';
import { parseSensorSample } from '../../src/shared/utils/parseSensorSample';

export interface Trace {
  samples: SensorSample[];
  /** One message for each skipped line. */
  errors: string[];
}

/** Parses JSON Lines. It ignores a byte order mark, carriage returns and blank lines. */
export function parseTrace(text: string): Trace {
  const trace: Trace = { samples: [], errors: [] };
  text.split(/\r\n?|\n/).forEach((line, lineIndex) => {
    // `trim` also removes a byte order mark.
    const json = line.trim();
    if (json === '') {
      return;
    }
    try {
      const sample = parseSensorSample(JSON.parse(json));
      if (!sample) {
        throw new TypeError('The value is not a well-formed sensor sample');
      }
      trace.samples.push(sample);
    } catch (error) {
      trace.errors.push(`Line ${lineIndex + 1}: ${error}`);
    }
  });
  return trace;
}
