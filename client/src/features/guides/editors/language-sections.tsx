import { type Language, LANGUAGES } from '@fishing-permits/domain/languages';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { strings } from './strings';

/** A record's own fields are Swedish. */
export function fieldIn<Field extends string>(
  language: Language,
  field: Field,
): Field | `translations.${Exclude<Language, 'sv'>}.${Field}` {
  return language === 'sv' ? field : `translations.${language}.${field}`;
}

/** All languages are on the page at once, so that no field with an error is out of sight. */
export function LanguageSections({
  children,
}: {
  children: (language: Language) => ReactNode;
}): ReactNode {
  const t = useStrings(strings);
  return LANGUAGES.map((language) => (
    <Section key={language} title={LANGUAGE_NAMES[language]}>
      <VStack gap="lg">
        {language !== 'sv' && <Text variant="secondary">{t('fallbackHint')}</Text>}
        {children(language)}
      </VStack>
    </Section>
  ));
}
