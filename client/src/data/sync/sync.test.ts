import { syncAreaDetails, syncCatalogue, syncHeads } from '@fishing-permits/domain/api/sync';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  askServer,
  fakeApi,
  goOffline,
  goOnline,
  phone,
  server,
  signInAndSync,
  sync,
} from '@test/real-server';
import { useArea, useAreas, useArticles, useSpecies } from '../catalogue';
import { DataProvider } from '../data-provider';
import { areas, areaSummaries } from '../store/tables';
import { syncNow, useSyncStatus } from '../sync-status';

/** Enough for three pages of the catalogue. */
const MANY = 500;

let seller: Awaited<ReturnType<typeof server.createSeller>>;
beforeEach(async () => void (seller = await server.createSeller()));

const addLakes = (count: number) =>
  server.copyArea(
    seller.areaId,
    Array.from({ length: count }, (_, index) => `Sjö ${index}`),
  );
const namesIn = async (table: typeof areaSummaries) =>
  (await table.find()).map(({ value }) => value.name).sort();
const published = () => server.guest.api(syncCatalogue, { query: { since: 0 } });
const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

async function setPublished(name: string, isPublished: boolean) {
  await server.run`update areas set published = ${isPublished} where org_id = ${seller.orgId} and name = ${name}`;
  await server.publishSeller(seller.orgId);
}

/** Leaves out the slowest feed, in a test of many areas. */
function skipDetails() {
  fakeApi.on(syncAreaDetails, async () => ({
    ...(await published()),
    areas: [],
    counter: Number.MAX_SAFE_INTEGER,
    hasMore: false,
  }));
}

test('a fresh install fills its screens by itself, and syncs again when the network returns', async () => {
  await addLakes(250);
  skipDetails();
  const { result } = await renderHook(
    () => ({
      areas: useAreas(),
      species: useSpecies(),
      articles: useArticles(),
      status: useSyncStatus(),
    }),
    { wrapper: DataProvider },
  );
  const patiently = { timeout: 20_000 };
  await waitFor(() => expect(result.current.status.lastSyncedAt).not.toBeNull(), patiently);
  await waitFor(() => expect(result.current.areas).toHaveLength(251), patiently);
  const { species, articles } = await published();
  expect(Math.min(species.length, articles.length)).toBeGreaterThan(0);
  expect(result.current.species).toEqual(species.sort(byId));
  expect(result.current.articles).toEqual(articles.sort(byId));
  expect(result.current.status).toMatchObject({
    isOnline: true,
    isFirstSyncPending: false,
    mode: 'demo',
  });

  await act(() => phone.setNetwork(false));
  expect(result.current.status.isOnline).toBe(false);
  await addLakes(1);
  await act(() => phone.setNetwork(true));
  await waitFor(() => expect(result.current.areas).toHaveLength(252), patiently);
  expect(result.current.status.isOnline).toBe(true);
});

test('a sync with nothing new is one request, whose reply is under 1 KB', async () => {
  const inspector = await server.createAccount([seller]);
  await server.createLicense(seller, { userId: inspector.userId });
  await signInAndSync(inspector);
  let reply = '';
  fakeApi.on(syncHeads, async ({ address, request }) => {
    const response = await askServer(address, request);
    reply = await response.clone().text();
    return response;
  });
  fakeApi.requests = [];
  await sync();
  expect(fakeApi.requests).toEqual(['GET /api/sync']);
  expect(reply).toContain(seller.orgId);
  expect(reply.length).toBeLessThan(1000);
});

test('edits arrive, and a delisted area disappears until it is listed again', async () => {
  await addLakes(1);
  await sync();
  const { result } = await renderHook(useAreas);
  await waitFor(() => expect(result.current).toHaveLength(2));
  await server.run`update areas set name = 'Åsnen' where id = ${seller.areaId}`;
  await setPublished('Sjö 0', false);
  await sync();
  expect(await namesIn(areaSummaries)).toEqual(['Åsnen']);
  expect(await namesIn(areas)).toEqual(['Åsnen']);
  await waitFor(() => expect(result.current).toMatchObject([{ name: 'Åsnen' }]));
  await setPublished('Sjö 0', true);
  await sync();
  expect(await namesIn(areas)).toEqual(['Sjö 0', 'Åsnen']);
});

describe('a pull that is cut short', () => {
  const askedSince: number[] = [];
  let beforeReply: () => Promise<void>;

  beforeEach(async () => {
    await addLakes(MANY);
    skipDetails();
    askedSince.length = 0;
    fakeApi.on(syncCatalogue, async ({ query, address, request }) => {
      askedSince.push(query.since);
      await beforeReply();
      return askServer(address, request);
    });
  });

  test('by a full disk pulls that page again, and not those before it', async () => {
    beforeReply = async () => {
      if (askedSince.length !== 2) return;
      await waitFor(async () => expect(await namesIn(areaSummaries)).not.toEqual([]));
      phone.isDiskFull = true;
    };
    await sync();
    const { areas: firstPage, counter } = await published();
    expect(await namesIn(areaSummaries)).toEqual(firstPage.map(({ name }) => name).sort());

    phone.isDiskFull = false;
    beforeReply = async () => {};
    askedSince.length = 0;
    await sync();
    expect(askedSince).toEqual([counter, counter + 250]);
    expect(await namesIn(areaSummaries)).toHaveLength(MANY + 1);
  });

  test('by one failed write skips no page, though the next could be stored', async () => {
    const secondPage = Promise.withResolvers<void>();
    phone.beforeWrite = async (sql) => {
      if (!sql.includes('"catalogue-0"')) return;
      phone.beforeWrite = undefined;
      await secondPage.promise;
      throw new Error('disk I/O error');
    };
    beforeReply = async () => {
      if (askedSince.length === 3) secondPage.resolve();
    };
    await sync();
    await sync();
    expect(await namesIn(areaSummaries)).toHaveLength(MANY + 1);
  });

  test('by the network keeps the pages that arrived', async () => {
    beforeReply = async () => void (fakeApi.network = 'down');
    await sync();
    const { result } = await renderHook(useSyncStatus);
    expect(result.current.error).toBeInstanceOf(Unreachable);
    beforeReply = async () => {};
    await goOnline();
    expect(askedSince.filter((since) => since === 0)).toHaveLength(1);
    expect(await namesIn(areaSummaries)).toHaveLength(MANY + 1);
  });
});

test('slow area details hold up no other sync', async () => {
  const details = Promise.withResolvers<void>();
  fakeApi.on(syncAreaDetails, async ({ address, request }) => {
    await details.promise;
    return askServer(address, request);
  });
  await syncNow();
  await addLakes(1);
  await syncNow();
  expect(await namesIn(areaSummaries)).toHaveLength(2);
  details.resolve();
});

test('a restored server’s catalogue replaces the old one, though its counters are lower', async () => {
  await addLakes(45);
  await sync();
  await server.unpublishAll();
  await server.beginEpoch();
  await server.run`delete from areas where org_id = ${seller.orgId} and name not in ('Testsjön', 'Sjö 0')`;
  await server.run`update areas set name = 'Gamla ' || name where org_id = ${seller.orgId}`;
  await server.publishSeller(seller.orgId);
  await sync();
  const restored = ['Gamla Sjö 0', 'Gamla Testsjön'];
  expect(await namesIn(areaSummaries)).toEqual(restored);
  expect(await namesIn(areas)).toEqual(restored);
});

test('a page from another epoch is not stored', async () => {
  fakeApi.on(syncCatalogue, async ({ address, request }) => {
    await server.beginEpoch();
    return askServer(address, request);
  });
  await sync();
  expect(await namesIn(areaSummaries)).toEqual([]);
});

test('the status keeps the server’s keys offline', async () => {
  await sync();
  await goOffline();
  const { result } = await renderHook(useSyncStatus);
  expect(result.current).toMatchObject({
    isOnline: false,
    publicKeys: [...server.context.keys.publicKeys],
    error: expect.any(Unreachable),
  });
});

test('an area that is not cached is fetched when the connection returns, and kept', async () => {
  await setPublished('Testsjön', false);
  await goOffline();
  const { result } = await renderHook(() => useArea(seller.areaId));
  await waitFor(() => expect(result.current.error).toBeInstanceOf(Unreachable));

  await goOnline();
  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'not_found' }));

  await setPublished('Testsjön', true);
  await act(() => result.current.retry());
  await waitFor(() =>
    expect(result.current).toMatchObject({ area: { id: seller.areaId }, error: undefined }),
  );
  expect(await namesIn(areas)).toEqual(['Testsjön']);
});
