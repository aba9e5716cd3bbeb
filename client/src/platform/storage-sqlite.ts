/** RxDB's own SQLite storage is a trial that stops at 500 documents, so phones use this one. */
import {
  categorizeBulkWriteRows,
  type EventBulk,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type PreparedQuery,
  RXDB_VERSION,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb';
import { Subject } from 'rxjs';
import { inTurn } from './storage-queue';
import {
  createTableSql,
  purgeDeleted,
  replaceAll,
  selectByIds,
  selectCandidates,
  type Statement,
} from './storage-sqlite-sql';

/** What this needs of expo-sqlite's database. */
interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: Statement['params']): Promise<unknown>;
  getAllAsync(sql: string, params: Statement['params']): Promise<Record<string, unknown>[]>;
}

export function createSqliteStorage(
  connect: (databaseName: string) => Promise<Connection>,
): RxStorage<unknown, unknown> {
  return {
    name: 'expo-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: async (params) => openTable(await connect(params.databaseName), params),
  };
}

async function openTable<Doc>(
  connection: Connection,
  { databaseName, collectionName, schema, options }: RxStorageInstanceCreationParams<Doc, unknown>,
): Promise<RxStorageInstance<Doc, unknown, unknown>> {
  const primaryPath = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  const layout = {
    table: `${collectionName}-${schema.version}`,
    primaryPath,
    indexes: (schema.indexes ?? []).map((index) => [index].flat()),
  };
  const changes$ = new Subject<EventBulk<RxStorageChangeEvent<Doc>, unknown>>();

  // secure_delete overwrites what is removed, such as holders' names after a sign-out.
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON; ${createTableSql(layout)}`,
  );

  const run = ({ sql, params }: Statement): Promise<unknown> => connection.runAsync(sql, params);

  async function read({ sql, params }: Statement): Promise<RxDocumentData<Doc>[]> {
    const rows = await connection.getAllAsync(sql, params);
    return rows.map(({ data }) => JSON.parse(String(data)));
  }

  async function find({ query }: PreparedQuery<Doc>): Promise<RxDocumentData<Doc>[]> {
    const candidates = await read(selectCandidates(layout, query.selector));
    return candidates
      .filter(getQueryMatcher(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
  }

  const idOf = (document: RxDocumentData<Doc>): string => String(document[primaryPath]);

  const instance: RxStorageInstance<Doc, unknown, unknown> = {
    databaseName,
    collectionName,
    schema,
    options: options ?? {},
    internals: {},

    // In turn, so that nothing is written between the check for conflicts and the write.
    bulkWrite: (writes, context) =>
      inTurn(`sqlite ${databaseName} ${layout.table}`, async () => {
        const ids = writes.map(({ document }) => idOf(document));
        const stored = await read(selectByIds(layout, ids));
        const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
          categorizeBulkWriteRows<Doc>(
            instance,
            // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- a primary key is never one of RxDB's own fields
            primaryPath as StringKeys<Doc>,
            new Map(stored.map((document) => [idOf(document), document])),
            writes,
            context,
          );
        if (newestRow) {
          const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document);
          await run(replaceAll(layout, documents));
          const checkpoint = { id: idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
          if (eventBulk.events.length > 0) changes$.next({ ...eventBulk, checkpoint });
        }
        return { error: errors };
      }),

    async findDocumentsById(ids, withDeleted) {
      const documents = await read(selectByIds(layout, ids));
      return documents.filter((document) => withDeleted || !document._deleted);
    },
    query: async (query) => ({ documents: await find(query) }),
    count: async (query) => ({ count: (await find(query)).length, mode: 'fast' }),
    changeStream: () => changes$.asObservable(),
    getAttachmentData: () => Promise.reject(new Error('This storage holds no attachments')),

    async cleanup(minimumDeletedTime) {
      // This fails on a full disk, and the next cleanup makes up for it. It must not reject, or
      // RxDB would never clean up again.
      await run(purgeDeleted(layout, now() - minimumDeletedTime)).catch(() => undefined);
      return true;
    },
    // The connection is shared by the database's collections and lasts as long as the app.
    close: async () => changes$.complete(),
    async remove() {
      await connection.execAsync(`DROP TABLE "${layout.table}"`);
      await instance.close();
    },
  };
  return instance;
}
