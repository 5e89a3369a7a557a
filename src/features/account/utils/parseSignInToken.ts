import { SIGN_IN_PATH } from '../../../../common/api';

/** Matches the web link and the app link. Mail providers may add a query string. */
const SIGN_IN_URL_PATTERN = new RegExp(
  `${SIGN_IN_PATH}/?(?:\\?[^#]*)?#token=([\\w-]+)`,
);

/** Returns null unless `url` is a sign-in link. */
export function parseSignInToken(url: string): string | null {
  return SIGN_IN_URL_PATTERN.exec(url)?.[1] ?? null;
}
