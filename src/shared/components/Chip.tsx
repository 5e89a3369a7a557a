import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** If set, the chip is one option of a radio group. */
  isSelected?: boolean;
  /** Defaults to `isSelected`. */
  isHighlighted?: boolean;
  /** Adds a chevron. */
  hasMenu?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Reduces the padding, for chips that stretch to share a row. */
  isCompact?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isHighlighted = isSelected,
  hasMenu = false,
  accessibilityLabel = label,
  isCompact = false,
  icon,
  iconColor,
  style,
}: ChipProps) {
  const color = isHighlighted ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          isHighlighted && styles.highlightedChip,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={iconColor ?? color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  compactChip: { paddingHorizontal: spacing.sm },
  highlightedChip: {
    backgroundColor: colors.surfaceAccent,
    borderColor: colors.accent,
  },
});
