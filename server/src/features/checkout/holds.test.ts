import { createCheckout, getAvailability } from '@fishing-permits/domain/api/checkout';
import { cancelPayment, confirmPayment } from '@fishing-permits/domain/api/payments';
import { addDays } from '@fishing-permits/domain/swedish-time';
import { beforeEach, expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { buyAsGuest, guestCode } from '../../../test/guests.ts';
import { buy, orderOf, purchaseOf } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { sweepPayments } from '../payments/sweep.ts';

const server = await startServer();
const startDate = '2027-06-15';
beforeEach(() => server.clock.set('2027-06-01T10:00:00Z'));

const checkOut = ({ api }: typeof server.guest, productId: string) =>
  api(createCheckout, { body: purchaseOf(server, { productId, startDate }) });

async function sweepAfter(minutes: number) {
  server.clock.advance(minutes * 60_000);
  await sweepPayments.run(server.context, {});
}

test('an unpaid order holds a share for ten minutes, and any other order lasts thirty', async () => {
  const limited = await createSeller(server, { product: { dailyQuota: 1 } });
  const buyer = await createUser(server);
  const orders = [
    await checkOut(buyer, limited.productId),
    await checkOut(buyer, (await createSeller(server)).productId),
  ];
  const statuses = () =>
    Promise.all(orders.map(async (body) => (await buyer.api(confirmPayment, { body })).status));

  await sweepAfter(9);
  expect(await statuses()).toEqual(['pending', 'pending']);
  await sweepAfter(1);
  expect(await statuses()).toEqual(['declined', 'pending']);
  await buy(server, await createUser(server), { productId: limited.productId, startDate });
  await sweepAfter(20);
  expect(await statuses()).toEqual(['declined', 'declined']);
});

test('a share that is only held is told apart from one that is sold', async () => {
  const { productId } = await createSeller(server, { product: { dailyQuota: 1 } });
  const [holder, other] = [await createUser(server), await createUser(server)];
  const days = async () => (await other.api(getAvailability, { params: { id: productId } })).days;

  await checkOut(holder, productId);
  expect(await days()).toEqual([{ day: startDate, placesLeft: 0, held: 1 }]);
  await expect(checkOut(other, productId)).rejects.toMatchObject({
    code: 'sold_out',
    reason: 'held',
  });

  await buy(server, holder, { productId, startDate });
  expect(await days()).toEqual([{ day: startDate, placesLeft: 0, held: 0 }]);
  await expect(checkOut(other, productId)).rejects.toMatchObject({
    code: 'sold_out',
    reason: undefined,
  });
});

test('one account takes neither a whole day of a free five-a-day permit, nor some of every day', async () => {
  const { productId } = await createSeller(server, { product: { dailyQuota: 5, priceOre: 0 } });
  const hoarder = await createUser(server);
  const taken = Array<number>(6).fill(0);
  for (const day of taken.keys()) {
    for (let tries = 0; tries < 5; tries++) {
      const details = { productId, startDate: addDays(startDate, day) };
      await buy(server, hoarder, details).then(
        () => taken[day]!++,
        (error) => expect(error).toMatchObject({ code: 'too_many_permits' }),
      );
    }
  }
  expect(taken).toEqual([4, 4, 4, 3, 0, 0]);

  const body = orderOf(server, productId, Array(4).fill(productId));
  await expect((await createUser(server)).api(createCheckout, { body })).rejects.toMatchObject({
    code: 'too_many_permits',
    field: 'others[3].productId',
  });

  server.clock.set('2027-06-17T10:00:00Z');
  await buy(server, hoarder, { productId, startDate: '2027-06-25' });
});

test('a paid line does not let a guest past the limit on free permits', async () => {
  const { orgId, productId } = await createSeller(server);
  const free = await createWater(server, orgId, { product: { dailyQuota: 5, priceOre: 0 } });
  const email = 'hoarder@example.com';
  const order = (count: number, code?: string) =>
    buyAsGuest(server, {
      ...orderOf(server, productId, Array(count).fill(free.productId)),
      email,
      code,
    });
  await expect(order(4)).rejects.toMatchObject({ code: 'email_unconfirmed' });
  const code = await guestCode(server, email);
  await order(4, code);
  await expect(order(1, code)).rejects.toMatchObject({ code: 'too_many_permits' });
});

test('a hold cannot be renewed all day', async () => {
  const { productId } = await createSeller(server, { product: { dailyQuota: 1 } });
  const blocker = await createUser(server);
  for (let hold = 0; hold < 20; hold++)
    await blocker.api(cancelPayment, { body: await checkOut(blocker, productId) });

  await expect(checkOut(blocker, productId)).rejects.toMatchObject({ code: 'too_many_holds' });
  server.clock.advance(24 * 60 * 60_000);
  await checkOut(blocker, productId);
});
