import {
  createXmlParser,
  findNamespace,
  type XmlElement,
  type XmlParser,
} from './createXmlParser';
import { parseDriveExtension } from './driveExtension';
import { EXTENSION_NAMESPACE } from './driveExtensionSchema';
import {
  addPoint,
  checkPointCount,
  countPoints,
  createTrack,
  type GpxTrack,
} from './gpxTrack';
import { ImportError } from './ImportError';
import {
  POINT_FIELD_BY_ELEMENT_NAME,
  type PointFields,
} from './parseTrackPoint';

const TRACK_DEPTH = 2;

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
      checkPointCount(track);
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
