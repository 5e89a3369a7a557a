import type { Drive } from '../../../shared/types/drive';
export function DriveSyncLabel(_: { drive: Drive }) {
  return null;
} // PLACEHOLDER
