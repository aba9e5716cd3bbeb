import { Refusal } from '@fishing-permits/domain/api/refusal';
import { type AreaDraft, NEEDED_TO_PUBLISH } from '@fishing-permits/domain/schemas/area-draft';
import type { AuditAction } from '@fishing-permits/domain/schemas/audit';
import type { UpdateObject } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../http/errors.ts';
import type { Caller } from '../../http/session.ts';
import { recordEvent } from '../audit/record-event.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';
import { readAreas } from '../catalogue/read-areas.ts';

export interface AreaCall {
  caller: Caller;
  params: { orgId: string; id: string };
}

/** What a change did, beyond writing to the area's other tables. */
export interface Change {
  columns?: UpdateObject<Tables, 'areas'>;
  action?: AuditAction;
  /** For the audit trail. The area's name unless given. */
  subject?: string;
  note?: string;
}

/** Another seller's area is not found. */
export async function readDraft(db: Db, { orgId, id }: AreaCall['params']): Promise<AreaDraft> {
  const [state] = await readAreas(db, [id]);
  if (state?.area.orgId !== orgId) throw notFound();
  const { area, products, published, listed } = state;
  return {
    ...area,
    published,
    listed,
    retiredProducts: products.filter(({ active }) => !active),
    missing: NEEDED_TO_PUBLISH.filter((part) => !area[part]),
  };
}

/** Locks the area so that admins' edits take turns. The lock does not hold up purchases. */
export async function lockDraft(trx: Trx, params: AreaCall['params']): Promise<AreaDraft> {
  await trx
    .selectFrom('areas')
    .select('id')
    .where('id', '=', params.id)
    .where('orgId', '=', params.orgId)
    .forNoKeyUpdate()
    .execute();
  return readDraft(trx, params);
}

/**
 * The one way to change an area: it stays whole while published, is audited, and reaches anglers.
 * `change` gives null if there was nothing to do.
 */
export function changeArea(
  { db, now }: Context,
  { caller, params }: AreaCall,
  change: (trx: Trx, before: AreaDraft) => Promise<Change | null> | Change | null,
): Promise<AreaDraft> {
  return db.transaction().execute(async (trx) => {
    const before = await lockDraft(trx, params);
    const changed = await change(trx, before);
    if (!changed) return before;
    const { columns, action = 'area_changed', subject, note } = changed;
    await trx
      .updateTable('areas')
      .set({ ...columns, updatedAt: now() })
      .where('id', '=', params.id)
      .execute();

    const after = await readDraft(trx, params);
    if (after.published) requireWhole(after);
    await recordEvent(trx, {
      orgId: params.orgId,
      actorId: caller.userId,
      action,
      subject: subject ?? after.name,
      note,
      happenedAt: now(),
    });
    await publishAreas(trx, [params.id]);
    return after;
  });
}

export function requireWhole({ missing }: AreaDraft): void {
  if (missing.length === 0) return;
  const message = `A published area needs its ${missing.join(', ')}.`;
  throw new Refusal('area_incomplete', { message, field: missing[0], reason: 'required' });
}

export function requireRoom(parts: { length: number }, limit: number): void {
  if (parts.length >= limit)
    throw new Refusal('limit_reached', { message: `The limit is ${limit}.` });
}
