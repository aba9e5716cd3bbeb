import { performTask } from '../src/features/uploads/worker-task.ts';

export function misbehave(how: 'spin' | 'hoard') {
  const kept = [];
  for (;;) if (how === 'hoard') kept.push({ index: kept.length });
}

await performTask(misbehave);
