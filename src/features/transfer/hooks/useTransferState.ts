import { useEffect, useRef, useState } from 'react';
import {
  ImportError,
  type ImportErrorCode,
} from '../../../domain/gpx/ImportError';
import { computePercentage } from '../../../domain/gpx/transferProgress';
import type {
  ImportResult,
  TransferOptions,
  TransferProgress,
} from '../../../domain/gpx/transferTypes';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { logError } from '../../../shared/utils/logError';

/** The code of any error other than an ImportError. */
type FallbackErrorCode = 'exportFailed' | 'importFailed';

export interface TransferFailure {
  code: ImportErrorCode | FallbackErrorCode;
  lineNumber: number | null;
}

export interface ExportPart {
  /** Starts at 1. */
  partNumber: number;
  driveIds: string[];
  /** When the first part started. */
  startedAtMs: number;
}

export type TransferState =
  | { status: 'idle' }
  | { status: 'running'; progress: TransferProgress }
  | { status: 'partExported'; nextPart: ExportPart }
  | { status: 'imported'; result: ImportResult }
  | { status: 'failed'; failure: TransferFailure; retry(): void };

/** Resolves with the state to show next. */
type TransferTask = (
  options: Required<TransferOptions>,
) => Promise<TransferState>;

export const IDLE_STATE: TransferState = { status: 'idle' };

/** Keeps `state` within one percent, so that a large file does not cause a render per chunk. */
function applyProgress(
  state: TransferState,
  progress: TransferProgress,
): TransferState {
  const isUnchanged =
    state.status === 'running' &&
    state.progress.phase === progress.phase &&
    computePercentage(state.progress) === computePercentage(progress);
  return isUnchanged ? state : { status: 'running', progress };
}

/** Runs one task at a time, and aborts it when the component unmounts. */
export function useTransferState() {
  const [state, setState] = useState<TransferState>(IDLE_STATE);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAsyncAction(
    async (
      task: TransferTask,
      fallbackCode: FallbackErrorCode,
    ): Promise<void> => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (progress: TransferProgress) =>
        setState(current => applyProgress(current, progress));
      const showFailure = (failure: TransferFailure) =>
        setState({
          status: 'failed',
          failure,
          retry: () => action.run(task, fallbackCode),
        });

      try {
        setState(await task({ signal, onProgress }));
      } catch (error) {
        if (signal.aborted) {
          setState(IDLE_STATE);
        } else if (error instanceof ImportError) {
          showFailure(error);
        } else {
          logError('A drive transfer', error);
          showFailure({ code: fallbackCode, lineNumber: null });
        }
      }
    },
  );

  return {
    state,
    runTask: action.run,
    cancelTask: () => controllerRef.current?.abort(),
    resetState: () => setState(IDLE_STATE),
  };
}
