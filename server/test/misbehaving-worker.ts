import { performTask } from '../src/features/uploads/worker-task.ts';

export function misbehave(how: 'spin' | 'hoard' | 'gulp' | 'throw') {
  if (how === 'throw') throw new TypeError('A fault of ours');
  if (how === 'gulp') return Array.from({ length: 30_000_000 }, (_, index) => index);
  const kept = [];
  for (;;) if (how === 'hoard') kept.push({ index: kept.length });
}

await performTask(misbehave);
