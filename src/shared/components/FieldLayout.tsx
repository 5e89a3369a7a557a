import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

export interface FieldLayoutProps {
  label: string;
  /** Shown under the field unless `errorMessage` is set. */
  hint?: string;
  errorMessage?: string;
}

/** The label and the message of a form field. Its control carries the accessibility label. */
export function FieldLayout({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldLayoutProps>) {
  const message = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'error' : 'textMuted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
