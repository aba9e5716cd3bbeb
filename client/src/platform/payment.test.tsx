import * as Stripe from '@stripe/stripe-react-native';
import { render, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import StripePayment from './payment';
import { redirectSystemPath } from './payment-link';

jest.mock('@stripe/stripe-react-native', () => ({
  PaymentSheetError: { Failed: 'Failed' },
  handleURLCallback: jest.fn(),
  PlatformPayError: { Canceled: 'Canceled' },
  PlatformPay: { PaymentType: { Immediate: 'Immediate' }, ButtonType: { Buy: 1 } },
  PlatformPayButton: jest.fn(() => null),
  isPlatformPaySupported: async () => true,
  confirmPlatformPayPayment: jest.fn(),
  initStripe: jest.fn(async () => {}),
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(),
}));

jest.mock('expo-linking', () => ({ createURL: (path) => `fishingpermits://${path}` }));

const WALLET_SETTINGS = {
  EXPO_PUBLIC_APPLE_MERCHANT_ID: 'merchant.example',
  EXPO_PUBLIC_GOOGLE_PAY: 'true',
};
afterEach(() => Object.keys(WALLET_SETTINGS).forEach((name) => delete process.env[name]));

/** Gives what the app's sheet is handed, and the steps that were taken. */
async function show() {
  const [outcome, frame] = [jest.fn(), jest.fn(({ fields }) => fields((attempt) => attempt()))];
  const steps = ['onSubmitted', 'onClose', 'onFailure'].map((name) => [name, () => outcome(name)]);
  const setup = { publishableKey: 'pk_test_1', clientSecret: 'pi_secret' };
  await render(
    <StripePayment
      setup={setup}
      sellerName="Vänerns FVO"
      amountOre={37_500}
      {...Object.fromEntries(steps)}
    >
      {frame}
    </StripePayment>,
  );
  await waitFor(() => expect(frame.mock.lastCall[0].isReady).toBe(true));
  return { outcome, submit: frame.mock.lastCall[0].submit };
}

async function open() {
  const { outcome, submit } = await show();
  await submit();
  expect(outcome).toHaveBeenCalledTimes(1);
  return outcome.mock.lastCall[0];
}

test.each([
  [undefined, 'onSubmitted'],
  [{ code: 'Timeout' }, 'onClose'],
  [{ code: 'Failed' }, 'onFailure'],
])('a sheet that ends with the error %j calls %s', async (error, step) => {
  Stripe.presentPaymentSheet.mockResolvedValueOnce({ error });
  expect(await open()).toBe(step);
});

test('a sheet that cannot be prepared is a failure', async () => {
  Stripe.initPaymentSheet.mockResolvedValueOnce({ error: { code: 'Failed' } });
  expect(await open()).toBe('onFailure');
});

test('the link back from the bank goes to Stripe, and other links to the router', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  Stripe.presentPaymentSheet.mockResolvedValueOnce({});
  await open();
  const url = `${Stripe.initPaymentSheet.mock.lastCall[0].returnURL}?payment_intent=pi_1`;
  listen.mock.lastCall[1]({ url });
  expect(Stripe.handleURLCallback).toHaveBeenCalledWith(url);
  expect(redirectSystemPath({ path: url, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: '/areas/1', initial: true })).toBe('/areas/1');
});

test('an app that was built without the wallets’ settings offers neither', async () => {
  Stripe.PlatformPayButton.mockClear();
  Stripe.presentPaymentSheet.mockResolvedValueOnce({});
  await open();
  const [{ applePay, googlePay }] = Stripe.initPaymentSheet.mock.lastCall;
  expect(applePay ?? googlePay).toBeUndefined();
  expect(Stripe.PlatformPayButton).not.toHaveBeenCalled();
});

test('the phone’s wallet pays from its own button, and is in Stripe’s sheet too', async () => {
  Object.assign(process.env, WALLET_SETTINGS);
  const [wallet, details] = Platform.select({
    ios: ['applePay', { cartItems: [{ label: 'Vänerns FVO', amount: '375.00' }] }],
    android: ['googlePay', { testEnv: true, merchantName: 'Vänerns FVO' }],
  });
  const { outcome, submit } = await show();
  expect(Stripe.initStripe.mock.lastCall[0].merchantIdentifier).toBe('merchant.example');
  const [{ onPress }] = Stripe.PlatformPayButton.mock.lastCall;

  Stripe.confirmPlatformPayPayment.mockResolvedValueOnce({ error: { code: 'Canceled' } });
  expect(await onPress()).toBeUndefined();
  Stripe.confirmPlatformPayPayment.mockResolvedValueOnce({
    error: { code: 'Failed', localizedMessage: 'Declined' },
  });
  expect(await onPress()).toBe('Declined');
  expect(outcome).not.toHaveBeenCalled();
  Stripe.confirmPlatformPayPayment.mockResolvedValueOnce({});
  await onPress();
  expect(outcome).toHaveBeenCalledWith('onSubmitted');
  expect(Stripe.confirmPlatformPayPayment.mock.lastCall).toMatchObject([
    'pi_secret',
    { [wallet]: { merchantCountryCode: 'SE', currencyCode: 'SEK', ...details } },
  ]);

  Stripe.presentPaymentSheet.mockResolvedValueOnce({});
  await submit();
  expect(Stripe.initPaymentSheet.mock.lastCall[0][wallet].merchantCountryCode).toBe('SE');
});
