import type { Role } from '@fishing-permits/domain/schemas/profile';
import type { Letter } from '../mail/letter.ts';

export const VALID_DAYS = 14;

interface Invitation {
  seller: { name: string; orgNumber: string; active: boolean };
  senderName: string;
  role: Role;
  link: string;
}

/** Anyone can apply to sell and choose any names, so only an approved seller's are mailed. */
export function invitationLetter({ seller, senderName, role, link }: Invitation): Letter {
  return (t) => {
    const names = seller.active
      ? { seller: seller.name, sender: senderName }
      : {
          seller: t('invitation.unnamedSeller', { orgNumber: seller.orgNumber }),
          sender: t('invitation.unnamedSender'),
        };
    return {
      subject: t('invitation.subject', names),
      paragraphs: [
        t(`invitation.as.${role}`, names),
        link,
        t('invitation.expiry', { days: VALID_DAYS }),
      ],
    };
  };
}

export function leftBehindLetter(arePaused: boolean, link: string): Letter {
  return (t) => ({
    subject: t('leftBehind.subject'),
    paragraphs: [
      t('leftBehind.body'),
      t(arePaused ? 'leftBehind.paused' : 'leftBehind.open'),
      link,
    ],
  });
}
