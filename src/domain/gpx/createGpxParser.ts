import {
  createXmlParser,
  type XmlElement,
  type XmlParser,
} from './createXmlParser';
import { historyPageSchema, type HistoryPage } from './extensionSchemas';
import {
  addPoint,
  checkPointCount,
  countPoints,
  createTrack,
  type GpxTrack,
} from './gpxTrack';
import { ImportError } from './ImportError';
import {
  isExtensionElement,
  parseDriveExtension,
  parseExtension,
} from './parseExtension';
import {
  POINT_FIELD_BY_ELEMENT_NAME,
  type PointFields,
} from './parseTrackPoint';

const TRACK_DEPTH = 2;

export type GpxRecord =
  { type: 'track'; track: GpxTrack } | { type: 'history'; page: HistoryPage };

function readTrackProperty(
  track: GpxTrack,
  element: XmlElement,
  text: string,
): void {
  const { localName, depth } = element;
  if (
    (localName === 'name' || localName === 'type') &&
    depth === TRACK_DEPTH + 1
  ) {
    track[localName] = text;
  } else if (isExtensionElement(element, 'drive')) {
    track.extension = parseDriveExtension(element, text);
  }
}

/** Reads GPX 1.0 and 1.1, and calls `onRecord` for each track with points and each history page. */
export function createGpxParser(
  onRecord: (record: GpxRecord) => void,
): XmlParser {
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
        if (isExtensionElement(element, 'history')) {
          const page = parseExtension(historyPageSchema, element, text);
          onRecord({ type: 'history', page });
        }
        return;
      }
      checkPointCount(track);
      if (element.depth === TRACK_DEPTH) {
        if (countPoints(track) > 0) {
          onRecord({ type: 'track', track });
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
