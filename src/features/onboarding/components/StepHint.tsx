import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { spacing, type ColorName } from '../../../shared/constants/theme';
import { useServices } from '../../../shared/hooks/useServices';
import { useDetectionStatus } from '../../permissions';
import type { OnboardingStep } from '../utils/onboardingSteps';

interface StepHintProps {
  step: OnboardingStep;
}

interface HintProps {
  icon: IconName;
  color: ColorName;
  message: string;
}

function Hint({ icon, color, message }: HintProps) {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={19} color={color} />
      <Text variant="captionStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Names the option to choose in a location prompt, or the outcome of all prompts. */
export function StepHint({ step }: StepHintProps) {
  const { t } = useTranslation(['onboarding', 'permissions']);
  const { operatingSystem } = useServices().permissions;
  const detectionStatus = useDetectionStatus();

  switch (step) {
    case 'locationWhenInUse':
    case 'locationAlways':
      return (
        <Hint
          icon="gesture-tap"
          color="accent"
          message={t(`steps.${step}.hint.${operatingSystem}`)}
        />
      );
    case 'account':
      if (operatingSystem === 'ios' && detectionStatus === 'on') {
        return (
          <Hint
            icon="gesture-swipe-up"
            color="accent"
            message={t('permissions:forceQuitWarning')}
          />
        );
      }
      return (
        <Hint
          icon={detectionStatus === 'on' ? 'check-circle' : 'alert'}
          color={detectionStatus === 'on' ? 'success' : 'warning'}
          message={t(`permissions:detection.${detectionStatus}.description`)}
        />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
