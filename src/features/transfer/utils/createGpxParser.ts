import { MAX_TRACK_POINT_COUNT } from '../constants/transferLimits';
import {
  createXmlParser,
  findNamespace,
  type XmlElement,
  type XmlParser,
} from './createXmlParser';
import { parseDriveExtension } from './driveExtension';
import { EXTENSION_NAMESPACE } from './driveExtensionSchema';
import { parseUtcOffsetMinutes } from './gpxValues';
import { ImportError } from './ImportError';
import {
  parseTrackPoint,
  POINT_FIELD_BY_ELEMENT_NAME,
  type PointFields,
} from './parseTrackPoint';
import type { GpxTrack } from './transferTypes';

const TRACK_DEPTH = 2;

function createTrack(): GpxTrack {
  return {
    name: '',
    points: [],
    hasTimes: false,
    utcOffsetMinutes: null,
    invalidLineNumbers: [],
    extension: null,
  };
}

function countPoints(track: GpxTrack): number {
  return track.points.length + track.invalidLineNumbers.length;
}

function addPoint(
  track: GpxTrack,
  { attributes, lineNumber }: XmlElement,
  fields: PointFields,
): void {
  if (countPoints(track) >= MAX_TRACK_POINT_COUNT) {
    throw new ImportError(
      'trackTooLong',
      `A track has more than ${MAX_TRACK_POINT_COUNT} points`,
      lineNumber,
    );
  }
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

function readTrackProperty(
  track: GpxTrack,
  element: XmlElement,
  text: string,
): void {
  const { localName, depth, attributes, lineNumber } = element;
  if (localName === 'name' && depth === TRACK_DEPTH + 1) {
    track.name = text;
  } else if (
    localName === 'drive' &&
    findNamespace(element) === EXTENSION_NAMESPACE
  ) {
    track.extension = parseDriveExtension(
      Number(attributes.version),
      text,
      lineNumber,
    );
  }
}

/** Reads GPX 1.0 and 1.1, and calls `onTrack` at the end of each track that has points. */
export function createGpxParser(onTrack: (track: GpxTrack) => void): XmlParser {
  let track: GpxTrack | null = null;
  let pointFields: PointFields | null = null;

  return createXmlParser({
    onOpen({ localName, depth }) {
      if (depth === 1 && localName !== 'gpx') {
        throw new ImportError('notGpx', `The root element is ${localName}`);
      }
      if (depth === TRACK_DEPTH && localName === 'trk') {
        track = createTrack();
      } else if (track && localName === 'trkpt') {
        pointFields = {};
      }
    },

    onClose(element, text) {
      if (!track) {
        return;
      }
      if (element.depth === TRACK_DEPTH) {
        if (countPoints(track) > 0) {
          onTrack(track);
        }
        track = null;
      } else if (!pointFields) {
        readTrackProperty(track, element, text);
      } else if (element.localName === 'trkpt') {
        addPoint(track, element, pointFields);
        pointFields = null;
      } else {
        const field = POINT_FIELD_BY_ELEMENT_NAME.get(element.localName);
        if (field) {
          // The standard elements precede an extension's elements of the same name.
          pointFields[field] ??= text.trim();
        }
      }
    },
  });
}
