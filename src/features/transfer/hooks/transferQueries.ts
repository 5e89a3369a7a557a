import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getDrive } from '../../../database/driveQueries';
import {
  getExportTotals,
  listExportableDriveIds,
} from '../../../database/transferQueries';
import { formatLocalStartTime } from '../../../domain/gpx/formatGpx';
import type { TransferOptions } from '../../../domain/gpx/transferTypes';
import {
  exportPart,
  exportSingleDrive,
} from '../../../services/transfer/exportDrives';
import { recordExport } from '../../../services/transfer/exportStatus';
import { importDrives } from '../../../services/transfer/importDrives';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { getToday } from '../../../shared/utils/localDay';
import { logError } from '../../../shared/utils/logError';
import {
  invalidateLocalQueries,
  LOCAL_QUERY_KEY,
} from '../../../shared/utils/queryClient';
import { EXPORT_STATUS_KEY } from './exportStatusQueries';
import {
  IDLE_STATE,
  useTransferState,
  type ExportPart,
  type TransferState,
} from './useTransferState';

export function useExportTotals() {
  const { database } = useServices();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'exportTotals'],
    queryFn: () => getExportTotals(database),
  });
}

/** Shares one drive as a GPX file that is named after its start time. */
export function useDriveExport(driveId: string) {
  const { t } = useTranslation('transfer');
  const services = useServices();
  const showToast = useToast();

  return useAsyncAction(
    async () => {
      const drive = await getDrive(services.database, driveId);
      if (!drive) {
        throw new Error(`No drive has the ID ${driveId}`);
      }
      const startTime = formatLocalStartTime(drive)
        .replace(' ', '-')
        .replace(':', '');
      await exportSingleDrive(services, driveId, `hexmile-${startTime}.gpx`);
    },
    error => {
      logError(`Exporting drive ${driveId}`, error);
      showToast(t('driveExportFailed'), 'error');
    },
  );
}

export function useTransfer() {
  const { t } = useTranslation('transfer');
  const services = useServices();
  const showToast = useToast();
  const { runTask, ...transferState } = useTransferState();

  async function exportNextPart(
    options: TransferOptions,
    pendingPart?: ExportPart,
  ): Promise<TransferState> {
    const part = pendingPart ?? {
      partNumber: 1,
      startedAtMs: services.clock.getTimeMs(),
      driveIds: await listExportableDriveIds(services.database),
    };
    const suffix = pendingPart ? `-${part.partNumber}` : '';
    const fileName = `hexmile-${getToday(services.clock)}${suffix}.gpx`;
    const { isShared, remainingDriveIds } = await exportPart(
      services,
      part.driveIds,
      { ...options, fileName },
    );
    if (!isShared) {
      return pendingPart
        ? { status: 'partExported', nextPart: part }
        : IDLE_STATE;
    }
    if (remainingDriveIds.length > 0) {
      const partNumber = part.partNumber + 1;
      return {
        status: 'partExported',
        nextPart: { ...part, partNumber, driveIds: remainingDriveIds },
      };
    }
    await recordExport(services, part.startedAtMs);
    await services.queryClient.invalidateQueries({
      queryKey: EXPORT_STATUS_KEY,
    });
    return IDLE_STATE;
  }

  async function importPickedFiles({
    signal,
    onProgress,
  }: Required<TransferOptions>): Promise<TransferState> {
    const files = await services.filePicker.pickFiles();
    if (files.length === 0) {
      return IDLE_STATE;
    }
    let isStoring = false;
    try {
      const result = await importDrives(services, files, {
        signal,
        onProgress(progress) {
          isStoring = progress.phase !== 'reading';
          onProgress(progress);
        },
      });
      return { status: 'imported', result };
    } catch (error) {
      if (signal.aborted && isStoring) {
        showToast(t('import.cancelled'), 'info');
      }
      throw error;
    } finally {
      await invalidateLocalQueries(services.queryClient);
    }
  }

  return {
    ...transferState,
    /** Without `part`, it starts with the oldest drive. */
    startExport: (part?: ExportPart) =>
      runTask(options => exportNextPart(options, part), 'exportFailed'),
    startImport: () => runTask(importPickedFiles, 'importFailed'),
  };
}
