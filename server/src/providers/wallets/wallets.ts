import type { Line } from '@fishing-permits/domain/receipt';

/** What a wallet shows of a license, in its reader's language. */
export interface WalletCard {
  /** A card with the same id takes this one's place. */
  id: string;
  /** Differs whenever the card's content does. */
  variant: string;
  language: string;
  /** "Fishing license" */
  kind: string;
  area: string;
  product: string;
  seller: string;
  qrCode: string;
  cardNumber: string;
  validTo: string;
  holder: Line;
  /** In words, since a wallet would show a date in the phone's own time zone. */
  period: string;
  /** The same, as a start and an end. */
  ends: Line[];
  /** Shown on request, where the wallet has room for it. */
  back: Line[];
}

/** Gives a signed `.pkpass` file. */
export type AppleWallet = (card: WalletCard) => Promise<Buffer>;
/** Gives the address at which the card can be saved. */
export type GoogleWallet = (card: WalletCard) => Promise<string>;

/** Each needs the operator's own contract, and is left out without one. */
export interface Wallets {
  apple?: AppleWallet;
  google?: GoogleWallet;
}
