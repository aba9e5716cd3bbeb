import { addPhoto, removePhoto, savePhoto } from '@fishing-permits/domain/api/area-editor';
import type { AreaPhoto } from '@fishing-permits/domain/schemas/area';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';
import { api, mediaUrl, upload } from '@/data/api';
import { useApiMutation } from '@/data/api-query';
import { useUpload } from '@/data/use-upload';
import { useWords } from '@/i18n/use-words';
import { pickPictures } from '@/platform/pick-pictures';
import { FormToggle } from '@/ui/form/form-choices';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Group } from '@/ui/group';
import { Picture } from '@/ui/picture';
import { Row } from '@/ui/row';
import type { AreaPageProps } from './area-page';
import { RemoveButton } from './remove-button';
import { UploadGroup } from './upload-group';

export function Photos(page: AreaPageProps): ReactNode {
  const t = useWords('areaEditor');
  const [open, setOpen] = useState<AreaPhoto>();
  const adding = useUpload(
    () => pickPictures({ multiple: true }),
    ({ content }) => upload(content, addPhoto, { params: page.params, query: { once: true } }),
  );
  return (
    <>
      <UploadGroup
        title={t('photos')}
        footer={t('photosNote')}
        adding={adding}
        addIcon={ImagePlus}
        addLabel={t('addPhotos')}
      >
        {page.area.photos.map((photo, index) => (
          <Row
            key={photo.url}
            leading={
              <Picture
                source={mediaUrl(photo.thumbnailUrl)}
                alt=""
                aspectRatio={1.5}
                style={{ width: 72 }}
              />
            }
            title={t('photo', { number: index + 1 })}
            subtitle={photo.credit ?? t('noCredit')}
            onPress={() => setOpen(photo)}
          />
        ))}
      </UploadGroup>
      {open && <PhotoSheet page={page} photo={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function PhotoSheet({
  page: { area, params },
  photo,
  onClose,
}: {
  page: AreaPageProps;
  photo: AreaPhoto;
  onClose: () => void;
}): ReactNode {
  const t = useWords('areaEditor');
  const save = useApiMutation(savePhoto);
  const { url } = photo;
  const isFirst = area.photos[0]?.url === url;
  const form = useEditForm(savePhoto.body, {
    defaultValues: { credit: photo.credit, isFirst },
    onSubmit: (body) => save.mutateAsync({ params, query: { url }, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('photos')} submitLabel={t('save')} onClose={onClose}>
      <Picture source={mediaUrl(url)} alt="" aspectRatio={1.5} />
      <FormText form={form} name="credit" label={t('credit')} submits />
      {!isFirst && (
        <Group>
          <FormToggle form={form} name="isFirst" label={t('makeFirst')} />
        </Group>
      )}
      <RemoveButton
        remove={() => api(removePhoto, { params, query: { url } })}
        onRemoved={onClose}
      />
    </FormSheet>
  );
}
