import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../constants/theme';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** The bordered input that `TextField` and `SearchField` share. */
export function InputBox({
  ref,
  autoFocus = false,
  icon,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusProps = useAutoFocus(autoFocus, ref);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
      ]}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.textMuted}
        // Android would draw an opaque highlight. Its theme supplies a translucent accent.
        selectionColor={Platform.select({ ios: colors.accent })}
        {...inputProps}
        {...focusProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingRight: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 17,
    color: colors.textPrimary,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
