import { size } from '@fishing-permits/domain/tokens';
import {
  Elements,
  ExpressCheckoutElement,
  PaymentElement,
  useElements,
  useStripe,
} from '@stripe/react-stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { type ReactNode, useState } from 'react';
import type { StripeFields, StripePaymentProps } from './payment.types';

function Fields(props: StripePaymentProps): ReactNode {
  const { sellerName, scheme, onSubmitted, onFailure, notApproved, children } = props;
  const stripe = useStripe();
  const elements = useElements();
  const [isReady, setIsReady] = useState(false);

  async function submit(): Promise<string | undefined> {
    if (!stripe || !elements) return undefined;
    const { error, paymentIntent } = await stripe.confirmPayment({
      elements,
      confirmParams: { return_url: window.location.href },
      redirect: 'if_required',
    });
    // Closing Swish's dialog gives no error, and paying again after approving in Swish gives one.
    const status = (paymentIntent ?? error.payment_intent)?.status;
    if (status !== 'succeeded' && status !== 'processing') return error?.message ?? notApproved;
    onSubmitted();
    return undefined;
  }

  const ground = scheme === 'dark' ? 'white' : 'black';
  // Stripe draws a wallet's button only where the browser has that wallet.
  const fields: StripeFields['fields'] = (pay) => (
    <>
      <ExpressCheckoutElement
        options={{
          business: { name: sellerName },
          buttonHeight: size.control,
          buttonTheme: { applePay: ground, googlePay: ground },
          // The content security policy does not let Link load.
          paymentMethods: { link: 'never' },
        }}
        onConfirm={() => pay(submit)}
      />
      <PaymentElement
        options={{ wallets: { applePay: 'never', googlePay: 'never', link: 'never' } }}
        onReady={() => setIsReady(true)}
        onLoadError={onFailure}
      />
    </>
  );
  return children({ fields, isReady, submit });
}

/** Stripe's script is fetched only now, so that no other page talks to Stripe. */
export default function StripePayment(props: StripePaymentProps): ReactNode {
  const { setup, language, scheme, accentColor, onFailure } = props;
  const [stripe] = useState(() =>
    loadStripe(setup.publishableKey, { stripeAccount: setup.account }).catch(() => {
      onFailure();
      return null;
    }),
  );
  const theme = scheme === 'dark' ? 'night' : 'stripe';
  const appearance = { theme, variables: { colorPrimary: accentColor } } as const;
  return (
    <Elements
      stripe={stripe}
      options={{ clientSecret: setup.clientSecret, locale: language, appearance }}
    >
      <Fields {...props} />
    </Elements>
  );
}
