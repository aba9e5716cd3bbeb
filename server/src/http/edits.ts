/** Makes an edit safe to send from a stale page, and to send twice. */
import { hash, randomUUID } from 'node:crypto';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { differingFields, type Values } from '@fishing-permits/domain/edits';

/**
 * Gives the values to write, or null if they are stored already. Refuses if `stored`, which the
 * caller has locked, is not what the editor read. Only the edit's own fields are compared.
 */
export function checkEdit<Edit extends { base?: Values | null }>(
  { base, ...values }: Edit,
  stored: Partial<NoInfer<Omit<Edit, 'base'>>> | undefined,
): Omit<Edit, 'base'> | null {
  const narrow = (record: object): Values =>
    Object.fromEntries(Object.entries(record).filter(([field]) => field in values));
  const saved = stored ? narrow(stored) : null;
  const isSaved = (record: object | null): boolean =>
    record && saved ? differingFields(narrow(record), saved).length === 0 : record === saved;

  if (isSaved(values)) return null;
  if (base === undefined || isSaved(base)) return values;
  throw new Refusal('edit_conflict', { saved });
}

/**
 * The id for something that a request adds. A repeated request gets the same id, and no caller can
 * produce another owner's.
 */
export function idFor(ownerId: string, requestId: string = randomUUID()): string {
  const digits = hash('sha256', ownerId + requestId);
  return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
