/** What Checkout opens with, and how what is typed there is kept. */
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { DAY_MS, swedishDay, swedishDayAndTime } from '@fishing-permits/domain/swedish-time';
import { randomUUID } from 'expo-crypto';
import { lastGuestEmail } from '@/data/guest-orders';
import { type CheckoutDraft, checkoutDraft, unfinishedPayment } from '@/data/unfinished-payment';
import { serverNow } from '@/platform/clock';
import {
  type CheckoutValues,
  type LineValues,
  type Products,
  productWith,
  sharesStart,
} from './checkout-values';

/** Who came to Checkout, and by which link. */
export interface Visit {
  profile: Profile | null;
  areaId: string;
  productId: string | undefined;
  /** The license that is being bought again. */
  earlier: License | null;
}

export function emptyLine(productId: string, startDate: string): LineValues {
  const holder = { holderName: '', holderPhone: null, answer: null, companions: [] };
  return { productId, startDate, startHour: null, ...holder };
}

function boughtAgain(license: License): LineValues {
  const { productId, holderName, holderPhone, answer, companions, validFrom } = license;
  const isAhead = new Date(validFrom) > serverNow();
  const startDate = swedishDay(isAhead ? validFrom : serverNow());
  const startHour = (isAhead && Number(swedishDayAndTime(validFrom).slice(11, 13))) || null;
  return { productId, startDate, startHour, holderName, holderPhone, answer, companions };
}

export function freshValues(visit: Visit, products: Products): CheckoutValues {
  const { profile, productId = products[0].id, earlier } = visit;
  const holderName = profile?.displayName ?? '';
  const line = earlier
    ? boughtAgain(earlier)
    : { ...emptyLine(productId, swedishDay(serverNow())), holderName };
  return { ...line, others: [], email: profile ? undefined : (lastGuestEmail.current() ?? '') };
}

/** The draft for this visit, if there is one. A guest's is still there after they have signed in. */
function draftFor({ profile, areaId, earlier }: Visit): CheckoutDraft | null {
  const draft = checkoutDraft.current();
  const fits =
    draft?.areaId === areaId &&
    [null, profile?.userId].includes(draft.userId) &&
    (!earlier || earlier.id === draft.fromLicenseId) &&
    serverNow().getTime() - draft.savedAtMs < DAY_MS;
  return fits ? draft : null;
}

/** Version 0.1.0 kept no draft, only the purchase of the payment under way. */
function releasedDraft({ profile, areaId, earlier }: Visit): CheckoutValues | undefined {
  const payment = unfinishedPayment.current();
  if (!payment || payment.orderId || earlier) return undefined;
  if (payment.areaId !== areaId || payment.userId !== profile?.userId) return undefined;
  return { ...payment.purchase, companions: payment.purchase.companions ?? [], others: [] };
}

/** A buyer finds the form as they left it, except that the permit which they tapped always wins. */
export function openingValues(visit: Visit, products: Products): CheckoutValues {
  const fresh = freshValues(visit, products);
  const left = draftFor(visit)?.values ?? releasedDraft(visit) ?? fresh;
  const before = productWith(products, left.productId);
  const tapped = productWith(products, visit.productId ?? left.productId);
  function withTapped<Each extends LineValues>(line: Each): Each {
    if (line.productId !== left.productId) return line;
    const startDate = sharesStart(before, tapped) ? line.startDate : swedishDay(serverNow());
    return { ...line, productId: tapped.id, startDate };
  }
  const email = visit.profile ? undefined : left.email;
  return { ...withTapped(left), others: left.others.map(withTapped), email };
}

export function isDrafted(draft: CheckoutDraft | null, values: CheckoutValues): boolean {
  return JSON.stringify(draft?.values) === JSON.stringify(values);
}

/** Other values are another request, with an id of its own. */
export function saveDraft(visit: Visit, typed: CheckoutValues): Promise<void> {
  const { profile, areaId, earlier } = visit;
  const owner = { userId: profile?.userId ?? null, areaId, fromLicenseId: earlier?.id };
  // The form goes on changing its own object.
  const values = structuredClone(typed);
  const savedAtMs = serverNow().getTime();
  return checkoutDraft.update((draft) => ({
    ...(draft && isDrafted(draft, values) ? draft : { values, requestId: randomUUID() }),
    ...owner,
    savedAtMs,
  }));
}

export function noteInDraft(facts: Partial<CheckoutDraft>): Promise<void> {
  return checkoutDraft.update((draft) => draft && { ...draft, ...facts });
}
