import { addFalseRun } from '../../dev/simulation/addFalseRun';
import { buildDrive } from '../../dev/simulation/buildDrive';
import {
  changeSpeed,
  driveStraight,
  omitFixes,
  standStill,
} from '../../dev/simulation/legs';
import { MONTEVIDEO_ROUTES } from '../../dev/simulation/montevideoRoutes';
import { PHONE_ORIENTATIONS } from '../../dev/simulation/phonePose';
import { simulateDrive } from '../../dev/simulation/simulateDrive';
import { loadStreetRouter } from '../../dev/simulation/streets/loadStreetRouter';
import type { SensorSample } from '../../src/shared/types/sensorSample';

const START_MS = Date.UTC(2026, 9, 14, 15);

function createCityDrive(): SensorSample[] {
  return simulateDrive({
    route: loadStreetRouter().findRoute(...MONTEVIDEO_ROUTES[1].waypoints),
    seed: 1,
    startMs: START_MS,
    phoneOrientation: PHONE_ORIENTATIONS.upright,
    phoneMoves: [{ elapsedS: 200, orientation: PHONE_ORIENTATIONS.flat }],
  }).samples;
}

function createTrainRideAcrossAntimeridian(): SensorSample[] {
  const cruise = driveStraight({ distanceM: 2000, speedKmh: 100 });
  const legs = [cruise, omitFixes(cruise), cruise, cruise].flatMap(leg => [
    changeSpeed({ fromKmh: 0, toKmh: 100, durationS: 40 }),
    leg,
    changeSpeed({ fromKmh: 100, toKmh: 0, durationS: 40 }),
    standStill({ durationS: 40 }),
  ]);
  return buildDrive([...legs, standStill({ durationS: 240 })], {
    startMs: START_MS,
    origin: { latitude: -16.8, longitude: 179.95 },
  }).samples;
}

function removeOptionalFields(sample: SensorSample): SensorSample {
  return sample.type === 'location'
    ? { ...sample, speedMps: null, headingDeg: null, altitudeM: null }
    : sample;
}

/** Returns one automatic capture per drive. */
export function createSampleSets(): SensorSample[][] {
  const cityDrive = createCityDrive();
  return [
    cityDrive,
    addFalseRun(cityDrive, {
      kind: 'offset',
      startMs: START_MS + 200_000,
      durationS: 30,
      eastM: 0,
      northM: 2000,
    }).map(removeOptionalFields),
    createTrainRideAcrossAntimeridian(),
  ].map(samples => [
    { type: 'capture_started', timestampMs: START_MS, trigger: 'automatic' },
    ...samples,
  ]);
}
