import { Refusal } from '@fishing-permits/domain/api/refusal';
import { compareEdits, fieldsOf, type Values } from '@fishing-permits/domain/edits';
import { useRef, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { type Clash, ConflictSheet } from './conflict-sheet';
import { type SchemaForm, type SchemaFormOptions, useSchemaForm } from './use-schema-form';

interface EditFormOptions<Fields> extends SchemaFormOptions<Fields> {
  /** Nothing is stored yet, and `defaultValues` are only a start. */
  isNew?: boolean;
  /** Fields that make sense only as a whole, and are never mixed from two edits. */
  together?: readonly (keyof Fields & string)[];
}

/**
 * A form for what others may change too. `onSubmit` gets a body with its `base`. If someone saved
 * first, their changes join the form's, and the reader chooses where both changed the same field.
 */
export function useEditForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  { defaultValues, onSubmit, isNew, together }: EditFormOptions<InferType<Schema>>,
): SchemaForm<InferType<Schema>> {
  type Fields = InferType<Schema>;
  const tidy = (values: unknown): Fields =>
    schema.cast(values, { assert: false, stripUnknown: true });
  const [opened] = useState(() => (isNew ? null : tidy(defaultValues)));
  const known = useRef<{ base: Values | null; unconfirmed: Values[] }>({
    base: opened,
    unconfirmed: [],
  });
  const [conflict, setConflict] = useState<{
    clashes: Clash[];
    settle: (keepsMine: boolean) => void;
  }>();
  const form = useSchemaForm(schema, { defaultValues, onSubmit: send });

  /** Makes what is stored the base, and takes these of its fields into the form. */
  function adopt(saved: Values | null, paths: string[]): void {
    known.current = { base: saved, unconfirmed: [] };
    const fields = fieldsOf(saved);
    /* oxlint-disable typescript/no-unsafe-type-assertion -- what is stored has the form's fields */
    for (const path of paths)
      form.setValue(path as FieldPath<Fields>, (fields.get(path) ?? null) as never, {
        shouldDirty: true,
      });
    /* oxlint-enable */
  }

  function reconcile(mine: Fields, saved: Values): unknown {
    const { base, unconfirmed } = known.current;
    const { theirs, clashes } = compareEdits(
      { base: base && tidy(base), unconfirmed, mine, saved: tidy(saved) },
      together,
    );
    if (clashes.length === 0) {
      adopt(saved, theirs);
      return send(tidy(form.getValues()));
    }
    const [myFields, savedFields] = [fieldsOf(mine), fieldsOf(saved)];
    setConflict({
      clashes: clashes.map((path) => ({
        path,
        words: form.fieldWords.get(path),
        mine: myFields.get(path),
        saved: savedFields.get(path),
      })),
      settle(keepsMine) {
        adopt(saved, keepsMine ? theirs.filter((path) => !clashes.includes(path)) : theirs);
        setConflict(undefined);
        form.submit();
      },
    });
    return false;
  }

  async function send(mine: Fields): Promise<unknown> {
    try {
      const outcome = await onSubmit({ ...mine, base: known.current.base });
      if (outcome !== false) adopt(mine, []);
      return outcome;
    } catch (error) {
      if (!(error instanceof Refusal) || error.status >= 500) known.current.unconfirmed.push(mine);
      else if (error.saved) return reconcile(mine, error.saved);
      // It was removed. The reader is told so, and saving again brings it back.
      else if (error.code === 'edit_conflict') adopt(null, []);
      throw error;
    }
  }

  const question = conflict && (
    <ConflictSheet {...conflict} onClose={() => setConflict(undefined)} />
  );
  return { ...form, question };
}
