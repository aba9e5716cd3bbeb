import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { send } from '../http/send';
import { outbox, type OutboxRow } from '../store/tables';
import { noteUnsentCount } from './lost-writes';

/** Sent writes are kept for the list of logs, and to be sent again after a restore. */
const KEEP_SENT_DAYS = 90;

/** These say nothing about the write itself, and the writes after it would fare no better. */
const STOPS_DELIVERY: ErrorCode[] = ['unauthenticated', 'unavailable'];

type Outcome = Pick<OutboxRow, 'state' | 'reply' | 'refusal'>;

/**
 * Sends a user's or a guest order's waiting writes, oldest first, and tells whether the server took
 * any. `locked` runs a task under the session lock, or gives false if the sender has left.
 */
export async function deliverWrites(
  token: string,
  userId: string,
  locked: (task: () => Promise<void>) => Promise<boolean | void>,
): Promise<boolean> {
  const waiting = await outbox.find({ userId, state: 'waiting' });
  waiting.sort((a, b) => a.queuedAt.localeCompare(b.queuedAt));

  let hasDelivered = false;
  for (const write of waiting) {
    const outcome = await attempt(write, token);
    if (outcome === 'stop') break;
    if (outcome === 'later') continue;
    if ((await locked(() => record(write, outcome))) === false) break;
    hasDelivered ||= outcome.state === 'sent';
  }
  return hasDelivered;
}

async function attempt({ request }: OutboxRow, token: string): Promise<Outcome | 'later' | 'stop'> {
  try {
    const { data } = await send({ ...request, token });
    return { state: 'sent', reply: data, refusal: null };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (STOPS_DELIVERY.includes(error.code)) return 'stop';
    // A limit may count only one kind of write, so the rest get their turn.
    if (error.status >= 500 || error.code === 'rate_limited') return 'later';
    const isAlreadyGone = request.method === 'DELETE' && error.status === 404;
    return isAlreadyGone
      ? { state: 'sent', reply: null, refusal: null }
      : { state: 'refused', reply: null, refusal: error.code };
  }
}

async function record(write: OutboxRow, outcome: Outcome): Promise<void> {
  const stored = await outbox.get(write.id);
  // An edit that was made meanwhile is still waiting.
  if (stored?.version !== write.version) return;
  await outbox.put([{ ...stored, ...outcome }]);
  await noteUnsentCount();
}

export function pruneSentWrites(serverTime: string): Promise<void> {
  const cutoff = new Date(Date.parse(serverTime) - KEEP_SENT_DAYS * DAY_MS).toISOString();
  return outbox.removeWhere({ state: 'sent', queuedAt: { $lt: cutoff } });
}
