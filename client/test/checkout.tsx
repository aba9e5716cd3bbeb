/** Checkout on a seeded device, with canned replies for the payment. */
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { cancelPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { CheckoutScreen } from '@/features/checkout/checkout-screen';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { fakeApi, seedDevice } from './device';
import { currentHref, renderScreens } from './render';
import { IDS, sampleArea, sampleId, sampleLicense, sampleProduct, sampleProfile } from './samples';

export const CHECKOUT = `/checkout/${IDS.area}`;
export const ORDER_ID = sampleId(59);
export const DAY_PERMIT = sampleProduct();
export const SEASON_PERMIT = sampleProduct({
  id: sampleId(60),
  name: 'Year',
  translations: {},
  priceOre: 120_000,
  kind: 'season',
  durationHours: null,
  season: { from: '01-01', to: '12-31' },
});

export const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
export const write = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const untilAt = (href: string) => waitFor(() => expect(currentHref()).toBe(href));
export const goTo = (href: string) =>
  act(async () => (href === 'back' ? router.back() : router.push(href)));

export const bodiesOf = (route: jest.Mock) => route.mock.calls.map(([{ body }]) => body);

export async function buy() {
  for (const name of [/^Buy for/, 'Approved', /^Pay /]) await press(name);
}

export function paidFor(...names: string[]) {
  const licenses = names.map((holderName, line) =>
    sampleLicense({ holderName, orderId: ORDER_ID, ...(line > 0 && { id: sampleId(70 + line) }) }),
  );
  return { status: 'paid', license: licenses[0], licenses };
}

/** Gives the mock of `create-checkout`. */
export async function openCheckout({
  at = CHECKOUT,
  provider = 'local',
  isGuest = false,
  products = [DAY_PERMIT, SEASON_PERMIT],
  licenses = [],
  before = async () => {},
} = {}) {
  const signedInAs = isGuest ? undefined : sampleProfile();
  await seedDevice({ areas: [sampleArea({ products })], licenses, signedInAs });
  await before();
  fakeApi.on(cancelPayment, () => ({ status: 'declined', reason: 'lapsed' }));
  fakeApi.on(testPayment, () => ({ needsApproval: false }));
  await renderScreens(
    {
      index: () => null,
      'checkout/[areaId]': CheckoutScreen,
      'licenses/[id]': () => null,
      'orders/[id]': () => null,
      'sign-in': SignInScreen,
    },
    at,
  );
  const keys = { publishableKey: 'pk_test', account: 'acct_seller', clientSecret: 'pi_secret' };
  return fakeApi.on(createCheckout, ({ body }) => ({
    orderId: ORDER_ID,
    ...(isGuest && { orderToken: 'order-token' }),
    licenseId: IDS.license,
    paymentId: sampleId(50),
    amountOre: [body, ...(body.others ?? [])].reduce((sum, line) => sum + line.expectedPriceOre, 0),
    sheet: { provider, offersSwish: true, ...keys },
  }));
}
