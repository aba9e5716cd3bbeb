import { join } from 'node:path';
import { expect, test } from 'vitest';
import type { misbehave } from '../../../test/misbehaving-worker.ts';
import { inTurn } from './heavy-work.ts';
import { runWorker } from './run-worker.ts';

const path = join(import.meta.dirname, '../../../test/misbehaving-worker.ts');

test.for([
  ['spin', { heapMb: 384, seconds: 1 }],
  ['hoard', { heapMb: 48, seconds: 80 }],
  ['gulp', { heapMb: 48, seconds: 80 }],
] as const)('a parser that would %s without end is stopped', async ([how, limits]) => {
  await expect(runWorker<typeof misbehave>(path, how, limits)).rejects.toMatchObject({
    code: 'file_too_complex',
  });
});

test('a fault in a parser is not blamed on the file', async () => {
  await expect(runWorker<typeof misbehave>(path, 'throw')).rejects.toThrow('A fault of ours');
  await expect(runWorker<typeof misbehave>(`${path}.gone`, 'spin')).rejects.toThrow('did not load');
});

test('two jobs run at a time, and a full queue refuses at once', async () => {
  const gate = Promise.withResolvers<void>();
  let started = 0;
  const work = () => {
    started++;
    return gate.promise;
  };
  const accepted = Array.from({ length: 18 }, () => inTurn(work));
  await expect(inTurn(work)).rejects.toMatchObject({ code: 'unavailable' });
  expect(started).toBe(2);

  gate.resolve();
  await Promise.all(accepted);
  expect(started).toBe(18);
});
