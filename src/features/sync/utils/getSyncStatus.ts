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
  | 'pending'
  | 'awaitingSignIn'
  | 'awaitingProfile'
  | 'otherAccount'
  | 'seasonEnded'
  | 'rejected'
  | 'skipped'
  | 'skippedInPastSeason'
  | 'imported';

const PENDING_STATUS_BY_SESSION_STATUS = {
  signedOut: 'awaitingSignIn',
  expired: 'awaitingSignIn',
  profileMissing: 'awaitingProfile',
  ready: 'pending',
} as const;

export function getSyncStatus(
  drive: Drive,
  session: SessionState,
  timeMs: number,
): SyncStatus {
  switch (drive.syncState) {
    case 'sent':
      return 'sent';
    case 'failed':
      return drive.syncError?.code === 'season_ended'
        ? 'seasonEnded'
        : 'rejected';
    case 'pending':
      return session.account && session.account.id !== drive.syncAccountId
        ? 'otherAccount'
        : PENDING_STATUS_BY_SESSION_STATUS[getSessionStatus(session)];
    case 'skipped':
      if (drive.isImported) {
        return 'imported';
      }
      return getSeasonId(getClaimTimeMs(drive)) < getSeasonId(timeMs)
        ? 'skippedInPastSeason'
        : 'skipped';
  }
}
