import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { server, signInAndSync, sync } from '@test/real-server';
import { orgLicenses } from '../store/tables';
import { profile } from './session-state';

describe('when a restore ends an inspector’s session, the cache', () => {
  let seller: Awaited<ReturnType<typeof server.createSeller>>;
  let inspector: { userId: string; email: string };

  beforeEach(async () => {
    seller = await server.createSeller();
    inspector = await server.createAccount([seller]);
    const soldAfterBackup = await server.createLicense(seller);
    await signInAndSync(inspector);

    await server.loseLicense(soldAfterBackup.id);
    await server.run`delete from sessions where user_id = ${inspector.userId}`;
    await server.run`update organizations set restored_at = now() + '1 second' where id = ${seller.orgId}`;
    await server.beginEpoch();
    await sync();
    expect(profile.current()).toBeNull();
  });
  afterEach(() => jest.restoreAllMocks());

  test('is there when they sign in again', async () => {
    await signInAndSync(inspector);
    expect(await orgLicenses.find()).toHaveLength(1);
  });

  test('goes if someone else signs in', async () => {
    await signInAndSync(await server.createAccount([seller]));
    expect(await orgLicenses.find()).toEqual([]);
  });

  test('goes if they have left the team', async () => {
    await server.run`delete from org_memberships where user_id = ${inspector.userId}`;
    await signInAndSync(inspector);
    expect(await orgLicenses.find()).toEqual([]);
  });

  test('goes after a week without a sign-in', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY_MS);
    await sync();
    expect(await orgLicenses.find()).toEqual([]);
  });
});
