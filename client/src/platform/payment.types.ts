import type { PaymentSheetSetup } from '@fishing-permits/domain/api/checkout';
import type { Language } from '@fishing-permits/domain/languages';
import type { ReactNode } from 'react';

/** Gives Stripe's words for what the buyer must mend, or nothing once it has gone to the bank. */
export type Attempt = () => Promise<string | undefined>;

export interface StripeFields {
  /** A wallet's button hands its own attempt to `pay`. */
  fields: (pay: (attempt: Attempt) => void) => ReactNode;
  isReady: boolean;
  submit: Attempt;
}

export interface StripePaymentProps {
  setup: PaymentSheetSetup;
  sellerName: string;
  amountOre: number;
  payLabel: string;
  /** Said when the buyer leaves the bank's or Swish's dialog without approving. */
  notApproved: string;
  /** What a Swish payer must be told first. Stripe's fields on the web say it themselves. */
  swishNotice: ReactNode;
  language: Language;
  scheme: 'light' | 'dark';
  accentColor: string;
  /** The buyer has done their part. Only the server can say how it went. */
  onSubmitted: () => void;
  onClose: () => void;
  /** Stripe could not be loaded or reached. */
  onFailure: () => void;
  /** Puts Stripe's fields in the app's sheet. On phones it holds a wallet and the Swish notice. */
  children: (stripe: StripeFields) => ReactNode;
}
