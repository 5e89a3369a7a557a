import type { LocationSample } from '../../shared/types/sensorSample';
import { parseTrackPoint } from './parseTrackPoint';

/** A point as Hexmile and most apps write it. Whatever matches is well-formed XML. */
const PLAIN_POINT_PATTERN =
  /\s*<trkpt lat="([-.\d]+)" lon="([-.\d]+)">\s*(?:<ele>([-.\d]+)<\/ele>\s*)?<time>([-+:.\w]+)<\/time>\s*<\/trkpt>/y;

/**
 * Reads the consecutive valid points without extensions from `startIndex`. Without a JIT compiler,
 * this is several times faster than the XML parser, which visits each character in JavaScript.
 */
export function matchPlainPoints(
  text: string,
  startIndex: number,
): { points: LocationSample[]; endIndex: number } {
  const points: LocationSample[] = [];
  let endIndex = startIndex;
  while (true) {
    PLAIN_POINT_PATTERN.lastIndex = endIndex;
    const match = PLAIN_POINT_PATTERN.exec(text);
    const point =
      match &&
      parseTrackPoint(
        { lat: match[1]!, lon: match[2]! },
        { altitude: match[3], time: match[4] },
      );
    if (!point) {
      return { points, endIndex };
    }
    points.push(point);
    endIndex = PLAIN_POINT_PATTERN.lastIndex;
  }
}
