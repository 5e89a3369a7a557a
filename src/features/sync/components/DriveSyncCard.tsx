import type { Drive } from '../../../shared/types/drive';
export function DriveSyncCard(_: { drive: Drive }) {
  return null;
} // PLACEHOLDER
