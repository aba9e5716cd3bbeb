import { syncOrg } from '@fishing-permits/domain/api/sync';
import { documentVersion, UPGRADES } from '@fishing-permits/domain/documents';
import { renderHook, waitFor } from '@testing-library/react-native';
import { askServer, fakeApi, phone, server, signInAndSync, sync } from '@test/real-server';
import { hoursFromNow } from '@test/samples';
import { profile } from './account/session-state';
import { api } from './api';
import {
  findLicenseRecord,
  useCacheSyncedAt,
  useRecordsNamed,
  useRecordsValidOn,
} from './org-licenses';
import { signOut } from './session';
import { orgLicenses, valuesOf } from './store/tables';

type Seller = Awaited<ReturnType<typeof server.createSeller>>;
let seller: Seller;
let other: Seller;
let inspector: { userId: string; email: string };

beforeEach(async () => {
  [seller, other] = [await server.createSeller(), await server.createSeller()];
  inspector = await server.createAccount([seller, other]);
});

const sell = (holderName: string, columns = {}, by = seller) =>
  server.createLicense(by, { holderName, ...columns });
const cachedHolders = async () =>
  valuesOf(await orgLicenses.find())
    .map(({ holderName }) => holderName)
    .sort();
const leave = ({ orgId }: Seller) =>
  server.run`delete from org_memberships where user_id = ${inspector.userId} and org_id = ${orgId}`;

test('the caches of all memberships fill, outside backups, and tell their age', async () => {
  const { result } = await renderHook(() => useCacheSyncedAt(seller.orgId));
  await waitFor(() => expect(result.current).toBeNull());
  const sold = [await sell('A'), await sell('B', {}, other)];
  await signInAndSync(inspector);

  for (const { orgId, cardNumber } of sold) {
    const page = await api(syncOrg, { params: { orgId }, query: { since: 0 } });
    expect([await findLicenseRecord(cardNumber)]).toEqual(page.licenses);
  }
  expect(await findLicenseRecord('555555555')).toBeUndefined();
  expect(result.current).toEqual(expect.any(String));
  expect(phone.directories.get('fishing-permits-inspection.db')).toMatch(/cache|no_backup/i);
});

test('a cache of several pages is stored whole, and cleared whole', async () => {
  await server.copyLicense((await sell('A')).id, 100_000_000, 1100);
  await signInAndSync(inspector);
  expect(await cachedHolders()).toHaveLength(1101);
  await leave(seller);
  await sync();
  expect(await cachedHolders()).toEqual([]);
});

test('a page that is being stored as its inspector signs out is cleared too, and pulled again', async () => {
  await sell('A');
  phone.beforeWrite = async (sql) => {
    if (!sql.startsWith('REPLACE INTO "cards-0"')) return;
    phone.beforeWrite = undefined;
    void signOut();
    await waitFor(() => expect(profile.current()).toBeNull());
  };
  await signInAndSync(inspector);
  expect(profile.current()).toBeNull();
  expect(await cachedHolders()).toEqual([]);
  await signInAndSync(inspector);
  expect(await cachedHolders()).toEqual(['A']);
});

test('a license leaves the cache 400 days after its end', async () => {
  const endedDaysAgo = (days: number) => ({
    validFrom: hoursFromNow(-24 * 500),
    validTo: hoursFromNow(-24 * days),
  });
  await sell('A', endedDaysAgo(396));
  await sell('B', endedDaysAgo(399));
  await signInAndSync(inspector);
  expect(await cachedHolders()).toEqual(['A', 'B']);
  server.clock.set(hoursFromNow(24 * 3));
  await sync().finally(() => server.clock.set(hoursFromNow(0)));
  expect(await cachedHolders()).toEqual(['A']);
});

test('a lost membership clears that cache alone, whether a sync or a refusal tells of it', async () => {
  await sell('A');
  await sell('B', {}, other);
  await signInAndSync(inspector);
  await leave(other);
  await sync();
  expect(await cachedHolders()).toEqual(['A']);

  await server.run`insert into org_memberships values (${inspector.userId}, ${other.orgId}, 'inspector')`;
  await sync();
  expect(await cachedHolders()).toEqual(['A', 'B']);

  await leave(seller);
  const call = api(syncOrg, { params: seller, query: { since: 0 } });
  await expect(call).rejects.toMatchObject({ code: 'not_a_member' });
  expect(await cachedHolders()).toEqual(['B']);
  expect(profile.current()?.memberships).toMatchObject([{ orgId: other.orgId }]);
});

test('a restored server removes no sale and no revocation from the cache', async () => {
  const [refunded, lost] = [await sell('A'), await sell('B')];
  await server.revokeLicense(refunded.id);
  await signInAndSync(inspector);

  await server.run`update licenses set status = 'paid', revision = 0 where id = ${refunded.id}`;
  await server.loseLicense(lost.id);
  await server.beginEpoch();
  await sell('C');
  await sync();
  expect(await cachedHolders()).toEqual(['A', 'B', 'C']);
  expect(await findLicenseRecord(refunded.cardNumber)).toMatchObject({ status: 'revoked' });
});

test('a record from before a new field is upgraded as it is read, and then pulled again', async () => {
  const { cardNumber } = await sell('A');
  await signInAndSync(inspector);
  const today = documentVersion();
  UPGRADES.push({ licenseRecord: (old) => ({ boatName: 'unknown', ...old }) });
  try {
    expect(await findLicenseRecord(cardNumber)).toMatchObject({ boatName: 'unknown' });

    fakeApi.otherwise = async (address, request) => {
      const response = await askServer(address, request);
      const reply = { ...(await response.json()), version: today + 1 };
      reply.licenses &&= reply.licenses.map((old: object) => ({ ...old, boatName: 'Gäddan' }));
      return new Response(JSON.stringify(reply), response);
    };
    await sync();
    expect(await findLicenseRecord(cardNumber)).toMatchObject({ boatName: 'Gäddan' });
  } finally {
    UPGRADES.pop();
  }
});

test('holders are found by any part of their names, and listed by the Swedish day', async () => {
  const nextYear = new Date().getFullYear() + 1;
  const period = (from: string, to: string) => ({
    validFrom: `${nextYear}-07-${from}:00:00.000Z`,
    validTo: `${nextYear}-07-${to}:00:00.000Z`,
  });
  await sell('Ends At Midnight', period('08T22', '09T22'));
  await sell('Åsa Öberg', period('09T08', '10T08'));
  await sell('Nils Berg', { ...period('10T21', '11T21'), companions: ['Åsa Berg'] });
  await sell('Starts At Midnight', period('10T22', '11T22'));
  await server.revokeLicense((await sell('Refunded', period('09T22', '10T22'))).id);
  await signInAndSync(inspector);
  const { result } = await renderHook(() => ({
    named: useRecordsNamed(seller.orgId, ' BERG asa')?.map(({ holderName }) => holderName),
    valid: useRecordsValidOn(seller.orgId, `${nextYear}-07-10`)?.map(
      ({ holderName }) => holderName,
    ),
  }));
  await waitFor(() =>
    expect(result.current).toEqual({
      named: ['Nils Berg', 'Åsa Öberg'],
      valid: ['Åsa Öberg', 'Nils Berg'],
    }),
  );
});
