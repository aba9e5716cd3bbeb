import { getMe, signOut as signOutEndpoint } from '@fishing-permits/domain/api/session';
import { syncOrg } from '@fishing-permits/domain/api/sync';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { fakeApi, goOffline, goOnline, ownRecords, seedDevice, server } from '@test/device';
import { IDS, sampleId, sampleMember, sampleRecord } from '@test/samples';
import { useApiMutation, useApiPages, useApiQuery } from './api-query';
import { signOut } from './session';

beforeEach(async () => {
  await seedDevice({ signedInAs: sampleMember('admin') });
  fakeApi.on(getMe, ({ token }) => ownRecords(token).profile);
});

test('a query fails at once offline, recovers by itself, follows a change and ends with the session', async () => {
  fakeApi.on(signOutEndpoint, () => {
    server.profiles = [sampleMember('admin', { displayName: 'Changed' })];
    return {};
  });
  await goOffline();
  const { result } = await renderHook(() => {
    const { data, error } = useApiQuery(getMe, {});
    return { name: data?.displayName, error, change: useApiMutation(signOutEndpoint).mutateAsync };
  });
  await waitFor(() => expect(result.current.error).toBeInstanceOf(Unreachable));
  await goOnline();
  await waitFor(() => expect(result.current.name).toBe('Åsa Öberg'));

  await act(() => result.current.change({}));
  await waitFor(() => expect(result.current.name).toBe('Changed'));

  await act(signOut);
  await waitFor(() =>
    expect(result.current).toMatchObject({ name: undefined, error: { code: 'unauthenticated' } }),
  );
});

test('pages follow each other to the end', async () => {
  const records = [70, 71, 72].map((number) => sampleRecord({ id: sampleId(number) }));
  fakeApi.on(syncOrg, ({ query: { since } }) => {
    const licenses = records.slice(since, since + 2);
    return { epoch: server.epoch, version: 0, licenses, counter: since + 2, hasMore: since === 0 };
  });
  const from = (since: number) => ({ params: { orgId: IDS.org }, query: { since } });
  const { result } = await renderHook(() => ({
    ...useApiPages(syncOrg, from(0), (page) => (page.hasMore ? from(page.counter) : null)),
  }));
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));
  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.hasNextPage).toBe(false));
  expect(result.current.data?.pages.map(({ licenses }) => licenses.length)).toEqual([2, 1]);
});
