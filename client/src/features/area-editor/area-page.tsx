import { getOwnArea } from '@fishing-permits/domain/api/area-editor';
import type { AreaDraft } from '@fishing-permits/domain/schemas/area-draft';
import type { ComponentType, ReactNode } from 'react';
import { useApiQuery } from '@/data/api-query';
import { WithPrivatePictures } from '@/data/upload-access';
import { adminPage } from '@/features/seller/admin-page';
import { useWords } from '@/i18n/use-words';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';

export interface AreaPageProps {
  area: AreaDraft;
  /** The path parameters that the area's endpoints take. */
  params: { orgId: string; id: string };
  /** The area's overview, which the other pages lead back to. */
  home: string;
}

/** Makes the screen of a page about one of a seller's areas, shown once the area has loaded. */
export function areaPage(Page: ComponentType<AreaPageProps>): () => ReactNode {
  return adminPage(function AreaPage({ orgId, id }) {
    const t = useWords('areaEditor');
    const params = { orgId, id };
    const query = useApiQuery(getOwnArea, { params });
    if (query.data)
      return (
        <WithPrivatePictures>
          <Page area={query.data} params={params} home={`/orgs/${orgId}/areas/${id}`} />
        </WithPrivatePictures>
      );
    return (
      <Screen title={t('water')} backTo={`/orgs/${orgId}/areas`}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  });
}
