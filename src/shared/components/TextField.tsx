import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldLayoutProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  return (
    <FieldLayout label={label} hint={hint} errorMessage={errorMessage}>
      <InputBox
        aria-label={label}
        hasError={errorMessage !== undefined}
        {...inputProps}
      />
    </FieldLayout>
  );
}
