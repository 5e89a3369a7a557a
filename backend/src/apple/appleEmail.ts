import type { JWTPayload } from 'jose';
import { emailSchema } from '../../../common/api';

/** Apple omits `is_private_email` from some tokens that hold a relay address. */
const RELAY_DOMAINS = ['privaterelay.appleid.com', 'private.icloud.com'];

/** Apple sends a flag as a boolean or as a string. */
function isFlagSet(claim: unknown): boolean {
  return claim === true || claim === 'true';
}

/** Returns the normalized address of an identity token, or null if it is unverified or a relay. */
export function readVerifiedEmail(payload: JWTPayload): string | null {
  const email = emailSchema.safeParse(payload.email).data;
  if (!email || !isFlagSet(payload.email_verified)) {
    return null;
  }
  const isRelay =
    isFlagSet(payload.is_private_email) ||
    RELAY_DOMAINS.some(domain => email.endsWith(`@${domain}`));
  return isRelay ? null : email;
}
