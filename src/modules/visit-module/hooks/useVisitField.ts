import {
  useController,
  useFormContext,
  type FieldPath,
  type FieldPathValue,
} from 'react-hook-form';

import type { VisitFormValues } from '../utils/visit-form-values';

type VisitFieldName = FieldPath<VisitFormValues>;
type VisitFieldValue<Name extends VisitFieldName> = FieldPathValue<VisitFormValues, Name>;

/** Reads and sets one field of the enclosing visit form, and re-renders only when it changes. */
export function useVisitField<Name extends VisitFieldName>(
  name: Name,
): [
  value: VisitFieldValue<Name>,
  setValue: (value: VisitFieldValue<Name>) => void,
  error: string | undefined,
] {
  const { control } = useFormContext<VisitFormValues>();
  const { field, fieldState } = useController({ control, name });
  return [field.value, field.onChange, fieldState.error?.message];
}
