import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { DateTimeField } from './date-time-field';

interface FormDateTimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  mode: 'date' | 'time';
  label: string;
  hint?: string;
}

/** A `DateTimeField` bound to react-hook-form. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormDateTimeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
