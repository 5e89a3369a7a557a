import { latLngToCell } from 'h3-js';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import {
  driveCurve,
  driveStraight,
  omitFixes,
} from '../../../dev/simulation/legs';
import { computeRouteCells } from '../../../src/domain/geometry/computeRouteCells';
import { buildCellFeature } from '../../../src/shared/map/utils/mapFeatures';
import { findRevealThreshold } from '../../../src/shared/map/utils/reveal';
import {
  buildRouteCellSource,
  buildRouteSources,
  simplifyLeg,
} from '../../../src/shared/map/utils/routeSources';
import type { TrackPoint } from '../../../src/shared/types/drive';
import type { MapFeature } from '../../../src/shared/types/map';

const KILOMETER = driveStraight({ distanceM: 1000, speedKmh: 50 });

function listLongitudes({ geometry }: MapFeature): number[] {
  return geometry.coordinates.flat(2).filter((_, index) => index % 2 === 0);
}

function computeWidthDeg(feature: MapFeature): number {
  const longitudes = listLongitudes(feature);
  return Math.max(...longitudes) - Math.min(...longitudes);
}

describe('buildRouteSources', () => {
  const buildTrackSources = (
    trackPoints: TrackPoint[],
    gapThresholdMs = 60_000,
  ) =>
    buildRouteSources(
      simplifyLeg({ estimatedStart: null, gapThresholdMs, trackPoints }),
    );

  it('joins two segments with a dashed gap', () => {
    const { trackPoints } = buildDrive([
      KILOMETER,
      omitFixes(KILOMETER),
      KILOMETER,
    ]);

    const [gaps, route] = buildTrackSources(trackPoints);

    const [firstSegment, secondSegment] = route!.features.map(listLongitudes);
    expect(gaps!.features.map(listLongitudes)).toEqual([
      [firstSegment!.at(-1), secondSegment![0]],
    ]);
    expect(gaps!.layers[0]).toHaveProperty('dashPattern');
  });

  it('draws an interval within gapThresholdMs as part of the line', () => {
    const { trackPoints } = buildDrive([KILOMETER, omitFixes(KILOMETER)]);

    const [gaps, route] = buildTrackSources(trackPoints, 240_000);

    expect(gaps!.features).toEqual([]);
    expect(route!.features).toHaveLength(1);
  });

  it('marks the first and the last point', () => {
    const { trackPoints } = buildDrive([
      KILOMETER,
      driveCurve({ angleDeg: 90 }),
    ]);

    const endpoints = buildTrackSources(trackPoints)
      .slice(2)
      .flatMap(source => source.features);

    expect(endpoints.flatMap(listLongitudes)).toEqual([
      trackPoints[0]!.longitude,
      trackPoints.at(-1)!.longitude,
    ]);
  });

  it('keeps under a tenth of the points of a long drive', () => {
    const { trackPoints } = buildRoadTrip(300);

    const [, route] = buildTrackSources(trackPoints);

    expect(listLongitudes(route!.features[0]!).length).toBeLessThan(
      trackPoints.length / 10,
    );
  });

  it('keeps a route continuous across the antimeridian', () => {
    const origin = { latitude: -16.8, longitude: 179.995 };

    const [, route] = buildTrackSources(
      buildDrive([KILOMETER], { origin, headingDeg: 90 }).trackPoints,
    );

    expect(computeWidthDeg(route!.features[0]!)).toBeCloseTo(0.0094, 4);
  });

  it('has no features for an empty track', () => {
    expect(buildTrackSources([]).flatMap(source => source.features)).toEqual(
      [],
    );
  });
});

describe('buildRouteCellSource', () => {
  it('draws new cells brighter', () => {
    const cellIds = computeRouteCells(buildDrive([KILOMETER]).trackPoints);

    const { features } = buildRouteCellSource({
      cellIds,
      newCellIds: cellIds.slice(1),
    });

    expect(features.map(feature => feature.properties!.cellId)).toEqual(
      cellIds,
    );
    expect(features[1]!.properties!.fillOpacity).toBeGreaterThan(
      features[0]!.properties!.fillOpacity,
    );
  });
});

describe('buildCellFeature', () => {
  it.each([
    [9, 0.01],
    [1, 15],
  ])(
    'keeps a resolution %d cell on the antimeridian within %d°',
    (resolution, maxWidthDeg) => {
      expect(
        computeWidthDeg(buildCellFeature(latLngToCell(-16.8, 180, resolution))),
      ).toBeLessThan(maxWidthDeg);
    },
  );
});

describe('findRevealThreshold', () => {
  it.each([
    [0.1, -1],
    [0.2, 0.2],
    [0.49, 0.2],
    [1, 0.9],
  ])('rounds a progress of %d down to %d', (progress, expectedThreshold) => {
    const features = [0.2, 0.5, 0.9].map(value =>
      buildCellFeature(latLngToCell(0, 0, 9), { progress: value }),
    );

    expect(findRevealThreshold(features, progress)).toBe(expectedThreshold);
  });
});
