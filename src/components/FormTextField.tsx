import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the enclosing `FormProvider`. Typing re-renders only this field. */
export function FormTextField<Values extends FieldValues>({
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Values>({ name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
