import { randomToken, type WithDeleted } from 'rxdb';
import { replicateRxCollection } from 'rxdb/plugins/replication';
import { firstValueFrom } from 'rxjs';
import type { Checkpoint } from '../store/collections';
import type { OpenCollection } from '../store/database';

interface Page<Row> {
  epoch: string;
  counter: number;
  hasMore: boolean;
  rows: (Row & { _deleted?: boolean })[];
}

export interface Feed<Row> {
  name: string;
  collection: OpenCollection<Row>;
  /** Where `GET /sync` says that the feed ends. */
  head: { epoch: string; version: number; counter: number };
  /** Where the latest finished pull ended. RxDB keeps the place within an unfinished one. */
  checkpoint: { read: () => Promise<Checkpoint>; set: (next: Checkpoint) => Promise<void> };
  fetchPage: (query: { since: number; epoch: string }) => Promise<Page<Row>>;
  afterFirstPass?: () => Promise<void>;
}

/** Pulls a feed whose head has moved, and from its start in a new epoch or version. */
export async function pullFeed<Row>(feed: Feed<Row>): Promise<void> {
  const { epoch, version } = feed.head;
  let checkpoint = await feed.checkpoint.read();
  if (checkpoint.epoch !== epoch || (checkpoint.version ?? 0) !== version) {
    checkpoint = { epoch, version, pass: randomToken(), counter: 0, isWhole: false };
    await feed.checkpoint.set(checkpoint);
  }
  if (checkpoint.isWhole && checkpoint.counter >= feed.head.counter) return;

  const counter = await replicate(feed, checkpoint);
  if (!checkpoint.isWhole) await feed.afterFirstPass?.();
  await feed.checkpoint.set({ ...checkpoint, counter, isWhole: true });
}

/** Runs RxDB's replication to the feed's end and gives the counter there. The next sync is the retry. */
async function replicate<Row>(feed: Feed<Row>, start: Checkpoint): Promise<number> {
  const { epoch, pass } = start;
  let latest: Promise<Page<Row>> | undefined;

  async function fetchPage(since: number): Promise<Page<Row>> {
    const page = await feed.fetchPage({ since: Math.max(since, start.counter), epoch });
    if (page.epoch !== epoch) throw new Error('The server was restored during the sync');
    return page;
  }

  const replication = replicateRxCollection<Row, Pick<Checkpoint, 'pass' | 'counter'>>({
    collection: await feed.collection(),
    replicationIdentifier: feed.name,
    // Tabs take turns to sync, so whichever is in view pulls.
    waitForLeadership: false,
    toggleOnDocumentVisible: false,
    pull: {
      // The server decides a page's size. With this RxDB asks until it is given no rows.
      batchSize: 1,
      async handler(place) {
        const end = { documents: [], checkpoint: place };
        if (latest && !(await latest).hasMore) return end;
        latest = fetchPage(place && place.pass === pass ? place.counter : 0);
        // RxDB would retry for ever. It stores the pages that it has, and the failure is thrown below.
        const page = await latest.catch(() => null);
        if (!page) return end;
        const documents = page.rows.map((row): WithDeleted<Row> => ({ _deleted: false, ...row }));
        return { documents, checkpoint: { pass, counter: page.counter } };
      },
    },
  });
  try {
    // After a failed write RxDB would go on to the next page, and so skip one.
    const failure = await Promise.race([
      firstValueFrom(replication.error$, { defaultValue: null }),
      replication.awaitInSync().then(() => null),
    ]);
    if (failure) throw failure;
    return (await latest)?.counter ?? start.counter;
  } finally {
    await replication.cancel();
  }
}
