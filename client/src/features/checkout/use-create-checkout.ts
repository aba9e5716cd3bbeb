import { createCheckout, type PurchaseLine } from '@fishing-permits/domain/api/checkout';
import type { Reply } from '@fishing-permits/domain/api/endpoint';
import { requestGuestCode } from '@fishing-permits/domain/api/guests';
import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import type { Area } from '@fishing-permits/domain/schemas/area';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { api } from '@/data/api';
import { refreshArea } from '@/data/catalogue';
import { checkoutDraft, type Line, type Purchase } from '@/data/unfinished-payment';
import { noteInDraft } from './draft';

type Checkout = Reply<typeof createCheckout>;
/** Gives null when a guest has been mailed a code, which must come with the next call. */
type CreateCheckout = (purchase: Purchase, code?: string) => Promise<Checkout | null>;

/** These mean that the area on screen is out of date. */
const STALE: ErrorCode[] = ['price_changed', 'terms_changed', 'not_on_sale', 'payments_paused'];
/** These mean that the request's id cannot be used again. */
const SPENT: ErrorCode[] = ['checkout_lapsed', 'request_changed'];

const isRefused = (error: unknown, codes: ErrorCode[]): boolean =>
  error instanceof Refusal && codes.includes(error.code);

/** Sends the draft's `requestId`, so that a try after a lost reply gets the same checkout. */
export function useCreateCheckout(area: Area): CreateCheckout {
  // A sync may change the price under the buyer's thumb. They are held to what they first saw.
  const seen = useRef(area);
  // A code works more than once, so a guest whose card is declined is not asked for another.
  const accepted = useRef(new Map<string | undefined, string | undefined>());

  function asSeen(line: Line): PurchaseLine {
    const product = [...seen.current.products, ...area.products].find(
      ({ id }) => id === line.productId,
    );
    const expectedPriceOre = product?.priceOre ?? null;
    return { ...line, expectedPriceOre, expectedSnapshotId: product?.snapshotId ?? null };
  }

  async function send({ others, email, ...first }: Purchase, code?: string): Promise<Checkout> {
    const requestId = (await checkoutDraft.read())?.requestId ?? randomUUID();
    const body = { ...asSeen(first), others: others?.map(asSeen), email, code, requestId };
    const checkout = await api(createCheckout, { body });
    accepted.current.set(email, code);
    return checkout;
  }

  return async (purchase, typedCode) => {
    const code = typedCode ?? accepted.current.get(purchase.email);
    try {
      return await send(purchase, code).catch(async (error: unknown) => {
        if (!isRefused(error, SPENT)) throw error;
        await noteInDraft({ requestId: randomUUID() });
        return send(purchase, code);
      });
    } catch (error) {
      if (isRefused(error, STALE))
        seen.current = await refreshArea(area.id).catch(() => seen.current);
      const needsCode = !typedCode && isRefused(error, ['email_unconfirmed', 'wrong_code']);
      if (!purchase.email || !needsCode) throw error;
      await api(requestGuestCode, { body: { email: purchase.email } });
      await noteInDraft({ awaitsCode: true });
      return null;
    }
  };
}
