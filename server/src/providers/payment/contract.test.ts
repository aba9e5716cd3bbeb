import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '@fishing-permits/domain/test-cards';
import { Stripe } from 'stripe';
import { afterAll, describe, expect, test } from 'vitest';
import { startServer } from '../../../test/server.ts';
import { startStripe } from '../../../test/stripe/stand-in.ts';
import { createLog } from '../../log.ts';
import { createStripeGateway, type StripeSettings } from './stripe.ts';

type Card = 'approved' | 'card_declined' | 'insufficient_funds' | 'expired_card' | 'needs_approval';

const server = await startServer();
const standIn = await startStripe();
afterAll(standIn.stop);

const local = {
  name: 'the local provider',
  gateway: server.context.payments,
  account: 'local_seller',
  pay: async (id: string, card: Card) => {
    const isDeclined = card !== 'approved' && card !== 'needs_approval';
    const attempt = {
      approved: { state: 'succeeded', paidAt: new Date() },
      needs_approval: { state: 'needs_approval' },
    }[card];
    await server.db
      .updateTable('localPayments')
      .set({ cardNumber: TEST_CARDS[card], declineReason: isDeclined ? card : null, ...attempt })
      .where('id', '=', id)
      .execute();
  },
};

function onStripe(name: string, settings: StripeSettings, account: string) {
  const url = settings.apiUrl && new URL(settings.apiUrl);
  const buyer = new Stripe(settings.secretKey, {
    telemetry: false,
    ...(url && { host: url.hostname, port: url.port, protocol: 'http' }),
  });
  const methods = {
    approved: 'pm_card_visa',
    card_declined: 'pm_card_chargeDeclined',
    insufficient_funds: 'pm_card_chargeDeclinedInsufficientFunds',
    expired_card: 'pm_card_chargeDeclinedExpiredCard',
    needs_approval: 'pm_card_threeDSecure2Required',
  };
  async function pay(id: string, card: Card) {
    await buyer.paymentIntents
      .confirm(
        id,
        { payment_method: methods[card], return_url: 'https://example.com' },
        { stripeContext: account },
      )
      .catch((error) => {
        if (error.type !== 'StripeCardError') throw error;
      });
  }
  return { name, gateway: createStripeGateway(settings, createLog('silent')), account, pay };
}

const { STRIPE_TEST_KEY: secretKey, STRIPE_TEST_ACCOUNT: testAccount } = process.env;
const providers = [
  local,
  onStripe('Stripe’s SDK and the stand-in', standIn.settings, 'acct_seller'),
  ...(secretKey?.includes('_test_') && testAccount
    ? [
        onStripe(
          'Stripe’s test mode',
          { ...standIn.settings, secretKey, apiUrl: undefined },
          testAccount,
        ),
      ]
    : []),
];

describe.for(providers)('$name', ({ gateway, account, pay }) => {
  const provider = gateway.forAccount(account);
  const create = () => provider.createPayment(randomUUID(), 12_500);
  async function paid() {
    const { id } = await create();
    await pay(id, 'approved');
    return id;
  }

  test('gives a license one payment, which carries a long order whole', async () => {
    const [licenseId, sealedOrder] = [randomUUID(), 'abcdefghijk'.repeat(600)];
    const first = await provider.createPayment(licenseId, 12_500, { sealedOrder });
    expect((await provider.createPayment(licenseId, 12_500, { sealedOrder })).id).toBe(first.id);
    expect(await provider.confirm(first.id)).toMatchObject({
      state: 'open',
      amountOre: 12_500,
      currency: 'SEK',
      sealedOrder,
    });
  });

  test.for(['card_declined', 'insufficient_funds', 'expired_card'] as const)(
    'tells of %s, and then takes another card',
    async (reason) => {
      const { id } = await create();
      await pay(id, reason);
      expect(await provider.confirm(id)).toMatchObject({ state: 'declined', reason });
      await pay(id, 'approved');
      expect(await provider.confirm(id)).toMatchObject({
        state: 'succeeded',
        returns: [],
        fees: expect.arrayContaining([expect.objectContaining({ to: 'provider' })]),
      });
    },
  );

  test('cancels a payment that waits for 3-D Secure, twice if need be, but not one that is paid', async () => {
    const { id } = await create();
    await pay(id, 'needs_approval');
    expect((await provider.confirm(id)).state).toBe('open');
    expect([(await provider.cancel(id)).state, (await provider.cancel(id)).state]).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect((await provider.cancel(await paid())).state).toBe('succeeded');
  });

  test('refunds once for each key, and never more than is left', async () => {
    const id = await paid();
    await provider.refund(id, { amountOre: 2500, key: 'part' });
    await provider.refund(id, { amountOre: 2500, key: 'part' });
    await expect(provider.refund(id, { amountOre: 10_001, key: 'greedy' })).rejects.toMatchObject({
      code: 'refund_refused',
    });
    expect(await provider.refund(id)).toMatchObject({
      returns: [{ amountOre: 2500, key: 'part', status: 'completed' }, { amountOre: 10_000 }],
    });
    await expect(provider.refund((await create()).id)).rejects.toMatchObject({
      code: 'refund_refused',
    });
  });

  test('lists what was paid, and knows no stranger’s payment', async () => {
    const [id, unpaid] = [await paid(), await create()];
    const changed = await provider.listChanged(new Date(Date.now() - 60_000));
    expect([changed.includes(id), changed.includes(unpaid.id)]).toEqual([true, false]);
    await expect(provider.confirm('pi_unknown')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a webhook with no signature', () => {
    expect(() => gateway.readWebhook('{}', {})).toThrow(
      expect.objectContaining({ code: 'bad_signature' }),
    );
  });
});
