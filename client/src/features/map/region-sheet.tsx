import { cornersOf, isInBounds, isInside } from '@fishing-permits/domain/geo';
import type { Area, AreaSummary } from '@fishing-permits/domain/schemas/area';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import type { Region } from '@/platform/map/canvas.types';
import { Group } from '@/ui/group';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { AreaRow } from './area-row';
import { areasAround } from './whereabouts';

const MOST_LISTED = 50;

interface RegionSheetProps {
  areas: readonly AreaSummary[];
  /** The areas whose outlines are drawn. An area may have water in view even though its pin is not. */
  outlined: readonly Area[];
  region: Region;
  onShowSweden: () => void;
  onClose: () => void;
}

export function RegionSheet({
  areas,
  outlined,
  region,
  onShowSweden,
  onClose,
}: RegionSheetProps): ReactNode {
  const t = useWords('map');
  const shoresInView = new Set(
    outlined
      .filter(
        ({ boundary }) =>
          cornersOf(boundary).some((corner) => isInBounds(region.bounds, corner)) ||
          isInside(boundary, region.center),
      )
      .map(({ id }) => id),
  );
  const inView = areas.filter(
    ({ id, center }) => shoresInView.has(id) || isInBounds(region.bounds, center),
  );
  const listed = areasAround(inView, region.center).slice(0, MOST_LISTED);
  return (
    <Sheet title={t('inRegion', { count: inView.length })} onClose={onClose}>
      {listed.length === 0 ? (
        <Empty
          icon={SearchX}
          title={t('emptyRegion')}
          message={t('emptyRegionHint')}
          action={{ label: t('showSweden'), onPress: onShowSweden }}
        />
      ) : (
        <Group>
          {listed.map((area) => (
            <AreaRow key={area.id} area={area} />
          ))}
        </Group>
      )}
      {inView.length > listed.length && (
        <Text variant="secondary">{t('nearestShown', { total: listed.length })}</Text>
      )}
    </Sheet>
  );
}
