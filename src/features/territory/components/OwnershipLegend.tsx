import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { spacing } from '../../../shared/constants/theme';
import { OWNERSHIP_STYLES, OWNERSHIPS } from '../utils/cellStyles';
import { CellSwatch } from './CellSwatch';
import { MapBadge } from './MapBadge';

const ENTRIES = [
  ...OWNERSHIPS.map(name => ({ name, ...OWNERSHIP_STYLES[name] })),
  { name: 'lost', ...OWNERSHIP_STYLES.other, isLost: true } as const,
];

export function OwnershipLegend() {
  const { t } = useTranslation('territory');
  return (
    <MapBadge aria-label={t('season.legend.description')}>
      {ENTRIES.map(({ name, ...swatchProps }) => (
        <View key={name} style={styles.entry}>
          <CellSwatch {...swatchProps} />
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {t(`season.legend.${name}`)}
          </Text>
        </View>
      ))}
    </MapBadge>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
