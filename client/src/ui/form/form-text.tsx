import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../text-field';
import { type Binding, useField, useFieldWords } from './use-field';

export type FormTextProps<Values extends FieldValues> = Binding<Values> &
  Omit<TextFieldProps, 'value' | 'onChange' | 'error'> & {
    /** Lets the return key send the form. Set it on the last field. */
    submits?: boolean;
    /** The field that the return key moves to. */
    next?: FieldPath<Values>;
  };

export function FormText<Values extends FieldValues>({
  form,
  name,
  messages,
  submits,
  next,
  ...field
}: FormTextProps<Values>): ReactNode {
  const { value, onChange, onBlur, ref, error } = useField({ form, name, messages });
  useFieldWords({ form, name }, { label: field.label, show: String });
  return (
    <TextField
      {...(submits && { enterKeyHint: 'go', onSubmitEditing: form.submit })}
      {...(next && { enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(next) })}
      {...field}
      {...{ onChange, onBlur, ref, error }}
      value={value ?? ''}
    />
  );
}
