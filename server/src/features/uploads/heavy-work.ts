import { Refusal } from '@fishing-permits/domain/api/refusal';
import pLimit from 'p-limit';

const AT_ONCE = 2;
const MAX_WAITING = 16;

const queue = pLimit(AT_ONCE);

/** Runs `work` when it is its turn among this process's pictures, parsers and printouts. */
export async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MAX_WAITING) throw new Refusal('unavailable');
  return queue(work);
}
