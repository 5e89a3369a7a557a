import { computeDistanceM } from '../../../common/geo';
import { analyzeSimulatedDrive } from '../../../dev/simulation/computeSimulatedResult';
import {
  MONTEVIDEO_ENDPOINTS,
  MONTEVIDEO_ROUTES,
} from '../../../dev/simulation/montevideoRoutes';
import { PHONE_ORIENTATIONS } from '../../../dev/simulation/phonePose';
import { simulateDrive } from '../../../dev/simulation/simulateDrive';
import { createStreetRouter } from '../../../dev/simulation/streets/createStreetRouter';
import { loadStreetRouter } from '../../../dev/simulation/streets/loadStreetRouter';
import { isProbablyNotCar } from '../../../src/domain/statistics/transport/isProbablyNotCar';

const router = loadStreetRouter();
const { flat, upright, sideways } = PHONE_ORIENTATIONS;

describe('StreetRouter', () => {
  it('drives around a block instead of against a one-way street', () => {
    const corners = [
      [0, 0],
      [0.001, 0],
      [0.001, 0.001],
      [0, 0.001],
    ];
    const blockRouter = createStreetRouter({
      type: 'FeatureCollection',
      features: corners.map((corner, index) => ({
        type: 'Feature',
        properties: { class: 'residential', oneway: true },
        geometry: {
          type: 'LineString',
          coordinates: [corner, corners[(index + 1) % corners.length]!],
        },
      })),
    });
    const route = blockRouter.findRoute(
      { latitude: 0, longitude: 0.0011 },
      { latitude: 0, longitude: 0 },
    );
    expect(route.map(point => [point.longitude, point.latitude])).toEqual([
      ...corners.slice(1),
      corners[0],
    ]);
  });

  it('rejects waypoints at a single junction', () => {
    const { centro } = MONTEVIDEO_ENDPOINTS;
    expect(() => router.findRoute(centro, centro)).toThrow(
      'fewer than 2 distinct junctions',
    );
  });
});

describe('simulateDrive', () => {
  const options = {
    route: router.findRoute(...MONTEVIDEO_ROUTES[1].waypoints),
    seed: 1,
    startMs: 0,
  };

  it('repeats a drive only for the same seed', () => {
    const serializeDrive = (seed: number) =>
      JSON.stringify(simulateDrive({ ...options, seed }));
    expect(serializeDrive(1)).toBe(serializeDrive(1));
    expect(serializeDrive(1)).not.toBe(serializeDrive(2));
  });

  it('stays parked for parkingDurationS after endMs', () => {
    const { samples, endMs } = simulateDrive({
      ...options,
      parkingDurationS: 90,
    });
    const speedsMps = samples.flatMap(sample =>
      sample.type === 'location' && sample.timestampMs > endMs
        ? [sample.speedMps]
        : [],
    );
    expect(speedsMps).toEqual(Array(90).fill(0));
  });

  it.each(MONTEVIDEO_ROUTES)(
    'drives "$name" to its destination like a car',
    ({ waypoints }) => {
      const route = router.findRoute(...waypoints);
      const { trackPoints } = simulateDrive({ ...options, route });
      expect(computeDistanceM(trackPoints.at(-1)!, route.at(-1)!)).toBeLessThan(
        10,
      );
      expect(isProbablyNotCar(trackPoints, [])).toBe(false);
    },
  );

  it.each([
    { name: 'upright', phoneOrientation: upright },
    { name: 'flat', phoneOrientation: flat },
    { name: 'sideways', phoneOrientation: sideways },
    {
      name: 'moved mid-drive',
      phoneOrientation: flat,
      phoneMoves: [{ elapsedS: 200, orientation: sideways }],
    },
  ])(
    'yields its ground truth as statistics with the phone $name',
    motionOptions => {
      const { groundTruth, ...drive } = simulateDrive({
        ...options,
        ...motionOptions,
        parkingDurationS: 1,
      });
      expect(Math.min(...Object.values(groundTruth))).toBeGreaterThan(0);
      expect(analyzeSimulatedDrive(drive).statistics).toMatchObject({
        ...groundTruth,
        distanceM: expect.closeTo(groundTruth.distanceM, -2),
        topSpeedMps: expect.closeTo(groundTruth.topSpeedMps, 0),
      });
    },
  );
});
