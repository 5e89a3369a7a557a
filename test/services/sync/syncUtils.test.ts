import fc from 'fast-check';
import { MAX_CELLS_PER_UPLOAD } from '../../../common/cells';
import {
  getSyncStatus,
  type SyncStatus,
} from '../../../src/features/sync/utils/getSyncStatus';
import { buildDriveUpload } from '../../../src/services/sync/buildDriveUpload';
import {
  computeRetryDelayMs,
  getRemainingDelayMs,
  MAX_RETRY_DELAY_MS,
} from '../../../src/services/sync/retryBackoff';
import type { Drive } from '../../../src/shared/types/drive';
import { SIGNED_OUT_STATE } from '../../../src/store/sessionStore';
import { createCellIds } from '../../support/apiTestDrivers';
import { createTestDrive } from '../../support/createTestDrive';

describe('buildDriveUpload', () => {
  const drive = createTestDrive();

  it('returns the same upload for both directions of a route', () => {
    expect(buildDriveUpload(drive, createCellIds(50))).toEqual(
      buildDriveUpload(drive, createCellIds(50).reverse()),
    );
  });

  it('keeps the first MAX_CELLS_PER_UPLOAD cells along the route', () => {
    const { cellIds } = buildDriveUpload(
      drive,
      createCellIds(MAX_CELLS_PER_UPLOAD + 300),
    );
    expect(cellIds).toEqual(createCellIds(MAX_CELLS_PER_UPLOAD).sort());
  });
});

describe('computeRetryDelayMs', () => {
  it('doubles with each failure', () => {
    expect(
      [1, 2, 3].map(failureCount => computeRetryDelayMs(failureCount, 0, 1)),
    ).toEqual([10_000, 20_000, 40_000]);
  });

  it('halves the delay at the lowest jitter', () => {
    expect(computeRetryDelayMs(1, 0, 0)).toBe(5000);
  });

  it('respects retryAfterMs up to MAX_RETRY_DELAY_MS', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 5000 }),
        fc.nat(2 * MAX_RETRY_DELAY_MS),
        fc.double({ min: 0, max: 1, noNaN: true }),
        (failureCount, retryAfterMs, jitter) => {
          const delayMs = computeRetryDelayMs(
            failureCount,
            retryAfterMs,
            jitter,
          );
          expect(delayMs).toBeGreaterThanOrEqual(
            Math.min(retryAfterMs, MAX_RETRY_DELAY_MS),
          );
          expect(delayMs).toBeLessThanOrEqual(MAX_RETRY_DELAY_MS);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('getRemainingDelayMs', () => {
  it('returns 0 if the clock was set back', () => {
    const state = {
      failureCount: 1,
      retryAtMs: MAX_RETRY_DELAY_MS + 1,
      deferredDriveIds: ['a'],
    };
    expect(getRemainingDelayMs(state, ['a'], 0)).toBe(0);
  });
});

describe('getSyncStatus', () => {
  const timeMs = Date.UTC(2027, 0, 9);
  const session = {
    ...SIGNED_OUT_STATE,
    account: { id: 'own', email: null, profile: null },
  };

  it.each<[SyncStatus, Partial<Drive>]>([
    ['awaitingProfile', { syncState: 'pending', syncAccountId: 'own' }],
    [
      'pendingForOtherAccount',
      { syncState: 'pending', syncAccountId: 'other' },
    ],
    ['sentForOtherAccount', { syncState: 'sent', syncAccountId: 'other' }],
    ['unsentForOtherAccount', { syncState: 'failed', syncAccountId: 'other' }],
    ['skipped', { startedAtMs: Date.UTC(2026, 11, 31, 23, 59) }],
    ['skippedInPastSeason', { startedAtMs: Date.UTC(2026, 11, 31, 23) }],
    ['imported', { isImported: true }],
  ])('returns %s for %j', (expectedStatus, overrides) => {
    expect(getSyncStatus(createTestDrive(overrides), session, timeMs)).toBe(
      expectedStatus,
    );
  });

  it('returns sentBeforeSignOut for a sent drive while signed out', () => {
    const drive = createTestDrive({ syncState: 'sent', syncAccountId: 'own' });
    expect(getSyncStatus(drive, SIGNED_OUT_STATE, timeMs)).toBe(
      'sentBeforeSignOut',
    );
  });
});
