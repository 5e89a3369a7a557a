import { useTranslation } from 'react-i18next';
import {
  MAX_ELEMENT_DEPTH,
  MAX_FILE_SIZE_GB,
  MAX_TEXT_LENGTH,
  MAX_TRACK_POINT_COUNT,
} from '../../../domain/gpx/transferLimits';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import type { TransferFailure } from '../hooks/useTransferState';
import { OutcomeMessage } from './OutcomeMessage';
import { TransferLayout } from './TransferLayout';

interface TransferFailureViewProps {
  failure: TransferFailure;
  onRetry(): void;
  onClose(): void;
}

const ICONS: Partial<Record<TransferFailure['code'], IconName>> = {
  exportFailed: 'database-alert',
  importFailed: 'database-alert',
  newerVersion: 'cellphone-arrow-down',
  noTracks: 'map-marker-off-outline',
  notGpx: 'file-question-outline',
  notUtf8: 'file-question-outline',
};

const LIMITS = {
  maxDepth: MAX_ELEMENT_DEPTH,
  maxPointCount: MAX_TRACK_POINT_COUNT,
  maxSizeGb: MAX_FILE_SIZE_GB,
  maxTextLength: MAX_TEXT_LENGTH,
};

export function TransferFailureView({
  failure: { code, lineNumber },
  onRetry,
  onClose,
}: TransferFailureViewProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const isFileRefused = code !== 'exportFailed' && code !== 'importFailed';

  return (
    <TransferLayout
      footer={
        <>
          {isFileRefused && (
            <Text variant="caption" color="textMuted" align="center">
              {t('result.unchanged')}
            </Text>
          )}
          <Button
            label={t(isFileRefused ? 'import.chooseAnother' : 'common:retry')}
            onPress={onRetry}
          />
          <Button variant="text" label={t('common:close')} onPress={onClose} />
        </>
      }
    >
      <OutcomeMessage
        icon={ICONS[code] ?? 'file-alert-outline'}
        color={isFileRefused ? 'warning' : 'error'}
        title={t(`errors.${code}.title`)}
        message={t(`errors.${code}.message`, { ...LIMITS, lineNumber })}
      />
    </TransferLayout>
  );
}
