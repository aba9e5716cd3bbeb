import { Refusal } from '@fishing-permits/domain/api/refusal';
import pLimit from 'p-limit';

/** Half of libuv's four threads, so that passwords and file reads always find one. */
const AT_ONCE = 2;
const MAX_WAITING = 16;

export const MAX_WORK_SECONDS = 30;

const queue = pLimit(AT_ONCE);

/** Takes turns with all other pictures and parsers of this process. */
export async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MAX_WAITING) throw new Refusal('unavailable');
  return queue(work);
}
