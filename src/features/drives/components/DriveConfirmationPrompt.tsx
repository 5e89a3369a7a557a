import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { Drive } from '../../../shared/types/drive';
import { useDriveMutations } from '../hooks/driveQueries';
import { DeleteDriveSheet } from './DeleteDriveSheet';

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
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const confirmAction = useAsyncAction(confirmDrive);

  return (
    <Notice
      icon="help-circle"
      color="accent"
      title={t('confirmation.title')}
      message={t('confirmation.message')}
      style={style}
    >
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('confirmation.confirm')}
          isLoading={confirmAction.isPending}
          onPress={confirmAction.run}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('confirmation.reject')}
          onPress={() => setIsDeleteSheetVisible(true)}
          style={styles.action}
        />
      </View>
      {isDeleteSheetVisible && (
        <DeleteDriveSheet
          drive={drive}
          onClose={() => setIsDeleteSheetVisible(false)}
          onDeleted={onDeleted}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
