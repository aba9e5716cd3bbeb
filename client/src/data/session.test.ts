import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { getMe } from '@fishing-permits/domain/api/session';
import { syncOrg, syncOwn } from '@fishing-permits/domain/api/sync';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { renderHook, waitFor } from '@testing-library/react-native';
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
import { PASSWORD, reportOn, sampleLicense } from '@test/samples';
import { profile, readToken } from './account/session-state';
import { api } from './api';
import { DataProvider } from './data-provider';
import { storeLicense, useLicenses } from './licenses';
import { queueWrite } from './outbox';
import { forgetAccount, signIn, signOut, useProfile } from './session';
import { catchReports, licenses, orgLicenses, outbox, valuesOf } from './store/tables';
import { syncNow } from './sync-status';
import { unfinishedPayment } from './unfinished-payment';

let seller: Awaited<ReturnType<typeof server.createSeller>>;
let inspector: { userId: string; email: string };
let stranger: typeof inspector;
let permit: Awaited<ReturnType<typeof server.createLicense>>;

const buyPermit = async () =>
  server.createLicense(await server.createSeller(), { userId: inspector.userId });
const sessions = () => server.run`select id from sessions where user_id = ${inspector.userId}`;
const endSessions = () => server.run`delete from sessions where user_id = ${inspector.userId}`;

beforeEach(async () => {
  seller = await server.createSeller();
  [inspector, stranger] = [await server.createAccount([seller]), await server.createAccount()];
  permit = await buyPermit();
});

/** An inspector who also fishes, with one of everything on the device and a write unsent. */
async function seedEverything() {
  await server.createLicense(seller, { holderName: 'Nils Annan' });
  await signIn(inspector.email, PASSWORD);
  await api(putCatchReport, reportOn(permit));
  await sync();
  await queueWrite(putCatchReport, reportOn(permit));
}

async function onDevice() {
  return {
    user: profile.current()?.email,
    permits: (await licenses.find()).length,
    reports: (await catchReports.find()).length,
    cached: (await orgLicenses.find()).length,
    writes: (await outbox.find()).length,
  };
}

/** Every row of every table, RxDB's removed ones too. */
function rawContents() {
  const rows = [...phone.databases.values()].flatMap((database) =>
    database
      .prepare(`SELECT name FROM sqlite_master WHERE type = 'table'`)
      .all()
      .flatMap(({ name }) => database.prepare(`SELECT data FROM "${String(name)}"`).all()),
  );
  return JSON.stringify(rows);
}

test('signing in stores the profile and permits before it resolves, and a failure stores nothing', async () => {
  await expect(signIn(inspector.email, 'wrong')).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
  fakeApi.network = 'losing_replies';
  await expect(signIn(inspector.email, PASSWORD)).rejects.toBeInstanceOf(Unreachable);
  expect(await readToken()).toBeNull();

  fakeApi.network = 'up';
  await signIn(inspector.email, PASSWORD);
  expect(await onDevice()).toMatchObject({ user: inspector.email, permits: 1 });
  expect(rawContents()).not.toContain(await readToken());
});

test('offline with a full disk, the first render knows the user and the permits follow', async () => {
  await seedEverything();
  fakeApi.network = 'down';
  phone.isDiskFull = true;
  const seen: unknown[] = [];
  const { result } = await renderHook(
    () => {
      seen.push(useProfile());
      return useLicenses();
    },
    { wrapper: DataProvider },
  );
  await waitFor(() => expect(result.current).toHaveLength(1));
  expect(seen[0]).toMatchObject({ ...inspector, memberships: [{ orgId: seller.orgId }] });
});

test('a 401 clears the inspector’s cache, leaves permits readable, and writes wait for that user', async () => {
  await seedEverything();
  await endSessions();
  await sync();
  expect(await onDevice()).toEqual({
    user: undefined,
    permits: 1,
    reports: 1,
    cached: 0,
    writes: 1,
  });
  expect(rawContents()).not.toContain('Nils Annan');

  await signIn(inspector.email, PASSWORD);
  await sync();
  expect(await onDevice()).toEqual({
    user: inspector.email,
    permits: 1,
    reports: 2,
    cached: 1,
    writes: 0,
  });
});

test('a database restored to a phone without its token is treated as after a 401', async () => {
  await seedEverything();
  phone.secrets.clear();
  const { result } = await renderHook(() => ({ profile: useProfile() }), { wrapper: DataProvider });
  await waitFor(() => expect(result.current).toEqual({ profile: null }));
  expect(await onDevice()).toMatchObject({ permits: 1, cached: 0 });
});

test.each(['wrong_credentials', 'not_an_admin', 'rate_limited', 'internal'] as const)(
  'the refusal %s changes nothing on the device',
  async (code) => {
    await seedEverything();
    const before = await onDevice();
    fakeApi.on(getMe, () => Promise.reject(new Refusal(code)));
    await expect(api(getMe)).rejects.toMatchObject({ code });
    expect(await onDevice()).toEqual(before);
  },
);

test('signing out works offline, and the token is revoked later', async () => {
  await seedEverything();
  const token = await readToken();
  await goOffline();
  await signOut();
  expect(await onDevice()).toEqual({
    user: undefined,
    permits: 0,
    reports: 0,
    cached: 0,
    writes: 1,
  });
  expect(rawContents()).not.toMatch(/Åsa|Nils|example\.com/);
  expect(await sessions()).toHaveLength(1);

  await goOnline();
  expect(await sessions()).toHaveLength(0);
  expect(JSON.stringify([...phone.secrets.values()])).not.toContain(token);
});

test('a cache that an interrupted sign-out left behind goes at the next sync', async () => {
  await seedEverything();
  phone.secrets.clear();
  await sync();
  expect(await onDevice()).toMatchObject({ cached: 0 });
});

test('someone else’s sign-in removes the permits, and never sends the first user’s writes', async () => {
  await seedEverything();
  fakeApi.requests = [];
  await endSessions();
  await sync();
  await signIn(stranger.email, PASSWORD);
  await sync();
  expect(await onDevice()).toEqual({
    user: stranger.email,
    permits: 0,
    reports: 0,
    cached: 0,
    writes: 1,
  });
  expect(fakeApi.requests.join()).not.toContain('PUT');
});

test.each([
  ['here', forgetAccount],
  [
    'on another device',
    async () => {
      await server.as((await readToken())!).api(deleteAccount);
      await syncNow();
    },
  ],
])('an account that is deleted %s leaves nothing', async (_, deleteIt) => {
  await seedEverything();
  await unfinishedPayment.set({ userId: inspector.userId });
  await deleteIt();
  expect(rawContents()).not.toContain(inspector.userId);
  expect(rawContents()).not.toContain(permit.id);
  expect(phone.secrets.size).toBe(0);
});

describe('a reply that arrives after a change of user', () => {
  async function switchUser() {
    await signOut();
    await signIn(stranger.email, PASSWORD);
  }
  const strangersDevice = () => ({ user: stranger.email, permits: 0, cached: 0 });

  test('brings none of the first user’s own records', async () => {
    await seedEverything();
    await buyPermit();
    fakeApi.on(syncOwn, async ({ address, request }) => {
      const reply = await askServer(address, request);
      if ((await reply.clone().json()).profile.userId === inspector.userId) await switchUser();
      return reply;
    });
    await sync();
    await storeLicense(sampleLicense({ userId: inspector.userId }));
    expect(await onDevice()).toMatchObject(strangersDevice());
  });

  test('fills no inspector’s cache', async () => {
    await seedEverything();
    await server.createLicense(seller);
    fakeApi.on(syncOrg, async ({ address, request }) => {
      const reply = await askServer(address, request);
      await switchUser();
      return reply;
    });
    await sync();
    expect(await onDevice()).toMatchObject(strangersDevice());
  });

  test('does not sign the second user out', async () => {
    await seedEverything();
    fakeApi.on(getMe, async () => {
      await switchUser();
      throw new Refusal('unauthenticated');
    });
    await expect(api(getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await onDevice()).toMatchObject(strangersDevice());
  });
});

test('a permit just bought outlives an older list, but one that the server takes back leaves', async () => {
  await signInAndSync(inspector);
  const bought = sampleLicense({ userId: inspector.userId });
  await storeLicense(bought);
  await server.run`update licenses set user_id = null where id = ${permit.id}`;
  await sync();
  expect(valuesOf(await licenses.find())).toEqual([bought]);
});

test('a restored server takes no permit from its holder, and undoes no refund', async () => {
  const soldAfterBackup = await buyPermit();
  await server.revokeLicense(permit.id);
  await signInAndSync(inspector);
  const before = valuesOf(await licenses.find());
  expect(before.map(({ status }) => status).sort()).toEqual(['paid', 'revoked']);

  await server.run`update licenses set status = 'paid', revision = 0 where id = ${permit.id}`;
  await server.loseLicense(soldAfterBackup.id);
  await server.beginEpoch();
  await sync();
  await server.run`update users set display_name = 'Åsa' where id = ${inspector.userId}`;
  await sync();
  expect(profile.current()?.displayName).toBe('Åsa');
  expect(valuesOf(await licenses.find())).toEqual(before);
});
