import type { Recorder } from '../../shared/types/recorder';
import { CycleScheduler } from './CycleScheduler';
import {
  clearLastPosition,
  hasLastPosition,
  setInitialPosition,
} from './lastPosition';
import {
  isSensorCapturing,
  resumeRecording,
  retryFinalization,
  startManualDrive,
  stopDrive,
} from './recorderCommands';
import { createRecorderContext } from './recorderContext';
import type { RecorderDependencies } from './recorderDependencies';
import { runRecordingCycle, tryRunRecordingCycle } from './runRecordingCycle';

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const context = createRecorderContext(dependencies);
  const scheduler = new CycleScheduler(context);

  return {
    async start() {
      await scheduler.runTask(resumeRecording);
      scheduler.start();
    },
    startManualDrive: () => scheduler.runTask(startManualDrive),
    stopDrive: () => scheduler.runTask(stopDrive),
    processPendingSamples: () => scheduler.runTask(runRecordingCycle),
    retryFinalization: driveId =>
      scheduler.runTask(() => retryFinalization(context, driveId)),
    hasLastPosition: () => scheduler.runTask(hasLastPosition),
    setInitialPosition: coordinate =>
      scheduler.runTask(() => setInitialPosition(context, coordinate)),
    clearLastPosition: () => scheduler.runTask(clearLastPosition),
    async waitUntilIdle() {
      while ((await isSensorCapturing(context)) && scheduler.isRunning) {
        await scheduler.waitForTask();
      }
      await scheduler.runTask(tryRunRecordingCycle);
    },
    dispose: () => scheduler.stop(),
  };
}
