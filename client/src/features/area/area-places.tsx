import { boundsOf, cornersOf, distanceMeters } from '@fishing-permits/domain/geo';
import type { Area, PointOfInterest } from '@fishing-permits/domain/schemas/area';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import { Fragment, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationNotice } from '@/features/explore/location-notice';
import { MapView } from '@/features/map/map-view';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { askForLocation, useLocation } from '@/platform/location';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';
import { coordinatesOf, PLACE_ICONS, useNavigateTo } from './places';

/** The area's map and its points of interest. Choosing one, in either, offers Navigate. */
export function AreaPlaces({ area }: { area: Area }): ReactNode {
  const t = useWords('area');
  const format = useFormat();
  const { status, position } = useLocation();
  const [wantsDistances, setWantsDistances] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { boundary, pointsOfInterest: places } = area;
  const drawn = useMemo(
    () => ({
      bounds: boundsOf([...cornersOf(boundary), ...places]),
      shapes: [{ geometry: boundary }],
      pins: places.map(({ id, lat, lon, name, kind }) => ({
        id,
        lat,
        lon,
        label: name,
        icon: PLACE_ICONS[kind],
      })),
    }),
    [boundary, places],
  );

  function showDistances(): void {
    setWantsDistances(true);
    askForLocation();
  }

  return (
    <Section title={t('map')}>
      <View style={styles.map}>
        <MapView
          {...drawn}
          label={t('mapOf', { name: area.name })}
          embedded
          position={position}
          selectedPinId={chosenId}
          onPinPress={setChosenId}
        />
      </View>
      {places.length > 0 && (
        <Group>
          {places.map((place) => (
            <Fragment key={place.id}>
              <Row
                icon={PLACE_ICONS[place.kind]}
                title={place.name}
                subtitle={t(`placeKinds.${place.kind}`)}
                value={position ? format.distance(distanceMeters(position, place)) : undefined}
                onPress={() => setChosenId(place.id === chosenId ? null : place.id)}
              />
              {place.id === chosenId && <Directions place={place} />}
            </Fragment>
          ))}
          {!position && (
            <Row
              icon={LocateFixed}
              title={t('showDistances')}
              color="accent"
              onPress={showDistances}
            />
          )}
        </Group>
      )}
      {wantsDistances && <LocationNotice status={status} />}
    </Section>
  );
}

function Directions({ place }: { place: PointOfInterest }): ReactNode {
  const t = useWords('area');
  const navigateTo = useNavigateTo();
  return (
    <VStack gap="xs" style={styles.directions}>
      <Button
        label={t('navigate')}
        icon={Navigation}
        variant="tinted"
        onPress={() => void navigateTo(place)}
      />
      <Text variant="caption" centered tabular selectable>
        {coordinatesOf(place)}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, borderRadius: radius.group, overflow: 'hidden' },
  directions: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
