import { deleteCatchReport, putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { ORDERS_PER_SYNC, syncHeads } from '@fishing-permits/domain/api/sync';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import {
  askServer,
  fakeApi,
  goOffline,
  goOnline,
  server,
  signInAndSync,
  sync,
} from '@test/real-server';
import { api } from './api';
import { useCatchReports } from './catch-reports';
import { lastGuestEmail, openMailedOrder, rememberOrder } from './guest-orders';
import { readOrderToken } from './guest/order-state';
import { useLicenses } from './licenses';
import { queueWrite } from './outbox';
import { signOut, useProfile } from './session';
import { guestOrders, outbox } from './store/tables';

let seller: Awaited<ReturnType<typeof server.createSeller>>;
beforeAll(async () => void (seller = await server.createSeller()));

/** Paid, but with the confirmation lost on its way to the device. */
async function buyAsGuest(email = `${randomUUID()}@example.com`) {
  const order = await server.buyAsGuest({ productId: seller.productId, email });
  await act(() => rememberOrder({ orderId: order.orderId, orderToken: order.token!, email }));
  return order;
}

async function expectShown<Row>(useRows: () => Row[] | undefined, rows: object[]) {
  const { result, unmount } = await renderHook(useRows);
  await waitFor(() => expect(result.current).toMatchObject(rows));
  await unmount();
}

async function report(licenseId: string) {
  const params = { id: randomUUID() };
  const body = { licenseId, date: swedishDay(new Date()), catches: [] };
  await act(() => queueWrite(putCatchReport, { params, body }));
  return params;
}

const reportsOn = (id: string) => server.run`select id from catch_reports where license_id = ${id}`;

test('a sync brings a guest’s permit, and follows its revocation', async () => {
  const { license, orderId, token } = await buyAsGuest();
  await sync();
  await expectShown(useLicenses, [{ id: license.id, status: 'paid' }]);
  expect(await readOrderToken(orderId)).toBe(token);
  expect(JSON.stringify(await guestOrders.find())).not.toContain(token);

  await server.revokeLicense(license.id);
  await sync();
  await expectShown(useLicenses, [{ status: 'revoked' }]);
});

test('an idle sync is one request under 1 KB with any number of orders, and each gets its turn', async () => {
  const oldest = await buyAsGuest();
  for (let more = 0; more < ORDERS_PER_SYNC + 2; more++) await buyAsGuest();
  for (let turn = 0; turn < 3; turn++) await sync();

  const sizes: number[] = [];
  fakeApi.otherwise = () => Promise.reject(new Error('An idle sync asks for nothing else'));
  fakeApi.on(syncHeads, async ({ address, request }) => {
    const text = await (await askServer(address, request)).text();
    sizes.push(address.href.length + text.length);
    return JSON.parse(text);
  });
  await sync();
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(1000);

  fakeApi.otherwise = askServer;
  await server.revokeLicense(oldest.license.id);
  for (let turn = 0; turn < 2; turn++) await sync();
  expect((await guestOrders.get(oldest.orderId))?.value.licenses).toMatchObject([
    { status: 'revoked' },
  ]);
}, 60_000);

test('signing in and out, and a second user, lose no guest permit and show none twice', async () => {
  const [owner, second] = [await server.createAccount(), await server.createAccount()];
  const { license } = await buyAsGuest(owner.email);
  await sync();
  const { id } = await report(license.id);
  for (const step of [
    () => signInAndSync(owner),
    () => signInAndSync(second),
    () => act(signOut),
  ]) {
    await step();
    await sync();
    await expectShown(useLicenses, [{ id: license.id }]);
    await expectShown(useCatchReports, [{ id, unsent: null }]);
    const { receipts } = await api(listReceipts, { params: license, query: {} });
    expect(receipts).toHaveLength(1);
  }
});

test('a guest’s reports and deletions wait in the outbox', async () => {
  const { license } = await buyAsGuest();
  await sync();
  await goOffline();
  const [kept, regretted] = [await report(license.id), await report(license.id)];
  await act(() => queueWrite(deleteCatchReport, { params: regretted }));
  await expectShown(useCatchReports, [{ ...kept, unsent: { state: 'waiting' } }]);
  await goOnline();
  expect(await reportsOn(license.id)).toEqual([kept]);

  await act(() => queueWrite(deleteCatchReport, { params: kept }));
  await sync();
  expect(await reportsOn(license.id)).toEqual([]);
  await expectShown(useCatchReports, []);
});

test('an erasure elsewhere empties the order from this device, and signs nobody out', async () => {
  await signInAndSync(await server.createAccount());
  const [other, erased] = [await buyAsGuest(), await buyAsGuest()];
  await sync();
  await report(erased.license.id);
  await server.eraseGuest(erased.email);
  await sync();
  await expectShown(useLicenses, [{ id: other.license.id }]);
  expect([
    await outbox.find(),
    await readOrderToken(erased.orderId),
    lastGuestEmail.current(),
  ]).toEqual([[], null, null]);
  expect((await renderHook(useProfile)).result.current).not.toBeNull();
});

test('a restore costs a guest neither permit, token nor report', async () => {
  const [known, lost] = [await buyAsGuest(), await buyAsGuest()];
  await sync();
  const sent = await report(known.license.id);
  await sync();
  await server.run`delete from catch_reports where id = ${sent.id}`;
  await server.loseOrder(lost.orderId);
  await server.beginEpoch();
  await sync();
  await expectShown(useLicenses, [{ status: 'paid' }, { status: 'paid' }]);
  expect(await readOrderToken(lost.orderId)).toBe(lost.token);
  expect(await reportsOn(known.license.id)).toEqual([sent]);
});

test('a mailed link brings its order to a new device, and a session’s token is no such link', async () => {
  const { license, token } = await server.buyAsGuest({ productId: seller.productId });
  await act(() => openMailedOrder(token!));
  await expectShown(useLicenses, [{ id: license.id }]);
  await server.createLicense(seller, { userId: seller.admin.userId });
  await expect(openMailedOrder(seller.admin.token!)).rejects.toMatchObject({ code: 'not_found' });
});
