import { useTranslation } from 'react-i18next';
import type { ClubSummary } from '../../../../common/api';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { useToast } from '../../../shared/hooks/useToast';
import { ReportForm } from './ReportForm';

interface ReportClubSheetProps {
  club: ClubSummary;
  onClose(): void;
}

/** It is visible while mounted. */
export function ReportClubSheet({ club, onClose }: ReportClubSheetProps) {
  const { t } = useTranslation('safety');
  const showToast = useToast();

  function confirmReport() {
    showToast(t('reported.title'));
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('report.title', { name: club.name })}
      onClose={onClose}
    >
      <ReportForm subject={{ clubId: club.id }} onSent={confirmReport} />
    </BottomSheet>
  );
}
