import { type Section, type Words, wordsIn } from '@fishing-permits/domain/words';
import { useMemo } from 'react';
import { useLanguage } from './language';

/** A section of the catalogue, in the reader's language. */
export function useWords<Name extends Section>(section: Name): Words<Name> {
  const language = useLanguage();
  return useMemo(() => wordsIn(language, section), [language, section]);
}
