import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getEffectiveZoneSize,
  ZONE_RADII_M,
} from '../../../domain/places/privacyZones';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Text } from '../../../shared/components/Text';
import { colors, spacing, typography } from '../../../shared/constants/theme';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useSettings } from '../../../shared/hooks/useSettings';
import {
  ZONE_SIZES,
  type Place,
  type ZoneSize,
} from '../../../shared/types/place';
import { ZonesOffNotice } from './ZonesOffNotice';

interface ZonePickerProps {
  place: Place;
  onChange(zoneSize: ZoneSize): void;
}

export function ZonePicker({ place, onChange }: ZonePickerProps) {
  const { t } = useTranslation('places');
  const { formatDistance } = useFormatters();
  const hideParking = useSettings(settings => settings.hideParking);
  const zoneSize = getEffectiveZoneSize(place, { hideParking });

  if (!hideParking) {
    return <ZonesOffNotice />;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textMuted">
        {t('zone.title')}
      </Text>
      <SegmentedControl<ZoneSize>
        accessibilityLabel={t('zone.title')}
        options={ZONE_SIZES.map(value => ({
          value,
          label: t(`zone.sizes.${value}`),
        }))}
        value={zoneSize}
        onChange={onChange}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color={zoneSize === 'off' ? 'warning' : 'textSecondary'}
        style={styles.description}
      >
        {zoneSize === 'off'
          ? t('zone.offDescription')
          : t('zone.description', {
              diameter: formatDistance(2 * ZONE_RADII_M[zoneSize]).text,
            })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('zone.footnote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  // Each description fits in it, so the control stays under the thumb when the size changes.
  description: { minHeight: 3 * typography.caption.lineHeight },
});
