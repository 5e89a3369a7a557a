export function GarageScreen() {
  return null;
} // PLACEHOLDER
