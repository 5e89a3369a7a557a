import { v4 as createUuid } from 'uuid';
import type { Queryable } from '../../database/createDatabase';
import { listDrivesByStatus } from '../../database/driveQueries';
import { insertDrive, updateDrive } from '../../database/driveRepository';
import {
  appendToSampleBuffer,
  assignSampleBuffer,
  clearSampleBuffer,
} from '../../database/sampleRepository';
import type { DetectionEvent } from '../../domain/detection/detectionState';
import { findDeferredClaimTimeMs } from '../../domain/drives/driveEnd';
import type { RecorderDependencies } from './recorderDependencies';

async function storeDriveEnd(
  { settingsStore, getAccountId }: RecorderDependencies,
  transaction: Queryable,
  {
    endedAtMs,
    endReason,
    detectedAtMs,
  }: Extract<DetectionEvent, { type: 'drive_ended' }>,
): Promise<void> {
  const syncAccountId = settingsStore.getState().deviceOnly
    ? null
    : getAccountId();
  for (const drive of await listDrivesByStatus(transaction, 'recording')) {
    await updateDrive(transaction, drive.id, {
      status: 'finalizing',
      endedAtMs,
      endReason,
      claimedAtMs: findDeferredClaimTimeMs(endedAtMs, detectedAtMs),
      syncState: syncAccountId === null ? 'skipped' : 'pending',
      syncAccountId,
    });
    await assignSampleBuffer(transaction, drive.id);
  }
}

export function storeDetectionEvent(
  dependencies: RecorderDependencies,
  transaction: Queryable,
  event: DetectionEvent,
): Promise<void> {
  switch (event.type) {
    case 'samples_buffered':
      return appendToSampleBuffer(transaction, event.samples);
    case 'buffer_cleared':
      return clearSampleBuffer(transaction);
    case 'drive_started':
      return insertDrive(transaction, {
        ...event.drive,
        id: createUuid(),
        status: 'recording',
        estimatedStart: event.estimatedStart,
        endedAtMs: event.drive.startedAtMs,
        utcOffsetMinutes: dependencies.clock.getUtcOffsetMinutes(
          event.drive.startedAtMs,
        ),
      });
    case 'drive_ended':
      return storeDriveEnd(dependencies, transaction, event);
  }
}
