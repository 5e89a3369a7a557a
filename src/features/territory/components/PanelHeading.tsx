import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HexBadge } from '../../../shared/components/HexBadge';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { spacing, type ColorName } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { MAX_PANEL_FONT_SCALE } from './PanelCaption';

interface PanelBadgeProps {
  icon: IconName;
  color: ColorName;
}

interface PanelHeadingProps {
  badge: ReactNode;
  label?: string;
  title: string;
  /** A control before the close button. */
  action?: ReactNode;
  onClose?(): void;
}

export const PANEL_BADGE_SIZE = 48;

export function PanelBadge({ icon, color }: PanelBadgeProps) {
  return (
    <HexBadge size={PANEL_BADGE_SIZE} color={color}>
      <Icon name={icon} color={color} />
    </HexBadge>
  );
}

export function PanelHeading({
  badge,
  label,
  title,
  action,
  onClose,
}: PanelHeadingProps) {
  const { t } = useTranslation();
  // The screen reader's focus stays on the map when the panel changes.
  useAnnouncement(label ? `${label}, ${title}` : title);

  return (
    <View style={styles.row}>
      {badge}
      <View accessible style={styles.text}>
        {label ? (
          <Text
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
          >
            {label}
          </Text>
        ) : null}
        <Text
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {action}
      {onClose && (
        <IconButton
          isPlain
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  closeButton: { marginHorizontal: -spacing.sm },
});
