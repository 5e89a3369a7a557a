import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import { joinRoutes } from '../../../src/domain/trips/joinRoutes';
import { buildReplay } from '../../../src/features/replay/utils/buildReplay';
import { buildCardRoute } from '../../../src/features/sharing/utils/buildCardRoute';
import type { EntryRoute } from '../../../src/shared/types/history';
import { createTestPlatform } from '../../support/createTestPlatform';
import { buildGpxDocument, buildGpxTrack } from '../../support/gpxDocuments';
import { importFile, readStoredData } from '../../support/transferActions';

let route: EntryRoute;
let distanceM: number;

beforeAll(async () => {
  const platform = await createTestPlatform();
  const points = buildRoadTrip(40).trackPoints.filter(
    (_, index) => index % 120 === 0,
  );
  ({ distanceM } = await importFile(
    platform,
    buildGpxDocument(buildGpxTrack(points)),
  ));
  route = joinRoutes((await readStoredData(platform)).routes);
});

it('replays the whole distance of a track with a point every 2 minutes', async () => {
  const replay = await buildReplay(route);
  expect(replay!.keyframes.at(-1)!.distanceM).toBeCloseTo(distanceM, 0);
});

it("gives that track's card one solid line and the detail's profile", async () => {
  expect(await buildCardRoute(route, [])).toMatchObject({
    lines: { length: 1 },
    gaps: [],
    elevationProfile: route.elevationProfile,
  });
});
