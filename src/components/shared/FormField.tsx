import type {ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

export interface FormFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns the message to show, or undefined when the text is valid. */
  validate?: (text: string, values: Values) => string | undefined;
  /** For a narrow field whose row shows the message. */
  isErrorHidden?: boolean;
}

/** A `TextField` bound to a react-hook-form value. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  isErrorHidden,
  onChangeText,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const {field, fieldState} = useController({control, name, rules: {validate}});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      isInvalid={fieldState.invalid}
      error={isErrorHidden ? undefined : fieldState.error?.message}
      {...props}
    />
  );
}
