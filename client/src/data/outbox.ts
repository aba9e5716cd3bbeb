/** Writes that work offline. Each is stored first and sent until the server has answered it. */
import type { Input } from '@fishing-permits/domain/api/client';
import type { Reply } from '@fishing-permits/domain/api/endpoint';
import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import type { MangoQuerySelector } from 'rxdb';
import { combineLatest, map, type Observable, of, switchMap } from 'rxjs';
import { profile, userId$, withSessionLock } from './account/session-state';
import { orderWith } from './guest/order-state';
import { noteUnsentCount } from './outbox/lost-writes';
import { addWrite, queueAgain, type WriteEndpoint, type WriteInput } from './outbox/rows';
import { liveHook } from './store/live-hook';
import { guestOrders, outbox, type OutboxRow } from './store/tables';
import { requestSync } from './sync/sync-requests';

export { lostWriteCount } from './outbox/lost-writes';

/** The latest write to one record of the PUT endpoint `E`. */
export interface QueuedWrite<E extends WriteEndpoint> {
  /** For `retryWrite` and `discardWrite`. */
  key: string;
  id: string;
  /** Null for a deletion. */
  body: (Input<E> extends { body: infer Body } ? Body : never) | null;
  state: OutboxRow['state'];
  reply: Reply<E> | null;
  refusal: ErrorCode | null;
  queuedAt: string;
}

/** A write about a guest's license goes with that order's token, whoever is signed in. */
async function senderOf({
  params,
  body,
}: {
  params: { id: string };
  body?: unknown;
}): Promise<string> {
  const [earlier] = body ? [] : await outbox.find({ recordId: params.id });
  const licenseId: unknown = Object(body ?? earlier?.request.body).licenseId;
  const sender = (await orderWith([params.id, licenseId]))?.id ?? (await profile.read())?.userId;
  if (!sender) throw new Refusal('unauthenticated');
  return sender;
}

/** Resolves once the write is on the disk. Rejects if it could not be stored: show that. */
export async function queueWrite<E extends WriteEndpoint>(
  endpoint: E,
  input: WriteInput<E>,
): Promise<void> {
  await withSessionLock(async () => addWrite(await senderOf(input), endpoint, input));
  requestSync();
}

export async function retryWrite(key: string): Promise<void> {
  await withSessionLock(() => queueAgain({ id: key, state: 'refused' }));
  requestSync();
}

/** Gives up a write that the server has refused. */
export function discardWrite(key: string): Promise<void> {
  return withSessionLock(async () => {
    await outbox.removeWhere({ id: key, state: 'refused' });
    await noteUnsentCount();
  });
}

function watchOwnRows(selector: MangoQuerySelector<OutboxRow>): Observable<OutboxRow[]> {
  return userId$.pipe(
    switchMap((userId) => (userId ? outbox.watch({ ...selector, userId }) : of([]))),
  );
}

/** The user's and the guest orders' writes to the endpoint's records, deletions included, newest first. */
export function watchWrites<E extends WriteEndpoint>({ path }: E): Observable<QueuedWrite<E>[]> {
  const toWrite = (row: OutboxRow): QueuedWrite<E> => {
    const { id: key, recordId: id, request, state, reply, refusal, queuedAt } = row;
    const write = { key, id, body: request.body ?? null, state, reply, refusal, queuedAt };
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- `queueWrite` checked it against the endpoint
    return write as QueuedWrite<E>;
  };
  return combineLatest([userId$, guestOrders.watch(), outbox.watch({ route: path })]).pipe(
    map(([userId, orders, rows]) => {
      const senders = [userId, ...orders.map(({ id }) => id)];
      return rows.filter((row) => senders.includes(row.userId));
    }),
    map((rows) => rows.map(toWrite).sort((a, b) => b.queuedAt.localeCompare(a.queuedAt))),
  );
}

/** Makes the hook for one kind of write: `const useLogs = writesHook(putInspectionLog)`. */
export function writesHook<E extends WriteEndpoint>(
  endpoint: E,
): () => QueuedWrite<E>[] | undefined {
  return liveHook(() => watchWrites(endpoint));
}

/** How many of the signed-in user's writes the server has not taken, of every kind. */
export const useUnsentCount = liveHook(() =>
  watchOwnRows({ state: { $ne: 'sent' } }).pipe(map((rows) => rows.length)),
);

/** How many writes were still on the device when their user was removed from the organization. */
export const useStrandedCount = liveHook(() =>
  watchOwnRows({ state: 'refused', refusal: 'not_a_member' }).pipe(map((rows) => rows.length)),
);
