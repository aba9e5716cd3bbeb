import { Refusal } from '@fishing-permits/domain/api/refusal';
import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactNode, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** How a field and its values read outside its control. */
export interface FieldWords<Value = unknown> {
  label: string | undefined;
  /** Never gets an empty value. */
  show(value: Value): string | undefined;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  schema: AnyObjectSchema;
  /** Checks the values and hands them to `onSubmit`. Does nothing while that is under way. */
  submit: () => void;
  /** What `onSubmit` threw, unless a field is showing it. */
  failure: unknown;
  hasUnsavedChanges: boolean;
  /** How each field on screen shows a refusal from the server, by the field's name. */
  refusalHandlers: Map<string, (refusal: Refusal) => void>;
  /** Of every field that has been on screen, by its name. */
  fieldWords: Map<string, FieldWords>;
  /** A question that must be answered before the form is saved. `SubmitButton` shows it. */
  question?: ReactNode;
}

export interface SchemaFormOptions<Values> {
  defaultValues: DefaultValues<Values>;
  /**
   * Gets the values as the schema cleaned them. What it throws is shown, and nothing typed is lost.
   * It returns false if the reader thought better of it.
   */
  onSubmit: (values: Values) => unknown;
}

/** A form checked by the same yup schema as the route that it is sent to. */
export function useSchemaForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  { defaultValues, onSubmit }: SchemaFormOptions<InferType<Schema>>,
): SchemaForm<InferType<Schema>> {
  const resolver: Resolver<InferType<Schema>> = yupResolver(schema);
  const form = useForm<InferType<Schema>>({ defaultValues, resolver });
  const [failure, setFailure] = useState<unknown>();
  const [refusalHandlers] = useState(() => new Map<string, (refusal: Refusal) => void>());
  const [fieldWords] = useState(() => new Map<string, FieldWords>());
  const isUnderWay = useRef(false);

  const show = (error: unknown): void => {
    if (!(error instanceof Refusal)) return setFailure(error);
    // yup writes `catches[0].count` where the form writes `catches.0.count`.
    const name = error.field?.replace(/\[(\d+)]/g, '.$1') ?? '';
    (refusalHandlers.get(name) ?? setFailure)(error);
  };

  const send = async (values: InferType<Schema>): Promise<void> => {
    try {
      if ((await onSubmit(values)) === false) return;
      // What is in the form is now its saved state.
      form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      show(error);
    }
  };

  const submit = (): void => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setFailure(undefined);
    void form
      .handleSubmit(send)()
      .finally(() => {
        isUnderWay.current = false;
      });
  };

  const { isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    schema,
    submit,
    failure,
    refusalHandlers,
    fieldWords,
    hasUnsavedChanges: isDirty && !isSubmitting,
  };
}
