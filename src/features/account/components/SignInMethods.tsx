import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useApiAction } from '../../../shared/hooks/useApiAction';
import { useServices } from '../../../shared/hooks/useServices';
import { useAccount, useSignInEmail } from '../../../shared/hooks/useSession';
import { useSignIn } from '../hooks/accountQueries';
import { EmailForm } from './EmailForm';
import { FactList } from './FactList';
import { TerritoryIllustration } from './TerritoryIllustration';

interface SignInMethodsProps {
  onLinkSent(): void;
}

function AppleSignInControl() {
  const { t } = useTranslation('account');
  const { AppleSignInButton } = useServices();
  const { signInWithApple } = useSignIn();
  const { isPending, run } = useApiAction(() => signInWithApple());

  // Apple's button has no loading state.
  return isPending ? (
    <Button
      isLoading
      variant="inverted"
      label={t('signIn.apple')}
      onPress={run}
    />
  ) : (
    <AppleSignInButton onPress={run} />
  );
}

/** The first step of sign-in. The form is in the footer, which stays above the keyboard. */
export function SignInMethods({ onLinkSent }: SignInMethodsProps) {
  const { t } = useTranslation('account');
  const { appleSignIn } = useServices();
  const { requestSignInLink } = useSignIn();
  const expiredAccount = useAccount();
  const signInEmail = useSignInEmail();

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <>
          <EmailForm
            initialEmail={signInEmail ?? expiredAccount?.email ?? ''}
            submitLabel={t('signIn.sendLink')}
            onSubmit={email => requestSignInLink(email).then(onLinkSent)}
          />
          {appleSignIn.isSupported && <AppleSignInControl />}
        </>
      }
    >
      <TerritoryIllustration />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t(expiredAccount ? 'signIn.returningHeadline' : 'signIn.headline')}
        </Text>
        <FactList
          iconColor="accent"
          facts={[
            { icon: 'hexagon-multiple', text: t('signIn.facts.territory') },
            { icon: 'account-group', text: t('signIn.facts.competition') },
            { icon: 'shield-lock', text: t('signIn.facts.privacy') },
          ]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, marginBottom: spacing.lg },
});
