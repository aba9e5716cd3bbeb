import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

const SECTIONS = [
  ['privacy', ['account', 'sellers', 'location']],
  ['credits', ['maps', 'guides', 'type']],
] as const;

export function AboutScreen(): ReactNode {
  const t = useWords('about');
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('title')} subtitle={version && t('version', { version })} backTo="/account">
      {SECTIONS.map(([section, topics]) => (
        <Group key={section} title={t(`groups.${section}`)}>
          {topics.map((topic) => (
            <Row
              key={topic}
              title={t(`topics.${topic}.title`)}
              subtitle={t(`topics.${topic}.text`)}
            />
          ))}
        </Group>
      ))}
    </Screen>
  );
}
