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
  return (t) => ({
    subject: t('issued.subject', { seller }),
    paragraphs: [t('issued.body', { seller, number, holder: holderName }), t('issued.claim'), link],
  });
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
