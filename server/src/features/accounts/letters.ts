/** Anyone can have these sent to any address, so they hold nothing that the sender typed. */
import { CODE_MINUTES } from '@fishing-permits/domain/schemas/credentials';
import type { Context } from '../../context.ts';
import type { Letter } from '../mail/letter.ts';
import type { Purpose } from './email-codes.ts';

/** An address that has no use for the code is told why, and what to do instead. */
export function accountLetter({ settings: { publicUrl } }: Context, purpose: Purpose) {
  return (code: string, hasAccount: boolean): Letter =>
    (t) => {
      if (purpose === 'signUp' && hasAccount) {
        return {
          subject: t('hasAccount.subject'),
          paragraphs: [t('hasAccount.body'), `${publicUrl}/reset-password`, t('notYou')],
        };
      }
      if ((purpose === 'signIn' || purpose === 'reset') && !hasAccount) {
        return {
          subject: t('noAccount.subject'),
          paragraphs: [t('noAccount.body'), `${publicUrl}/sign-up`, t('notYou')],
        };
      }
      return {
        subject: t(`codeFor.${purpose}.subject`, { code }),
        paragraphs: [
          t(`codeFor.${purpose}.body`),
          code,
          t('keepCode', { minutes: CODE_MINUTES }),
          t('notYou'),
        ],
      };
    };
}

export function passwordChangedLetter({ settings: { publicUrl } }: Context): Letter {
  return (t) => ({
    subject: t('passwordChanged.subject'),
    paragraphs: [
      t('passwordChanged.body'),
      t('passwordChanged.notYou'),
      `${publicUrl}/reset-password`,
    ],
  });
}
