import type { Words } from '@fishing-permits/domain/words';

/** Plain text, so that what users wrote stays text. Paragraphs that are null are left out. */
export interface Message {
  subject: string;
  paragraphs: (string | null)[];
}

/** One mail, worded once its reader's language is known. */
export type Letter = (t: Words<'mail'>) => Message;
