import * as Stripe from '@stripe/stripe-react-native';
import { render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import StripePayment from './payment';
import { redirectSystemPath } from './payment-link';

jest.mock('@stripe/stripe-react-native', () => ({
  PaymentSheetError: { Failed: 'Failed' },
  handleURLCallback: jest.fn(),
  initStripe: async () => {},
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(),
}));

jest.mock('expo-linking', () => ({ createURL: (path) => `fishingpermits://${path}` }));

async function open() {
  const outcome = jest.fn();
  const steps = ['onSubmitted', 'onClose', 'onFailure'].map((name) => [name, () => outcome(name)]);
  await render(<StripePayment setup={{}} {...Object.fromEntries(steps)} />);
  await waitFor(() => expect(outcome).toHaveBeenCalledTimes(1));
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
