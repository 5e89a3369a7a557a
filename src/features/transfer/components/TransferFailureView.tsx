import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import type { TransferFailure } from '../hooks/useTransferState';
import { describeFailure } from '../utils/describeFailure';
import { OutcomeMessage } from './OutcomeMessage';
import { TransferLayout } from './TransferLayout';

interface TransferFailureViewProps {
  failure: TransferFailure;
  onRetry(): void;
  onClose(): void;
}

export function TransferFailureView({
  failure,
  onRetry,
  onClose,
}: TransferFailureViewProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const isFileRefused =
    failure.code !== 'exportFailed' && failure.code !== 'importFailed';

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
        {...describeFailure(failure)}
        color={isFileRefused ? 'warning' : 'error'}
      />
    </TransferLayout>
  );
}
