import { phone, sqlite } from '@test/phone';
import {
  fillWithDefaultSettings,
  normalizeMangoQuery,
  now,
  prepareQuery,
  type RxStorage,
} from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { createSqliteStorage } from './storage-sqlite';

const text = { type: 'string', maxLength: 20 } as const;
const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: text,
    group: text,
    rank: { type: 'integer', minimum: 0, maximum: 9, multipleOf: 1 },
    note: text,
  },
  required: ['id', 'group', 'rank'],
  indexes: [['group', 'rank']],
});

function open(storage: RxStorage<unknown, unknown>, databaseName: string) {
  return storage.createStorageInstance({
    databaseName,
    collectionName: 'rows',
    schema,
    options: {},
    databaseInstanceToken: 'test',
    multiInstance: false,
    devMode: false,
  });
}
const openSqlite = (name: string) =>
  open(createSqliteStorage(sqlite.openDatabaseAsync as never), name);
const prepare = (query: object) => prepareQuery(schema, normalizeMangoQuery(schema, query));

function document(fields: object, height = 1) {
  return {
    group: 'a',
    rank: 0,
    _deleted: false,
    ...fields,
    _attachments: {},
    _meta: { lwt: now() },
    _rev: `${height}-test`,
  };
}

/** Picks from lists in an order that the seed decides. */
function picker(seed: number) {
  let state = seed;
  return <Item>(items: Item[]): Item => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length];
  };
}

const IDS = [
  '1',
  '01',
  '1.0',
  'a',
  'A',
  'å',
  "o'hara",
  'say "hi"',
  '%',
  'back\\slash',
  'null',
  '{}',
];
const GROUPS = ['a', 'b', 'ä', '7'];
const RANKS = [0, 1, 2, 5, 9];
const NOTES = [
  '',
  '🎣',
  'line\nbreak',
  '\u0000',
  '\ud83c',
  0.1 + 0.2,
  1e21,
  null,
  { deep: [1, '2'] },
];

test.each([1, 2, 3])(
  'random operations give what RxDB’s memory storage gives (seed %i)',
  async (seed) => {
    const pick = picker(seed);
    const [ours, theirs] = [
      await openSqlite(`random${seed}`),
      await open(getRxStorageMemory(), `random${seed}`),
    ];
    const events = [ours, theirs].map((instance) => {
      const seen: string[] = [];
      instance
        .changeStream()
        .subscribe((bulk) =>
          seen.push(...bulk.events.map((event) => `${event.operation} ${event.documentId}`)),
        );
      return seen;
    });
    const agree = async (operation: (instance: typeof ours) => Promise<unknown>) =>
      expect(await operation(ours)).toEqual(await operation(theirs));
    const byId = (a: { id: string }, b: { id: string }) => IDS.indexOf(a.id) - IDS.indexOf(b.id);

    for (let step = 0; step < 200; step += 1) {
      const ids = [...new Set([pick(IDS), pick(IDS), pick(IDS)])];
      const stored = await theirs.findDocumentsById(ids, true);
      const writes = ids.map((id) => {
        const current = stored.find((row) => row.id === id);
        const previous = pick([
          current,
          current,
          current,
          undefined,
          current && { ...current, _rev: '1-stale' },
        ]);
        const isRemoval = Boolean(previous) && !previous._deleted && pick([true, false, false]);
        const fields = {
          id,
          group: pick(GROUPS),
          rank: pick(RANKS),
          extra: pick(NOTES),
          _deleted: isRemoval,
        };
        return { previous, document: document(fields, step + 2) };
      });
      await agree(async (instance) => (await instance.bulkWrite(writes, 'test')).error);

      const [lookedUp, withDeleted] = [[...new Set([pick(IDS), pick(IDS)])], pick([true, false])];
      await agree(async (instance) =>
        (await instance.findDocumentsById(lookedUp, withDeleted)).sort(byId),
      );

      const comparison = pick(['$eq', '$ne', '$gt', '$gte', '$lt', '$lte']);
      const selector = {
        _deleted: false,
        ...pick([
          {},
          { group: pick(GROUPS) },
          { group: { [comparison]: pick(GROUPS) } },
          { group: { $in: ['a', '7'] } },
        ]),
        ...pick([
          {},
          {},
          { rank: { [comparison]: pick(RANKS) } },
          { id: pick(IDS) },
          { $or: [{ rank: 1 }, { id: 'a' }] },
        ]),
      };
      const query = prepare({
        selector,
        sort: [{ rank: pick(['asc', 'desc']) }],
        skip: pick([0, 0, 1]),
        limit: pick([undefined, 2]),
      });
      await agree((instance) => instance.query(query));
      await agree(async (instance) => (await instance.count(prepare({ selector }))).count);

      if (step % 20 === 0) await agree((instance) => instance.cleanup(0));
    }
    expect(events[0].length).toBeGreaterThan(200);
    expect(events[0]).toEqual(events[1]);
  },
);

test('of two writers that read the same revision, one gets a conflict', async () => {
  const instance = await openSqlite('race');
  const write = (rank: number) =>
    instance.bulkWrite([{ document: document({ id: 'a', rank }) }], 'test');
  const results = await Promise.all([write(1), write(2)]);
  expect(results.map(({ error }) => error.map(({ status }) => status))).toEqual([[], [409]]);
});

test('rows outlive their instance, but not its removal', async () => {
  const first = await openSqlite('reopened');
  await first.bulkWrite([{ document: document({ id: 'a' }) }], 'test');
  await first.close();
  const second = await openSqlite('reopened');
  expect(await second.findDocumentsById(['a'], false)).toHaveLength(1);
  await second.remove();
  expect(await (await openSqlite('reopened')).findDocumentsById(['a'], true)).toEqual([]);
});

test('look-ups by key and by index search, and never scan', async () => {
  const instance = await openSqlite('plans');
  const database = phone.databases.get('plans')!;
  const statements = jest.spyOn(database, 'prepare');
  async function planOf(lookUp: Promise<unknown>) {
    await lookUp;
    const [sql] = statements.mock.lastCall!;
    const steps = database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all();
    return steps.map(({ detail }) => String(detail)).find((step) => step.includes('rows-0'));
  }
  const query = (selector: object) =>
    instance.query(prepare({ selector: { ...selector, _deleted: false } }));

  expect(await planOf(instance.findDocumentsById(['a'], false))).toMatch(/^SEARCH .*\(id=\?\)/);
  expect(await planOf(query({ id: 'a' }))).toMatch(/^SEARCH .*\(id=\?\)/);
  expect(await planOf(query({ group: 'a', rank: { $gt: 3 } }))).toMatch(
    /^SEARCH .*\(<expr>=\? AND <expr>=\? AND <expr>>\?\)/,
  );
});
