import { getSeasonId } from '../../../../common/seasons';
import { getClaimTimeMs } from '../../../domain/drives/driveEnd';
import type { Drive } from '../../../shared/types/drive';
import {
  getSessionStatus,
  type SessionState,
} from '../../../store/sessionStore';

/** A drive's `syncState`, refined by the reason for it. */
export type SyncStatus =
  | 'sent'
  | 'sentBeforeSignOut'
  | 'sentForOtherAccount'
  | 'pending'
  | 'awaitingSignIn'
  | 'awaitingProfile'
  | 'pendingForOtherAccount'
  | 'unsentForOtherAccount'
  | 'seasonEnded'
  | 'rejected'
  | 'unconfirmed'
  | 'skipped'
  | 'skippedInPastSeason'
  | 'imported';

const PENDING_STATUS_BY_SESSION_STATUS = {
  signedOut: 'awaitingSignIn',
  expired: 'awaitingSignIn',
  profileMissing: 'awaitingProfile',
  ready: 'pending',
} as const;

const OTHER_ACCOUNT_STATUS_BY_SYNC_STATE = {
  sent: 'sentForOtherAccount',
  pending: 'pendingForOtherAccount',
  failed: 'unsentForOtherAccount',
  skipped: 'unsentForOtherAccount',
} as const;

function getSkippedStatus(drive: Drive, timeMs: number): SyncStatus {
  if (drive.isImported) {
    return 'imported';
  }
  return getSeasonId(getClaimTimeMs(drive)) < getSeasonId(timeMs)
    ? 'skippedInPastSeason'
    : 'skipped';
}

export function getSyncStatus(
  drive: Drive,
  session: SessionState,
  timeMs: number,
): SyncStatus {
  const { syncAccountId, syncError, syncState } = drive;
  if (
    session.account &&
    syncAccountId &&
    syncAccountId !== session.account.id
  ) {
    return OTHER_ACCOUNT_STATUS_BY_SYNC_STATE[syncState];
  }
  if (syncState !== 'pending' && syncError?.code === 'response_lost') {
    return 'unconfirmed';
  }
  switch (syncState) {
    case 'sent':
      return session.account ? 'sent' : 'sentBeforeSignOut';
    case 'failed':
      return syncError?.code === 'season_ended' ? 'seasonEnded' : 'rejected';
    case 'pending':
      return PENDING_STATUS_BY_SESSION_STATUS[getSessionStatus(session)];
    case 'skipped':
      return getSkippedStatus(drive, timeMs);
  }
}
