import fc from 'fast-check';
import { MAX_FILE_SIZE_BYTES } from '../../../src/domain/gpx/transferLimits';
import { importDrives } from '../../../src/services/transfer/importDrives';
import {
  createTestPlatform,
  type TestPlatform,
} from '../../support/createTestPlatform';
import { failStatement } from '../../support/failStatement';
import { INVALID_DOCUMENT_BUILDERS } from '../../support/gpxDocuments';
import {
  createPhoneWithHistory,
  driveFromHome,
} from '../../support/testHistory';
import {
  exportAllDrives,
  importFile,
  importFiles,
  readHistory,
} from '../../support/transferActions';

let platform: TestPlatform;
let exportedGpx: string;

/** Each call returns the same drive, from the home of the exported history. */
async function createPlatformWithDrive(): Promise<TestPlatform> {
  const newPlatform = await createTestPlatform();
  await driveFromHome(newPlatform, 10);
  return newPlatform;
}

beforeAll(async () => {
  exportedGpx = await exportAllDrives(await createPhoneWithHistory());
});

beforeEach(async () => {
  platform = await createPlatformWithDrive();
});

describe('a refused file', () => {
  async function expectRefusal(
    code: string,
    runImport: () => Promise<unknown>,
  ): Promise<void> {
    const { writeCount } = platform.database.executor;
    await expect(runImport()).rejects.toMatchObject({
      name: 'ImportError',
      code,
    });
    expect(platform.database.executor.writeCount).toBe(writeCount);
    expect(platform.fileSystem.files.size).toBe(0);
  }

  it.each(Object.entries(INVALID_DOCUMENT_BUILDERS))(
    'changes nothing for the code %s',
    (code, buildDocument) =>
      expectRefusal(code, () => importFile(platform, buildDocument())),
  );

  it.each([
    ['invalid JSON', '"summary":{', '"summary":'],
    ['a negative distance', '"distanceM":5000', '"distanceM":-1'],
    ['an invalid cell', '"cellIds":["8', '"cellIds":["x'],
    ['an invalid cell in its history', '"cells":[["8', '"cells":[["x'],
    [
      'a zone that misses its place',
      '"wideZoneCenter":{"latitude":-34',
      '"wideZoneCenter":{"latitude":-33',
    ],
    ['text in a column', '"speedMps":[12.5', '"speedMps":["12.5"'],
  ])(
    'has the code malformed if its extension has %s',
    (_, validText, invalidText) =>
      expectRefusal('malformed', () =>
        importFile(platform, exportedGpx.replace(validText, invalidText)),
      ),
  );

  it('is not copied if its reported size exceeds MAX_FILE_SIZE_BYTES', async () => {
    const file = {
      name: '1.gpx',
      sizeBytes: MAX_FILE_SIZE_BYTES + 1,
      copyToPath: jest.fn(),
    };
    await expectRefusal('tooLarge', () => importDrives(platform, [file]));
    expect(file.copyToPath).not.toHaveBeenCalled();
  });

  it('is measured after the copy if it has no reported size', async () => {
    platform.fileSystem.getSizeBytes = async () => MAX_FILE_SIZE_BYTES + 1;
    await expectRefusal('tooLarge', () =>
      importDrives(platform, [
        { name: '1.gpx', sizeBytes: null, copyToPath: async () => {} },
      ]),
    );
  });

  it('has the code unreadable if the copy fails', async () => {
    const copyToPath = () =>
      Promise.reject(new Error('The provider is offline'));
    await expectRefusal('unreadable', () =>
      importDrives(platform, [{ name: '1.gpx', sizeBytes: 1, copyToPath }]),
    );
  });
});

describe('an interrupted import', () => {
  let expectedData: Awaited<ReturnType<typeof readHistory>>;
  let statementCount: number;

  beforeAll(async () => {
    const referencePlatform = await createPlatformWithDrive();
    const executeSql = jest.spyOn(referencePlatform.sqlExecutor, 'executeSql');
    await importFile(referencePlatform, exportedGpx);
    statementCount = executeSql.mock.calls.length;
    expectedData = await readHistory(referencePlatform);
  });

  async function expectRetryToComplete(): Promise<void> {
    await importFile(platform, exportedGpx);
    expect(await readHistory(platform)).toEqual(expectedData);
    expect(platform.fileSystem.files.size).toBe(0);
  }

  it('completes on retry after process death at any SQL statement', async () => {
    expect(expectedData.totals.driveCount).toBe(3);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(statementCount - 1)), async index => {
        platform = await createPlatformWithDrive();
        failStatement(platform.sqlExecutor, index);
        await expect(importFile(platform, exportedGpx)).rejects.toThrow();
        await expectRetryToComplete();
      }),
      { seed: 20, numRuns: 30 },
    );
  });

  it.each(['reading', 'storing', 'mapping'])(
    'completes on retry after cancellation in the %s phase',
    async cancelledPhase => {
      const controller = new AbortController();
      const importPromise = importFiles(platform, [exportedGpx, exportedGpx], {
        signal: controller.signal,
        onProgress: ({ phase }) =>
          phase === cancelledPhase && controller.abort(),
      });
      await expect(importPromise).rejects.toThrow('aborted');
      await expectRetryToComplete();
    },
  );

  it('completes on retry after a full disk in the reading phase', async () => {
    platform.fileSystem.writeError = new Error('ENOSPC');
    await expect(importFile(platform, exportedGpx)).rejects.toThrow('ENOSPC');
    platform.fileSystem.writeError = null;
    await expectRetryToComplete();
  });

  it('completes on retry after a full disk in the storing phase', async () => {
    const { executor } = platform.database;
    const importPromise = importFile(platform, exportedGpx, {
      onProgress({ phase, completedCount }) {
        if (phase === 'storing' && completedCount === 1) {
          executor.writeError = new Error('database or disk is full');
        }
      },
    });
    await expect(importPromise).rejects.toThrow('disk is full');
    executor.writeError = null;
    expect((await readHistory(platform)).totals.driveCount).toBe(2);
    await expectRetryToComplete();
  });
});
