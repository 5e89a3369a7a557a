import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { hasFinalizationFailed } from '../../../domain/drives/finalizationAttempts';
import { radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { DriveEntry } from '../../../shared/types/history';
import { DriveConfirmationPrompt } from './DriveConfirmationPrompt';
import { EntryRow, type RowVariant } from './EntryRow';
import { FinalizationErrorNotice } from './FinalizationErrorNotice';
import { InterruptionNotice } from './InterruptionNotice';

interface DriveRowProps {
  drive: DriveEntry;
  variant: RowVariant;
}

export const DriveRow = memo(function DriveRowContent({
  drive,
  variant,
}: DriveRowProps) {
  const navigation = useAppNavigation();
  const noticeProps = { drive, style: styles.notice };

  return (
    <EntryRow
      entry={drive}
      variant={variant}
      onPress={() => navigation.navigate('DriveDetail', { driveId: drive.id })}
    >
      <InterruptionNotice {...noticeProps} />
      {/* The keys reset each notice's state when the list recycles this row. */}
      {drive.needsConfirmation && (
        <DriveConfirmationPrompt key={drive.id} {...noticeProps} />
      )}
      {hasFinalizationFailed(drive) && (
        <FinalizationErrorNotice key={drive.id} {...noticeProps} />
      )}
    </EntryRow>
  );
});

const styles = StyleSheet.create({
  notice: { borderRadius: radii.input, paddingHorizontal: spacing.md },
});
