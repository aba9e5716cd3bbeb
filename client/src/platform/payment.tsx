import { oreToDecimal } from '@fishing-permits/domain/money';
import { radius, size } from '@fishing-permits/domain/tokens';
import {
  confirmPlatformPayPayment,
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  isPlatformPaySupported,
  PaymentSheetError,
  PlatformPay,
  PlatformPayButton,
  PlatformPayError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { createURL } from 'expo-linking';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { PAYMENT_RETURN_PATH } from './payment-link';
import type { StripeFields, StripePaymentProps } from './payment.types';

/** The server cancels a payment after 30 minutes. */
const SHEET_TIMEOUT_MS = 25 * 60_000;
const IN_SWEDEN = { merchantCountryCode: 'SE', currencyCode: 'SEK' };

/** This phone's wallet, if the app was built with it. Apple and Google must each approve the app. */
function walletFor({
  setup,
  sellerName,
  amountOre,
}: StripePaymentProps): PlatformPay.ConfirmParams {
  if (Platform.OS === 'ios' && process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID) {
    const total = { label: sellerName, amount: oreToDecimal(amountOre) };
    const cartItems: PlatformPay.CartSummaryItem[] = [
      { ...total, paymentType: PlatformPay.PaymentType.Immediate },
    ];
    return { applePay: { ...IN_SWEDEN, cartItems } };
  }
  if (Platform.OS === 'android' && process.env.EXPO_PUBLIC_GOOGLE_PAY === 'true') {
    const testEnv = setup.publishableKey.startsWith('pk_test');
    return { googlePay: { ...IN_SWEDEN, testEnv, merchantName: sellerName } };
  }
  return {};
}

/** Gives whether the buyer can pay with a wallet. */
async function prepare(props: StripePaymentProps): Promise<boolean> {
  await initStripe({
    publishableKey: props.setup.publishableKey,
    stripeAccountId: props.setup.account,
    merchantIdentifier: process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID,
    urlScheme: createURL(PAYMENT_RETURN_PATH).split(':')[0],
  });
  const { applePay, googlePay } = walletFor(props);
  return Boolean(applePay ?? googlePay) && isPlatformPaySupported({ googlePay });
}

async function payWithWallet(props: StripePaymentProps): Promise<string | undefined> {
  const { error } = await confirmPlatformPayPayment(props.setup.clientSecret, walletFor(props));
  if (!error) props.onSubmitted();
  if (!error || error.code === PlatformPayError.Canceled) return undefined;
  return error.localizedMessage ?? props.notApproved;
}

async function present(props: StripePaymentProps): Promise<void> {
  const { setup, sellerName, payLabel, scheme, accentColor } = props;
  const { applePay, googlePay } = walletFor(props);
  const prepared = await initPaymentSheet({
    paymentIntentClientSecret: setup.clientSecret,
    merchantDisplayName: sellerName,
    primaryButtonLabel: payLabel,
    applePay: applePay && { merchantCountryCode: applePay.merchantCountryCode },
    googlePay: googlePay && { ...IN_SWEDEN, testEnv: googlePay.testEnv },
    // Without it iOS hides Swish.
    returnURL: createURL(PAYMENT_RETURN_PATH),
    style: scheme === 'dark' ? 'alwaysDark' : 'alwaysLight',
    appearance: { colors: { primary: accentColor } },
  });
  if (prepared.error) return props.onFailure();

  // The sheet shows declines itself, and stays open for another try.
  const { error } = await presentPaymentSheet({ timeout: SHEET_TIMEOUT_MS });
  if (!error) return props.onSubmitted();
  return error.code === PaymentSheetError.Failed ? props.onFailure() : props.onClose();
}

/** Stripe's PaymentSheet says neither what is bought nor Swish's notice, so the app's sheet comes first. */
export default function StripePayment(props: StripePaymentProps): ReactNode {
  const { setup, swishNotice, children } = props;
  const [hasWallet, setHasWallet] = useState<boolean>();
  const onMount = useEffectEvent(() => prepare(props).then(setHasWallet, props.onFailure));
  useEffect(() => {
    const links = Linking.addEventListener('url', ({ url }) => void handleURLCallback(url));
    void onMount();
    return () => links.remove();
  }, []);

  const fields: StripeFields['fields'] = (pay) => (
    <>
      {hasWallet && (
        <PlatformPayButton
          type={PlatformPay.ButtonType.Buy}
          borderRadius={radius.group}
          style={{ height: size.mainButton }}
          onPress={() => pay(() => payWithWallet(props))}
        />
      )}
      {setup.offersSwish && swishNotice}
    </>
  );
  const submit = (): Promise<undefined> => present(props).then(() => undefined);
  return children({ fields, isReady: hasWallet !== undefined, submit });
}
