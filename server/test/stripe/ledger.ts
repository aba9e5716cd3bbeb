/**
 * What the stand-in for Stripe remembers, written from the SDK's types and Stripe's documentation.
 * It agrees with what we believe about Stripe, so it cannot show that those beliefs are right.
 */
import { randomUUID } from 'node:crypto';

export class StripeFault extends Error {
  status: number;
  body: object;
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

export function createLedger(now: () => Date) {
  const items = new Map<string, Item>();
  /** Not yet delivered. Tests take them in any order, or never. */
  const events: object[] = [];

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
      type,
      account: item.account,
      data: { object: structuredClone(item) },
    });
  const funds = (account: string, fee_details: object[]) =>
    add('txn', 'balance_transaction', account, { currency: 'sek', fee_details });
  const isOpen = (intent: Item) => intent.status.startsWith('requires_');

  function capture(intent: Item) {
    const { id, account, amount, application_fee_amount: fee } = intent;
    const fees = [
      { type: 'stripe_fee', amount: Math.round(amount * 0.015) + 180 },
      ...(fee ? [{ type: 'application_fee', amount: fee }] : []),
    ];
    const charge = add('ch', 'charge', account, {
      payment_intent: id,
      disputed: false,
      application_fee: fee ? `fee_${id}` : null,
      balance_transaction: funds(account, fees),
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
    else capture(intent);
    return intent;
  }

  function cancel(intent: Item) {
    if (!isOpen(intent)) throw new StripeFault(400, 'payment_intent_unexpected_state');
    intent.status = 'canceled';
    tell('payment_intent.canceled', intent);
    return intent;
  }

  const refundedOre = (intent: Item) =>
    (get(intent.latest_charge).refunds.data as Item[])
      .filter(({ status }) => status !== 'failed')
      .reduce((sum, { amount }) => sum + amount, 0);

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
      status: 'succeeded',
      metadata,
    });
    charge.refunds.data.unshift(made);
    if (returnsFee)
      charge.feeRefunds.unshift(
        add('fr', 'fee_refund', 'platform', {
          amount: Math.round((intent.application_fee_amount * made.amount) / intent.amount),
        }),
      );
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
    const withdrawal = funds(inquiry.account, [{ type: 'stripe_fee', amount: 20_000 }]);
    Object.assign(inquiry, { status: 'needs_response', balance_transactions: [withdrawal] });
    tell('charge.dispute.funds_withdrawn', inquiry);
    return inquiry;
  }

  /** What a bank decides later about a refund or a dispute. */
  function conclude(item: Item, status: 'failed' | 'won' | 'lost') {
    item.status = status;
    tell(status === 'failed' ? 'refund.failed' : 'charge.dispute.closed', item);
  }

  function setAccountStatus(id: string, status: 'active' | 'restricted') {
    get(id).configuration.merchant.capabilities.card_payments = { status };
    tell('account.updated', { ...get(id), object: 'account', account: id });
  }

  return {
    events,
    add,
    get,
    all,
    capture,
    pay,
    cancel,
    refund,
    refundedOre,
    inquire,
    escalate,
    dispute: (id: string) => escalate(inquire(id)),
    conclude,
    setAccountStatus,
  };
}
