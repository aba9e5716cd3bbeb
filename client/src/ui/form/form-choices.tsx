import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWords } from '@/i18n/use-words';
import { Checkbox, type Option, RadioList, Switch, type ToggleProps } from '../choices';
import { Field, type FieldProps } from '../field';
import { Group } from '../group';
import { Select } from '../select';
import { type Binding, useField, useFieldWords } from './use-field';

type FormChoiceProps<Values extends FieldValues> = Binding<Values> &
  Omit<FieldProps, 'error'> & {
    options: readonly Option<unknown>[];
    /** A list shows every option at once. A select opens them in a sheet. */
    as?: 'list' | 'select';
  };

export function FormChoice<Values extends FieldValues>({
  form,
  name,
  messages,
  as = 'list',
  ...field
}: FormChoiceProps<Values>): ReactNode {
  const { value, onChange, error } = useField({ form, name, messages });
  const Control = as === 'list' ? RadioList : Select;
  const show = (held: unknown): string | undefined =>
    field.options.find((option) => option.value === held)?.label;
  useFieldWords({ form, name }, { label: field.label, show });
  return <Control {...field} {...{ value, onChange, error }} />;
}

type FormToggleProps<Values extends FieldValues> = Binding<Values> &
  Omit<ToggleProps, 'value' | 'onChange'> & {
    /** A switch is a setting. A checkbox is something that the reader agrees to. */
    as?: 'switch' | 'checkbox';
  };

export function FormToggle<Values extends FieldValues>({
  form,
  name,
  messages,
  as = 'switch',
  ...toggle
}: FormToggleProps<Values>): ReactNode {
  const { value, onChange, error } = useField({ form, name, messages });
  const Control = as === 'switch' ? Switch : Checkbox;
  const t = useWords('ui');
  useFieldWords({ form, name }, { label: toggle.label, show: (isOn) => t(isOn ? 'yes' : 'no') });
  return (
    <Field error={error}>
      <Group>
        <Control {...toggle} value={Boolean(value)} onChange={onChange} />
      </Group>
    </Field>
  );
}
