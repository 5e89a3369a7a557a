import { buildRoadTrip } from '../../../dev/simulation/buildRoadTrip';
import { getExportTotals } from '../../../src/database/transferQueries';
import { estimateExportSizeBytes } from '../../../src/features/transfer/utils/estimateExportSizeBytes';
import { createTestPlatform } from '../../support/createTestPlatform';
import { buildGpxDocument, buildGpxTrack } from '../../support/gpxDocuments';
import { exportAllDrives, importFile } from '../../support/transferActions';

it.each([1, 5, 15])(
  'is within 30 percent of the export of a track with a point every %i s',
  async intervalS => {
    const platform = await createTestPlatform();
    const points = buildRoadTrip(40).trackPoints.filter(
      (_, index) => index % intervalS === 0,
    );
    await importFile(platform, buildGpxDocument(buildGpxTrack(points)));

    const estimate = estimateExportSizeBytes(
      await getExportTotals(platform.database),
    );

    const sizeBytes = Buffer.byteLength(await exportAllDrives(platform));
    expect(Math.abs(estimate / sizeBytes - 1)).toBeLessThan(0.3);
  },
);
