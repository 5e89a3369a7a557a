import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { MapInsets } from '../../types/map';
import type { MapFallbackReason } from '../hooks/useMapFallback';
import { computeOrnamentPosition } from '../utils/ornamentPosition';

interface MapFallbackNoticeProps {
  reason: MapFallbackReason;
  insets: MapInsets;
  onRetry(): void;
}

export const FALLBACK_ICONS: Record<MapFallbackReason, IconName> = {
  device_only: 'shield-lock-outline',
  no_token: 'map-outline',
  offline: 'cloud-off-outline',
  load_timeout: 'timer-sand',
};

/** A badge above the flat map's scale bar that says why the streets are missing. */
export function MapFallbackNotice({
  reason,
  insets,
  onRetry,
}: MapFallbackNoticeProps) {
  const { t } = useTranslation('maps');
  const style = [styles.container, computeOrnamentPosition(insets)];
  const canRetry = reason === 'load_timeout';
  const badge = (
    <View style={styles.badge}>
      <Icon name={FALLBACK_ICONS[reason]} size={14} color="textSecondary" />
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
        {t(`fallback.${reason}`)}
      </Text>
      {canRetry && (
        <Text variant="small" color="accent" maxFontSizeMultiplier={1.2}>
          {t('retry')}
        </Text>
      )}
    </View>
  );
  return canRetry ? (
    <Touchable onPress={onRetry} style={style}>
      {badge}
    </Touchable>
  ) : (
    <View style={[style, styles.passive]}>{badge}</View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  passive: { pointerEvents: 'none' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
