/** https://developer.apple.com/documentation/walletpasses */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Line } from '@fishing-permits/domain/receipt';
import { palettes } from '@fishing-permits/domain/tokens';
import { ASSETS_DIR } from '../../paths.ts';
import { StartupError } from '../../startup-error.ts';
import type { AppleWallet, WalletCard } from './wallets.ts';

/** All in PEM. */
export interface AppleCredentials {
  /** The Pass Type ID certificate, which names the pass type and the team. */
  certificate: string;
  key: string;
  /** Apple's WWDR certificate, which issued it. */
  issuer: string;
}

const PICTURES_DIR = join(ASSETS_DIR, 'wallet');

/** A phone refuses a badly signed pass without saying why, so the mistakes are looked for here. */
function identify(credentials: AppleCredentials): object {
  const certificate = new X509Certificate(credentials.certificate);
  const named = (field: string): string | undefined =>
    new RegExp(`^${field}=(.+)$`, 'm').exec(certificate.subject)?.[1];
  const [passTypeIdentifier, teamIdentifier] = [named('UID'), named('OU')];
  if (!passTypeIdentifier || !teamIdentifier)
    throw new StartupError('APPLE_WALLET_CERTIFICATE is not a Pass Type ID certificate');
  if (!certificate.checkPrivateKey(createPrivateKey(credentials.key)))
    throw new StartupError('APPLE_WALLET_KEY is not the key of APPLE_WALLET_CERTIFICATE');
  if (!certificate.verify(new X509Certificate(credentials.issuer).publicKey))
    throw new StartupError('APPLE_WALLET_WWDR did not issue APPLE_WALLET_CERTIFICATE');
  return { passTypeIdentifier, teamIdentifier };
}

function rgb(hex: string): string {
  return `rgb(${Buffer.from(hex.slice(1), 'hex').join(', ')})`;
}

function fields(part: string, lines: Line[]): object[] {
  return lines.map((line, index) => ({ key: `${part}${index}`, ...line }));
}

function passJson(card: WalletCard): object {
  const { accent, onAccent, accentTint } = palettes.light;
  const barcode = { format: 'PKBarcodeFormatQR', messageEncoding: 'iso-8859-1' };
  return {
    formatVersion: 1,
    serialNumber: card.id,
    organizationName: card.seller,
    description: `${card.kind}, ${card.area}`,
    logoText: card.kind,
    backgroundColor: rgb(accent),
    foregroundColor: rgb(onAccent),
    labelColor: rgb(accentTint),
    expirationDate: card.validTo,
    barcodes: [{ ...barcode, message: card.qrCode, altText: card.cardNumber }],
    generic: {
      primaryFields: fields('area', [{ label: card.product, value: card.area }]),
      secondaryFields: fields('holder', [card.holder]),
      auxiliaryFields: fields('ends', card.ends),
      backFields: fields('back', card.back),
    },
  };
}

async function readPictures(): Promise<Record<string, Buffer>> {
  const pictures: Record<string, Buffer> = {};
  for (const name of await readdir(PICTURES_DIR))
    pictures[name] = await readFile(join(PICTURES_DIR, name));
  return pictures;
}

export function createAppleWallet(credentials: AppleCredentials): AppleWallet {
  const identity = identify(credentials);
  const { certificate: signerCert, key: signerKey, issuer: wwdr } = credentials;
  return async (card) => {
    // Large, and of no use to an instance that makes no pass.
    const { PKPass } = await import('passkit-generator');
    const json = Buffer.from(JSON.stringify({ ...identity, ...passJson(card) }));
    const files = { ...(await readPictures()), 'pass.json': json };
    return new PKPass(files, { signerCert, signerKey, wwdr }).getAsBuffer();
  };
}
