import type { LocationSample } from '../../shared/types/sensorSample';
import type { XmlElement } from './createXmlParser';
import type { DriveExtension } from './extensionSchemas';
import { parseUtcOffsetMinutes } from './gpxValues';
import { ImportError } from './ImportError';
import { parseTrackPoint, type PointFields } from './parseTrackPoint';
import { MAX_TRACK_POINT_COUNT } from './transferLimits';

/** A `trk` element. */
export interface GpxTrack {
  name: string;
  /** The free text of the `type` element, such as `hiking`. */
  type: string;
  /** The valid points of all segments, in document order. */
  points: LocationSample[];
  /** False if no point has a time, as in a planned route. */
  hasTimes: boolean;
  /** The offset of the first valid point's time. Null if that time is in UTC. */
  utcOffsetMinutes: number | null;
  /** The line of each point without a valid time or position. */
  invalidLineNumbers: number[];
  extension: DriveExtension | null;
}

export function createTrack(): GpxTrack {
  return {
    name: '',
    type: '',
    points: [],
    hasTimes: false,
    utcOffsetMinutes: null,
    invalidLineNumbers: [],
    extension: null,
  };
}

export function countPoints(track: GpxTrack): number {
  return track.points.length + track.invalidLineNumbers.length;
}

export function checkPointCount(track: GpxTrack): void {
  if (countPoints(track) > MAX_TRACK_POINT_COUNT) {
    throw new ImportError(
      'trackTooLong',
      `A track has more than ${MAX_TRACK_POINT_COUNT} points`,
    );
  }
}

export function addPoint(
  track: GpxTrack,
  { attributes, lineNumber }: XmlElement,
  fields: PointFields,
): void {
  track.hasTimes ||= Boolean(fields.time);
  const point = parseTrackPoint(attributes, fields);
  if (!point) {
    track.invalidLineNumbers.push(lineNumber);
    return;
  }
  if (track.points.length === 0) {
    track.utcOffsetMinutes = parseUtcOffsetMinutes(fields.time!);
  }
  track.points.push(point);
}
