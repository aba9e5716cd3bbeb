import { useEffect } from 'react';
import {
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { reach, Schema } from 'yup';
import { useDescribeError } from '@/i18n/describe-error';
import { type BrokenRule, useDescribeRule } from '@/i18n/describe-rule';
import type { FieldWords, SchemaForm } from './use-schema-form';

export interface Binding<Values extends FieldValues> {
  form: SchemaForm<Values>;
  name: FieldPath<Values>;
  /** Words for the schema's own tests, by the test's name. They win over the general ones. */
  messages?: Record<string, string>;
}

/** The error type of a refusal that has words of its own, such as an address that is taken. */
const REFUSED = 'refused';

function ruleOf<Values extends FieldValues>(
  { form, name }: Binding<Values>,
  test: string,
): BrokenRule {
  const field = reach(form.schema, name, form.getValues());
  if (!(field instanceof Schema)) return { name: test };
  const { type, tests } = field.describe();
  const limit = tests.find((each) => each.name === test)?.params?.[test];
  return { name: test, type, limit: typeof limit === 'number' ? limit : undefined };
}

/** Says how a field reads when someone else has saved another value in it. */
export function useFieldWords<Values extends FieldValues, Value>(
  { form: { fieldWords }, name }: Binding<Values>,
  words: FieldWords<Value>,
): void {
  useEffect(() => void fieldWords.set(name, words));
}

/** Binds any control to a form, and gives its error in the reader's language. */
export function useField<Values extends FieldValues>(
  binding: Binding<Values>,
  formatLimit?: (limit: number) => string,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { form, name, messages } = binding;
  const { control, refusalHandlers, setError } = form;
  const { field, fieldState } = useController({ control, name });
  const describeError = useDescribeError();
  const describeRule = useDescribeRule();

  useEffect(() => {
    refusalHandlers.set(name, (refusal) => {
      const type = refusal.code === 'invalid_input' ? (refusal.reason ?? 'invalid') : REFUSED;
      setError(name, { type, message: describeError(refusal) }, { shouldFocus: true });
    });
    return () => void refusalHandlers.delete(name);
  }, [refusalHandlers, name, setError, describeError]);

  if (!fieldState.error) return { ...field, error: undefined };
  const { type, message } = fieldState.error;
  if (type === REFUSED) return { ...field, error: message };
  return {
    ...field,
    error: messages?.[type] ?? describeRule({ ...ruleOf(binding, type), formatLimit }),
  };
}
