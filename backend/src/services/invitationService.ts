import type { ClubSummary } from '../../../common/api';
import type { Invitation } from '../../../common/invitations';
import { findActiveProfile } from '../repositories/profileRepository';
import { listCurrentClubTotals } from './clubQueryService';
import { toClubSummary } from './responseMappers';
import type { ServiceContext } from './serviceContext';

/** What anyone who has an invitation link may learn, without an account. */
export type InvitationSubject =
  | { kind: 'driver'; name: string }
  | { kind: 'anonymous' }
  | ({ kind: 'club' } & ClubSummary);

/** Returns null for an unknown club. A hidden, suspended, deleted or unknown driver is `anonymous`. */
export async function findInvitationSubject(
  context: ServiceContext,
  { kind, id }: Invitation,
): Promise<InvitationSubject | null> {
  if (kind === 'club') {
    const [club] = await listCurrentClubTotals(context, [id]);
    return club ? { kind, ...(await toClubSummary(club)) } : null;
  }
  const profile = await findActiveProfile(context.database, id);
  return profile && !profile.hidePublic
    ? { kind, name: profile.displayName }
    : { kind: 'anonymous' };
}
