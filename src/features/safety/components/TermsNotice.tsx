import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { usePageOpener } from '../hooks/usePageOpener';

/** States that creating a profile accepts the terms, and links to them and to the privacy policy. */
export function TermsNotice() {
  const { t } = useTranslation('safety');
  const openPage = usePageOpener();

  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textMuted" align="center">
        {t('termsNotice')}
      </Text>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map(name => (
          <Button
            key={name}
            isCompact
            variant="text"
            label={t(`pages.${name}`)}
            onPress={() => openPage(name)}
            style={styles.link}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: spacing.sm },
});
