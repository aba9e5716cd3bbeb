import { randomUUID } from 'node:crypto';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import type { ApiClient, Input } from '@fishing-permits/domain/api/client';
import { confirmPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import type { TestServer } from './server.ts';

type Details = Partial<Input<typeof createCheckout>['body']> & { productId: string };

/** A body for `create-checkout` that starts today. */
export function purchaseOf(server: TestServer, details: Details) {
  const startDate = swedishDay(server.clock.now());
  return { requestId: randomUUID(), startDate, holderName: 'Åsa Testsson', ...details };
}

/** The same, with a further line for each of the products in `others`. */
export function orderOf(server: TestServer, productId: string, others: string[]) {
  const first = purchaseOf(server, { productId });
  const lineOf = (id: string, index: number) => ({
    productId: id,
    startDate: first.startDate,
    holderName: `Barn ${index + 1}`,
  });
  return { ...first, others: others.map(lineOf) };
}

/** A whole purchase through the API and the local provider. Gives the paid license. */
export async function buy(
  server: TestServer,
  { api }: { api: ApiClient },
  details: Details,
  cardNumber: string = TEST_CARDS.approved,
) {
  const { paymentId } = await api(createCheckout, { body: purchaseOf(server, details) });
  await api(testPayment, { body: { paymentId, cardNumber } });
  const { license, licenses = [], reason } = await api(confirmPayment, { body: { paymentId } });
  if (!license) throw new Error(`The purchase was declined: ${reason}`);
  return { ...license, paymentId, licenses };
}

/** Leaves the database as a backup from before the checkout would. */
export async function loseOrder({ db }: TestServer, orderId: string) {
  await db.deleteFrom('licenses').where('orderId', '=', orderId).execute();
  await db.deleteFrom('payments').where('orderId', '=', orderId).execute();
  await db.deleteFrom('orders').where('id', '=', orderId).execute();
}
