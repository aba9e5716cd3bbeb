import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { createURL } from 'expo-linking';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { PAYMENT_RETURN_PATH } from './payment-link';
import type { StripePaymentProps } from './payment.types';

/** The server cancels a payment after 30 minutes. */
const SHEET_TIMEOUT_MS = 25 * 60_000;

async function present(props: StripePaymentProps): Promise<void> {
  const { setup, sellerName, payLabel, scheme, accentColor } = props;
  const returnURL = createURL(PAYMENT_RETURN_PATH);
  await initStripe({
    publishableKey: setup.publishableKey,
    stripeAccountId: setup.account,
    urlScheme: returnURL.split(':')[0],
  });
  const prepared = await initPaymentSheet({
    paymentIntentClientSecret: setup.clientSecret,
    merchantDisplayName: sellerName,
    primaryButtonLabel: payLabel,
    // Without it iOS hides Swish.
    returnURL,
    style: scheme === 'dark' ? 'alwaysDark' : 'alwaysLight',
    appearance: { colors: { primary: accentColor } },
  });
  if (prepared.error) return props.onFailure();

  // The sheet shows declines itself, and stays open for another try.
  const { error } = await presentPaymentSheet({ timeout: SHEET_TIMEOUT_MS });
  if (!error) return props.onSubmitted();
  return error.code === PaymentSheetError.Failed ? props.onFailure() : props.onClose();
}

/** Render it to open Stripe's PaymentSheet. That lacks the Swish notice, so ours is shown first. */
export default function StripePayment(props: StripePaymentProps): ReactNode {
  const { setup, swishNotice, children } = props;
  const submit = (): Promise<undefined> => present(props).then(() => undefined);
  const onMount = useEffectEvent(() => setup.offersSwish || submit().catch(props.onFailure));
  useEffect(() => {
    const links = Linking.addEventListener('url', ({ url }) => void handleURLCallback(url));
    void onMount();
    return () => links.remove();
  }, []);
  return setup.offersSwish && children({ fields: swishNotice, isReady: true, submit });
}
