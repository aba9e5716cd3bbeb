import { exclusively } from '@/platform/storage';

/**
 * Runs `task` for one tab at a time. Calls made during a run share one further run, so each
 * caller's promise stands for a run that began after the call.
 */
export function coalesce(name: string, task: () => Promise<void>): () => Promise<void> {
  let upcoming: Promise<void> | undefined;
  return () =>
    (upcoming ??= exclusively(name, () => {
      upcoming = undefined;
      return task();
    }));
}
