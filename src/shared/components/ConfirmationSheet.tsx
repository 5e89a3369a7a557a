import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

interface ConfirmationSheetProps extends Omit<BottomSheetProps, 'children'> {
  message: string;
  /** Shown below the message. */
  notice?: ReactNode;
  confirmLabel: string;
  onConfirm(): void;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Why the last attempt failed. A toast would appear behind the sheet. */
  errorMessage?: string | null;
}

export function ConfirmationSheet({
  message,
  notice,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  isPending,
  errorMessage,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {notice}
      <ErrorNotice message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        label={t('cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
