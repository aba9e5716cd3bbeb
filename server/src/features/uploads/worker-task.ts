import { parentPort, workerData } from 'node:worker_threads';
import { type ErrorCode, Refusal, type RefusalDetails } from '@fishing-permits/domain/api/refusal';

export type WorkerAnswer<Result> =
  { result: Result } | { refusal: RefusalDetails & { code: ErrorCode } };

/**
 * The whole body of a `*.worker.ts`. A `Refusal` that the task throws reaches the caller of
 * `runWorker`. A Buffer in the input arrives as a plain Uint8Array.
 */
export async function performTask<Input>(task: (input: Input) => unknown): Promise<void> {
  const answer = (message: WorkerAnswer<unknown>): void => parentPort?.postMessage(message);
  try {
    answer({ result: await task(workerData) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, message, field, reason } = error;
    answer({ refusal: { code, message, field, reason } });
  }
}
