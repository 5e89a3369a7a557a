import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';

interface ResultSectionProps {
  title: string;
  children: ReactNode;
}

export function ResultSection({ title, children }: ResultSectionProps) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });
