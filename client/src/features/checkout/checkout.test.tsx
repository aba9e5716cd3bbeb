import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { cancelPayment, confirmPayment, testPayment } from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import * as Stripe from '@stripe/stripe-react-native';
import { fakeApi, goOffline, seedDevice, server } from '@test/device';
import { currentHref, renderScreens } from '@test/render';
import {
  IDS,
  sampleArea,
  sampleId,
  sampleLicense,
  sampleProduct,
  sampleProfile,
} from '@test/samples';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ResumePayment } from '@/features/payments/resume-payment';
import { useUnfinishedPayment } from '@/features/payments/follow-payment';
import { redirectSystemPath } from '@/platform/payment-link';
import { CheckoutScreen } from './checkout-screen';

jest.mock('@stripe/stripe-react-native', () => ({
  PaymentSheetError: { Failed: 'Failed', Canceled: 'Canceled' },
  initStripe: jest.fn(async () => {}),
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(async () => ({})),
}));

const PAID = { status: 'paid', license: sampleLicense() };
const started = (provider) => ({
  licenseId: IDS.license,
  paymentId: sampleId(50),
  amountOre: 12_500,
  sheet: {
    provider,
    offersSwish: true,
    publishableKey: 'pk_test',
    account: 'acct_seller',
    clientSecret: 'pi_secret',
  },
});
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const untilLicense = () => waitFor(() => expect(currentHref()).toBe(`/licenses/${IDS.license}`));

async function open(
  provider,
  records = { signedInAs: sampleProfile() },
  Checkout = CheckoutScreen,
) {
  await seedDevice({ areas: [sampleArea()], ...records });
  fakeApi.on(cancelPayment, () => ({ status: 'declined', reason: 'lapsed' }));
  await renderScreens(
    { 'checkout/[areaId]': Checkout, 'licenses/[id]': () => null, 'sign-in': () => null },
    `/checkout/${IDS.area}`,
  );
  return fakeApi.on(createCheckout, () => started(provider));
}

test('a guest is sent to sign in, and back', async () => {
  await open('local', {});
  await waitFor(() =>
    expect(decodeURIComponent(currentHref())).toBe(`/sign-in?next=/checkout/${IDS.area}`),
  );
});

test('a decline shows its reason and keeps the form, and the next card buys', async () => {
  await open('local');
  fakeApi.on(testPayment, () => ({ needsApproval: false }));
  fakeApi.on(confirmPayment, () => ({ status: 'declined', reason: 'card_declined' }));
  await userEvent.type(await screen.findByLabelText('Phone (optional)'), '070-174 06 05');
  for (const name of [/^Buy for/, 'Declined', /^Pay 125/]) await press(name);
  expect(await screen.findByText(/card was declined/)).toBeVisible();
  expect(screen.getByLabelText('Phone (optional)')).toHaveDisplayValue('070-174 06 05');

  fakeApi.on(confirmPayment, () => PAID);
  for (const name of [/^Buy for/, 'Approved', /^Pay 125/]) await press(name);
  await untilLicense();
});

test('a payment that Checkout follows is not resumed as well, however late that code loads', async () => {
  await open('local', undefined, function WithLateResuming() {
    return (
      <>
        <CheckoutScreen />
        {useUnfinishedPayment() && <ResumePayment />}
      </>
    );
  });
  fakeApi.on(testPayment, () => ({ needsApproval: false }));
  const confirm = fakeApi.on(confirmPayment, () => PAID);
  for (const name of [/^Buy for/, 'Approved']) await press(name);
  expect(confirm).not.toHaveBeenCalled();
  await press(/^Pay 125/);
  await untilLicense();
  expect(confirm).toHaveBeenCalledTimes(1);
});

test('Stripe’s sheet opens on the seller’s account after the Swish notice, and closing it cancels the payment', async () => {
  await open('stripe');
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
  await open('local');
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
  await open('local');
  await act(goOffline);
  expect(await screen.findByText('Purchase needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeDisabled();
});

test.each([
  ['refund_owed', /the seller owes you the money/],
  ['seller_disconnected', /seller can no longer take payments/],
])('a payment that ended as %s says so, and is not asked about again', async (reason, text) => {
  await open('local');
  fakeApi.on(testPayment, () => ({ needsApproval: false }));
  fakeApi.on(confirmPayment, () => ({ status: 'declined', reason }));
  for (const name of [/^Buy for/, 'Approved', /^Pay 125/]) await press(name);
  expect(await screen.findByText(text)).toBeVisible();
  await press(/^Buy for/);
  expect(await screen.findByRole('button', { name: /^Pay 125/ })).toBeVisible();
  expect(fakeApi.requests).not.toContain('POST /api/cancel-payment');
});
