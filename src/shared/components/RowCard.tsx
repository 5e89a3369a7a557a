import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface RowCardProps {
  onPress(): void;
  isDisabled?: boolean;
  /** Buttons after the pressable content. */
  actions?: ReactNode;
  children: ReactNode;
}

/** One pressable row of a list. */
export function RowCard({
  onPress,
  isDisabled,
  actions,
  children,
}: RowCardProps) {
  return (
    <Card style={styles.card}>
      <Touchable disabled={isDisabled} onPress={onPress} style={styles.content}>
        {children}
      </Touchable>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: 0,
    paddingRight: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
