/** https://developers.google.com/wallet/generic/use-cases/jwt */
import { palettes } from '@fishing-permits/domain/tokens';
import { createSigner } from 'fast-jwt';
import type { GoogleWallet, WalletCard } from './wallets.ts';

export interface GoogleCredentials {
  issuerId: string;
  /** The service account's address and its private key in PEM. */
  email: string;
  key: string;
}

/** The card travels in an address of at most 1,800 characters, so it has only its front. */
function genericObject(card: WalletCard): object {
  const text = (value: string): object => ({ defaultValue: { language: card.language, value } });
  return {
    cardTitle: text(card.area),
    subheader: text(card.product),
    header: text(card.holder.value),
    hexBackgroundColor: palettes.light.accent,
    barcode: { type: 'QR_CODE', value: card.qrCode, alternateText: card.cardNumber },
    validTimeInterval: { end: { date: card.validTo } },
    textModulesData: [{ header: card.kind, body: card.period }],
  };
}

export function createGoogleWallet(
  { issuerId, email, key }: GoogleCredentials,
  saveUrl = 'https://pay.google.com/gp/v/save',
): GoogleWallet {
  const sign = createSigner({ key, algorithm: 'RS256', iss: email, aud: 'google' });
  const classId = `${issuerId}.license`;
  return async (card) => {
    // Google keeps the first object that it sees under an id, so a corrected card needs another.
    const object = { id: `${issuerId}.${card.variant}`, classId, ...genericObject(card) };
    const payload = { genericClasses: [{ id: classId }], genericObjects: [object] };
    return `${saveUrl}/${sign({ typ: 'savetowallet', origins: [], payload })}`;
  };
}
