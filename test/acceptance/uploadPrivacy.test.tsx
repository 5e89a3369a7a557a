import { waitFor } from '@testing-library/react-native';
import type { DriveUpload } from '../../common/api';
import {
  getDriveCells,
  listDrivesByStatus,
} from '../../src/database/driveQueries';
import { createSignedInPlatform } from '../support/createSignedInPlatform';
import { recordTestDrive } from '../support/recordTestDrive';
import { renderApp } from '../support/renderApp';

/** A coordinate's field name, or any number with decimals. */
const COORDINATE_PATTERN = /"(lat|lon|lng)|\d\.\d+\b/i;

it('uploads only sorted cell IDs and summary numbers after a drive', async () => {
  const { server, driver, platform } = await createSignedInPlatform();
  server.requests.length = 0;
  await renderApp(platform);

  await recordTestDrive(platform);

  await waitFor(() =>
    expect(server.listRequests('uploadDrive')).toHaveLength(1),
  );
  const drive = (await listDrivesByStatus(platform.database, 'done'))[0]!;
  const { cellIds } = (await getDriveCells(platform.database, drive.id))!;
  const upload = server.listRequests('uploadDrive')[0]!.body as DriveUpload;
  expect(server.requests.flatMap(request => request.body ?? [])).toEqual([
    {
      id: drive.id,
      day: '2027-01-08',
      claimedAt: new Date(drive.endedAtMs).toISOString(),
      distanceM: expect.closeTo(3000, -2),
      durationS: Math.round(drive.durationS),
      cityId: drive.cityId,
      cellIds: cellIds.filter(cellId => upload.cellIds.includes(cellId)).sort(),
    },
  ]);
  expect(upload.cellIds).not.toHaveLength(0);
  expect(server.listRequests('uploadDrive')[0]).toMatchObject({
    method: 'POST',
    url: '/drives',
    headers: { Authorization: `Bearer ${driver.sessionToken}` },
  });
  expect(JSON.stringify(server.requests)).not.toMatch(COORDINATE_PATTERN);
});
