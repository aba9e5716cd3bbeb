import { formatOre } from '@fishing-permits/domain/money';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '@/i18n/format';
import { TextField } from '../text-field';
import type { FormTextProps } from './form-text';
import { parseNumber, parseOre } from './parse-number';
import { useField, useFieldWords } from './use-field';

type FormNumberProps<Values extends FieldValues> = Omit<
  FormTextProps<Values>,
  'kind' | 'submits' | 'next'
> & {
  /** `money` is typed in kronor and held in öre. */
  kind?: 'digits' | 'decimal' | 'money';
};

/** Holds a number, or null while it is empty. */
export function FormNumber<Values extends FieldValues>({
  form,
  name,
  messages,
  kind = 'digits',
  ...field
}: FormNumberProps<Values>): ReactNode {
  const isMoney = kind === 'money';
  const { value, onChange, onBlur, ref, error } = useField(
    { form, name, messages },
    isMoney ? formatOre : undefined,
  );
  const format = useFormat();
  const decimalMark = isMoney ? ',' : format.decimalMark;
  const parse = isMoney ? parseOre : parseNumber;
  const [typed, setTyped] = useState('');
  useFieldWords({ form, name }, { label: field.label, show: isMoney ? formatOre : String });

  // What was typed stays as it is, "12," included, until something else changes the value.
  const held: number | null = value ?? null;
  const written =
    held === null ? '' : String(isMoney ? held / 100 : held).replace('.', decimalMark);

  return (
    <TextField
      unit={isMoney ? 'kr' : undefined}
      {...field}
      {...{ onBlur, ref, error }}
      kind={isMoney ? 'decimal' : kind}
      value={Object.is(parse(typed), held) ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(parse(text));
      }}
    />
  );
}
