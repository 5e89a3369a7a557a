import { z } from 'zod';
import { idSchema } from './api';

/** An invitation links to `PUBLIC_URL/invite?driver=USER_ID` or `PUBLIC_URL/invite?club=CLUB_ID`. */
export const INVITATION_PAGE_NAME = 'invite';

export const invitationSchema = z.object({
  kind: z.enum(['driver', 'club']),
  id: idSchema,
});

export type Invitation = z.infer<typeof invitationSchema>;

const PATH_PATTERN = new RegExp(`^[^?#]*/${INVITATION_PAGE_NAME}(?:[?#]|$)`);
/** Messengers add query fields, and may include the punctuation after a link in it. */
const QUERY_PATTERN = /[?&](driver|club)=([\w-]+)/;

/** Returns the link relative to `PUBLIC_URL/` or `hexmile://`. */
export function getInvitationPath({ kind, id }: Invitation): string {
  return `${INVITATION_PAGE_NAME}?${kind}=${id}`;
}

/** Also returns true for a link whose ID is missing or cut off. */
export function isInvitationUrl(url: string): boolean {
  return PATH_PATTERN.test(url);
}

/** Returns null unless `url` is a complete invitation link. */
export function parseInvitationUrl(url: string): Invitation | null {
  const [, kind, id] = QUERY_PATTERN.exec(url) ?? [];
  const result = invitationSchema.safeParse({ kind, id });
  return isInvitationUrl(url) && result.success ? result.data : null;
}
