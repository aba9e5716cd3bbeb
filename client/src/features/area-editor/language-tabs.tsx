import { type Language, LANGUAGE_DETAILS, LANGUAGES } from '@fishing-permits/domain/languages';
import { Fragment, type ReactNode, useState } from 'react';
import { useWords } from '@/i18n/use-words';
import { VStack } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

type Prefix = '' | `translations.${Exclude<Language, 'sv'>}.`;

/** The same fields in each language. `prefix` goes before a field's name in the form. */
export function LanguageTabs({ children }: { children: (prefix: Prefix) => ReactNode }): ReactNode {
  const t = useWords('areaEditor');
  const [language, setLanguage] = useState<Language>('sv');
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_DETAILS[value].name }));
  return (
    <VStack gap="lg">
      <SegmentedControl
        label={t('language')}
        options={options}
        value={language}
        onChange={setLanguage}
      />
      {language !== 'sv' && <Text variant="secondary">{t('fallback')}</Text>}
      <Fragment key={language}>
        {children(language === 'sv' ? '' : `translations.${language}.`)}
      </Fragment>
    </VStack>
  );
}
