import type { Language } from '@fishing-permits/domain/languages';

/** Plain text, so that what users wrote stays text. Paragraphs that are null are left out. */
export interface Message {
  subject: string;
  paragraphs: (string | null)[];
}

/** One mail in every language. */
export type Letter = Record<Language, Message>;
