import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  /** Shown under the field unless `errorMessage` is set. */
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  const message = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        hasError={errorMessage !== undefined}
        {...inputProps}
      />
      {message ? (
        <Text
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={errorMessage ? 'error' : 'textMuted'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
