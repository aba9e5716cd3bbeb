import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatOre, totalOre } from '@fishing-permits/domain/money';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import type { ProviderPayment } from '../../providers/payment/provider.ts';
import { type AtProvider, findPayment, recordOf } from './find-payment.ts';
import { type Movement, movementsOf, readMoneyRows } from './money-rows.ts';
import { openOrder } from './sealed-order.ts';
import { settlePayment } from './settle-payment.ts';
import { unpaidDebts } from './unpaid-debts.ts';

export interface Difference {
  seller: string;
  providerRef: string;
  problem: string;
  isRepaired: boolean;
}

type Finding = Omit<Difference, 'seller'>;

interface Options {
  since: Date;
  repair: boolean;
}

export const NO_ANSWER = 'the provider did not answer about it';

/** How many payments are read at once, however many sellers are being read. */
const atProvider = pLimit(8);

/** The longest that Stripe takes to report that a refund has failed. */
const REFUND_DOUBT_MS = 30 * DAY_MS;

/** Each movement as a whole, since the provider knows nothing of lines. */
function describe(movements: Movement[]): string[] {
  return [...Map.groupBy(movements, ({ kind, reference }) => `${kind} ${reference}`)]
    .filter(([, rows]) => totalOre(rows) !== 0)
    .map(([name, rows]) => `${name} of ${formatOre(totalOre(rows))}`);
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
      ? [
          `the sale of card ${order.lines.map(({ cardNumber }) => cardNumber).join(', ')} is missing here`,
        ]
      : ['a sale is missing here, and none of the HMAC_SECRETS opens its order'];
  }
  const booked = (await readMoneyRows(db, payment.id)).filter(({ isByHand }) => !isByHand);
  const ours = describe(booked);
  const theirs = describe(captured ? movementsOf(captured, [], now(), booked) : []);
  return [
    ...theirs.filter((row) => !ours.includes(row)).map((row) => `${row} is missing here`),
    ...ours
      .filter((row) => !theirs.includes(row))
      .map((row) => `${row} is missing at the provider`),
  ];
}

async function reconcileOne(context: Context, at: AtProvider, repair: boolean): Promise<Finding[]> {
  const { account, providerRef } = at;
  await context.payments.waitForTurn();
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
    // Also when the rows agree, since a dispute that is lost adds no row but revokes the licenses.
    const payment = await recordOf(context, account, found);
    if (payment) await settlePayment(context, payment, found);
    if (problems.length > 0) left = await compare(context, at, found);
  }
  return problems.map((problem) => ({ providerRef, problem, isRepaired: !left.includes(problem) }));
}

/** Payments that moved money since then, or whose refund or dispute can still change. */
async function knownSince(
  { db }: Context,
  { id: orgId, account }: { id: string; account: string },
  since: Date,
): Promise<string[]> {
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
    .where((eb) => eb('status', 'in', ['waiting', 'pending']).or('createdAt', '>=', doubtedSince));
  const payments = await db
    .selectFrom('payments')
    .select('providerRef')
    .where('id', 'in', booked.union(undecided))
    .where('account', '=', account)
    .execute();
  return payments.flatMap(({ providerRef }) => providerRef ?? []);
}

/** One payment or account that fails must not stop the rest. */
function reportingFailure(providerRef: string): (error: unknown) => Finding[] {
  return (error) => {
    if (!(error instanceof Refusal)) throw error;
    const problem = error.code === 'payment_unavailable' ? NO_ANSWER : error.message;
    return [{ providerRef, problem, isRepaired: false }];
  };
}

/** Null for a seller who has disconnected its account, which can then no longer be read. */
export async function reconcileSeller(
  context: Context,
  { id, account }: { id: string; account: string },
  { since, repair }: Options,
): Promise<Finding[] | null> {
  const changed = await atProvider(() => context.payments.forAccount(account).listChanged(since));
  if (!changed) {
    context.log.warn({ orgId: id }, 'the seller has disconnected its account');
    return null;
  }
  const refs = new Set([...changed, ...(await knownSince(context, { id, account }, since))]);
  const found = await atProvider.map(refs, (providerRef) =>
    reconcileOne(context, { account, providerRef }, repair).catch(reportingFailure(providerRef)),
  );
  return found.flat();
}

/** Compares the money rows with the provider. A repair settles each payment as a webhook would have. */
export async function reconcile(context: Context, options: Options): Promise<Difference[]> {
  const differences: Difference[] = [];
  const sellers = await context.db.selectFrom('organizations').selectAll().execute();
  for (const { id, name, payoutAccount: account } of sellers) {
    if (!account) continue;
    const found = await reconcileSeller(context, { id, account }, options).catch(
      reportingFailure(account),
    );
    for (const finding of found ?? []) differences.push({ ...finding, seller: name });
  }
  return [...differences, ...(await unpaidDebts(context))];
}
