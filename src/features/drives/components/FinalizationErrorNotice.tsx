import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import type { Drive } from '../../../shared/types/drive';
import { useDriveMutations } from '../hooks/driveQueries';
import { KeepOrDeleteActions } from './KeepOrDeleteActions';

interface FinalizationErrorNoticeProps {
  drive: Drive;
  onDeleted?(): void;
  style?: StyleProp<ViewStyle>;
}

export function FinalizationErrorNotice({
  drive,
  onDeleted,
  style,
}: FinalizationErrorNoticeProps) {
  const { t } = useTranslation(['driveDetail', 'common']);
  const { retryFinalization } = useDriveMutations(drive.id);

  return (
    <Notice
      icon="alert"
      title={t('finalizationError.title')}
      message={t('finalizationError.message')}
      style={style}
    >
      <KeepOrDeleteActions
        drive={drive}
        keepLabel={t('common:retry')}
        deleteLabel={t('actions.delete')}
        onKeep={retryFinalization}
        onDeleted={onDeleted}
      />
    </Notice>
  );
}
