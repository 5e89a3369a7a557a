export function SignInLinkListener() {
  return null;
} // PLACEHOLDER
