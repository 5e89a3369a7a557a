import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { computeMetersPerPoint } from '../../../domain/geometry/mercator';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import type { MapCamera, MapInsets } from '../../types/map';
import { computeOrnamentPosition } from '../utils/ornamentPosition';
import { computeScaleBar } from '../utils/scaleBar';

interface ScaleBarProps {
  camera: MapCamera;
  insets: MapInsets;
}

export function ScaleBar({ camera, insets }: ScaleBarProps) {
  const { t } = useTranslation('maps');
  const { formatNumber } = useFormatters();
  const units = useSettings(settings => settings.units);
  const { value, unit, width } = computeScaleBar(
    computeMetersPerPoint(camera.center.latitude, camera.zoom),
    units,
  );
  const distance = `${formatNumber(value)} ${unit}`;
  return (
    <View
      accessible
      aria-label={t('scale', { distance })}
      style={[styles.row, computeOrnamentPosition(insets)]}
    >
      <View style={[styles.bar, { width }]} />
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
});
