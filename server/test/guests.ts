import { randomUUID } from 'node:crypto';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { requestGuestCode } from '@fishing-permits/domain/api/guests';
import { confirmPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import { latestCode } from './mailbox.ts';
import { purchaseOf } from './purchases.ts';
import type { TestServer } from './server.ts';

type Details = Parameters<typeof purchaseOf>[1];

/** A checkout with no account, not yet paid. Its `api` and `send` carry the order's token. */
export async function checkOutAsGuest(server: TestServer, details: Details) {
  const body = { email: `${randomUUID()}@example.com`, ...purchaseOf(server, details) };
  const started = await server.guest.api(createCheckout, { body });
  return { ...started, ...server.as(started.orderToken), email: body.email!, body };
}

export async function buyAsGuest(server: TestServer, details: Details) {
  const order = await checkOutAsGuest(server, details);
  const { paymentId, sheet } = order;
  const payment = { paymentId, cardNumber: TEST_CARDS.approved };
  if (sheet) await server.guest.api(testPayment, { body: payment });
  const { licenses } = await order.api(confirmPayment, { body: { paymentId } });
  return { ...order, licenses: licenses!, license: licenses![0]! };
}

export async function guestCode(server: TestServer, email: string) {
  await server.guest.api(requestGuestCode, { body: { email } });
  return latestCode(server, email);
}

export function reportOn(license: { id: string; validFrom: string }) {
  const date = swedishDay(new Date(license.validFrom));
  return { params: { id: randomUUID() }, body: { licenseId: license.id, date, catches: [] } };
}
