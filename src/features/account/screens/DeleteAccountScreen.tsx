import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { MessageState } from '../../../shared/components/MessageState';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { useAccessAction } from '../../../shared/hooks/useAccessAction';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useAccount, useServerAccess } from '../../../shared/hooks/useSession';
import { DeleteAccountForm } from '../components/DeleteAccountForm';
import { DeviceOnlyState } from '../components/DeviceOnlyState';
import { FactList } from '../components/FactList';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const account = useAccount();
  const access = useServerAccess();
  const signInAction = useAccessAction(access);

  // After a lost response, the app can discover the deletion at any later time.
  useEffect(() => {
    if (!account) {
      navigation.popToTop();
    }
  }, [account, navigation]);

  if (!account) {
    return null;
  }
  if (access !== 'ready' && access !== 'profileMissing') {
    return (
      <Screen title={t('deletion.title')}>
        {access === 'deviceOnly' ? (
          <DeviceOnlyState message={t('deletion.deviceOnly')} />
        ) : (
          <MessageState
            icon="account-lock"
            title={t('deletion.signInTitle')}
            message={t('deletion.signInMessage')}
            action={signInAction}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('deletion.title')} footer={<DeleteAccountForm />}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('deletion.headline')}
        </Text>
        <Text color="textSecondary">
          {[account.profile?.displayName, account.email]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Card style={styles.card}>
        <Text variant="label" color="error">
          {t('deletion.erased.title')}
        </Text>
        <FactList
          iconColor="error"
          facts={[
            { icon: 'account', text: t('deletion.erased.profile') },
            { icon: 'trophy', text: t('deletion.erased.territory') },
            { icon: 'account-group', text: t('deletion.erased.social') },
          ]}
        />
      </Card>
      <Card style={styles.card}>
        <Text variant="label" color="success">
          {t('deletion.kept.title')}
        </Text>
        <FactList
          iconColor="success"
          facts={[
            { icon: 'road-variant', text: t('deletion.kept.drives') },
            { icon: 'hexagon-multiple', text: t('deletion.kept.map') },
          ]}
        />
      </Card>
      <Text variant="caption" color="textMuted">
        {t('deletion.clubNote')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  card: { gap: spacing.md },
});
