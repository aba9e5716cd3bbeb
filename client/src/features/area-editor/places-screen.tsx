import {
  removePointOfInterest,
  savePointOfInterest,
} from '@fishing-permits/domain/api/area-editor';
import type { PointOfInterest } from '@fishing-permits/domain/schemas/area';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useApiMutation } from '@/data/api-query';
import { PLACE_ICONS } from '@/features/area/places';
import { useWords } from '@/i18n/use-words';
import { FormChoice } from '@/ui/form/form-choices';
import { FormNumber } from '@/ui/form/form-number';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Group } from '@/ui/group';
import { Grid } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { areaPage, type AreaPageProps } from './area-page';
import { EditorMap } from './editor-map';
import { RemoveButton } from './remove-button';

type Place = Partial<PointOfInterest>;

export const PlacesScreen = areaPage(function Places(page) {
  const t = useWords('areaEditor');
  const [open, setOpen] = useState<Place>();
  const { name, boundary, pointsOfInterest: places } = page.area;
  const around = boundary ? [boundary] : [];
  const toMetre = (degrees: number): number => Number(degrees.toFixed(5));
  return (
    <Screen title={t('places')} subtitle={`${name}. ${t('placesHint')}`} backTo={page.home}>
      <EditorMap
        label={t('places')}
        around={around}
        shapes={around.map((geometry) => ({ geometry }))}
        pins={places.map((place) => ({
          ...place,
          label: place.name,
          icon: PLACE_ICONS[place.kind],
        }))}
        onPress={({ lat, lon }) => setOpen({ lat: toMetre(lat), lon: toMetre(lon) })}
        onPinPress={(id) => setOpen(places.find((place) => place.id === id))}
      />
      <Group>
        {places.map((place) => (
          <Row
            key={place.id}
            icon={PLACE_ICONS[place.kind]}
            title={place.name}
            subtitle={t(`placeKinds.${place.kind}`)}
            onPress={() => setOpen(place)}
          />
        ))}
        <Row icon={Plus} color="accent" title={t('addPlace')} onPress={() => setOpen({})} />
      </Group>
      {open && <PlaceSheet page={page} place={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
});

function PlaceSheet({
  page: { params },
  place,
  onClose,
}: {
  page: AreaPageProps;
  place: Place;
  onClose: () => void;
}): ReactNode {
  const t = useWords('areaEditor');
  const save = useApiMutation(savePointOfInterest);
  const [partId] = useState(() => place.id ?? randomUUID());
  const ofPlace = { ...params, partId };
  const form = useEditForm(savePointOfInterest.body, {
    isNew: !place.id,
    together: ['lat', 'lon'],
    defaultValues: { name: '', kind: 'parking', ...place },
    onSubmit: (body) => save.mutateAsync({ params: ofPlace, body }).then(onClose),
  });
  const kinds = (['parking', 'launch', 'shelter', 'other'] as const).map((value) => ({
    value,
    label: t(`placeKinds.${value}`),
  }));
  return (
    <FormSheet form={form} title={t('place')} submitLabel={t('save')} onClose={onClose}>
      <FormText form={form} name="name" label={t('fields.name')} />
      <FormChoice form={form} name="kind" label={t('kind')} options={kinds} />
      <Grid minWidth={140}>
        <FormNumber form={form} name="lat" kind="decimal" label={t('latitude')} />
        <FormNumber form={form} name="lon" kind="decimal" label={t('longitude')} />
      </Grid>
      {place.id && (
        <RemoveButton
          remove={() => api(removePointOfInterest, { params: ofPlace })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
