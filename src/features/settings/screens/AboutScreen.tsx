import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { ListRow } from '../../../shared/components/ListRow';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DataCreditsSection } from '../components/DataCreditsSection';
import { SettingsSection } from '../components/SettingsSection';
import { SupportSection } from '../components/SupportSection';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen title={t('about.title')}>
      <View style={styles.summary}>
        <Logo size={80} />
        <Text variant="title" style={styles.spaced}>
          {t('common:appName')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('about.version', { version })}
        </Text>
        <Text color="textSecondary" align="center" style={styles.spaced}>
          {t('about.summary')}
        </Text>
      </View>
      <SettingsSection>
        <ListRow
          icon="shield-check"
          title={t('privacy.link')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="license"
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsSection>
      <SupportSection />
      <DataCreditsSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  spaced: { marginTop: spacing.md },
});
