/** The demo's provider. It keeps its state in the database, so restarts and other instances share it. */
import { timingSafeEqual } from 'node:crypto';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { json } from '../../db/columns.ts';
import { batchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';
import { describeLocalPayment, type LocalPayment, localReturns } from './local-payment.ts';
import type {
  PaymentGateway,
  PaymentProvider,
  ProviderPayment,
  RefundDetails,
} from './provider.ts';

interface LocalParts {
  db: Db;
  now: () => Date;
  /** Signs webhook bodies. */
  hmac: (text: string) => Uint8Array;
}

const findPayment = batchedLookup('id', (db) => db.selectFrom('localPayments').selectAll(), 'text');

function withRefund(
  payment: LocalPayment,
  { key = 'full', requestedBy, licenseId, ...details }: RefundDetails,
  now: Date,
): LocalPayment['refunds'] {
  if (payment.refunds.some((refund) => refund.key === key)) return payment.refunds;
  const leftOre = localReturns(payment, now)
    .filter(({ status }) => status !== 'undone')
    .reduce((left, { amountOre }) => left - amountOre, payment.amountOre);
  const amountOre = details.amountOre ?? leftOre;
  if (payment.state !== 'succeeded' || amountOre < 1 || amountOre > leftOre)
    throw new Refusal('refund_refused');
  const refund = {
    key,
    amountOre,
    requestedBy: requestedBy ?? null,
    licenseId,
    at: now.toISOString(),
  };
  return [...payment.refunds, refund];
}

function localProvider({ db, now }: LocalParts, account: string): PaymentProvider {
  async function confirm(id: string): Promise<ProviderPayment> {
    const [payment] = await findPayment(db, id);
    if (payment?.account !== account) throw new Refusal('not_found');
    return describeLocalPayment(payment, now());
  }

  return {
    confirm,
    async createPayment(orderId, amountOre, { sealedOrder } = {}) {
      const id = `local_${orderId}`;
      const created = await db
        .insertInto('localPayments')
        .values({ id, account, amountOre, sealedOrder, changedAt: now() })
        .onConflict((row) => row.doNothing())
        .returningAll()
        .executeTakeFirst();
      return created ? describeLocalPayment(created, now()) : confirm(id);
    },
    async refund(id, details = {}) {
      await db.transaction().execute(async (trx) => {
        const payment = await trx
          .selectFrom('localPayments')
          .selectAll()
          .where((eb) => eb.and({ id, account }))
          .forUpdate()
          .executeTakeFirstOrThrow(() => new Refusal('not_found'));
        await trx
          .updateTable('localPayments')
          .set({ refunds: json(withRefund(payment, details, now())), changedAt: now() })
          .where('id', '=', id)
          .execute();
      });
      return confirm(id);
    },
    async cancel(id) {
      await db
        .updateTable('localPayments')
        .set({ state: 'cancelled' })
        .where((eb) => eb.and({ id, account }))
        .where('state', '<>', 'succeeded')
        .execute();
      return confirm(id);
    },
    async listChanged(since) {
      const payments = await db
        .selectFrom('localPayments')
        .select('id')
        .where((eb) => eb.and({ account, state: 'succeeded' }))
        .where('changedAt', '>=', since.toISOString())
        .execute();
      return payments.map(({ id }) => id);
    },
  };
}

function localSignature(hmac: LocalParts['hmac'], rawBody: string): string {
  return Buffer.from(hmac(`local-webhook:${rawBody}`)).toString('hex');
}

export function createLocalGateway(parts: LocalParts): PaymentGateway {
  return {
    name: 'local',
    publishableKey: '',
    swishNotice: null,
    forAccount: (account) => localProvider(parts, account),
    readWebhook(rawBody, headers) {
      const expected = Buffer.from(localSignature(parts.hmac, rawBody));
      const given = Buffer.from(String(headers['local-signature']));
      if (given.length !== expected.length || !timingSafeEqual(given, expected))
        throw new Refusal('bad_signature');
      return JSON.parse(rawBody);
    },
    createAccount: async ({ orgId }) => `local_${orgId}`,
    onboardingUrl: async () => null,
    readAccount: async () => ({ takesPayments: true, takesSwish: true, paysOut: true }),
    registerSite: async () => {},
    waitForTurn: async () => {},
  };
}
