// A series is stored as a JSON array of columns. A column holds the differences between
// consecutive values as scaled integers, so it is short and the native JSON parser decodes it.
import type { TrackPoint } from '../shared/types/drive';
import type { ElevationPoint } from '../shared/types/driveStatistics';
import type { MotionSample, Vector3 } from '../shared/types/sensorSample';

type Column = (number | null)[];

/** Values are rounded to multiples of 1 / `scale`. */
type ColumnFormat<Item> = [
  scale: number,
  getValue: (item: Item) => number | null,
];

const COORDINATE_SCALE = 1e6;
const MOTION_SCALE = 1000;

const TRACK_POINT_FORMAT: ColumnFormat<TrackPoint>[] = [
  [1, point => point.timestampMs],
  [COORDINATE_SCALE, point => point.latitude],
  [COORDINATE_SCALE, point => point.longitude],
  [10, point => point.altitudeM],
  [100, point => point.speedMps],
  [1, point => (point.isSpeedDerived ? 1 : 0)],
  [10, point => point.headingDeg],
  [10, point => point.accuracyM],
];

const ELEVATION_POINT_FORMAT: ColumnFormat<ElevationPoint>[] = [
  [COORDINATE_SCALE, point => point.latitude],
  [COORDINATE_SCALE, point => point.longitude],
  [1, point => point.distanceM],
  [10, point => point.altitudeM],
];

const MOTION_SAMPLE_FORMAT: ColumnFormat<MotionSample>[] = [
  [1, sample => sample.timestampMs],
  ...(['accelerationMps2', 'gravityMps2', 'rotationRateRadS'] as const).flatMap(
    field =>
      ([0, 1, 2] as const).map((axis): ColumnFormat<MotionSample> => [
        MOTION_SCALE,
        sample => sample[field][axis],
      ]),
  ),
];

function encodeSeries<Item>(
  items: readonly Item[],
  format: ColumnFormat<Item>[],
): string {
  const columns = format.map(([scale, getValue]): Column => {
    let total = 0;
    return items.map(item => {
      const value = getValue(item);
      if (value === null) {
        return null;
      }
      const delta = Math.round(value * scale) - total;
      total += delta;
      return delta;
    });
  });
  return JSON.stringify(columns);
}

function decodeColumns<Item>(
  encoded: string,
  format: ColumnFormat<Item>[],
): Column[] {
  const columns: Column[] = JSON.parse(encoded);
  format.forEach(([scale], columnIndex) => {
    const column = columns[columnIndex]!;
    let total = 0;
    for (let index = 0; index < column.length; index++) {
      const delta = column[index]!;
      if (delta !== null) {
        total += delta;
        column[index] = total / scale;
      }
    }
  });
  return columns;
}

export function encodeTrackPoints(points: readonly TrackPoint[]): string {
  return encodeSeries(points, TRACK_POINT_FORMAT);
}

export function decodeTrackPoints(encoded: string): TrackPoint[] {
  const [
    times,
    latitudes,
    longitudes,
    altitudes,
    speeds,
    flags,
    headings,
    accuracies,
  ] = decodeColumns(encoded, TRACK_POINT_FORMAT);
  return times!.map((timestampMs, index) => ({
    timestampMs: timestampMs!,
    latitude: latitudes![index]!,
    longitude: longitudes![index]!,
    altitudeM: altitudes![index] ?? null,
    speedMps: speeds![index]!,
    isSpeedDerived: flags![index] === 1,
    headingDeg: headings![index] ?? null,
    accuracyM: accuracies![index] ?? null,
  }));
}

export function encodeElevationProfile(
  points: readonly ElevationPoint[],
): string {
  return encodeSeries(points, ELEVATION_POINT_FORMAT);
}

export function decodeElevationProfile(encoded: string): ElevationPoint[] {
  const [latitudes, longitudes, distances, altitudes] = decodeColumns(
    encoded,
    ELEVATION_POINT_FORMAT,
  );
  return latitudes!.map((latitude, index) => ({
    latitude: latitude!,
    longitude: longitudes![index]!,
    distanceM: distances![index]!,
    altitudeM: altitudes![index]!,
  }));
}

export function encodeMotionSamples(samples: readonly MotionSample[]): string {
  return encodeSeries(samples, MOTION_SAMPLE_FORMAT);
}

export function decodeMotionSamples(encoded: string): MotionSample[] {
  const [times, ...axes] = decodeColumns(encoded, MOTION_SAMPLE_FORMAT);
  const readVector = (columnIndex: number, index: number): Vector3 => [
    axes[columnIndex]![index]!,
    axes[columnIndex + 1]![index]!,
    axes[columnIndex + 2]![index]!,
  ];
  return times!.map((timestampMs, index) => ({
    type: 'motion',
    timestampMs: timestampMs!,
    accelerationMps2: readVector(0, index),
    gravityMps2: readVector(3, index),
    rotationRateRadS: readVector(6, index),
  }));
}
