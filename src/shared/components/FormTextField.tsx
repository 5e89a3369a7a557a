import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'errorMessage'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Returns the user's text for a validation or server error. */
  getErrorMessage(error: FieldError): string;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  getErrorMessage,
  ...fieldProps
}: FormTextFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error && getErrorMessage(fieldState.error)}
    />
  );
}
