import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/constants/theme';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { Drive } from '../../../shared/types/drive';
import { DeleteDriveSheet } from './DeleteDriveSheet';

interface KeepOrDeleteActionsProps {
  drive: Drive;
  keepLabel: string;
  deleteLabel: string;
  onKeep(): Promise<void>;
  onDeleted?(): void;
}

/** The two buttons of a notice about a drive that does not count yet. */
export function KeepOrDeleteActions({
  drive,
  keepLabel,
  deleteLabel,
  onKeep,
  onDeleted,
}: KeepOrDeleteActionsProps) {
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const keepAction = useAsyncAction(onKeep);

  return (
    <>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={keepLabel}
          isLoading={keepAction.isPending}
          onPress={keepAction.run}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={deleteLabel}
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
    </>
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
