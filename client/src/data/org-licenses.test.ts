import { Refusal } from '@fishing-permits/domain/api/refusal';
import { syncOrg } from '@fishing-permits/domain/api/sync';
import { renderHook, waitFor } from '@testing-library/react-native';
import { fakeApi, phone, seedDevice, server } from '@test/device';
import { hoursFromNow, IDS, sampleId, sampleMember, sampleRecord } from '@test/samples';
import { profile } from './account/session-state';
import { api } from './api';
import {
  findLicenseRecord,
  useCacheSyncedAt,
  useRecordsNamed,
  useRecordsValidOn,
} from './org-licenses';
import { orgLicenses } from './store/tables';

const inspector = sampleMember('inspector');
const otherOrgId = sampleId(11);
const ofBothOrgs = {
  ...inspector,
  memberships: [
    ...inspector.memberships,
    { orgId: otherOrgId, orgName: 'Other', role: 'inspector' as const },
  ],
};
const card = (digit: number, fields = {}) =>
  sampleRecord({ id: sampleId(70 + digit), cardNumber: String(digit).repeat(9), ...fields });
const cachedDigits = async () =>
  (await orgLicenses.find()).map(({ id }) => Number(id[0])).sort((a, b) => a - b);

test('the caches of all memberships fill page by page, outside backups, and tell their age', async () => {
  const { result } = await renderHook(() => useCacheSyncedAt(IDS.org));
  await waitFor(() => expect(result.current).toBeNull());
  const records = [card(1), card(2), card(3), card(4, { orgId: otherOrgId })];
  await seedDevice({ signedInAs: ofBothOrgs, records, pageSize: 2 });

  expect(await findLicenseRecord('333333333')).toEqual(records[2]);
  expect(await findLicenseRecord('444444444')).toEqual(records[3]);
  expect(await findLicenseRecord('555555555')).toBeUndefined();
  expect(result.current).toEqual(expect.any(String));
  expect(phone.directories.get('fishing-permits-inspection.db')).toMatch(/cache|no_backup/i);
});

test('a page of several batches is stored whole, and cleared whole', async () => {
  const records = Array.from({ length: 450 }, (_, index) =>
    sampleRecord({ id: sampleId(1000 + index), cardNumber: String(100_000_000 + index) }),
  );
  await seedDevice({ signedInAs: inspector, records, pageSize: 1000 });
  expect(await cachedDigits()).toHaveLength(450);
  await seedDevice({ profiles: [{ ...inspector, memberships: [] }] });
  expect(await cachedDigits()).toEqual([]);
});

test('a license leaves the cache 400 days after its end', async () => {
  const endedDaysAgo = (days: number) => ({ validTo: hoursFromNow(-24 * days) });
  await seedDevice({
    signedInAs: inspector,
    records: [card(1, endedDaysAgo(399)), card(2, endedDaysAgo(402))],
  });
  expect(await cachedDigits()).toEqual([1]);
});

test('a lost membership clears that cache alone, whether a sync or a refusal tells of it', async () => {
  const records = [card(1), card(2, { orgId: otherOrgId })];
  await seedDevice({ signedInAs: ofBothOrgs, records });
  await seedDevice({ profiles: [inspector] });
  expect(await cachedDigits()).toEqual([1]);

  await seedDevice({ profiles: [ofBothOrgs] });
  expect(await cachedDigits()).toEqual([1, 2]);

  fakeApi.on(syncOrg, () => Promise.reject(new Refusal('not_a_member')));
  const call = api(syncOrg, { params: { orgId: IDS.org }, query: { since: 0 } });
  await expect(call).rejects.toMatchObject({ code: 'not_a_member' });
  expect(await cachedDigits()).toEqual([2]);
  expect(profile.current()?.memberships).toMatchObject([{ orgId: otherOrgId }]);
});

test('a restored server removes no sale and no revocation from the cache', async () => {
  await seedDevice({
    signedInAs: inspector,
    records: [card(1, { status: 'revoked', revision: 2 }), card(2)],
  });
  await seedDevice({ epoch: sampleId(901), records: [card(1), card(3)] });
  expect(await cachedDigits()).toEqual([1, 2, 3]);
  expect(await findLicenseRecord('111111111')).toMatchObject({ status: 'revoked' });
});

test('holders are found by any part of their names, and listed by the Swedish day', async () => {
  const nextYear = new Date().getFullYear() + 1;
  const period = (from: string, to: string) => ({
    validFrom: `${nextYear}-07-${from}:00:00.000Z`,
    validTo: `${nextYear}-07-${to}:00:00.000Z`,
  });
  server.records = [
    card(1, { ...period('08T22', '09T22'), holderName: 'Ends At Midnight' }),
    card(2, { ...period('09T08', '10T08'), holderName: 'Åsa Öberg' }),
    card(3, { ...period('10T21', '11T21'), holderName: 'Nils Berg', companions: ['Åsa Berg'] }),
    card(4, { ...period('10T22', '11T22'), holderName: 'Starts At Midnight' }),
    card(5, { ...period('09T22', '10T22'), holderName: 'Refunded', status: 'revoked' }),
  ];
  await seedDevice({ signedInAs: inspector });
  const { result } = await renderHook(() => ({
    named: useRecordsNamed(IDS.org, ' BERG asa')?.map(({ cardNumber }) => cardNumber),
    valid: useRecordsValidOn(IDS.org, `${nextYear}-07-10`)?.map(({ cardNumber }) => cardNumber),
  }));
  await waitFor(() =>
    expect(result.current).toEqual({
      named: ['333333333', '222222222'],
      valid: ['222222222', '333333333'],
    }),
  );
});
