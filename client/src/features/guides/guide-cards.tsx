import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import { speciesName } from '@fishing-permits/domain/species-name';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaUrl } from '@/data/api';
import { useLanguage } from '@/i18n/language';
import { Card } from '@/ui/card';
import { Grid } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useIsWide } from '@/ui/use-is-wide';
import { SpeciesPicture } from '@/features/species/species-picture';

export const ARTICLE_PICTURE_RATIO = 16 / 9;

/** A card links to `path` followed by the guide's id. */
export function SpeciesGrid({
  species,
  path = '/species',
}: {
  species: Species[];
  path?: string;
}): ReactNode {
  const language = useLanguage();
  return (
    <Grid minWidth={useIsWide() ? 200 : 150}>
      {species.map((fish) => (
        <Card
          key={fish.id}
          href={`${path}/${fish.id}`}
          style={styles.card}
          picture={
            <View style={styles.plate}>
              <SpeciesPicture species={fish} />
            </View>
          }
        >
          <View style={styles.names}>
            <Text variant="secondary" color="text" bold centered>
              {speciesName(fish, language)}
            </Text>
            <Text variant="caption" centered style={styles.latin}>
              {fish.latinName}
            </Text>
          </View>
        </Card>
      ))}
    </Grid>
  );
}

export function ArticleGrid({
  articles,
  path = '/articles',
}: {
  articles: Article[];
  path?: string;
}): ReactNode {
  return (
    <Grid>
      {articles.map(({ id, title, summary, imageUrl }) => (
        <Card
          key={id}
          href={`${path}/${id}`}
          style={styles.card}
          picture={
            imageUrl ? (
              <Picture source={mediaUrl(imageUrl)} alt="" aspectRatio={ARTICLE_PICTURE_RATIO} />
            ) : null
          }
        >
          <Text variant="headline">{title}</Text>
          <Text variant="secondary">{summary}</Text>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  plate: { paddingTop: space.md, paddingHorizontal: space.md },
  // The margins leave just enough room for "Regenbogenforelle" in half of a small phone.
  names: { marginTop: -space.sm, marginHorizontal: -space.md },
  latin: { fontStyle: 'italic' },
});
