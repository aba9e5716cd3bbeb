import { type Language, LANGUAGE_DETAILS, LANGUAGES } from '@fishing-permits/domain/languages';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Text } from '@/ui/text';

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
  const t = useWords('guideEditor');
  return LANGUAGES.map((language) => (
    <Section key={language} title={LANGUAGE_DETAILS[language].name}>
      <VStack gap="lg">
        {language !== 'sv' && <Text variant="secondary">{t('fallbackHint')}</Text>}
        {children(language)}
      </VStack>
    </Section>
  ));
}
