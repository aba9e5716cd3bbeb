import { importBoundaries, saveBoundary } from '@fishing-permits/domain/api/area-editor';
import { areaHectares, toPoint } from '@fishing-permits/domain/geo';
import type { MapFile, NamedShape } from '@fishing-permits/domain/schemas/area-draft';
import type { Boundary } from '@fishing-permits/domain/schemas/boundary';
import type { Position } from 'geojson';
import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { upload } from '@/data/api';
import { useApiMutation } from '@/data/api-query';
import { useUpload } from '@/data/use-upload';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { pickFiles } from '@/platform/pick-files';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Checkbox } from '@/ui/choices';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useFieldWords } from '@/ui/form/use-field';
import { Group } from '@/ui/group';
import { LongGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { areaPage } from './area-page';
import { EditorMap } from './editor-map';
import { FormPage } from './form-page';

export const BoundaryScreen = areaPage(function BoundaryPage(page) {
  const t = useWords('areaEditor');
  const { area, params } = page;
  const current = area.boundary ? [area.boundary] : [];
  const save = useApiMutation(saveBoundary);
  const form = useEditForm(saveBoundary.body, {
    defaultValues: { shapes: current },
    onSubmit: (body) => save.mutateAsync({ params, body }),
  });
  const format = useFormat();
  const show = (all: Boundary[]): string =>
    all
      .map((shape) => t('hectares', { number: format.number(areaHectares(shape), 1) }))
      .join(' + ');
  useFieldWords({ form, name: 'shapes' }, { label: t('boundary'), show });
  const [imported, setImported] = useState<MapFile & { chosen: NamedShape[] }>();
  const [corners, setCorners] = useState<Position[]>();
  const shapes = useWatch({ control: form.control, name: 'shapes' });
  const setShapes = (next: Boundary[]): void =>
    form.setValue('shapes', next, { shouldDirty: true });

  function choose(file: MapFile, chosen: NamedShape[]): void {
    setCorners(undefined);
    setImported({ ...file, chosen });
    setShapes(chosen.map(({ geometry }) => geometry));
  }
  function draw(next: Position[]): void {
    setImported(undefined);
    setCorners(next);
    setShapes(
      next.length > 2 ? [{ type: 'Polygon', coordinates: [[...next, ...next.slice(0, 1)]] }] : [],
    );
  }
  // Phones know no media type for most map files, so any file may be picked.
  const reading = useUpload(pickFiles, async ({ content }) => {
    const file = await upload(content, importBoundaries, { params });
    choose(file, file.shapes);
  });

  const leftOut = imported?.shapes.filter((shape) => !imported.chosen.includes(shape)) ?? [];
  return (
    <FormPage page={page} form={form} title={t('boundary')} isSaved={save.isSuccess}>
      <Group footer={corners && t('drawHint')}>
        <Row
          icon={FileUp}
          color="accent"
          title={t(reading.isPending ? 'uploading' : 'import')}
          subtitle={t('importHint')}
          disabled={reading.isPending}
          onPress={reading.pick}
        />
        {corners?.length ? (
          <Row
            icon={Undo}
            color="accent"
            title={t('undo')}
            onPress={() => draw(corners.slice(0, -1))}
          />
        ) : (
          <Row icon={PenLine} color="accent" title={t('draw')} onPress={() => draw([])} />
        )}
      </Group>
      <ErrorBanner error={reading.error} />
      {(['outsideSweden', 'openLines'] as const).map((cause) => {
        const count = imported?.skipped[cause];
        return count ? (
          <Banner key={cause} tone="warning" message={t(`leftOut.${cause}`, { count })} />
        ) : null;
      })}
      <EditorMap
        label={t('boundary')}
        around={imported?.shapes.map(({ geometry }) => geometry) ?? current}
        shapes={[
          // Once the shapes have been changed, the saved boundary is still drawn behind them.
          ...(form.formState.isDirty ? current : []).map((geometry) => ({ geometry, muted: true })),
          ...leftOut.map(({ geometry }) => ({ geometry, muted: true })),
          ...shapes.map((geometry) => ({ geometry })),
        ]}
        pins={corners?.map((corner, index) => ({
          ...toPoint(corner),
          id: String(index),
          label: t('corner', { number: index + 1 }),
        }))}
        onPress={corners && (({ lat, lon }) => draw([...corners, [lon, lat]]))}
      />
      {imported && <ShapeChoice {...imported} onChange={(chosen) => choose(imported, chosen)} />}
    </FormPage>
  );
});

interface ShapeChoiceProps {
  shapes: NamedShape[];
  chosen: NamedShape[];
  onChange: (chosen: NamedShape[]) => void;
}

function ShapeChoice({ shapes, chosen, onChange }: ShapeChoiceProps): ReactNode {
  const t = useWords('areaEditor');
  const format = useFormat();
  return (
    <>
      {shapes.length > 2 && (
        <Group>
          <Checkbox
            label={t('allShapes')}
            value={chosen.length === shapes.length}
            onChange={(isAll) => onChange(isAll ? shapes : [])}
          />
        </Group>
      )}
      <LongGroup title={t('shapes')} items={[...shapes.entries()]}>
        {([index, shape]) => (
          <Checkbox
            key={index}
            label={shape.name || t('shape', { number: index + 1 })}
            description={t('hectares', { number: format.number(areaHectares(shape.geometry), 1) })}
            value={chosen.includes(shape)}
            onChange={(isChosen) =>
              onChange(isChosen ? [...chosen, shape] : chosen.filter((each) => each !== shape))
            }
          />
        )}
      </LongGroup>
    </>
  );
}
