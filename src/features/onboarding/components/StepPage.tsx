import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useAccount } from '../../../shared/hooks/useSession';
import { useSpringValue } from '../../../shared/hooks/useSpringValue';
import type { StepDirection } from '../hooks/useOnboardingSteps';
import type { OnboardingStep } from '../utils/onboardingSteps';
import { StepHint } from './StepHint';
import { StepIllustration } from './StepIllustration';

interface StepPageProps {
  step: OnboardingStep;
  entryDirection: StepDirection;
}

const ENTRY_OFFSETS = { forward: 48, backward: -48 };
/** On a shorter screen, a smaller title leaves room for the illustration. */
const MIN_DISPLAY_TITLE_SCREEN_HEIGHT = 700;

/** The illustration and text of `step`. It slides in when it mounts. */
export function StepPage({ step, entryDirection }: StepPageProps) {
  const { t } = useTranslation('onboarding');
  const titleVariant =
    useSafeAreaFrame().height < MIN_DISPLAY_TITLE_SCREEN_HEIGHT
      ? 'title'
      : 'display';
  const opacity = useSpringValue(1, 0);
  const translateX = useSpringValue(0, ENTRY_OFFSETS[entryDirection]);
  const title = t(`steps.${step}.title`);
  const highlight = t(`steps.${step}.highlight`);
  const email = useAccount()?.email;
  const message =
    step === 'account' && email
      ? t('steps.account.signedInMessage', { email })
      : t(`steps.${step}.message`);

  // A screen reader's focus stays on the Continue button when the page changes.
  useAnnouncement(`${title} ${highlight}`);

  return (
    <Animated.View
      style={[styles.page, { opacity, transform: [{ translateX }] }]}
    >
      <StepIllustration step={step} />
      <View style={styles.text}>
        <Text role="heading" variant={titleVariant}>
          {title}
          {'\n'}
          <Text variant={titleVariant} color="accent">
            {highlight}
          </Text>
        </Text>
        <Text color="textSecondary">{message}</Text>
        <StepHint step={step} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  text: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
