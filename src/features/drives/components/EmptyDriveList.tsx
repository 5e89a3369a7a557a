import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { sizes, spacing } from '../../../shared/constants/theme';
import { StepIllustration } from '../../onboarding';
import { ImportOffer } from '../../transfer';

export function EmptyDriveList() {
  const { t } = useTranslation('drives');
  return (
    <View style={styles.container}>
      <ImportOffer
        illustration={<StepIllustration step="automaticRecording" />}
      >
        <Text role="heading" variant="title" align="center">
          {t('empty.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('empty.message')}
        </Text>
      </ImportOffer>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.xs, padding: sizes.screenMargin },
});
