import { once } from 'node:events';
import { type ErrorCode, Refusal, type RefusalDetails } from '@fishing-permits/domain/api/refusal';

export type WorkerAnswer<Result> =
  { result: Result } | { refusal: RefusalDetails & { code: ErrorCode } } | { error: unknown };

async function answerOf(task: () => unknown): Promise<WorkerAnswer<unknown>> {
  try {
    return { result: await task() };
  } catch (error) {
    if (!(error instanceof Refusal)) return { error };
    const { code, message, field, reason } = error;
    return { refusal: { code, message, field, reason } };
  }
}

/** The whole body of a `*.worker.ts`. What the task throws reaches the caller of `runWorker`. */
export async function performTask<Input>(task: (input: Input) => unknown): Promise<void> {
  const [{ input }] = await once(process, 'message');
  // An ordinary exit would wait for work that the task left running on other threads.
  process.send?.(await answerOf(() => task(input)), () => process.kill(process.pid, 'SIGKILL'));
}
