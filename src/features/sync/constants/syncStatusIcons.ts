import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/theme';
import type { SyncStatus } from '../utils/getSyncStatus';

export const SYNC_STATUS_ICONS: Record<
  SyncStatus,
  { name: IconName; color: ColorName }
> = {
  sent: { name: 'cloud-check', color: 'success' },
  sentBeforeSignOut: { name: 'cloud-check', color: 'textSecondary' },
  sentForOtherAccount: { name: 'account-check', color: 'textSecondary' },
  pending: { name: 'cloud-upload', color: 'warning' },
  awaitingSignIn: { name: 'cloud-lock', color: 'warning' },
  awaitingProfile: { name: 'cloud-lock', color: 'warning' },
  unsentForOtherAccount: { name: 'account-switch', color: 'textSecondary' },
  pendingForOtherAccount: { name: 'account-switch', color: 'textSecondary' },
  seasonEnded: { name: 'calendar-remove', color: 'error' },
  rejected: { name: 'cloud-alert', color: 'error' },
  unconfirmed: { name: 'cloud-question', color: 'warning' },
  skipped: { name: 'cellphone-lock', color: 'textSecondary' },
  skippedInPastSeason: { name: 'cellphone-lock', color: 'textSecondary' },
  imported: { name: 'file-import', color: 'textSecondary' },
};
