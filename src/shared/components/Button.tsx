import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For rows and notices. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANTS = {
  primary: { background: 'accent', foreground: 'textOnAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'textPrimary' },
  destructive: { background: 'error', foreground: 'textOnAccent' },
  inverted: { background: 'textPrimary', foreground: 'textOnAccent' },
  text: { background: 'transparent', foreground: 'accent' },
} as const;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'control' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? 1.2 : 1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
