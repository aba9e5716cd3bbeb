import type { Language } from '@fishing-permits/domain/languages';
import { type ErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { useCallback } from 'react';
import { accountMessages } from './errors/accounts';
import { catchReportMessages } from './errors/catch-reports';
import { generalMessages } from './errors/general';
import { inspectionMessages } from './errors/inspection';
import { issuingMessages } from './errors/issuing';
import { paymentMessages } from './errors/payments';
import { sellerMessages } from './errors/sellers';
import { uploadMessages } from './errors/uploads';
import { useLanguage } from './language';

const MESSAGES: Record<ErrorCode | 'unreachable' | 'unexpected', Record<Language, string>> = {
  ...generalMessages,
  ...accountMessages,
  ...paymentMessages,
  ...inspectionMessages,
  ...sellerMessages,
  ...uploadMessages,
  ...issuingMessages,
  ...catchReportMessages,
  unreachable: {
    en: 'The service could not be reached. Try again when you have a connection.',
    sv: 'Tjänsten gick inte att nå. Försök igen när du har uppkoppling.',
    de: 'Der Dienst ist nicht erreichbar. Versuche es erneut, sobald du Verbindung hast.',
  },
  unexpected: {
    en: 'Something went wrong. Try again.',
    sv: 'Något gick fel. Försök igen.',
    de: 'Etwas ist schiefgegangen. Versuche es erneut.',
  },
};

function codeOf(error: unknown): keyof typeof MESSAGES {
  if (error instanceof Refusal) return error.code;
  return error instanceof Unreachable ? 'unreachable' : 'unexpected';
}

/** Turns whatever was thrown into a sentence for the reader. */
export function useDescribeError(): (error: unknown) => string {
  const language = useLanguage();
  return useCallback((error) => MESSAGES[codeOf(error)][language], [language]);
}
