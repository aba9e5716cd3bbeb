import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { mediaUrl } from '@/data/api';
import { useArticles } from '@/data/catalogue';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { HeroFrame } from '@/ui/hero-frame';
import { Picture } from '@/ui/picture';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { readableIn } from './find-guides';
import { ARTICLE_PICTURE_RATIO } from './guide-cards';
import { Markdown } from './markdown';
import { MissingGuideScreen } from './synced';

export function ArticleScreen(): ReactNode {
  const t = useWords('guides');
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const articles = useArticles();
  const stored = articles?.find((article) => article.id === id);
  if (!stored) return <MissingGuideScreen isRead={articles !== undefined} />;

  const { title, summary, body, imageUrl } = readableIn(stored, language);
  const hero = imageUrl ? (
    <HeroFrame>
      <Picture source={mediaUrl(imageUrl)} alt="" aspectRatio={ARTICLE_PICTURE_RATIO} />
    </HeroFrame>
  ) : undefined;
  return (
    <Screen title={title} subtitle={summary} hero={hero} backTo="/guides">
      <Markdown>{body}</Markdown>
      <Text variant="caption">{t('disclosure')}</Text>
    </Screen>
  );
}
