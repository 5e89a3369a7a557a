import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Logo } from '../../../shared/components/Logo';
import { SCREEN_HEADER_HEIGHT } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';

interface OnboardingHeaderProps {
  /** Null shows the logo instead of the back button. */
  onBack: (() => void) | null;
  onSkip: (() => void) | null;
}

export function OnboardingHeader({ onBack, onSkip }: OnboardingHeaderProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('common:back')}
          onPress={onBack}
        />
      ) : (
        <>
          <Logo size={30} />
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {t('common:appName')}
          </Text>
        </>
      )}
      {onSkip && (
        <Button
          isCompact
          variant="text"
          label={t('skip')}
          onPress={onSkip}
          style={styles.skipButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    zIndex: 1,
  },
  skipButton: { marginLeft: 'auto' },
});
