/** A fake map with this `accessToken` never calls `onLoad`, like a map with a revoked token. */
export const REVOKED_ACCESS_TOKEN = 'pk.revoked';
