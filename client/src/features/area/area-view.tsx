import { localize } from '@fishing-permits/domain/languages';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { FavouriteButton } from '@/features/explore/favourites';
import { regionOf } from '@/features/explore/region-of';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Group, Section } from '@/ui/group';
import { Columns, HStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/use-is-wide';
import { AreaFiles } from './area-files';
import { AreaPlaces } from './area-places';
import { AreaSpecies } from './area-species';
import { Carousel } from './carousel';
import { MonthlyCatches } from './monthly-catches';
import { BuyBar, Permits, productsOnSale } from './permits';
import { ShareButton } from './share-button';

interface AreaViewProps {
  area: Area;
  /** Shows a seller what anglers would see, with nothing to buy, share or keep. */
  isPreview?: boolean;
  backTo?: Href;
}

/** A whole screen about an area. It loads nothing itself. */
export function AreaView({ area, isPreview = false, backTo = '/' }: AreaViewProps): ReactNode {
  const t = useWords('area');
  const isWide = useIsWide();
  const { description, rules } = localize(area, useLanguage());
  const permits = <Permits area={area} isPreview={isPreview} />;

  return (
    <Screen
      title={area.name}
      subtitle={regionOf(area)}
      backTo={backTo}
      width="page"
      hero={area.photos.length > 0 ? <Carousel area={area} /> : undefined}
      accessory={
        !isPreview && (
          <HStack gap="xs">
            <FavouriteButton area={area} />
            <ShareButton area={area} />
          </HStack>
        )
      }
      actions={!isPreview && productsOnSale(area).length > 0 && <BuyBar area={area} />}
    >
      <Columns
        main={
          <>
            {description !== '' && <Text selectable>{description}</Text>}
            {!isWide && permits}
            <Section title={t('rules')}>
              <Card>
                <Text selectable>{rules || t('noRules')}</Text>
              </Card>
            </Section>
            <AreaSpecies area={area} />
            <MonthlyCatches area={area} />
          </>
        }
        side={
          <>
            {isWide && permits}
            <AreaPlaces area={area} />
            <AreaFiles files={area.files} />
            <Group title={t('seller')} footer={area.isSample ? t('sampleNote') : undefined}>
              <Row title={area.orgName} trailing={area.isSample && <Badge label={t('sample')} />} />
            </Group>
          </>
        }
      />
    </Screen>
  );
}
