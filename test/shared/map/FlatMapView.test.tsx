import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { buildDrive } from '../../../dev/simulation/buildDrive';
import { driveStraight } from '../../../dev/simulation/legs';
import { createAppServices } from '../../../src/app/createAppServices';
import { NO_INSETS, resolveCamera } from '../../../src/domain/geometry/camera';
import { FlatMapView } from '../../../src/shared/map/components/FlatMapView';
import type { MapViewHandle } from '../../../src/shared/types/map';
import { advanceTime, runFrames } from '../../support/advanceTime';
import { buildTestReplay } from '../../support/buildTestReplay';
import { createTestPlatform } from '../../support/createTestPlatform';
import { TestProviders } from '../../support/TestProviders';

const SIZE = { width: 400, height: 800 };
const { bounds, sources } = buildTestReplay(
  buildDrive([driveStraight({ distanceM: 2000, speedKmh: 50 })]),
);
const mapRef = createRef<MapViewHandle>();

/** Returns the revealed and the total length of the route, in points. */
function getRouteLengths(): [number, number] {
  return screen.getByTestId('replay-route-core').props.strokeDasharray;
}

beforeEach(async () => {
  jest.useRealTimers();
  const services = createAppServices(await createTestPlatform());
  jest.useFakeTimers();
  render(
    <TestProviders services={services}>
      <FlatMapView
        ref={mapRef}
        sources={sources}
        initialCamera={resolveCamera({ bounds }, SIZE)}
        insets={NO_INSETS}
        size={SIZE}
        isInteractive={false}
        hasLabels={false}
        onLoad={jest.fn()}
        onCameraIdle={jest.fn()}
        onPress={jest.fn()}
      />
    </TestProviders>,
  );
});

describe('during one second of updates at 120 Hz', () => {
  it('draws the route 10 times', async () => {
    const revealedLengths = new Set<number>();

    await runFrames(120, fraction => {
      revealedLengths.add(getRouteLengths()[0]);
      mapRef.current!.setProgress(fraction);
    });

    // The first length precedes the updates.
    expect(revealedLengths.size - 1).toBe(10);
  });

  it('ends on the last progress', async () => {
    await runFrames(120, fraction => mapRef.current!.setProgress(fraction));
    await advanceTime(100);

    const [revealedLength, totalLength] = getRouteLengths();
    expect(revealedLength).toBe(Math.ceil(totalLength));
  });
});
