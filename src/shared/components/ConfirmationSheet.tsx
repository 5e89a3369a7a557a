import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

interface ConfirmationProps {
  message: string;
  /** Shown below the message. */
  notice?: ReactNode;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Why the last attempt failed. A toast would appear behind the sheet. */
  errorMessage?: string | null;
}

/** The content of a `ConfirmationSheet`, for a sheet that has several steps. */
export function Confirmation({
  message,
  notice,
  confirmLabel,
  onConfirm,
  isDestructive = true,
  isPending,
  errorMessage,
  onClose,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <>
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
      <Button label={t('cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

export function ConfirmationSheet({
  isVisible,
  title,
  ...confirmationProps
}: ConfirmationProps & Omit<BottomSheetProps, 'children'>) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={confirmationProps.onClose}
    >
      <Confirmation {...confirmationProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
