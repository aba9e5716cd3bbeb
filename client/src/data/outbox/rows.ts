import { type Input, requestFor } from '@fishing-permits/domain/api/client';
import type { Endpoint } from '@fishing-permits/domain/api/endpoint';
import type { MangoQuerySelector } from 'rxdb';
import { serverNow } from '@/platform/clock';
import { outbox, type OutboxRow } from '../store/tables';
import { noteUnsentCount } from './lost-writes';

/** An endpoint that can be repeated safely, on a record whose id the device has picked. */
export type WriteEndpoint = Endpoint & { method: 'PUT' | 'DELETE'; path: `${string}/:id` };
export type WriteInput<E extends WriteEndpoint> = Input<E> & { params: { id: string } };

const WAITING = { state: 'waiting', reply: null, refusal: null } as const;

// Call these with the session lock held.

export async function addWrite<E extends WriteEndpoint>(
  userId: string,
  endpoint: E,
  input: WriteInput<E>,
): Promise<void> {
  const request = requestFor(endpoint, input);
  const row = {
    id: `${userId} ${request.path}`,
    userId,
    route: endpoint.path,
    recordId: input.params.id,
    // As it will travel, so that later changes to the caller's objects cannot reach it.
    request: JSON.parse(JSON.stringify(request)),
    ...WAITING,
    version: 1,
    queuedAt: serverNow().toISOString(),
  };
  await outbox.put([row], (edit, earlier) => ({ ...edit, version: earlier.version + 1 }));
  await noteUnsentCount();
}

export async function queueAgain(selector: MangoQuerySelector<OutboxRow>): Promise<void> {
  const rows = await outbox.find(selector);
  if (rows.length === 0) return;
  await outbox.put(rows.map((row) => ({ ...row, ...WAITING })));
  await noteUnsentCount();
}
