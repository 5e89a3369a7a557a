import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../../../common/api';
import { SECOND_MS } from '../../../../common/units';
import { Button } from '../../../shared/components/Button';
import { HexIllustration } from '../../../shared/components/HexIllustration';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useCurrentTimeMs } from '../../../shared/hooks/useCurrentTimeMs';
import { useServices } from '../../../shared/hooks/useServices';
import { useToast } from '../../../shared/hooks/useToast';
import { clamp } from '../../../shared/utils/numbers';
import { useSignIn } from '../hooks/accountQueries';

interface SignInInboxProps {
  email: string;
  onChangeEmail(): void;
}

const RESEND_DELAY_S = 30;

/** The step after a sign-in link has been sent. */
export function SignInInbox({ email, onChangeEmail }: SignInInboxProps) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const { requestSignInLink } = useSignIn();
  const showToast = useToast();
  const timeMs = useCurrentTimeMs(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(timeMs);
  const remainingS = clamp(
    Math.round(RESEND_DELAY_S - (timeMs - sentAtMs) / SECOND_MS),
    0,
    RESEND_DELAY_S,
  );

  const resendAction = useApiAction(async () => {
    await requestSignInLink(email);
    setSentAtMs(clock.getTimeMs());
    showToast(t('inbox.resent'));
  });

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <Button
            variant="secondary"
            label={
              remainingS > 0
                ? t('inbox.resendIn', { seconds: remainingS })
                : t('inbox.resend')
            }
            isDisabled={remainingS > 0}
            isLoading={resendAction.isPending}
            onPress={resendAction.run}
          />
          <Button
            variant="text"
            label={t('inbox.changeEmail')}
            onPress={onChangeEmail}
          />
        </>
      }
    >
      <View style={styles.content}>
        <HexIllustration icon="email-fast" />
        <Text role="heading" variant="title" align="center">
          {t('inbox.title')}
        </Text>
        <View>
          <Text color="textSecondary" align="center">
            {t('inbox.sentTo')}
          </Text>
          <Text variant="heading" color="accent" align="center">
            {email}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {t('inbox.instructions', { minutes: SIGN_IN_LINK_LIFETIME_MINUTES })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
