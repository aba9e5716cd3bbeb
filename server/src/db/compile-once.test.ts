import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startServer } from '../../test/server.ts';
import { compileOnce } from './compile-once.ts';

const { db } = await startServer();

test('builds once for each set of arguments, and gives each call its own values', async () => {
  const build = vi.fn((on, { first, second = 'unset' }) =>
    on.selectNoFrom([sql`${first}::text`.as('first'), sql`${second}::text`.as('second')]),
  );
  const echo = compileOnce(build);
  const calls = [
    { first: 'a', second: "b'; --" },
    { first: null, second: 'first' },
    { first: 'c', second: undefined },
    { first: 'd' },
  ];

  expect((await Promise.all(calls.map((args) => echo(db, args)))).flat()).toEqual([
    { first: 'a', second: "b'; --" },
    { first: null, second: 'first' },
    { first: 'c', second: 'unset' },
    { first: 'd', second: 'unset' },
  ]);
  expect(build).toHaveBeenCalledTimes(2);
});
