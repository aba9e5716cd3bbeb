import type { ListedArea } from '@fishing-permits/domain/catalogue-list';
import { distanceMeters } from '@fishing-permits/domain/geo';
import { formatOre } from '@fishing-permits/domain/money';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import type { Species } from '@fishing-permits/domain/schemas/guides';
import { speciesName } from '@fishing-permits/domain/species-name';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { mediaUrl } from '@/data/api';
import { SpeciesPicture } from '@/features/species/species-picture';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { HStack, VStack } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { radius, size, space } from '@/ui/tokens';
import { FavouriteButton } from './favourites';
import { regionOf } from './region-of';

interface AreaCardProps {
  area: ListedArea;
  /** Shows the distance from here. */
  position: Point | null;
  /** Puts a small picture beside the words, so that several results fit above a keyboard. */
  compact: boolean;
}

export const AreaCard = memo(function AreaCard({
  area,
  position,
  compact,
}: AreaCardProps): ReactNode {
  const t = useWords('explore');
  const format = useFormat();
  const styles = useStyles();
  const { lowestPriceOre } = area;
  const distance = position && format.distance(distanceMeters(position, area.center));

  return (
    <View style={styles.cell}>
      <Tappable href={`/areas/${area.id}`} style={[styles.card, compact && styles.compactCard]}>
        <View style={compact && styles.thumbnail}>
          <Picture
            source={area.thumbnailUrl && mediaUrl(area.thumbnailUrl)}
            alt=""
            aspectRatio={compact ? 1 : 2}
          />
        </View>
        <VStack gap="xs" style={compact ? styles.compactWords : styles.words}>
          <View style={compact && styles.besideHeart}>
            <Text variant={compact ? 'headline' : 'title'} heading={2}>
              {area.name}
            </Text>
            <Text variant="secondary">
              {[regionOf(area), distance].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <HStack justify="space-between" gap="xs" wrap>
            <SpeciesRow species={area.species} most={compact ? 2 : 4} />
            {lowestPriceOre !== null && (
              <Text variant={compact ? 'caption' : 'secondary'} color="text" bold tabular>
                {lowestPriceOre === 0 ? t('free') : t('from', { price: formatOre(lowestPriceOre) })}
              </Text>
            )}
          </HStack>
        </VStack>
      </Tappable>
      <View style={styles.heart}>
        <FavouriteButton area={area} floating />
      </View>
    </View>
  );
});

const SPECIES_WIDTH = 42;

function SpeciesRow({ species, most }: { species: Species[]; most: number }): ReactNode {
  const t = useWords('explore');
  const language = useLanguage();
  if (species.length === 0) return null;
  const shown = species.slice(0, most);
  const more = species.length > most ? t('more', { count: species.length - most }) : null;
  const label = [...shown.map((fish) => speciesName(fish, language)), more].filter(Boolean);
  return (
    <HStack role="img" aria-label={label.join(', ')} gap="xs">
      {shown.map((fish) => (
        <SpeciesPicture key={fish.id} species={fish} width={SPECIES_WIDTH} />
      ))}
      {more && <Text variant="caption">{more}</Text>}
    </HStack>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flexGrow: 1, margin: space.md / 2 },
  card: {
    flexGrow: 1,
    backgroundColor: colors.surface,
    borderRadius: radius.group,
    overflow: 'hidden',
  },
  compactCard: { flexDirection: 'row', alignItems: 'flex-start', padding: space.md, gap: space.md },
  thumbnail: { width: 72, borderRadius: space.sm, overflow: 'hidden' },
  words: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  compactWords: { flex: 1 },
  besideHeart: { paddingRight: size.control - space.md },
  heart: { position: 'absolute', top: space.xs, right: space.xs },
}));
