import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  /** Omits the circle. */
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isPlain = false,
  isRepeatable,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      isRepeatable={isRepeatable}
      style={[
        iconButtonStyles.button,
        !isPlain && iconButtonStyles.circle,
        style,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

/** Exported for a `Touchable` that looks like an icon button. */
export const iconButtonStyles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  circle: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
