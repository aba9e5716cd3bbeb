import { Refusal } from '@fishing-permits/domain/api/refusal';
import { getMe } from '@fishing-permits/domain/api/session';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { fakeApi, seedDevice, syncDevice } from '@test/device';
import { sampleId, sampleMember, sampleProfile, sampleRecord } from '@test/samples';
import { api } from '../api';
import { orgLicenses } from '../store/tables';
import { profile } from './session-state';

const inspector = sampleMember('inspector');

describe('when a restore ends an inspector’s session, the cache', () => {
  beforeEach(async () => {
    await seedDevice({ signedInAs: inspector, records: [sampleRecord()] });
    fakeApi.on(getMe, () => Promise.reject(new Refusal('unauthenticated', { reason: 'restored' })));
    await expect(api(getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    await seedDevice({ epoch: sampleId(901), records: [], profiles: [] });
    expect(profile.current()).toBeNull();
  });
  afterEach(() => jest.restoreAllMocks());

  test('is there when they sign in again', async () => {
    await seedDevice({ signedInAs: inspector });
    expect(await orgLicenses.find()).toHaveLength(1);
  });

  test.each([
    ['someone else signs in', { ...inspector, userId: sampleId(60), email: 'other@example.com' }],
    ['they have left the team', sampleProfile({ ...inspector, memberships: [] })],
  ])('goes if %s', async (_case, signedInAs) => {
    await seedDevice({ signedInAs });
    expect(await orgLicenses.find()).toEqual([]);
  });

  test('goes after a week without a sign-in', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY_MS);
    await syncDevice();
    expect(await orgLicenses.find()).toEqual([]);
  });
});
