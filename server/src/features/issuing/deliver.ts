import { formatCardNumber } from '@fishing-permits/domain/card-number';
import type { Language } from '@fishing-permits/domain/languages';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { newLinkToken } from '../../link-token.ts';
import type { LicenseRow } from '../licenses/write-license.ts';
import type { Letter } from '../mail/letter.ts';
import { type MailKind, queueMail } from '../mail/queue-mail.ts';

export interface Delivery {
  batchId: string;
  sellerName: string;
  language: Language;
  mailKind?: MailKind;
}

function permitLetter(
  seller: string,
  { holderName, cardNumber }: LicenseRow,
  link: string,
): Letter {
  const number = formatCardNumber(cardNumber);
  return {
    sv: {
      subject: `Ditt fiskekort från ${seller}`,
      paragraphs: [
        `${seller} har utfärdat kort ${number} till ${holderName}. Det är bifogat, och gäller utskrivet eller på skärmen.`,
        'Med den här länken lägger du till det i appen. Den fungerar en gång.',
        link,
      ],
    },
    en: {
      subject: `Your fishing permit from ${seller}`,
      paragraphs: [
        `${seller} has issued card ${number} to ${holderName}. It is attached, and is valid printed or on screen.`,
        'This link adds it to the app. It works once.',
        link,
      ],
    },
    de: {
      subject: `Deine Angelkarte von ${seller}`,
      paragraphs: [
        `${seller} hat die Karte ${number} für ${holderName} ausgestellt. Sie liegt bei und gilt gedruckt oder am Bildschirm.`,
        'Mit diesem Link kommt sie in die App. Er funktioniert einmal.',
        link,
      ],
    },
  };
}

/** Notes that the board issued the license, and mails it if there is an address. */
export async function deliverIssued(
  context: Context,
  trx: Trx,
  license: LicenseRow,
  {
    sellerName,
    language,
    mailKind,
    ...issue
  }: Delivery & { email: string | null; listedAs: string | null },
): Promise<void> {
  const { email } = issue;
  const { token, tokenDigest } = newLinkToken();
  await trx
    .insertInto('issuedLicenses')
    .values({ ...issue, licenseId: license.id, tokenDigest: email && tokenDigest })
    .execute();
  if (!email) return;
  const letter = permitLetter(sellerName, license, `${context.settings.publicUrl}/claim/${token}`);
  await queueMail(context, trx, {
    to: email,
    language,
    letter,
    kind: mailKind,
    permitId: license.id,
  });
}
