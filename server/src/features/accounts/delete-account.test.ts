import { randomUUID } from 'node:crypto';
import { deleteAccount, forgotPassword } from '@fishing-permits/domain/api/accounts';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { issueLicenses, reissueLicense } from '@fishing-permits/domain/api/issuing';
import { getMe } from '@fishing-permits/domain/api/session';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createLicense, createMember, createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { buy, purchaseOf } from '../../../test/purchases.ts';
import { onPostgres, startServer } from '../../../test/server.ts';
import { everythingStored } from '../../../test/stored-text.ts';
import { json } from '../../db/columns.ts';
import { invitationsAndFiles } from '../../db/migrations/014-invitations-and-files.ts';

const server = await startServer();
const { db } = server;
const seller = await createSeller(server, { product: { question: 'Regnummer', maxCompanions: 2 } });
const details = {
  productId: seller.productId,
  holderPhone: '070-123 45 67',
  companions: ['Lillebror Testsson'],
  answer: 'REG 12X',
};

const CHECK = {
  orgId: seller.orgId,
  result: 'valid',
  serverResult: 'valid',
  wasOffline: false,
  checkedAt: new Date(),
  lat: 59.0123,
  lon: 15.0456,
} as const;

/** An inspector who has bought a permit, been checked, made a check and reported a catch. */
async function createBusyUser() {
  const user = await createMember(server, seller.orgId, 'inspector');
  const license = await buy(server, user, { ...details, holderName: 'Test inspector' });
  await db
    .insertInto('inspectionLogs')
    .values([
      {
        ...CHECK,
        id: randomUUID(),
        inspectorId: seller.inspector.userId,
        cardNumber: license.cardNumber,
      },
      {
        ...CHECK,
        id: randomUUID(),
        inspectorId: user.userId,
        cardNumber: '987654321',
        note: 'Om någon annan',
      },
    ])
    .execute();
  await db
    .insertInto('catchReports')
    .values({
      id: randomUUID(),
      userId: user.userId,
      licenseId: license.id,
      areaId: seller.areaId,
      date: '2027-01-02',
      catches: json([]),
    })
    .execute();
  return { user, license };
}

test('the export holds what is kept about the user, and deletion leaves only what the books need', async () => {
  const { user, license } = await createBusyUser();
  const exported = await user.send({ url: '/api/me/export' });
  expect(exported.headers['content-disposition']).toMatch(
    /^attachment; filename="my-data-.+\.json"/,
  );
  expect(exported.json()).toMatchObject({
    profile: { email: user.email },
    licenses: [{ cardNumber: license.cardNumber, holderPhone: '0701234567' }],
    receipts: [{ number: license.cardNumber }],
    catchReports: [{ licenseId: license.id }],
    checksOfMyLicenses: [{ lat: 59.0123 }],
    checksThatIMade: [{ lat: 59.0123 }],
  });
  expect(exported.body).not.toMatch(/987654321|någon annan|sessionId|argon2/);

  const unpaid = await user.api(createCheckout, { body: purchaseOf(server, details) });
  await server.guest.api(forgotPassword, { body: { email: user.email } });
  const feed = db
    .selectFrom('licenseChanges')
    .select('counter')
    .where('licenseId', '=', license.id);
  const { counter } = await feed.executeTakeFirstOrThrow();

  await user.api(deleteAccount);

  await expect(user.api(getMe)).rejects.toMatchObject({ status: 401, reason: 'account_deleted' });
  expect(await mailTo(server, user.email)).toEqual([]);
  const stored = await everythingStored(db);
  for (const trace of [user.email, user.userId, '0701234567', 'Lillebror', 'REG 12X', '59.0123'])
    expect(stored.includes(trace), trace).toBe(false);
  expect(await db.selectFrom('licenses').selectAll().execute()).toMatchObject([
    { id: license.id, holderName: 'Test inspector', status: 'paid', pricePaidOre: 12_500 },
  ]);
  expect(
    await db.selectFrom('payments').select('status').where('id', '=', unpaid.paymentId).execute(),
  ).toEqual([{ status: 'cancelled' }]);
  expect(await db.selectFrom('catchReports').selectAll().execute()).toMatchObject([
    { userId: null, licenseId: null },
  ]);
  expect((await feed.executeTakeFirstOrThrow()).counter, 'inspectors’ devices').toBeGreaterThan(
    counter,
  );
});

test('deletion also reaches a board permit that was never claimed, and the card that it replaced', async () => {
  const user = await createUser(server);
  const { orgId, productId, admin, inspector } = seller;
  const holders = [
    { holderName: 'Bo Ek', email: user.email, holderPhone: '0731112233' },
    { holderName: 'Bo Ek', email: 'annan@example.com', holderPhone: '0739998877' },
  ];
  const { licenseIds } = await admin.api(issueLicenses, {
    params: { orgId },
    body: { productId, startDate: swedishDay(server.clock.now()), holders },
  });
  const { cardNumber } = await admin.api(reissueLicense, {
    params: { orgId, id: licenseIds[0]! },
    body: { email: user.email },
  });
  await db
    .insertInto('inspectionLogs')
    .values({ ...CHECK, id: randomUUID(), inspectorId: inspector.userId, cardNumber })
    .execute();

  await user.api(deleteAccount);

  const stored = await everythingStored(db);
  for (const trace of [user.email, '0731112233', '59.0123'])
    expect(stored.includes(trace), trace).toBe(false);
  expect(stored).toContain('0739998877');
});

test('the upgrade clears the numbers that earlier deletions left on unclaimed permits, and no others', async () => {
  const issues = [
    { tokenDigest: 'deleted' },
    { tokenDigest: 'mailed', email: 'kvar@example.com' },
    { tokenDigest: null },
  ];
  for (const [at, issue] of issues.entries()) {
    const { id } = await createLicense(server, seller, { holderPhone: `076555000${at}` });
    await db
      .insertInto('issuedLicenses')
      .values({ ...issue, licenseId: id, batchId: id })
      .execute();
  }
  await sql.raw(invitationsAndFiles.at(-1)!).execute(db);
  expect((await everythingStored(db)).match(/076555000\d/g)?.toSorted()).toEqual([
    '0765550001',
    '0765550002',
  ]);
});

test('a user whom a restored backup lacks is not called deleted', async () => {
  const user = await createUser(server);
  await db.deleteFrom('users').where('id', '=', user.userId).execute();
  await expect(user.api(getMe)).rejects.toMatchObject({ status: 401, reason: undefined });
});

test('the last admin must hand over first, and stays signed in', async () => {
  const { admin, orgId } = await createSeller(server);
  await expect(admin.api(deleteAccount)).rejects.toMatchObject({ code: 'last_admin', status: 409 });
  expect(await admin.api(getMe)).toMatchObject({ userId: admin.userId });

  await createMember(server, orgId, 'admin');
  await expect(admin.api(deleteAccount)).resolves.toEqual({});
});

test('someone who has only applied to sell may leave', async () => {
  const { admin } = await createSeller(server, { org: { status: 'applied' } });
  await expect(admin.api(deleteAccount)).resolves.toEqual({});
});

test.runIf(onPostgres)('of two admins who leave at once, one stays', async () => {
  const { admin, orgId } = await createSeller(server);
  const admins = [admin, await createMember(server, orgId, 'admin')];
  const replies = await Promise.all(
    admins.map(({ send }) => send({ method: 'DELETE', url: '/api/me' })),
  );
  expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 409]));
});
