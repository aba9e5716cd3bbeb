/** Anyone can have these sent to any address, so they hold nothing that the sender typed. */
import { CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import type { Letter } from '../mail/letter.ts';

export function signUpLetter(code: string): Letter {
  return (t) => ({
    subject: t('signUp.subject', { code }),
    paragraphs: [t('signUp.body'), code, t('keepCode', { minutes: CODE_MINUTES }), t('notYou')],
  });
}

export function resetLetter(code: string): Letter {
  return (t) => ({
    subject: t('reset.subject', { code }),
    paragraphs: [t('reset.body'), code, t('keepCode', { minutes: CODE_MINUTES }), t('notYou')],
  });
}

export function hasAccountLetter(publicUrl: string): Letter {
  return (t) => ({
    subject: t('hasAccount.subject'),
    paragraphs: [t('hasAccount.body'), `${publicUrl}/reset-password`, t('notYou')],
  });
}

export function noAccountLetter(publicUrl: string): Letter {
  return (t) => ({
    subject: t('noAccount.subject'),
    paragraphs: [t('noAccount.body'), `${publicUrl}/sign-up`, t('notYou')],
  });
}
