import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatOre } from '@fishing-permits/domain/money';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import type { ProviderPayment } from '../../providers/payment/provider.ts';
import { adoptPayment, findPayment } from './find-payment.ts';
import { type Movement, movementsOf, readMoneyRows } from './money-rows.ts';
import { openOrder } from './order.ts';
import { settlePayment } from './settle-payment.ts';

export interface Difference {
  seller: string;
  providerRef: string;
  problem: string;
  isRepaired: boolean;
}

interface Options {
  since: Date;
  repair: boolean;
}

interface AtProvider {
  account: string;
  providerRef: string;
}

/** Well within the provider's rate limit, however many sellers are being read. */
const atProvider = pLimit(8);

/** The longest that Stripe takes to report that a refund has failed. */
const REFUND_DOUBT_MS = 30 * DAY_MS;

function describeRow({ kind, reference, amountOre }: Movement): string {
  return `${kind} ${reference} of ${formatOre(amountOre)}`;
}

async function compare(
  { db, keys, now }: Context,
  at: AtProvider,
  found: ProviderPayment | null,
): Promise<string[]> {
  const payment = await findPayment(db, at);
  const captured = found?.state === 'succeeded' ? found : null;
  if (!payment) {
    // Money without an order was taken by the seller some other way.
    if (!captured?.sealedOrder) return [];
    const order = openOrder(keys, captured.sealedOrder);
    return order
      ? [`the sale of card ${order.license.cardNumber} is missing here`]
      : ['a sale is missing here, and none of the HMAC_SECRETS opens its order'];
  }
  const ours = (await readMoneyRows(db, payment.id)).map(describeRow);
  const theirs = (captured ? movementsOf(captured, now()) : []).map(describeRow);
  return [
    ...theirs.filter((row) => !ours.includes(row)).map((row) => `${row} is missing here`),
    ...ours
      .filter((row) => !theirs.includes(row))
      .map((row) => `${row} is missing at the provider`),
  ];
}

async function reconcileOne(
  context: Context,
  at: AtProvider,
  repair: boolean,
): Promise<Omit<Difference, 'seller'>[]> {
  const { account, providerRef } = at;
  const found = await context.payments
    .forAccount(account)
    .confirm(providerRef)
    .catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'not_found') return null;
      throw error;
    });
  const problems = await compare(context, at, found);
  let left = problems;
  if (repair && found?.state === 'succeeded') {
    // Also when the rows agree, since a dispute that is lost adds no row but revokes the license.
    const payment =
      (await findPayment(context.db, at)) ?? (await adoptPayment(context, account, found));
    if (payment) await settlePayment(context, payment, found);
    if (problems.length > 0) left = await compare(context, at, found);
  }
  return problems.map((problem) => ({ providerRef, problem, isRepaired: !left.includes(problem) }));
}

/** Payments that moved money since then, or whose refund or dispute can still change. */
async function knownSince({ db }: Context, orgId: string, since: Date): Promise<string[]> {
  const doubtedSince = new Date(since.getTime() - REFUND_DOUBT_MS).toISOString();
  const booked = db
    .selectFrom('moneyRows')
    .select('paymentId')
    .where('orgId', '=', orgId)
    .where('bookedAt', '>=', since.toISOString());
  const undecided = db
    .selectFrom('paymentReturns')
    .select('paymentId')
    .where('orgId', '=', orgId)
    .where((eb) => eb('status', '=', 'pending').or('createdAt', '>=', doubtedSince));
  const payments = await db
    .selectFrom('payments')
    .select('providerRef')
    .where('id', 'in', booked.union(undecided))
    .execute();
  return payments.flatMap(({ providerRef }) => providerRef ?? []);
}

export async function reconcileSeller(
  context: Context,
  { id, account }: { id: string; account: string },
  { since, repair }: Options,
): Promise<Omit<Difference, 'seller'>[]> {
  const refs = new Set([
    ...(await atProvider(() => context.payments.forAccount(account).listChanged(since))),
    ...(await knownSince(context, id, since)),
  ]);
  const found = await atProvider.map(refs, (providerRef) =>
    reconcileOne(context, { account, providerRef }, repair),
  );
  return found.flat();
}

/** Compares the money rows with the provider. A repair settles each payment as a webhook would have. */
export async function reconcile(context: Context, options: Options): Promise<Difference[]> {
  const differences: Difference[] = [];
  for (const { id, name, payoutAccount: account } of await context.db
    .selectFrom('organizations')
    .selectAll()
    .execute()) {
    if (!account) continue;
    // One seller that has left the provider must not stop the rest.
    const found = await reconcileSeller(context, { id, account }, options).catch(
      (error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        return [
          { providerRef: account, problem: 'the account could not be read', isRepaired: false },
        ];
      },
    );
    differences.push(...found.map((difference) => ({ ...difference, seller: name })));
  }
  return differences;
}
