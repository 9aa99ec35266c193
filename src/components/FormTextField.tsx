import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  name: FieldPathByValue<Values, string>;
  /** Another field whose error a change of this one can correct. */
  dependentName?: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the enclosing `FormProvider`. Typing re-renders only this field. */
export function FormTextField<Values extends FieldValues>({
  name,
  dependentName,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Values>({ name, rules: { deps: dependentName } });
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
