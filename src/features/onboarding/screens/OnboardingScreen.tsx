import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components/Button';
import { colors, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useServices } from '../../../shared/hooks/useServices';
import { CompletionButtons } from '../components/CompletionButtons';
import { OnboardingHeader } from '../components/OnboardingHeader';
import { PermissionButton } from '../components/PermissionButton';
import { StepIndicator } from '../components/StepIndicator';
import { StepPage } from '../components/StepPage';
import { useOnboardingSteps } from '../hooks/useOnboardingSteps';
import { useSwipeGesture } from '../hooks/useSwipeGesture';
import { isPermissionStep } from '../utils/onboardingSteps';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const { operatingSystem } = useServices().permissions;
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const { step, stepIndex, stepCount, entryDirection, changeStep } =
    useOnboardingSteps();
  const showNextStep = () => changeStep('forward');
  // Apple's guidelines require the explanation of a permission to lead to the system prompt.
  const canSkip = isPermissionStep(step) && operatingSystem === 'android';
  const swipeGesture = useSwipeGesture(direction => {
    if (direction === 'backward' || !isPermissionStep(step)) {
      changeStep(direction);
    }
  });

  function renderButtons() {
    if (isPermissionStep(step)) {
      return <PermissionButton step={step} onAnswered={showNextStep} />;
    }
    return step === 'account' ? (
      <CompletionButtons />
    ) : (
      <Button label={t('continue')} onPress={showNextStep} />
    );
  }

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={[styles.screen, { paddingTop, paddingBottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <OnboardingHeader
            onBack={stepIndex > 0 ? () => changeStep('backward') : null}
            onSkip={canSkip ? showNextStep : null}
          />
          <StepPage key={step} step={step} entryDirection={entryDirection} />
        </ScrollView>
        <View style={styles.footer}>
          <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
          {renderButtons()}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, overflow: 'hidden' },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
