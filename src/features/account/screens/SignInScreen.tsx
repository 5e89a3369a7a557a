export function SignInScreen() {
  return null;
} // PLACEHOLDER
