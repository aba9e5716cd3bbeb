import {
  addAreaFile,
  removeAreaFile,
  renameAreaFile,
} from '@fishing-permits/domain/api/area-editor';
import type { AreaFile } from '@fishing-permits/domain/schemas/area';
import { LIMITS } from '@fishing-permits/domain/schemas/fields';
import FileIcon from 'lucide-react-native/icons/file';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { type ReactNode, useState } from 'react';
import { api, upload } from '@/data/api';
import { useApiMutation } from '@/data/api-query';
import { useUpload } from '@/data/use-upload';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { pickFiles } from '@/platform/pick-files';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Row } from '@/ui/row';
import type { AreaPageProps } from './area-page';
import { RemoveButton } from './remove-button';
import { UploadGroup } from './upload-group';

export function Files({ area, params }: AreaPageProps): ReactNode {
  const t = useWords('areaEditor');
  const format = useFormat();
  const [open, setOpen] = useState<AreaFile>();
  const adding = useUpload(
    () => pickFiles({ types: ['application/pdf', 'image/*'], multiple: true }),
    ({ name, content }) =>
      upload(content, addAreaFile, {
        params,
        query: { title: name.replace(/(.)\.\w+$/, '$1').slice(0, LIMITS.name), once: true },
      }),
  );
  return (
    <>
      <UploadGroup title={t('files')} adding={adding} addIcon={FilePlus} addLabel={t('addFiles')}>
        {area.files.map((file) => (
          <Row
            key={file.id}
            icon={FileIcon}
            title={file.title}
            value={format.fileSize(file.sizeBytes)}
            onPress={() => setOpen(file)}
          />
        ))}
      </UploadGroup>
      {open && (
        <FileSheet
          params={{ ...params, partId: open.id }}
          title={open.title}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

function FileSheet({
  params,
  title,
  onClose,
}: {
  params: AreaPageProps['params'] & { partId: string };
  title: string;
  onClose: () => void;
}): ReactNode {
  const t = useWords('areaEditor');
  const rename = useApiMutation(renameAreaFile);
  const form = useEditForm(renameAreaFile.body, {
    defaultValues: { title },
    onSubmit: (body) => rename.mutateAsync({ params, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={title} submitLabel={t('save')} onClose={onClose}>
      <FormText form={form} name="title" label={t('fileTitle')} submits />
      <RemoveButton remove={() => api(removeAreaFile, { params })} onRemoved={onClose} />
    </FormSheet>
  );
}
