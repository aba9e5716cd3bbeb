import type { Reply } from '@fishing-permits/domain/api/endpoint';
import { listSellers, setSellerStatus } from '@fishing-permits/domain/api/sellers';
import { foldText } from '@fishing-permits/domain/fold-text';
import Fish from 'lucide-react-native/icons/fish';
import Images from 'lucide-react-native/icons/images';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactNode, useState } from 'react';
import { useApiMutation, useApiQuery } from '@/data/api-query';
import { RequireOperator } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { LongGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { QueryState } from '@/ui/states';
import { Text } from '@/ui/text';

type ListedSeller = Reply<typeof listSellers>['sellers'][number];

export function OperatorScreen(): ReactNode {
  return (
    <RequireOperator>
      <Sellers />
    </RequireOperator>
  );
}

function Sellers(): ReactNode {
  const t = useWords('operator');
  const query = useApiQuery(listSellers, {});
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState<ListedSeller>();
  const matches = ({ name, orgNumber }: ListedSeller): boolean =>
    foldText(`${name} ${orgNumber}`).includes(foldText(typed));
  return (
    <Screen title={t('title')} backTo="/account" onRefresh={query.refetch}>
      <Group>
        <Row icon={Fish} title={t('guideViews.species')} href="/operator/species" />
        <Row icon={Newspaper} title={t('guideViews.articles')} href="/operator/articles" />
        <Row icon={Images} title={t('files')} href="/operator/files" />
      </Group>
      <SearchField label={t('find')} value={typed} onChange={setTyped} />
      <QueryState query={query}>
        {({ sellers }) =>
          (['applied', 'active', 'suspended'] as const).map((status) => (
            <LongGroup
              key={status}
              title={t(`statuses.${status}`)}
              items={sellers.filter((seller) => seller.status === status && matches(seller))}
            >
              {(seller) => (
                <Row
                  key={seller.id}
                  title={seller.name}
                  subtitle={seller.orgNumber}
                  onPress={() => setOpen(seller)}
                />
              )}
            </LongGroup>
          ))
        }
      </QueryState>
      {open && <ReviewSheet seller={open} onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}

function ReviewSheet({
  seller,
  onClose,
}: {
  seller: ListedSeller;
  onClose: () => void;
}): ReactNode {
  const t = useWords('operator');
  const review = useApiMutation(setSellerStatus);
  const set = (status: 'active' | 'suspended'): void =>
    review.mutate({ params: { id: seller.id }, body: { status } }, { onSuccess: onClose });
  const actions = (
    <>
      <ErrorBanner error={review.error} />
      {seller.status !== 'active' && (
        <Button label={t('approve')} busy={review.isPending} onPress={() => set('active')} />
      )}
      {seller.status !== 'suspended' && (
        <Button
          variant="danger"
          label={t('suspend')}
          disabled={review.isPending}
          onPress={() => set('suspended')}
        />
      )}
    </>
  );
  return (
    <Sheet title={seller.name} onClose={onClose} actions={actions}>
      <Group>
        <Row title={t('orgNumber')} value={seller.orgNumber} />
        {seller.adminEmails.map((email) => (
          <Row key={email} title={t('admin')} value={email} />
        ))}
      </Group>
      <Text variant="secondary">{t('note')}</Text>
    </Sheet>
  );
}
