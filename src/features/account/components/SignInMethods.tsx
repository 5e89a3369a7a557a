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

/** The first step of sign-in. The form is in the footer, which stays above the keyboard. */
export function SignInMethods({ onLinkSent }: SignInMethodsProps) {
  const { t } = useTranslation('account');
  const { appleSignIn } = useServices();
  const { requestSignInLink, signInWithApple } = useSignIn();
  const expiredAccount = useAccount();
  const signInEmail = useSignInEmail();
  const appleAction = useApiAction(() => signInWithApple());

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
          {appleSignIn.isSupported && (
            <Button
              variant="inverted"
              icon="apple"
              label={t('signIn.apple')}
              isLoading={appleAction.isPending}
              onPress={appleAction.run}
            />
          )}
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
