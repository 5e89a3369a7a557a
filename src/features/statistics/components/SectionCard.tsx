import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { SectionHeading } from '../../../shared/components/SectionHeading';
import { spacing } from '../../../shared/constants/theme';

interface SectionCardProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function SectionCard({ children, ...headingProps }: SectionCardProps) {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
