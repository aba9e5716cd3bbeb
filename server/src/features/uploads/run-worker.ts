import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { inTurn, MAX_WORK_SECONDS } from './heavy-work.ts';
import type { WorkerAnswer } from './worker-task.ts';

const LIMITS = { heapMb: 384, seconds: MAX_WORK_SECONDS };

function isPastLimit(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error && error.code;
  return code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/**
 * Runs the task that the worker at `path` gave to `performTask`, in a thread of its own with limits
 * on time and memory. Name the task's type: `runWorker<typeof readShapes>(workerPath(…), input)`.
 */
export async function runWorker<Task extends (input: never) => unknown>(
  path: string,
  input: Parameters<Task>[0],
  limits = LIMITS,
): Promise<Awaited<ReturnType<Task>>> {
  return await inTurn(async () => {
    await using worker = new Worker(path, {
      workerData: input,
      resourceLimits: { maxOldGenerationSizeMb: limits.heapMb },
    });
    const signal = AbortSignal.timeout(limits.seconds * 1000);
    const messages = await once(worker, 'message', { signal }).catch((error: unknown) => {
      throw isPastLimit(error) ? new Refusal('file_too_complex') : error;
    });
    const answer: WorkerAnswer<Awaited<ReturnType<Task>>> = messages[0];
    if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal);
    return answer.result;
  });
}
