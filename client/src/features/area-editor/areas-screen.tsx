import { createArea, listOwnAreas } from '@fishing-permits/domain/api/area-editor';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '@/data/api-query';
import { adminPage } from '@/features/seller/admin-page';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { LongGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty, QueryState } from '@/ui/states';
import { StatusBadge } from './status-badge';

export const AreasScreen = adminPage(function Areas({ orgId }) {
  const t = useWords('areaEditor');
  const query = useApiQuery(listOwnAreas, { params: { orgId } });
  const { add } = useLocalSearchParams<{ add?: string }>();
  const [isAdding, setIsAdding] = useState(add !== undefined);
  return (
    <Screen
      title={t('sellerPages.areas')}
      backTo={`/orgs/${orgId}`}
      onRefresh={query.refetch}
      actions={<Button icon={Plus} label={t('add')} onPress={() => setIsAdding(true)} />}
    >
      <QueryState query={query}>
        {({ areas }) => (
          <LongGroup
            items={areas}
            empty={<Empty icon={MapIcon} title={t('none')} message={t('noneMessage')} />}
          >
            {(area) => (
              <Row
                key={area.id}
                title={area.name}
                subtitle={area.municipality}
                trailing={<StatusBadge {...area} />}
                href={`/orgs/${orgId}/areas/${area.id}`}
              />
            )}
          </LongGroup>
        )}
      </QueryState>
      {isAdding && <NewAreaSheet orgId={orgId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
});

function NewAreaSheet({ orgId, onClose }: { orgId: string; onClose: () => void }): ReactNode {
  const t = useWords('areaEditor');
  const create = useApiMutation(createArea);
  const [requestId] = useState(randomUUID);
  const form = useEditForm(createArea.body, {
    isNew: true,
    defaultValues: { name: '', municipality: '', county: '' },
    async onSubmit(body) {
      const { id } = await create.mutateAsync({ params: { orgId }, body: { ...body, requestId } });
      onClose();
      router.push(`/orgs/${orgId}/areas/${id}`);
    },
  });
  return (
    <FormSheet form={form} title={t('add')} submitLabel={t('continue')} onClose={onClose}>
      {(['name', 'municipality', 'county'] as const).map((name) => (
        <FormText
          key={name}
          form={form}
          name={name}
          label={t(`fields.${name}`)}
          submits={name === 'county'}
        />
      ))}
    </FormSheet>
  );
}
