import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { ExportPart } from '../hooks/useTransferState';
import { OutcomeMessage } from './OutcomeMessage';
import { TransferLayout } from './TransferLayout';

interface NextPartViewProps {
  part: ExportPart;
  onExport(part: ExportPart): void;
}

export function NextPartView({ part, onExport }: NextPartViewProps) {
  const { t } = useTranslation('transfer');
  return (
    <TransferLayout
      footer={
        <Button
          icon="tray-arrow-up"
          label={t('export.nextPart.action', { partNumber: part.partNumber })}
          onPress={() => onExport(part)}
        />
      }
    >
      <OutcomeMessage
        icon="file-multiple-outline"
        title={t('export.nextPart.title')}
        message={t('export.nextPart.message', { count: part.driveIds.length })}
      />
    </TransferLayout>
  );
}
