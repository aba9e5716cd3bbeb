import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '@/i18n/format';
import { DateField, type DateFieldProps } from '../date-field';
import { type Binding, useField, useFieldWords } from './use-field';

type FormDateProps<Values extends FieldValues> = Binding<Values> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'onClear' | 'error'> & {
    /** Lets the reader set it back to null. */
    optional?: boolean;
  };

export function FormDate<Values extends FieldValues>({
  form,
  name,
  messages,
  optional,
  ...field
}: FormDateProps<Values>): ReactNode {
  const { value, onChange, error } = useField({ form, name, messages });
  useFieldWords({ form, name }, { label: field.label, show: useFormat().date });
  return (
    <DateField
      {...field}
      {...{ value, onChange, error }}
      onClear={optional ? () => onChange(null) : undefined}
    />
  );
}
