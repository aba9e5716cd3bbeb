import {
  findHostedFiles,
  type HostedFile,
  removeHostedFile,
} from '@fishing-permits/domain/api/sellers';
import { LIMITS } from '@fishing-permits/domain/schemas/fields';
import Download from 'lucide-react-native/icons/download';
import FileIcon from 'lucide-react-native/icons/file';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, downloadFrom, mediaUrl } from '@/data/api';
import { unlessGone, useApiPages, useServerChange } from '@/data/api-query';
import { WithPrivatePictures } from '@/data/upload-access';
import { DownloadRow } from '@/features/books/download-row';
import { RequireOperator } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Group } from '@/ui/group';
import { Icon } from '@/ui/icon';
import { PagedGroup } from '@/ui/long-group';
import { Picture } from '@/ui/picture';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function FilesScreen(): ReactNode {
  return (
    <RequireOperator>
      <WithPrivatePictures>
        <Files />
      </WithPrivatePictures>
    </RequireOperator>
  );
}

function Files(): ReactNode {
  const t = useWords('operator');
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState<HostedFile>();
  const q = typed.trim().slice(0, LIMITS.line) || undefined;
  const pages = useApiPages(findHostedFiles, { query: { q } }, ({ next }) =>
    next ? { query: { q, skip: next } } : null,
  );
  return (
    <Screen title={t('files')} backTo="/operator" onRefresh={pages.refetch}>
      <SearchField label={t('findFile')} value={typed} onChange={setTyped} />
      <PagedGroup
        query={pages}
        empty={<Empty icon={Images} title={t('noFiles')} message={t('noFilesMessage')} />}
      >
        {({ files }) =>
          files.map((file) => (
            <Row
              key={file.url}
              leading={<Thumbnail url={file.thumbnailUrl} />}
              title={file.title ?? t('photo')}
              subtitle={`${file.areaName} · ${file.orgName}`}
              onPress={() => setOpen(file)}
            />
          ))
        }
      </PagedGroup>
      {open && <RemovalSheet file={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}

function Thumbnail({ url }: { url: string | null }): ReactNode {
  if (url) return <Picture source={mediaUrl(url)} alt="" style={styles.thumbnail} />;
  return (
    <View style={styles.thumbnail}>
      <Icon of={FileIcon} color="accent" />
    </View>
  );
}

function RemovalSheet({ file, onClose }: { file: HostedFile; onClose: () => void }): ReactNode {
  const t = useWords('operator');
  const toast = useToast();
  const { url } = file;
  const removal = useServerChange((reason: string) =>
    api(removeHostedFile, { body: { url, reason } }).catch(unlessGone),
  );
  const form = useSchemaForm(removeHostedFile.body, {
    defaultValues: { url, reason: '' },
    async onSubmit({ reason }) {
      await removal.mutateAsync(reason);
      toast(t('removed'));
      onClose();
    },
  });
  const fetchFile = async (): ReturnType<typeof downloadFrom> => ({
    ...(await downloadFrom({ method: 'GET', path: url })),
    fileName: url.split('/').at(-1),
  });
  return (
    <FormSheet
      form={form}
      title={file.title ?? t('photo')}
      submitLabel={t('remove')}
      onClose={onClose}
    >
      <Text variant="secondary">{`${file.areaName} · ${file.orgName}`}</Text>
      {url.endsWith('.pdf') ? (
        <Group>
          <DownloadRow icon={Download} title={t('download')} file={fetchFile} />
        </Group>
      ) : (
        <Picture source={mediaUrl(url)} alt="" fit="contain" />
      )}
      <FormText form={form} name="reason" label={t('reason')} hint={t('reasonHint')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, alignItems: 'center' } });
