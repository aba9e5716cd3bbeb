import { deleteArea, publishArea, unpublishArea } from '@fishing-permits/domain/api/area-editor';
import { printPoster } from '@fishing-permits/domain/api/books';
import { areaHectares } from '@fishing-permits/domain/geo';
import Eye from 'lucide-react-native/icons/eye';
import Fish from 'lucide-react-native/icons/fish';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Printer from 'lucide-react-native/icons/printer';
import TextIcon from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { api, download } from '@/data/api';
import { unlessGone, useApiMutation, useServerChange } from '@/data/api-query';
import { DownloadRow } from '@/features/books/download-row';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Badge } from '@/ui/badge';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Columns } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-bar';
import { useToast } from '@/ui/toast';
import { areaPage, type AreaPageProps } from './area-page';
import { Files } from './files';
import { Photos } from './photos';
import { Products } from './products';
import { StatusBadge } from './status-badge';

export const OverviewScreen = areaPage(function Overview(page) {
  const t = useWords('areaEditor');
  const toast = useToast();
  const publish = useApiMutation(publishArea);
  const { area, params } = page;
  const actions = !area.published && (
    <>
      <ErrorBanner error={publish.error} />
      <Button
        label={t('publish')}
        busy={publish.isPending}
        onPress={() => publish.mutate({ params }, { onSuccess: () => toast(t('published')) })}
      />
    </>
  );
  return (
    <Screen
      title={area.name}
      subtitle={area.municipality}
      width="page"
      backTo={`/orgs/${params.orgId}/areas`}
      actions={actions}
    >
      <StatusBadge {...area} />
      <Columns
        main={
          <>
            <Pages {...page} />
            <Products {...page} />
          </>
        }
        side={
          <>
            <Photos {...page} />
            <Files {...page} />
            <Withdrawal {...page} />
          </>
        }
      />
    </Screen>
  );
});

function Pages({ area, params, home }: AreaPageProps): ReactNode {
  const t = useWords('areaEditor');
  const format = useFormat();
  const { boundary, missing, species, pointsOfInterest } = area;
  const needed = <Badge tone="warning" label={t('needed')} />;
  return (
    <Group title={t('about')}>
      <Row
        icon={TextIcon}
        title={t('texts')}
        trailing={missing.some((part) => part !== 'boundary') && needed}
        href={`${home}/texts`}
      />
      <Row
        icon={LandPlot}
        title={t('boundary')}
        value={
          boundary ? t('hectares', { number: format.number(areaHectares(boundary), 0) }) : undefined
        }
        trailing={!boundary && needed}
        href={`${home}/boundary`}
      />
      <Row
        icon={Fish}
        title={t('species')}
        value={String(species.length)}
        href={`${home}/species`}
      />
      <Row
        icon={MapPin}
        title={t('places')}
        value={String(pointsOfInterest.length)}
        href={`${home}/places`}
      />
      {boundary && <Row icon={Eye} title={t('preview')} href={`${home}/preview`} />}
      <DownloadRow
        icon={Printer}
        title={t('poster')}
        file={() => download(printPoster, { params })}
      />
    </Group>
  );
}

function Withdrawal({ area: { published }, params }: AreaPageProps): ReactNode {
  const t = useWords('areaEditor');
  const confirm = useConfirm();
  const label = t(published ? 'unpublish' : 'delete');
  const withdraw = useServerChange(async () => {
    const message = t(published ? 'unpublishMessage' : 'cannotUndo');
    if (!(await confirm({ title: label, message, confirmLabel: label, destructive: true }))) return;
    await (published
      ? api(unpublishArea, { params })
      : api(deleteArea, { params }).catch(unlessGone));
    if (!published) goBack(`/orgs/${params.orgId}/areas`);
  });
  return (
    <>
      <ErrorBanner error={withdraw.error} />
      <Button variant="danger" label={label} onPress={() => withdraw.mutate(undefined)} />
    </>
  );
}
