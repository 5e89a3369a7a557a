export function ProfileFormScreen() {
  return null;
} // PLACEHOLDER
