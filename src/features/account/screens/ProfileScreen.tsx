export function ProfileScreen() {
  return null;
} // PLACEHOLDER
