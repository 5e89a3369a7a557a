import { t } from 'i18next';
import {
  MAX_ELEMENT_DEPTH,
  MAX_FILE_SIZE_GB,
  MAX_HISTORY_ENTRY_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TRACK_POINT_COUNT,
} from '../../../domain/gpx/transferLimits';
import type { IconName } from '../../../shared/components/Icon';
import type { TransferFailure } from '../hooks/useTransferState';

const ICONS: Partial<Record<TransferFailure['code'], IconName>> = {
  exportFailed: 'database-alert',
  importFailed: 'database-alert',
  newerVersion: 'cellphone-arrow-down',
  noTracks: 'map-marker-off-outline',
  notGpx: 'file-question-outline',
};

const LIMITS = {
  maxDepth: MAX_ELEMENT_DEPTH,
  maxEntryCount: MAX_HISTORY_ENTRY_COUNT,
  maxPointCount: MAX_TRACK_POINT_COUNT,
  maxSizeGb: MAX_FILE_SIZE_GB,
  maxTextLength: MAX_TEXT_LENGTH,
};

export function describeFailure({ code, lineNumber }: TransferFailure) {
  return {
    icon: ICONS[code] ?? 'file-alert-outline',
    title: t(`transfer:errors.${code}.title`),
    message: t(`transfer:errors.${code}.message`, { ...LIMITS, lineNumber }),
  };
}
