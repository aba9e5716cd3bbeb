import type { Area } from '@fishing-permits/domain/schemas/area';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { PLACE_ICONS, useNavigateTo } from './places';

/** With more places than this, the angler is better served by the area's map. */
const MOST_PLACES = 4;

/** An area's ramps and parking places, each one tap from the maps app. */
export function GettingThere({ area }: { area: Area }): ReactNode {
  const t = useWords('area');
  const navigateTo = useNavigateTo();
  const places = area.pointsOfInterest.filter(
    ({ kind }) => kind === 'launch' || kind === 'parking',
  );
  if (places.length === 0) return null;
  return (
    <Group title={t('gettingThere')}>
      {places.slice(0, MOST_PLACES).map((place) => (
        <Row
          key={place.id}
          icon={PLACE_ICONS[place.kind]}
          title={place.name}
          subtitle={t(`placeKinds.${place.kind}`)}
          aria-label={`${t('navigate')}: ${place.name}, ${t(`placeKinds.${place.kind}`)}`}
          trailing={<Icon of={Navigation} color="accent" size={20} />}
          onPress={() => void navigateTo(place)}
        />
      ))}
      {places.length > MOST_PLACES && <Row title={t('allPlaces')} href={`/areas/${area.id}`} />}
    </Group>
  );
}
