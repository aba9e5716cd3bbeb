import type { accountErrors } from '@fishing-permits/domain/api/errors/accounts';
import type { Messages } from './messages';

export const accountMessages: Messages<typeof accountErrors> = {
  wrong_credentials: {
    en: 'The email address or password is wrong.',
    sv: 'Fel e-postadress eller lösenord.',
    de: 'E-Mail-Adresse oder Passwort ist falsch.',
  },
};
