import {
  batchArray,
  deepEqual,
  type MangoQuerySelector,
  type RxCollection,
  type RxDocument,
} from 'rxdb';
import { catchError, defer, map, type Observable, startWith, switchAll } from 'rxjs';
import { exclusively } from '@/platform/storage';
import { checkWritten } from './check-written';
import type { OpenCollection } from './database';

/** Few enough rows that a slow phone can draw between two batches. */
const BATCH_SIZE = 50;
const CONFLICT = 409;

/** An RxDB collection, or a part of one, as plain rows. A write that fails rejects. */
export interface Table<Row> {
  get(id: string): Promise<Row | undefined>;
  find(selector?: MangoQuerySelector<Row>): Promise<Row[]>;
  watch(selector?: MangoQuerySelector<Row>): Observable<Row[]>;
  watchOne(id: string): Observable<Row | null>;
  /** Stores the rows. Where one is there already, `merge` decides what to keep. */
  put(rows: Row[], merge?: (incoming: Row, stored: Row) => Row): Promise<void>;
  remove(ids: string[]): Promise<void>;
  removeWhere(selector: MangoQuerySelector<Row>): Promise<void>;
}

interface TableOptions<Row, Stored> {
  /** Tells the table's rows from others in the same collection. */
  part?: Partial<Stored> & MangoQuerySelector<Stored>;
  /** Lets a row by its id be a moment behind another tab, which saves the collection an index on ids. */
  mayLag?: boolean;
  /** Brings a stored row up to date. */
  read: (stored: Stored) => Row;
}

let readCount = 0;

export function tableOf<Stored extends { id: string }, Row extends Stored = Stored>(
  open: OpenCollection<Stored>,
  { part, mayLag, read }: TableOptions<Row, Stored>,
): Table<Row> {
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- RxDB's type only adds `readonly`
  const rowOf = (document: RxDocument<Stored>): Row => read(document.toJSON() as Stored);
  const within = (selector: object = {}): MangoQuerySelector<Stored> =>
    Object.assign({}, selector, part);

  /**
   * RxDB answers a repeated query from memory, which can be a moment behind another tab. A limit
   * that is never reached and never repeated makes each query a new one.
   */
  async function findAnew(selector?: object): Promise<RxDocument<Stored>[]> {
    const limit = Number.MAX_SAFE_INTEGER - ++readCount;
    return (await open()).find({ selector: within(selector), limit }).exec();
  }

  // As a range, since RxDB would answer a plain id from memory even in a new query.
  const withId = (id: string): object => ({ id: mayLag ? id : { $gte: id, $lte: id } });

  const findUnopened = async (selector?: object): Promise<Row[]> =>
    (await open.findUnopened(within(selector))).map(read);

  const find = (selector?: object): Promise<Row[]> =>
    open().then(
      async () => (await findAnew(selector)).map(rowOf),
      () => findUnopened(selector),
    );

  function watch(selector?: object): Observable<Row[]> {
    const follow = map((collection: RxCollection<Stored>) =>
      collection.find({ selector: within(selector) }).$.pipe(map((found) => found.map(rowOf))),
    );
    return defer(open).pipe(
      follow,
      catchError(() => open.opened$.pipe(follow, startWith(defer(() => findUnopened(selector))))),
      switchAll(),
    );
  }

  async function write(task: (collection: RxCollection<Stored>) => Promise<void>): Promise<void> {
    const collection = await open();
    await exclusively(`write ${collection.name}`, () => task(collection));
  }

  const put: Table<Row>['put'] = (rows, merge = (incoming) => incoming) =>
    write(async (collection) => {
      const latest = new Map(rows.map((row) => [row.id, row]));
      const toStored = (row: Row): Stored => ({ ...row, ...part });
      for (const batch of batchArray([...latest.values()], BATCH_SIZE)) {
        // A row that is there already comes back as a conflict, with what is stored.
        const { error } = await collection.bulkInsert(batch.map(toStored));
        checkWritten({ error: error.filter(({ status }) => status !== CONFLICT) });
        const changed = error.flatMap((conflict) => {
          const incoming = latest.get(conflict.documentId);
          if (!incoming || conflict.status !== CONFLICT) return [];
          const stored = conflict.documentInDb;
          const merged = toStored(merge(incoming, read(stored)));
          return deepEqual({ ...stored, ...merged }, stored) ? [] : [merged];
        });
        checkWritten(await collection.bulkUpsert(changed));
      }
    });

  const removeWhere = (selector: object): Promise<void> =>
    write(async (collection) => {
      const documents = await findAnew(selector);
      for (const batch of batchArray(documents, BATCH_SIZE)) {
        checkWritten(await collection.bulkRemove(batch));
      }
      // RxDB only marks a removed row, and most rows are personal.
      if (documents.length > 0) await collection.cleanup();
    });

  return {
    get: async (id) => (await find(withId(id)))[0],
    find,
    watch,
    watchOne: (id) => watch({ id }).pipe(map(([row]) => row ?? null)),
    put,
    async remove(ids) {
      for (const id of ids) await removeWhere(withId(id));
    },
    removeWhere,
  };
}
