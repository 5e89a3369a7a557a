import { t } from 'i18next';
import type { Page } from 'playwright-core';
import { DAY_MS } from '../../common/units';
import { buildRoadTrip } from '../../dev/simulation/buildRoadTrip';
import {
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
import type { InstallationName, ScenarioContext, Scenarios } from './scenario';

async function openTransferScreen(
  { openApp }: ScenarioContext,
  name: InstallationName,
): Promise<Page> {
  const page = await openApp(name);
  await pressControl(page, t('settings:title'));
  await pressControl(page, t('settings:exportDrives'));
  return page;
}

async function importFile(
  page: Page,
  content: string | Buffer,
  buttonLabel: string = t('transfer:import.action'),
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonLabel),
  ]);
  await fileChooser.setFiles({
    name: 'drives.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(content),
  });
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

function buildUnusableTracks(): string[] {
  return [
    buildGpxTrack(buildTrackPoints().slice(0, 30)),
    buildGpxTrack().replace(/<time>.*?<\/time>/g, ''),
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
    await context.saveScreenshot(page, 'no-drives');
    await importFile(page, buildGpxDocument(...tracks.slice(0, 4)));
    await context.saveScreenshot(page, 'imported');
    await importFile(
      page,
      buildGpxDocument(...tracks, ...buildUnusableTracks()),
      chooseAnotherLabel,
    );
    await context.saveScreenshot(page, 'imported-with-skipped');
    await importFile(page, buildGpxDocument(...tracks), chooseAnotherLabel);
    await context.saveScreenshot(page, 'duplicates');
    await importFile(
      page,
      buildGpxDocument(
        ...buildUnusableTracks(),
        buildGpxTrack().replaceAll('2025-06-01T', '01/06/2025 '),
      ),
      chooseAnotherLabel,
    );
    await context.saveScreenshot(page, 'nothing-usable');
    await suspendTransferAt(page, 30, () =>
      importFile(page, buildGpxDocument(...tracks), chooseAnotherLabel),
    );
    await context.saveScreenshot(page, 'reading', { isLoading: true });
  },

  async captureInvalidFiles(context) {
    const page = await openTransferScreen(context, 'empty');
    const builders = {
      ...INVALID_DOCUMENT_BUILDERS,
      notUtf8: () => Buffer.from(buildGpxDocument(buildGpxTrack()), 'latin1'),
    };
    for (const [code, buildDocument] of Object.entries(builders)) {
      await importFile(page, buildDocument());
      await waitForText(page, t('transfer:result.unchanged'));
      await context.saveScreenshot(page, `error-${code}`);
      await pressControl(page, t('close'));
    }
    for (const [code, sizeBytes] of Object.entries({
      unreadable: 1,
      tooLarge: Infinity,
    })) {
      await page.evaluate(size => {
        window.hexmilePreview.platform.filePicker.pickFile = async () => ({
          sizeBytes: size,
          async copyToPath() {
            throw new Error('The document provider is offline');
          },
        });
      }, sizeBytes);
      await pressControl(page, t('transfer:import.action'));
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
    await context.saveScreenshot(page, 'error-exportFailed');
    await pressControl(page, t('close'));
    await importFile(page, buildGpxDocument(buildGpxTrack()));
    await context.saveScreenshot(page, 'error-importFailed');
  },
};
