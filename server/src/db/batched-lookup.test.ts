import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { startServer } from '../../test/server.ts';
import { batchedLookup } from './batched-lookup.ts';

const server = await startServer();
const findUser = batchedLookup('id', (db) => db.selectFrom('users').select('displayName'));

test('callers who ask together share one query, and each gets only its own rows', async () => {
  const asa = await createUser(server, { displayName: 'Åsa' });
  const bo = await createUser(server, { displayName: 'Bo' });
  const queries = vi.spyOn(server.db, 'selectFrom');
  const ids = [bo.userId, randomUUID(), asa.userId, bo.userId];
  expect(await Promise.all(ids.map((id) => findUser(server.db, id)))).toStrictEqual([
    [{ displayName: 'Bo' }],
    [],
    [{ displayName: 'Åsa' }],
    [{ displayName: 'Bo' }],
  ]);
  expect(queries).toHaveBeenCalledOnce();
});

test('a change is seen at once', async () => {
  const { userId } = await createUser(server);
  await findUser(server.db, userId);
  await server.db
    .updateTable('users')
    .set({ displayName: 'Ny' })
    .where('id', '=', userId)
    .execute();
  expect(await findUser(server.db, userId)).toEqual([{ displayName: 'Ny' }]);
});
