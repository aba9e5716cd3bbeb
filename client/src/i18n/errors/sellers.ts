import type { sellerErrors } from '@fishing-permits/domain/api/errors/sellers';
import type { Messages } from './messages';

export const sellerMessages: Messages<typeof sellerErrors> = {
  org_number_taken: {
    en: 'That association sells here already. Ask its admin to invite you.',
    sv: 'Den föreningen säljer redan här. Be dess administratör bjuda in dig.',
    de: 'Dieser Verein verkauft hier bereits. Bitte seine Verwaltung um eine Einladung.',
  },
  too_many_applications: {
    en: 'You have several applications waiting. Wait for an answer first.',
    sv: 'Du har flera ansökningar som väntar. Vänta på svar först.',
    de: 'Du hast mehrere offene Anträge. Warte erst auf eine Antwort.',
  },
  only_admin: {
    en: 'Make someone else an admin first.',
    sv: 'Gör någon annan till administratör först.',
    de: 'Mach zuerst jemand anderen zum Admin.',
  },
  link_spent: {
    en: 'This link has been used or is too old. Ask the association for a new one.',
    sv: 'Länken är använd eller för gammal. Be föreningen om en ny.',
    de: 'Dieser Link wurde benutzt oder ist zu alt. Bitte den Verein um einen neuen.',
  },
};
