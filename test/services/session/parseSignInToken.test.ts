import { parseSignInToken } from '../../../src/services/session/signIn';

it.each([
  'https://hexmile.test/sign-in#token=a-B_3',
  'https://hexmile.test/sign-in/?utm_source=mail#token=a-B_3',
  'hexmile://sign-in#token=a-B_3',
])('returns the token of %s', url => {
  expect(parseSignInToken(url)).toBe('a-B_3');
});

it.each([
  '',
  'hexmile://sign-in',
  'hexmile://sign-in#token=',
  'hexmile://clubs#token=abc',
])('returns null for %j', url => {
  expect(parseSignInToken(url)).toBeNull();
});
