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
  const isAdmin = role === 'admin';
  const named = (organization: string, someone: string): [name: string, sender: string] =>
    seller.active ? [seller.name, senderName] : [`${organization} ${seller.orgNumber}`, someone];
  const [sv, svSender] = named('organisation', 'Någon');
  const [en, enSender] = named('organization', 'Someone');
  const [de, deSender] = named('Organisation', 'Jemand');
  return {
    sv: {
      subject: `Inbjudan till ${sv}`,
      paragraphs: [
        `${svSender} bjuder in dig att ${isAdmin ? 'sköta försäljningen av' : 'kontrollera'} fiskekort för ${sv}.`,
        link,
        `Länken fungerar en gång, inom ${VALID_DAYS} dagar.`,
      ],
    },
    en: {
      subject: `Invitation to ${en}`,
      paragraphs: [
        `${enSender} invites you to ${isAdmin ? 'manage the sale of' : 'inspect'} fishing permits for ${en}.`,
        link,
        `The link works once, within ${VALID_DAYS} days.`,
      ],
    },
    de: {
      subject: `Einladung zu ${de}`,
      paragraphs: [
        `${deSender} lädt dich ein, für ${de} Angelkarten zu ${isAdmin ? 'verwalten' : 'kontrollieren'}.`,
        link,
        `Der Link funktioniert einmal, innerhalb von ${VALID_DAYS} Tagen.`,
      ],
    },
  };
}

export function leftBehindLetter(arePaused: boolean, link: string): Letter {
  return {
    sv: {
      subject: 'Se över föreningens inbjudningar',
      paragraphs: [
        'Någon som inte längre är administratör har skickat inbjudningar som väntar på svar.',
        arePaused
          ? 'De är pausade. Skicka igen dem som ska gälla:'
          : 'De gäller fortfarande. Dra tillbaka dem som inte ska gälla:',
        link,
      ],
    },
    en: {
      subject: 'Check your association’s invitations',
      paragraphs: [
        'Someone who is no longer an admin sent invitations that are waiting for an answer.',
        arePaused
          ? 'They are paused. Send again those that you want:'
          : 'They still work. Withdraw any that you do not want:',
        link,
      ],
    },
    de: {
      subject: 'Prüfe die Einladungen deines Vereins',
      paragraphs: [
        'Jemand, der nicht mehr Admin ist, hat Einladungen verschickt, die noch offen sind.',
        arePaused
          ? 'Sie sind pausiert. Sende die erneut, die gelten sollen:'
          : 'Sie gelten weiter. Ziehe die zurück, die nicht gelten sollen:',
        link,
      ],
    },
  };
}
