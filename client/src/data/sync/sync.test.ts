import { syncAreaDetails, syncCatalogue, syncHeads } from '@fishing-permits/domain/api/sync';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { fakeApi, goOffline, goOnline, phone, seedDevice, server, syncDevice } from '@test/device';
import {
  IDS,
  sampleArea,
  sampleArticle,
  sampleId,
  sampleLicense,
  sampleMember,
  sampleRecord,
  sampleSpecies,
} from '@test/samples';
import { useArea, useAreas, useArticles, useSpecies } from '../catalogue';
import { DataProvider } from '../data-provider';
import { areas, areaSummaries } from '../store/tables';
import { syncNow, useSyncStatus } from '../sync-status';

const lakes = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    sampleArea({ id: sampleId(100 + index), name: `Sjö ${index}` }),
  );
const namesIn = async (table: typeof areaSummaries) =>
  (await table.find()).map(({ value }) => value.name).sort();

test('a fresh install fills its screens by itself, and syncs again when the network returns', async () => {
  Object.assign(server, {
    areas: lakes(3),
    species: [sampleSpecies()],
    articles: [sampleArticle()],
    pageSize: 2,
  });
  const { result } = await renderHook(
    () => ({
      areas: useAreas(),
      species: useSpecies(),
      articles: useArticles(),
      status: useSyncStatus(),
    }),
    { wrapper: DataProvider },
  );
  await waitFor(() => expect(result.current?.status.lastSyncedAt).toEqual(expect.any(String)));
  expect(result.current.areas).toHaveLength(3);
  expect(result.current.species).toEqual([sampleSpecies()]);
  expect(result.current.articles).toEqual([sampleArticle()]);
  expect(result.current.status).toMatchObject({
    isOnline: true,
    isFirstSyncPending: false,
    mode: 'demo',
  });

  await act(() => phone.setNetwork(false));
  expect(result.current.status.isOnline).toBe(false);
  server.areas = lakes(4);
  await act(() => phone.setNetwork(true));
  await waitFor(() => expect(result.current.areas).toHaveLength(4));
  expect(result.current.status.isOnline).toBe(true);
});

test('a sync with nothing new is one request', async () => {
  await seedDevice({
    areas: lakes(2),
    licenses: [sampleLicense()],
    records: [sampleRecord()],
    signedInAs: sampleMember('inspector'),
  });
  fakeApi.requests = [];
  await syncDevice();
  expect(fakeApi.requests).toEqual(['GET /api/sync']);
});

test('edits arrive, and a delisted area disappears until it is listed again', async () => {
  const [first, second] = lakes(2);
  await seedDevice({ areas: [first, second] });
  await seedDevice({ areas: [{ ...first, name: 'Åsnen' }] });
  expect(await namesIn(areaSummaries)).toEqual(['Åsnen']);
  expect(await namesIn(areas)).toEqual(['Åsnen']);
  await seedDevice({ areas: [first, second] });
  expect(await namesIn(areas)).toEqual(['Sjö 0', 'Sjö 1']);
});

test('a page that could not be stored is pulled again, and those before it are not', async () => {
  const askedSince: number[] = [];
  let failsAt: number | null = 1;
  server.areas = lakes(3);
  fakeApi.on(syncCatalogue, ({ query: { since } }) => {
    askedSince.push(since);
    phone.isDiskFull = since === failsAt;
    const page = { epoch: server.epoch, counter: since + 1, hasMore: since < 2 };
    return { ...page, areas: [server.areas[since]], species: [], articles: [], removedIds: [] };
  });
  await syncDevice();
  expect(await namesIn(areaSummaries)).toEqual(['Sjö 0']);

  failsAt = null;
  phone.isDiskFull = false;
  await syncDevice();
  expect(askedSince).toEqual([0, 1, 1, 2]);
  expect(await namesIn(areaSummaries)).toHaveLength(3);
});

test('slow area details hold up no other sync', async () => {
  const details = Promise.withResolvers<void>();
  fakeApi.on(syncAreaDetails, async () => {
    await details.promise;
    return { epoch: server.epoch, counter: 9, hasMore: false, areas: [], removedIds: [] };
  });
  server.areas = lakes(1);
  await syncNow();
  server.areas = lakes(2);
  await syncNow();
  expect(await namesIn(areaSummaries)).toHaveLength(2);
  details.resolve();
});

test('a restored server’s catalogue replaces the old one, though its counters are lower', async () => {
  await seedDevice({ areas: lakes(5), pageSize: 2 });
  await seedDevice({
    epoch: sampleId(901),
    areas: lakes(3).map((lake) => ({ ...lake, name: `Gamla ${lake.name}` })),
  });
  const restored = ['Gamla Sjö 0', 'Gamla Sjö 1', 'Gamla Sjö 2'];
  expect(await namesIn(areaSummaries)).toEqual(restored);
  expect(await namesIn(areas)).toEqual(restored);
});

test('a page from another epoch is not stored', async () => {
  fakeApi.on(syncCatalogue, () => ({
    epoch: sampleId(901),
    counter: 1,
    hasMore: false,
    areas: lakes(1),
    species: [],
    articles: [],
    removedIds: [],
  }));
  await syncDevice();
  expect(await namesIn(areaSummaries)).toEqual([]);
});

test('the status keeps the server’s keys offline', async () => {
  fakeApi.on(syncHeads, () => ({
    epoch: server.epoch,
    serverTime: new Date().toISOString(),
    mode: 'serve' as const,
    mapStyleUrl: '',
    publicKeys: ['key'],
    catalogue: 0,
    areaDetails: 0,
    own: null,
    orgs: [],
  }));
  await seedDevice();
  await goOffline();
  const { result } = await renderHook(useSyncStatus);
  expect(result.current).toMatchObject({
    isOnline: false,
    publicKeys: ['key'],
    error: expect.any(Unreachable),
  });
});

test('an area that is not cached is fetched when the connection returns, and kept', async () => {
  await goOffline();
  const { result } = await renderHook(() => useArea(IDS.area));
  await waitFor(() => expect(result.current.error).toBeInstanceOf(Unreachable));

  await goOnline();
  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'not_found' }));

  server.areas = [sampleArea()];
  await act(() => result.current.retry());
  await waitFor(() =>
    expect(result.current).toMatchObject({ area: sampleArea(), error: undefined }),
  );
  expect(await namesIn(areas)).toEqual(['Vänern']);
});
