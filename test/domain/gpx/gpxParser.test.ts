import fc from 'fast-check';
import { createGpxParser } from '../../../src/domain/gpx/createGpxParser';
import type { GpxTrack } from '../../../src/domain/gpx/gpxTrack';
import {
  parseTimestampMs,
  parseUtcOffsetMinutes,
} from '../../../src/domain/gpx/gpxValues';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildTrackPoints,
  TRACK_START_MS,
} from '../../support/gpxDocuments';

const POINTS = buildTrackPoints().slice(0, 5);
const DOCUMENT = buildGpxDocument(buildGpxTrack(POINTS));

function parseChunks(...chunks: string[]): GpxTrack[] {
  const tracks: GpxTrack[] = [];
  const parser = createGpxParser(
    record => record.type === 'track' && tracks.push(record.track),
  );
  chunks.forEach(parser.write);
  parser.close();
  return tracks;
}

it('reads the name, times and elevations of a track', () => {
  expect(parseChunks(DOCUMENT)).toMatchObject([
    {
      name: 'Café run',
      points: POINTS.map(point => ({
        timestampMs: point.timestampMs,
        latitude: expect.closeTo(point.latitude, 5),
        longitude: expect.closeTo(point.longitude, 5),
        altitudeM: expect.closeTo(point.altitudeM!, 0),
      })),
    },
  ]);
});

it('reads the type of a track, and not that of its link', () => {
  const [track] = parseChunks(
    DOCUMENT.replace(
      '<trkseg>',
      '<type>hiking</type><link><type>text/html</type></link><trkseg>',
    ),
  );
  expect(track!.type).toBe('hiking');
});

it.each([
  ['CRLF line endings', DOCUMENT.replaceAll('\n', '\r\n')],
  ['leading and trailing whitespace', `\n \t${DOCUMENT} \n\n`],
  ['no declaration', DOCUMENT.replace(/<\?.*\?>/, '')],
  ['no namespace', DOCUMENT.replace(/xmlns=".*"/, '')],
  ['GPX 1.0', DOCUMENT.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
  [
    'a namespace prefix',
    DOCUMENT.replace(/<\/?(?=\w)/g, '$&g:').replace('xmlns', 'xmlns:g'),
  ],
  ['CDATA', DOCUMENT.replace(/>([^<\n]+)</g, '><![CDATA[$1]]><')],
  [
    'a character reference and a comment',
    DOCUMENT.replace('é', '&#233;<!-- <trk> -->'),
  ],
  [
    'points inside a comment',
    DOCUMENT.replace('</trkseg>', `<!-- ${buildGpxTrack(POINTS)} --></trkseg>`),
  ],
  ['indented values', DOCUMENT.replace(/<(time|ele)>([^<]+)/g, '<$1>\n  $2\n')],
  [
    'decimal commas',
    DOCUMENT.replace(/((?:lat="|lon="|<ele>)-?\d+)\./g, '$1,'),
  ],
  ['named points', DOCUMENT.replaceAll('</trkpt>', '<name>TP1</name></trkpt>')],
  [
    'metadata and waypoints',
    DOCUMENT.replace(
      '<trk>',
      '<metadata><name>A</name></metadata><wpt lat="1" lon="1"><name>B</name></wpt><trk>',
    ),
  ],
  [
    "another app's drive element",
    DOCUMENT.replace(
      '<trkseg>',
      '<extensions><x:drive xmlns:x="urn:x">4WD</x:drive></extensions><trkseg>',
    ),
  ],
])('reads the same track from a document with %s', (_, document) => {
  expect(document).not.toBe(DOCUMENT);
  expect(parseChunks(document)).toEqual(parseChunks(DOCUMENT));
});

it('reads the same points and line numbers from one chunk as from single characters', () => {
  const point = DOCUMENT.match(/<trkpt.*/)![0];
  const fragmentArbitrary = fc.oneof(
    fc.constant(point),
    fc.constantFrom(
      point.replace(/<ele>.*<\/ele>/, '\r\n'),
      point.replace(/lat=".*?"/, 'lat="91"'),
      point.replace('Z<', '+02:00<'),
      point.replace('</trkpt>', '<speed>3</speed></trkpt>'),
      `<![CDATA[${point}${point}]]>`,
      '</trkseg></trk><trk><trkseg>',
      '🚗\r\n',
      '\n',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { minLength: 5 }), fragments => {
      const document = buildGpxDocument(
        `<trk><trkseg>${fragments.join('')}</trkseg></trk>`,
      );
      expect(parseChunks(document)).toEqual(parseChunks(...document));
    }),
    { seed: 8 },
  );
});

it('reports a document that is cut anywhere inside its root as truncated', () => {
  const lengthArbitrary = fc.integer({
    min: DOCUMENT.indexOf('<trk>'),
    max: DOCUMENT.lastIndexOf('>'),
  });
  fc.assert(
    fc.property(lengthArbitrary, length => {
      expect(() => parseChunks(DOCUMENT.slice(0, length))).toThrow(
        expect.objectContaining({ code: 'truncated' }),
      );
    }),
    { seed: 8 },
  );
});

it('reads a sentinel elevation as not measured', () => {
  const [track] = parseChunks(DOCUMENT.replace(/<ele>[^<]+/, '<ele>1e25'));
  expect(track!.points[0]!.altitudeM).toBeNull();
});

it('reports the line of an unescaped ampersand, counting leading blank lines', () => {
  expect(() => parseChunks(`\n\n${DOCUMENT.replace('Café', 'B & B')}`)).toThrow(
    expect.objectContaining({ code: 'malformed', lineNumber: 5 }),
  );
});

it.each([
  '{"type":"Feature"}',
  'lat,lon\n1,2\n',
  '<!DOCTYPE html><html><br></html>',
])('reports %j as notGpx', document => {
  expect(() => parseChunks(document)).toThrow(
    expect.objectContaining({ code: 'notGpx' }),
  );
});

it.each([
  [
    '<course>90</course><speed>12.5</speed>',
    { speedMps: 12.5, headingDeg: 90 },
  ],
  [
    '<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>12.5</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>',
    { speedMps: 12.5 },
  ],
  [
    '<extensions><speed>12.5</speed><bearing>90</bearing><hAcc>4</hAcc></extensions>',
    { speedMps: 12.5, headingDeg: 90, accuracyM: 4 },
  ],
  [
    '<extensions><speed>-1</speed><course>NaN</course><accuracy/></extensions>',
    { speedMps: null, headingDeg: null, accuracyM: null },
  ],
])('reads the measurements in %s', (children, expectedFields) => {
  const [track] = parseChunks(
    buildGpxDocument(buildGpxTrack(POINTS, () => children)),
  );
  expect(track!.points[0]).toMatchObject(expectedFields);
});

it.each([
  ['2025-06-01T10:00:00Z', 0, null],
  ['2025-06-01T10:00:00', 0, null],
  ['2025-06-01 10:00:00 UTC', 0, null],
  ['2025-06-01T10:00:00.5+00:00', 500, null],
  ['2025-06-01T10:00:00.1239999Z', 123, null],
  ['2025-06-01T12:00:00+02', 0, 120],
  ['2025-06-01T15:45:00+0545', 0, 345],
  ['2025-06-01T06:30:00-03:30', 0, -210],
])('parses the time %s', (text, fractionMs, utcOffsetMinutes) => {
  expect(parseTimestampMs(text)).toBe(TRACK_START_MS + fractionMs);
  expect(parseUtcOffsetMinutes(text)).toBe(utcOffsetMinutes);
});

it.each([
  '',
  '01/06/2025 10:00:00',
  '2025-06-01',
  '2025-13-01T10:00:00Z',
  '1748772000',
])('rejects the time %j', text => {
  expect(parseTimestampMs(text)).toBeNull();
});
