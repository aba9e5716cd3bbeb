import { type Checkpoint, UNREAD } from '../store/tables';

interface Page {
  epoch: string;
  counter: number;
  hasMore: boolean;
}

export interface Feed<FeedPage extends Page> {
  /** Where the server says that the feed ends. */
  head: { epoch: string; counter: number };
  checkpoint: Checkpoint;
  fetchPage: (query: { since: number; epoch: string }) => Promise<FeedPage>;
  /** Stores the page and then the checkpoint, so that a crash repeats a page but never skips one. */
  storePage: (page: FeedPage, checkpoint: Checkpoint, endsFirstPass: boolean) => Promise<void>;
}

/** Pulls pages from the checkpoint to the feed's end, and from its start in a new epoch. */
export async function followFeed<FeedPage extends Page>(feed: Feed<FeedPage>): Promise<void> {
  const { epoch, counter: headCounter } = feed.head;
  let { counter, isWhole } = feed.checkpoint.epoch === epoch ? feed.checkpoint : UNREAD;
  let hasMore = !isWhole || counter < headCounter;

  while (hasMore) {
    const page = await feed.fetchPage({ since: counter, epoch });
    if (page.epoch !== epoch) throw new Error('The server was restored during the sync');
    ({ counter, hasMore } = page);
    const endsFirstPass = !isWhole && !hasMore;
    isWhole ||= endsFirstPass;
    await feed.storePage(page, { epoch, counter, isWhole }, endsFirstPass);
  }
}
