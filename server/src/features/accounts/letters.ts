/** Anyone can have these sent to any address, so they hold nothing that the sender typed. */
import { CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import type { Letter } from '../mail/letter.ts';

const NOT_YOU = {
  sv: 'Var det inte du kan du bortse från det här mejlet.',
  en: 'If this was not you, ignore this mail.',
  de: 'Falls du das nicht warst, ignoriere diese E-Mail.',
};

const KEEP_IT = {
  sv: `Koden gäller i ${CODE_MINUTES} minuter. Lämna den inte till någon annan.`,
  en: `The code works for ${CODE_MINUTES} minutes. Do not give it to anyone else.`,
  de: `Der Code gilt ${CODE_MINUTES} Minuten. Gib ihn an niemanden weiter.`,
};

export const signUpLetter = (code: string): Letter => ({
  sv: {
    subject: `${code} är din kod`,
    paragraphs: ['Skriv in koden i appen för att skapa ditt konto:', code, KEEP_IT.sv, NOT_YOU.sv],
  },
  en: {
    subject: `${code} is your code`,
    paragraphs: [
      'Enter this code in the app to create your account:',
      code,
      KEEP_IT.en,
      NOT_YOU.en,
    ],
  },
  de: {
    subject: `${code} ist dein Code`,
    paragraphs: [
      'Gib diesen Code in der App ein, um dein Konto zu erstellen:',
      code,
      KEEP_IT.de,
      NOT_YOU.de,
    ],
  },
});

export const resetLetter = (code: string): Letter => ({
  sv: {
    subject: `${code} är din kod för nytt lösenord`,
    paragraphs: [
      'Skriv in koden i appen för att välja ett nytt lösenord:',
      code,
      KEEP_IT.sv,
      NOT_YOU.sv,
    ],
  },
  en: {
    subject: `${code} is your code for a new password`,
    paragraphs: [
      'Enter this code in the app to choose a new password:',
      code,
      KEEP_IT.en,
      NOT_YOU.en,
    ],
  },
  de: {
    subject: `${code} ist dein Code für ein neues Passwort`,
    paragraphs: [
      'Gib diesen Code in der App ein, um ein neues Passwort zu wählen:',
      code,
      KEEP_IT.de,
      NOT_YOU.de,
    ],
  },
});

export const hasAccountLetter = (publicUrl: string): Letter => ({
  sv: {
    subject: 'Du har redan ett konto',
    paragraphs: [
      'Någon ville skapa ett konto med den här adressen, men den har redan ett. Logga in, eller välj ett nytt lösenord:',
      `${publicUrl}/reset-password`,
      NOT_YOU.sv,
    ],
  },
  en: {
    subject: 'You already have an account',
    paragraphs: [
      'Someone asked to create an account with this address, but it already has one. Sign in, or choose a new password:',
      `${publicUrl}/reset-password`,
      NOT_YOU.en,
    ],
  },
  de: {
    subject: 'Du hast bereits ein Konto',
    paragraphs: [
      'Jemand wollte mit dieser Adresse ein Konto erstellen, aber es gibt bereits eines. Melde dich an oder wähle ein neues Passwort:',
      `${publicUrl}/reset-password`,
      NOT_YOU.de,
    ],
  },
});

export const noAccountLetter = (publicUrl: string): Letter => ({
  sv: {
    subject: 'Adressen har inget konto',
    paragraphs: [
      'Någon bad om ett nytt lösenord för den här adressen, men den har inget konto. Prova en annan adress, eller skapa ett konto:',
      `${publicUrl}/sign-up`,
      NOT_YOU.sv,
    ],
  },
  en: {
    subject: 'This address has no account',
    paragraphs: [
      'Someone asked for a new password for this address, but it has no account. Try another address, or create an account:',
      `${publicUrl}/sign-up`,
      NOT_YOU.en,
    ],
  },
  de: {
    subject: 'Zu dieser Adresse gibt es kein Konto',
    paragraphs: [
      'Jemand hat ein neues Passwort für diese Adresse angefordert, aber es gibt kein Konto dazu. Versuche eine andere Adresse oder erstelle ein Konto:',
      `${publicUrl}/sign-up`,
      NOT_YOU.de,
    ],
  },
});
