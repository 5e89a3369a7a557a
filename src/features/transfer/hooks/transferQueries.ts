import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getDrive } from '../../../database/driveQueries';
import {
  getExportTotals,
  listExportableDriveIds,
} from '../../../database/transferQueries';
import { formatLocalStartTime } from '../../../domain/gpx/formatGpx';
import type { TransferOptions } from '../../../domain/gpx/transferTypes';
import { exportDrives } from '../../../services/transfer/exportDrives';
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
      await exportDrives(services, [driveId], {
        fileName: `hexmile-${startTime}.gpx`,
      });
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

  async function exportPart(
    options: TransferOptions,
    part?: ExportPart,
  ): Promise<TransferState> {
    const driveIds =
      part?.driveIds ?? (await listExportableDriveIds(services.database));
    const suffix = part ? `-${part.partNumber}` : '';
    const fileName = `hexmile-${getToday(services.clock)}${suffix}.gpx`;
    const remainingIds = await exportDrives(services, driveIds, {
      ...options,
      fileName,
    });
    const nextPart = {
      partNumber: (part?.partNumber ?? 1) + 1,
      driveIds: remainingIds,
    };
    return remainingIds.length > 0
      ? { status: 'partExported', nextPart }
      : IDLE_STATE;
  }

  async function importPickedFile({
    signal,
    onProgress,
  }: Required<TransferOptions>): Promise<TransferState> {
    const file = await services.filePicker.pickFile();
    if (!file) {
      return IDLE_STATE;
    }
    let isStoring = false;
    try {
      const result = await importDrives(services, file, {
        signal,
        onProgress(progress) {
          isStoring = progress.phase === 'storing';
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
      if (isStoring) {
        await invalidateLocalQueries(services.queryClient);
      }
    }
  }

  return {
    ...transferState,
    /** Without `part`, it starts with the oldest drive. */
    startExport: (part?: ExportPart) =>
      runTask(options => exportPart(options, part), 'exportFailed'),
    startImport: () => runTask(importPickedFile, 'importFailed'),
  };
}
