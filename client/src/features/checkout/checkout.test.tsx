import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { confirmPayment } from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import * as Stripe from '@stripe/stripe-react-native';
import { CHECKOUT, openCheckout, paidFor, press, untilAt } from '@test/checkout';
import { fakeApi, goOffline, server } from '@test/device';
import { currentHref } from '@test/render';
import { IDS, sampleArea, sampleProduct } from '@test/samples';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { redirectSystemPath } from '@/platform/payment-link';

jest.mock('@stripe/stripe-react-native', () => ({
  PaymentSheetError: { Failed: 'Failed', Canceled: 'Canceled' },
  initStripe: jest.fn(async () => {}),
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(async () => ({})),
}));

const PAID = paidFor('Åsa Öberg');
const untilLicense = () => untilAt(`/licenses/${IDS.license}`);

test('a guest is sent to sign in, and back', async () => {
  await openCheckout({ isGuest: true });
  await waitFor(() => expect(decodeURIComponent(currentHref())).toBe(`/sign-in?next=${CHECKOUT}`));
});

test('a decline shows its reason and keeps the form, and the next card buys', async () => {
  await openCheckout();
  fakeApi.on(confirmPayment, () => ({ status: 'declined', reason: 'card_declined' }));
  await userEvent.type(await screen.findByLabelText('Phone (optional)'), '070-174 06 05');
  for (const name of [/^Buy for/, 'Declined', /^Pay 125/]) await press(name);
  expect(await screen.findByText(/card was declined/)).toBeVisible();
  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('070-174 06 05');

  fakeApi.on(confirmPayment, () => PAID);
  for (const name of [/^Buy for/, 'Approved', /^Pay 125/]) await press(name);
  await untilLicense();
});

test('a payment that Checkout follows is asked about once, and only after it was made', async () => {
  await openCheckout();
  const confirm = fakeApi.on(confirmPayment, () => PAID);
  for (const name of [/^Buy for/, 'Approved']) await press(name);
  expect(confirm).not.toHaveBeenCalled();
  await press(/^Pay 125/);
  await untilLicense();
  expect(confirm).toHaveBeenCalledTimes(1);
});

test('Stripe’s sheet opens on the seller’s account after the Swish notice, and closing it cancels the payment', async () => {
  await openCheckout({ provider: 'stripe' });
  Stripe.presentPaymentSheet.mockResolvedValueOnce({ error: { code: 'Canceled' } });
  await press(/^Buy for/);
  expect(await screen.findByText(/Stripe takes over the seller’s claim/)).toBeVisible();
  expect(Stripe.presentPaymentSheet).not.toHaveBeenCalled();
  await press(/^Pay 125/);
  await waitFor(() => expect(fakeApi.requests).toContain('POST /api/cancel-payment'));
  expect(Stripe.initStripe).toHaveBeenCalledWith({
    publishableKey: 'pk_test',
    stripeAccountId: 'acct_seller',
    urlScheme: expect.stringMatching(/^\w+$/),
  });

  fakeApi.on(confirmPayment, () => PAID);
  for (const name of [/^Buy for/, /^Pay 125/]) await press(name);
  await untilLicense();
  const [{ returnURL, paymentIntentClientSecret }] = Stripe.initPaymentSheet.mock.lastCall;
  expect([
    paymentIntentClientSecret,
    redirectSystemPath({ path: returnURL, initial: false }),
  ]).toEqual(['pi_secret', null]);
});

test('a changed price is said before anything is charged, and a provider that is down keeps the form', async () => {
  await openCheckout();
  server.areas = [sampleArea({ products: [sampleProduct({ priceOre: 15_000 })] })];
  const create = fakeApi.on(createCheckout, ({ body }) => {
    throw new Refusal(body.expectedPriceOre === 15_000 ? 'payment_unavailable' : 'price_changed');
  });
  await press('Buy for 125,00 kr');
  expect(await screen.findByText(/price has changed/)).toBeVisible();
  await press('Buy for 150,00 kr');
  expect(await screen.findByText(/payment service/i)).toBeVisible();
  expect(create).toHaveBeenCalledTimes(2);
});

test('offline, buying is disabled with a note', async () => {
  await openCheckout();
  await act(goOffline);
  expect(await screen.findByText('Purchase needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeDisabled();
});

test.each([
  ['refund_owed', /the seller owes you the money/],
  ['seller_disconnected', /seller can no longer take payments/],
])('a payment that ended as %s says so, and is not asked about again', async (reason, text) => {
  await openCheckout();
  fakeApi.on(confirmPayment, () => ({ status: 'declined', reason }));
  for (const name of [/^Buy for/, 'Approved', /^Pay 125/]) await press(name);
  expect(await screen.findByText(text)).toBeVisible();
  await press(/^Buy for/);
  expect(await screen.findByRole('button', { name: /^Pay 125/ })).toBeVisible();
  expect(fakeApi.requests).not.toContain('POST /api/cancel-payment');
});
