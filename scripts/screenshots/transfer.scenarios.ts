import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { DAY_MS } from '../../common/units';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import { omitFixes } from '../../dev/simulation/legs';
import { importGpxTrace } from '../../dev/traces/importGpxTrace';
import {
  locateText,
  pressControl,
  waitForText,
} from '../../test/support/browser/pageActions';
import {
  buildGpxDocument,
  buildGpxTrack,
  buildTrackPoints,
  INVALID_DOCUMENT_BUILDERS,
  TRACK_START_MS,
} from '../../test/support/gpxDocuments';
import { moveFor } from '../../test/support/loggedTracks';
import { saveCardImages } from './saveCardImages';
import type { InstallationName, ScenarioContext, Scenarios } from './scenario';

async function openTransferScreen(
  { openApp }: ScenarioContext,
  name: InstallationName,
): Promise<Page> {
  const page = await openApp(name);
  await pressControl(page, t('settings:title'));
  await pressControl(page, t('settings:importDrives'));
  await waitForText(page, t('transfer:import.action'));
  return page;
}

async function importFiles(
  page: Page,
  contents: string[],
  buttonLabel: string = t('transfer:import.action'),
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonLabel),
  ]);
  await fileChooser.setFiles(
    contents.map((content, index) => ({
      name: `Summer_holiday_2025_day_${index + 1}.gpx`,
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(content),
    })),
  );
}

/** Makes each file operation hang from when the screen shows `percentage`. */
async function suspendTransferAt(
  page: Page,
  percentage: number,
  startTransfer: () => Promise<void>,
): Promise<void> {
  await page.evaluate(minPercentage => {
    const { fileSystem } = window.hexmilePreview.platform;
    for (const methodName of ['appendBytes', 'readBytes'] as const) {
      const method = fileSystem[methodName];
      Reflect.set(fileSystem, methodName, (...parameters: unknown[]) => {
        if (
          Number(document.querySelector('[aria-valuenow]')?.ariaValueNow) >=
          minPercentage
        ) {
          document.body.dataset.transfer = 'suspended';
          return new Promise(() => {});
        }
        return Reflect.apply(method, fileSystem, parameters);
      });
    }
  }, percentage);
  await startTransfer();
  await page.locator('[data-transfer="suspended"]').waitFor();
}

function buildRoadTripTracks(trackCount: number): string[] {
  return Array.from({ length: trackCount }, (_, index) =>
    buildGpxTrack(
      buildRoadTrip(15, {
        startMs: TRACK_START_MS + (index + 1) * DAY_MS,
        headingDeg: 15 * index,
      }).trackPoints,
    ),
  );
}

function buildRideTrack(startHours: number): string {
  return buildGpxTrack(buildTrackPoints(startHours, [moveFor(10, 22)]));
}

/** A ride, a drive with a gap and a walk, and a drive that overlaps the first road trip. */
function buildMixedTracks(): string[] {
  const road = moveFor(4, 60);
  return [
    buildRideTrack(1),
    buildGpxTrack(
      buildTrackPoints(2, [road, omitFixes(road), road, moveFor(15, 5)]),
    ),
    buildGpxTrack(buildTrackPoints(24.2, [road, road])),
  ];
}

function buildUnusableTracks(): string[] {
  return [
    buildGpxTrack(buildTrackPoints().slice(0, 30)),
    buildGpxTrack().replace(/<time>.*?<\/time>/g, ''),
    buildGpxTrack().replaceAll('2025-06-01T', '01/06/2025 '),
  ];
}

export const scenarios: Scenarios = {
  async captureExport(context) {
    const page = await openTransferScreen(context, 'sample');
    await context.saveScreenshot(page, 'idle');
    await suspendTransferAt(page, 60, () =>
      pressControl(page, t('transfer:export.action')),
    );
    await context.saveScreenshot(page, 'exporting', { isLoading: true });
  },

  async captureImport(context) {
    const page = await openTransferScreen(context, 'empty');
    const chooseAnotherLabel = t('transfer:import.chooseAnother');
    const tracks = buildRoadTripTracks(12);
    async function captureResult(
      name: string,
      contents: string[],
      title: string,
    ) {
      await importFiles(page, contents, chooseAnotherLabel);
      await waitForText(page, title);
      await context.saveScreenshot(page, name);
    }

    await context.saveScreenshot(page, 'no-drives');
    await importFiles(page, [buildGpxDocument(...tracks.slice(0, 4))]);
    await waitForText(page, t('transfer:result.title', { count: 4 }));
    await context.saveScreenshot(page, 'imported');
    await captureResult(
      'several-files',
      [
        buildGpxDocument(...tracks),
        buildGpxDocument(...buildMixedTracks()),
        INVALID_DOCUMENT_BUILDERS.notGpx(),
      ],
      t('transfer:result.refusedFiles', { count: 1 }),
    );
    await locateText(
      page,
      t('transfer:skipped.gaps.message'),
    ).scrollIntoViewIfNeeded();
    await context.saveScreenshot(page, 'several-files-end');
    await captureResult(
      'duplicates',
      [buildGpxDocument(...tracks)],
      t('transfer:result.upToDateTitle', { count: 1 }),
    );
    await captureResult(
      'unconfirmed',
      [buildGpxDocument(buildRideTrack(5))],
      t('transfer:result.unconfirmed.title', { count: 1 }),
    );
    await captureResult(
      'nothing-usable',
      [buildGpxDocument(...buildUnusableTracks())],
      t('transfer:result.emptyTitle'),
    );
    await suspendTransferAt(page, 30, () =>
      importFiles(page, [buildGpxDocument(...tracks)], chooseAnotherLabel),
    );
    await context.saveScreenshot(page, 'reading', { isLoading: true });
  },

  async captureSparseTrack(context) {
    const { trackPoints } = buildRoadTrip(60, { headingDeg: 20 });
    const track = buildGpxTrack(
      trackPoints.filter((_, index) => index % 120 === 0),
    );
    const page = await context.openApp('empty', ({ database }) =>
      importGpxTrace(
        database,
        'drive.gpx',
        Buffer.from(buildGpxDocument(track)),
      ),
    );
    await pressControl(page, /Café run/);
    await locateText(
      page,
      t('driveDetail:statistics.stoppedS'),
    ).scrollIntoViewIfNeeded();
    await context.saveScreenshot(page, 'sparse-detail');
    await saveCardImages(context, page, 'sparse');
  },

  async captureInvalidFiles(context) {
    const page = await openTransferScreen(context, 'empty');
    for (const [code, buildDocument] of Object.entries(
      INVALID_DOCUMENT_BUILDERS,
    )) {
      await importFiles(page, [buildDocument()]);
      await waitForText(page, t('transfer:result.unchanged'));
      await context.saveScreenshot(page, `error-${code}`);
      await pressControl(page, t('close'));
    }
    for (const [code, sizeBytes] of Object.entries({
      unreadable: 1,
      tooLarge: Infinity,
    })) {
      await page.evaluate(size => {
        window.hexmilePreview.platform.filePicker.pickFiles = async () => [
          {
            name: 'drives.gpx',
            sizeBytes: size,
            async copyToPath() {
              throw new Error('The document provider is offline');
            },
          },
        ];
      }, sizeBytes);
      await pressControl(page, t('transfer:import.action'));
      await waitForText(page, t('transfer:result.unchanged'));
      await context.saveScreenshot(page, `error-${code}`);
      await pressControl(page, t('close'));
    }
  },

  async captureFullDisk(context) {
    const page = await openTransferScreen(context, 'sample');
    await page.evaluate(() => {
      const writeError = new Error('ENOSPC');
      const { error: printError } = console;
      window.hexmilePreview.platform.fileSystem.writeError = writeError;
      // The app logs this expected error, which would otherwise fail the run.
      console.error = (...values) =>
        values.includes(writeError) || printError(...values);
    });
    await pressControl(page, t('transfer:export.action'));
    await waitForText(page, t('transfer:errors.exportFailed.title'));
    await context.saveScreenshot(page, 'error-exportFailed');
    await pressControl(page, t('close'));
    await importFiles(page, [buildGpxDocument(buildGpxTrack())]);
    await waitForText(page, t('transfer:errors.importFailed.title'));
    await context.saveScreenshot(page, 'error-importFailed');
  },
};
