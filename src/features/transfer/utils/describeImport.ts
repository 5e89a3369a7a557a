import { t } from 'i18next';
import type { ImportResult } from '../../../domain/gpx/transferTypes';
import type { MessageStateProps } from '../../../shared/components/MessageState';

const SUCCESS_STYLE = { icon: 'check-bold', color: 'success' } as const;

/** Returns the headline of `result`. `hasUsableData` is false if the user must find another file. */
export function describeImport(
  result: ImportResult,
): MessageStateProps & { hasUsableData: boolean } {
  const { driveCount, unconfirmedDriveCount, newCellCount } = result;
  if (driveCount > 0) {
    return {
      ...SUCCESS_STYLE,
      title: t('transfer:result.title', { count: driveCount }),
      message: t('transfer:result.message', { count: driveCount }),
      hasUsableData: true,
    };
  }
  if (unconfirmedDriveCount > 0) {
    const count = unconfirmedDriveCount;
    return {
      icon: 'help',
      color: 'warning',
      title: t('transfer:result.unconfirmed.title', { count }),
      message: t('transfer:result.unconfirmed.message', { count }),
      hasUsableData: true,
    };
  }
  if (newCellCount > 0) {
    return {
      ...SUCCESS_STYLE,
      title: t('transfer:result.cells.title', { count: newCellCount }),
      message: t('transfer:result.cells.message'),
      hasUsableData: true,
    };
  }
  const message = t('transfer:result.unchanged');
  return result.skipCounts.duplicate
    ? {
        icon: 'check-all',
        title: t('transfer:result.upToDateTitle', { count: result.fileCount }),
        message,
        hasUsableData: true,
      }
    : {
        icon: 'map-marker-off-outline',
        color: 'warning',
        title: t('transfer:result.emptyTitle'),
        message,
        hasUsableData: false,
      };
}
