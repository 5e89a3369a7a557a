import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import type { Drive } from '../../../shared/types/drive';
import { useDriveMutations } from '../hooks/driveQueries';
import { KeepOrDeleteActions } from './KeepOrDeleteActions';

interface DriveConfirmationPromptProps {
  drive: Drive;
  onDeleted?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Asks whether a drive with `needsConfirmation` was made by car. */
export function DriveConfirmationPrompt({
  drive,
  onDeleted,
  style,
}: DriveConfirmationPromptProps) {
  const { t } = useTranslation('drives');
  const { confirmDrive } = useDriveMutations(drive.id);

  return (
    <Notice
      icon="help-circle"
      color="accent"
      title={t('confirmation.title')}
      message={t('confirmation.message')}
      style={style}
    >
      <KeepOrDeleteActions
        drive={drive}
        keepLabel={t('confirmation.confirm')}
        deleteLabel={t('confirmation.reject')}
        onKeep={confirmDrive}
        onDeleted={onDeleted}
      />
    </Notice>
  );
}
