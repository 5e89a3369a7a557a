export function DeleteAccountScreen() {
  return null;
} // PLACEHOLDER
