/**
 * What the stand-in for Stripe remembers, written from the SDK's types and Stripe's documentation.
 * It agrees with what we believe about Stripe, so it cannot show that those beliefs are right.
 */
import { randomUUID } from 'node:crypto';

export class StripeFault extends Error {
  status: number;
  body: object;
  isReplayed = false;
  constructor(status: number, code: string, type = 'invalid_request_error') {
    super(code);
    this.status = status;
    this.body = { error: { type, code, message: code } };
  }
}

export interface Item {
  id: string;
  object: string;
  account: string;
  created: number;
  // oxlint-disable-next-line typescript/no-explicit-any -- as loose as the JSON that it stands for
  [field: string]: any;
}

/** Stripe's test payment methods, and how each is declined. */
const DECLINES: Record<string, object> = {
  pm_card_chargeDeclined: { code: 'card_declined', decline_code: 'generic_decline' },
  pm_card_chargeDeclinedInsufficientFunds: {
    code: 'card_declined',
    decline_code: 'insufficient_funds',
  },
  pm_card_chargeDeclinedExpiredCard: { code: 'expired_card' },
};

type Status = 'active' | 'restricted';

export function configurationOf(cards: Status, swish = cards, payouts = cards) {
  const capabilities = {
    card_payments: { status: cards },
    swish_payments: { status: swish },
    stripe_balance: { payouts: { status: payouts } },
  };
  return { merchant: { capabilities } };
}

export function createLedger(now: () => Date) {
  const items = new Map<string, Item>();
  /** Not yet delivered. Tests take them in any order, or never. */
  const events: object[] = [];
  /** The accounts whose balance is too small for a refund. */
  const shortOfFunds = new Set<string>();

  function add(prefix: string, object: string, account: string, fields: object) {
    const item: Item = {
      id: `${prefix}_${randomUUID().replaceAll('-', '')}`,
      object,
      account,
      created: Math.floor(now().getTime() / 1000),
      ...fields,
    };
    items.set(item.id, item);
    return item;
  }
  function get(id: string, account?: string) {
    const item = items.get(id);
    if (!item || (account && item.account !== account))
      throw new StripeFault(404, 'resource_missing');
    return item;
  }
  const all = (object: string) => [...items.values()].filter((item) => item.object === object);
  const tell = (type: string, item: Item) =>
    void events.push({
      id: `evt_${events.length}`,
      object: 'event',
      livemode: false,
      created: Math.floor(now().getTime() / 1000),
      type,
      account: item.account,
      data: { object: structuredClone(item) },
    });
  const funds = (account: string, amount: number, fee_details: object[] = []) =>
    add('txn', 'balance_transaction', account, { currency: 'sek', amount, fee_details });
  const isOpen = (intent: Item) => intent.status.startsWith('requires_');

  function capture(intent: Item, type: 'card' | 'swish' = 'card') {
    const { id, account, amount, application_fee_amount: fee } = intent;
    const fees = [
      { type: 'stripe_fee', amount: Math.round(amount * 0.015) + 180 },
      ...(fee ? [{ type: 'application_fee', amount: fee }] : []),
    ];
    const charge = add('ch', 'charge', account, {
      payment_intent: id,
      disputed: false,
      application_fee: fee ? `fee_${id}` : null,
      balance_transaction: funds(account, amount, fees),
      payment_method_details: { type },
      refunds: { data: [] },
      feeRefunds: [],
    });
    Object.assign(intent, {
      status: 'succeeded',
      amount_received: amount,
      latest_charge: charge.id,
      last_payment_error: null,
    });
    tell('payment_intent.succeeded', intent);
  }

  /** What the buyer does in Stripe's fields. */
  function pay(id: string, method = 'pm_card_visa') {
    const intent = get(id);
    if (!isOpen(intent)) throw new StripeFault(400, 'payment_intent_unexpected_state');
    const decline = DECLINES[method];
    if (decline) {
      Object.assign(intent, { status: 'requires_payment_method', last_payment_error: decline });
      tell('payment_intent.payment_failed', intent);
      throw new StripeFault(402, 'card_declined', 'card_error');
    }
    if (method === 'pm_card_threeDSecure2Required')
      Object.assign(intent, { status: 'requires_action', last_payment_error: null });
    else capture(intent, method === 'pm_swish' ? 'swish' : 'card');
    return intent;
  }

  function cancel(intent: Item) {
    if (!isOpen(intent)) throw new StripeFault(400, 'payment_intent_unexpected_state');
    intent.status = 'canceled';
    tell('payment_intent.canceled', intent);
    return intent;
  }

  const refundsOre = (intent: Item, statuses: string[]) =>
    (get(intent.latest_charge).refunds.data as Item[])
      .filter(({ status }) => statuses.includes(status))
      .reduce((sum, { amount }) => sum + amount, 0);
  const refundedOre = (intent: Item) => refundsOre(intent, ['succeeded', 'pending']);

  /** With too small a balance, a card's refund waits and any other kind fails. */
  function refundOutcome({ account, payment_method_details: { type } }: Item) {
    if (!shortOfFunds.has(account)) return { status: 'succeeded' };
    return type === 'card'
      ? { status: 'pending', pending_reason: 'insufficient_funds' }
      : { status: 'failed', failure_reason: 'insufficient_funds' };
  }

  /** The seller's balance is large enough again, and the refunds that waited are sent. */
  function topUp(account: string) {
    shortOfFunds.delete(account);
    for (const item of all('refund')) {
      if (item.account !== account || item.status !== 'pending') continue;
      Object.assign(item, { status: 'succeeded', pending_reason: undefined });
      tell('refund.updated', item);
    }
  }

  /** Never more than is left of the platform's fee. */
  function refundFee(id: string, amount: number) {
    const intent = get(id);
    const { feeRefunds } = get(intent.latest_charge);
    const left = feeRefunds.reduce(
      (ore: number, made: Item) => ore - made.amount,
      intent.application_fee_amount,
    );
    feeRefunds.unshift(add('fr', 'fee_refund', 'platform', { amount: Math.min(amount, left) }));
    return feeRefunds[0];
  }

  /** Through the API, or with no metadata as in the seller's dashboard. */
  function refund(id: string, { amount = 0, metadata = {}, returnsFee = false } = {}) {
    const intent = get(id);
    if (intent.status !== 'succeeded') throw new StripeFault(400, 'charge_not_refundable');
    const charge = get(intent.latest_charge);
    const left = intent.amount - refundedOre(intent);
    if (charge.disputed) throw new StripeFault(400, 'charge_disputed');
    if (left === 0 || amount > left) throw new StripeFault(400, 'charge_already_refunded');
    const made = add('re', 'refund', intent.account, {
      payment_intent: id,
      charge: charge.id,
      amount: amount || left,
      metadata,
      ...refundOutcome(charge),
    });
    charge.refunds.data.unshift(made);
    if (returnsFee && made.status !== 'failed')
      refundFee(id, Math.round((intent.application_fee_amount * made.amount) / intent.amount));
    tell('charge.refunded', charge);
    return made;
  }

  /** A bank's question about a charge, which takes no money. */
  function inquire(id: string) {
    const { account, amount, latest_charge: charge } = get(id);
    get(charge).disputed = true;
    const fields = { payment_intent: id, charge, amount, balance_transactions: [] };
    const made = add('dp', 'dispute', account, { ...fields, status: 'warning_needs_response' });
    tell('charge.dispute.created', made);
    return made;
  }

  function escalate(inquiry: Item) {
    const withdrawal = funds(inquiry.account, -inquiry.amount, [
      { type: 'stripe_fee', amount: 20_000 },
    ]);
    Object.assign(inquiry, { status: 'needs_response', balance_transactions: [withdrawal] });
    tell('charge.dispute.funds_withdrawn', inquiry);
    return inquiry;
  }

  /** What a bank decides later about a refund or a dispute. */
  function conclude(item: Item, status: 'failed' | 'won' | 'lost') {
    item.status = status;
    if (status !== 'failed') {
      // Even a lost dispute gives back the part that the seller had already refunded.
      const regained = status === 'won' ? item.amount : refundedOre(get(item.payment_intent));
      if (regained > 0) item.balance_transactions.push(funds(item.account, regained));
    }
    tell(status === 'failed' ? 'refund.failed' : 'charge.dispute.closed', item);
  }

  /** Sets the status of cards, and of Swish and payouts too unless they are given their own. */
  function setAccountStatus(id: string, status: Status, { swish = status, payouts = status } = {}) {
    get(id).configuration = configurationOf(status, swish, payouts);
    tell('account.updated', { ...get(id), object: 'account', account: id });
  }

  return {
    events,
    shortOfFunds,
    topUp,
    tell,
    add,
    get,
    all,
    capture,
    pay,
    cancel,
    refund,
    refundFee,
    refundedOre,
    waitingOre: (intent: Item) => refundsOre(intent, ['pending']),
    inquire,
    escalate,
    dispute: (id: string) => escalate(inquire(id)),
    conclude,
    setAccountStatus,
  };
}
