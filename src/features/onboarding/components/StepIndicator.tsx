import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../shared/constants/theme';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps) {
  const { t } = useTranslation('onboarding');
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { stepNumber: stepIndex + 1, stepCount })}
      style={styles.indicator}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === stepIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', gap: 6, marginBottom: spacing.md },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  currentDot: { width: spacing.xl, backgroundColor: colors.accent },
});
