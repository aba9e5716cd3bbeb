import { fork } from 'node:child_process';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import pLimit from 'p-limit';
import { inTurn } from './heavy-work.ts';
import type { WorkerAnswer } from './worker-task.ts';

/** A worker may take half a gigabyte, so an instance has room for one. */
const alone = pLimit(1);

const LIMITS = { heapMb: 384, seconds: 30 };

/** Node's exit code for a script that cannot be loaded. Past a limit, it ends in other ways. */
const NOT_LOADED = 1;

/**
 * Uses a process rather than a thread, because a thread that runs out of memory can end the whole
 * server.
 */
function ask<Result>(
  path: string,
  input: unknown,
  { heapMb, seconds }: typeof LIMITS,
): Promise<WorkerAnswer<Result>> {
  return new Promise((resolve, reject) => {
    let answer: WorkerAnswer<Result> = { refusal: { code: 'file_too_complex' } };
    fork(path, {
      env: {},
      execArgv: [`--max-old-space-size=${heapMb}`, '--max-semi-space-size=16'],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: seconds * 1000,
      killSignal: 'SIGKILL',
    })
      .on('error', reject)
      .on('message', (message: WorkerAnswer<Result>) => (answer = message))
      .on('close', (code) =>
        code === NOT_LOADED ? reject(new Error(`${path} did not load`)) : resolve(answer),
      )
      .send({ input });
  });
}

/**
 * Runs the task that the worker at `path` gave to `performTask`, with limits on time and memory.
 * Name the task's type: `runWorker<typeof readShapes>(workerPath(…), input)`.
 */
export async function runWorker<Task extends (input: never) => unknown>(
  path: string,
  input: Parameters<Task>[0],
  limits = LIMITS,
): Promise<Awaited<ReturnType<Task>>> {
  const answer = await inTurn(() =>
    alone(() => ask<Awaited<ReturnType<Task>>>(path, input, limits)),
  );
  if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal);
  if ('error' in answer) throw answer.error;
  return answer.result;
}
