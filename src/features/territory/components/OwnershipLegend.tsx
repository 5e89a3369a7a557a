import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { OWNERSHIP_STYLES, OWNERSHIPS } from '../utils/cellStyles';
import { CellSwatch } from './CellSwatch';
import { MapBadge } from './MapBadge';

export function OwnershipLegend() {
  const { t } = useTranslation('territory');
  return (
    <MapBadge aria-label={t('season.legend.description')}>
      {OWNERSHIPS.map(ownership => (
        <View key={ownership} style={styles.entry}>
          <CellSwatch {...OWNERSHIP_STYLES[ownership]} outlineOpacity={1} />
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {t(`season.legend.${ownership}`)}
          </Text>
        </View>
      ))}
    </MapBadge>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
