import type { accountErrors } from '@fishing-permits/domain/api/errors/accounts';
import type { Messages } from './messages';

export const accountMessages: Messages<typeof accountErrors> = {
  wrong_credentials: {
    en: 'The email address or password is wrong.',
    sv: 'Fel e-postadress eller lösenord.',
    de: 'E-Mail-Adresse oder Passwort ist falsch.',
  },
  wrong_code: {
    en: 'The code is wrong or no longer works. Check it, or ask for a new one.',
    sv: 'Koden är fel eller gäller inte längre. Kontrollera den eller be om en ny.',
    de: 'Der Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.',
  },
  wrong_password: {
    en: 'This is not your current password.',
    sv: 'Det här är inte ditt nuvarande lösenord.',
    de: 'Das ist nicht dein aktuelles Passwort.',
  },
  last_admin: {
    en: 'You are the only admin of an association. Make someone else an admin first.',
    sv: 'Du är ensam administratör i en förening. Gör någon annan till administratör först.',
    de: 'Du bist der einzige Admin eines Vereins. Ernenne zuerst einen weiteren Admin.',
  },
};
