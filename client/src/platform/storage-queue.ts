const lastTasks = new Map<string, Promise<unknown>>();

/** Runs `task` once every earlier task of the same name has ended. */
export function inTurn<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  const result = (lastTasks.get(name) ?? Promise.resolve()).then(task);
  lastTasks.set(
    name,
    result.catch(() => undefined),
  );
  return result;
}
