import { render, waitFor } from '@testing-library/react-native';
import StripePayment from './payment.web';

const mockConfirmPayment = jest.fn();
const mockWallets = jest.fn(() => null);
jest.mock('@stripe/stripe-js/pure', () => ({ loadStripe: async () => ({}) }));
jest.mock('@stripe/react-stripe-js', () => ({
  Elements: ({ children }) => children,
  ExpressCheckoutElement: (props) => mockWallets(props),
  PaymentElement: () => null,
  useElements: () => ({}),
  useStripe: () => ({ confirmPayment: mockConfirmPayment }),
}));
Object.assign(window, { location: { href: 'https://example.com/checkout' } });

test.each([
  ['a payment that went through', { paymentIntent: { status: 'succeeded' } }, undefined],
  ['a closed Swish dialog', { paymentIntent: { status: 'requires_action' } }, 'Not approved'],
  ['a decline', { error: { message: 'Declined' } }, 'Declined'],
  [
    'a second press after Swish was approved',
    { error: { message: 'Paid', payment_intent: { status: 'succeeded' } } },
    undefined,
  ],
])('%s is told apart from the rest', async (_, result, problem) => {
  const [onSubmitted, frame] = [jest.fn(), jest.fn(() => null)];
  mockConfirmPayment.mockResolvedValueOnce(result);
  await render(
    <StripePayment setup={{}} notApproved="Not approved" onSubmitted={onSubmitted}>
      {frame}
    </StripePayment>,
  );
  expect(await frame.mock.lastCall[0].submit()).toBe(problem);
  expect(onSubmitted).toHaveBeenCalledTimes(problem ? 0 : 1);
});

test('a wallet confirms the same payment as a card does', async () => {
  const onSubmitted = jest.fn();
  mockConfirmPayment.mockResolvedValueOnce({ paymentIntent: { status: 'succeeded' } });
  await render(
    <StripePayment setup={{}} sellerName="Vänerns FVO" onSubmitted={onSubmitted}>
      {({ fields }) => fields((attempt) => void attempt())}
    </StripePayment>,
  );
  const [{ options, onConfirm }] = mockWallets.mock.lastCall;
  expect(options.business).toEqual({ name: 'Vänerns FVO' });
  onConfirm();
  await waitFor(() => expect(onSubmitted).toHaveBeenCalledTimes(1));
});
