import { Refusal } from '@fishing-permits/domain/api/refusal';
import pLimit from 'p-limit';

const AT_ONCE = 2;
const MAX_WAITING = 16;

const queue = pLimit(AT_ONCE);

/** Takes turns with all other pictures, parsers and printouts of this process. */
export async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (queue.pendingCount >= MAX_WAITING) throw new Refusal('unavailable');
  return queue(work);
}
