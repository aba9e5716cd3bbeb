import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { getMe } from '@fishing-permits/domain/api/session';
import { syncHeads, syncOrg, syncOwn } from '@fishing-permits/domain/api/sync';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { renderHook, waitFor } from '@testing-library/react-native';
import {
  fakeApi,
  goOffline,
  goOnline,
  PASSWORD,
  phone,
  seedDevice,
  server,
  syncDevice,
} from '@test/device';
import { ownRecords } from '@test/fake-server';
import {
  IDS,
  sampleId,
  sampleLicense,
  sampleMember,
  sampleProfile,
  sampleRecord,
  sampleReport,
} from '@test/samples';
import { profile, readToken } from './account/session-state';
import { api } from './api';
import { DataProvider } from './data-provider';
import { storeLicense, useLicenses } from './licenses';
import { queueWrite } from './outbox';
import { forgetAccount, signIn, signOut, useProfile } from './session';
import { catchReports, licenses, orgLicenses, outbox, valuesOf } from './store/tables';
import { syncNow } from './sync-status';
import { unfinishedPayment } from './unfinished-payment';

const inspector = sampleMember('inspector');
const stranger = sampleProfile({ userId: sampleId(60), email: 'other@example.com' });

/** An inspector who also fishes, with one of everything on the device and a write unsent. */
async function seedEverything() {
  await seedDevice({
    signedInAs: inspector,
    profiles: [stranger],
    licenses: [sampleLicense()],
    catchReports: [sampleReport()],
    records: [sampleRecord({ holderName: 'Nils Annan' })],
  });
  await queueWrite(putCatchReport, { params: { id: sampleId(80) }, body: sampleReport() });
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
  Object.assign(server, { profiles: [inspector], licenses: [sampleLicense()] });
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
  expect(seen[0]).toEqual(inspector);
});

test('a 401 clears the inspector’s cache, leaves permits readable, and writes wait for that user', async () => {
  await seedEverything();
  server.sessions.clear();
  await syncDevice();
  expect(await onDevice()).toEqual({
    user: undefined,
    permits: 1,
    reports: 1,
    cached: 0,
    writes: 1,
  });
  expect(rawContents()).not.toContain('Nils Annan');

  await signIn(inspector.email, PASSWORD);
  await syncDevice();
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
  expect(server.sessions.size).toBe(1);

  await goOnline();
  expect(server.sessions.size).toBe(0);
  expect(JSON.stringify([...phone.secrets.values()])).not.toContain('token-');
});

test('a cache that an interrupted sign-out left behind goes at the next sync', async () => {
  await seedEverything();
  phone.secrets.clear();
  await syncDevice();
  expect(await onDevice()).toMatchObject({ cached: 0 });
});

test('someone else’s sign-in removes the permits, and never sends the first user’s writes', async () => {
  await seedEverything();
  server.sessions.clear();
  await syncDevice();
  await signIn(stranger.email, PASSWORD);
  await syncDevice();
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
    () => {
      const refusal = new Refusal('unauthenticated', { reason: 'account_deleted' });
      fakeApi.on(syncHeads, () => Promise.reject(refusal));
      return syncNow();
    },
  ],
])('an account that is deleted %s leaves nothing', async (_, deleteAccount) => {
  await seedEverything();
  await unfinishedPayment.set({ userId: IDS.user });
  await deleteAccount();
  expect(rawContents()).not.toContain(IDS.user);
  expect(rawContents()).not.toContain(IDS.license);
  expect(phone.secrets.size).toBe(0);
});

describe('a reply that arrives after a change of user', () => {
  async function switchUser() {
    await signOut();
    await signIn(stranger.email, PASSWORD);
  }
  const strangersDevice = { user: stranger.email, permits: 0, cached: 0 };

  test('brings none of the first user’s own records', async () => {
    await seedEverything();
    server.licenses.push(sampleLicense({ id: sampleId(70) }));
    fakeApi.on(syncOwn, async ({ token }) => {
      const own = ownRecords(token);
      if (own.profile.userId === IDS.user) await switchUser();
      return own;
    });
    await syncDevice();
    await storeLicense(sampleLicense());
    expect(await onDevice()).toMatchObject(strangersDevice);
  });

  test('fills no inspector’s cache', async () => {
    await seedEverything();
    server.records.push(sampleRecord({ id: sampleId(70), cardNumber: '222222222' }));
    fakeApi.on(syncOrg, async () => {
      await switchUser();
      return { epoch: server.epoch, counter: 2, hasMore: false, licenses: server.records };
    });
    await syncDevice();
    expect(await onDevice()).toMatchObject(strangersDevice);
  });

  test('does not sign the second user out', async () => {
    await seedEverything();
    fakeApi.on(getMe, async () => {
      await switchUser();
      throw new Refusal('unauthenticated');
    });
    await expect(api(getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await onDevice()).toMatchObject(strangersDevice);
  });
});

test('a permit just bought outlives an older list, but one that the server takes back leaves', async () => {
  await seedDevice({ signedInAs: sampleProfile(), licenses: [sampleLicense()] });
  const bought = sampleLicense({ id: sampleId(70) });
  await storeLicense(bought);
  await seedDevice({ licenses: [] });
  expect(valuesOf(await licenses.find())).toEqual([bought]);
});

test('a restored server takes no permit from its holder, and undoes no refund', async () => {
  const refunded = sampleLicense({ status: 'revoked', revision: 2 });
  const soldAfterBackup = sampleLicense({ id: sampleId(70) });
  await seedDevice({ signedInAs: sampleProfile(), licenses: [refunded, soldAfterBackup] });
  await seedDevice({ epoch: sampleId(901), licenses: [sampleLicense()] });
  await seedDevice({ profiles: [sampleProfile({ displayName: 'Åsa' })] });
  expect(profile.current()?.displayName).toBe('Åsa');
  expect(valuesOf(await licenses.find())).toEqual([refunded, soldAfterBackup]);
});
