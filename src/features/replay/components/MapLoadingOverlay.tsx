import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, mapColors, spacing } from '../../../shared/constants/theme';

export function MapLoadingOverlay() {
  const { t } = useTranslation('replay');
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="caption" color="textSecondary">
        {t('loadingMap')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: mapColors.land,
  },
});
