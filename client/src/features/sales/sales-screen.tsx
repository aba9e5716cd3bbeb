import { exportSalesCsv, exportSalesXlsx } from '@fishing-permits/domain/api/books';
import { listSales, type Sale, type SalesFilter } from '@fishing-permits/domain/api/sales';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { formatOre, unrefundedOre } from '@fishing-permits/domain/money';
import { licenseState } from '@fishing-permits/domain/validity';
import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { download } from '@/data/api';
import { useApiPages } from '@/data/api-query';
import { useProfile } from '@/data/session';
import { ExportRows } from '@/features/books/export-rows';
import { StateBadge } from '@/features/licenses/state-badge';
import { RequireMember } from '@/features/shell/guards';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { VStack } from '@/ui/layout';
import { PagedGroup } from '@/ui/long-group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { SalesFilters } from './sales-filters';

export function SalesScreen(): ReactNode {
  const { orgId } = useLocalSearchParams<{ orgId: string }>();
  return (
    <RequireMember>
      <Sales key={orgId} orgId={orgId} />
    </RequireMember>
  );
}

function Sales({ orgId }: { orgId: string }): ReactNode {
  const t = useWords('sales');
  const membership = useProfile()?.memberships.find((each) => each.orgId === orgId);
  const isAdmin = membership?.role === 'admin';
  const [filter, setFilter] = useState<SalesFilter>({});
  const params = { orgId };
  const query = { ...filter, q: filter.q?.trim() || undefined };
  const sales = useApiPages(listSales, { params, query }, ({ next }) =>
    next ? { params, query: { ...query, after: next } } : null,
  );
  const totals = sales.data?.pages[0];

  return (
    <Screen
      title={t('sellerPages.sales')}
      subtitle={membership?.orgName}
      backTo={isAdmin ? `/orgs/${orgId}` : '/inspect'}
      onRefresh={sales.refetch}
    >
      <SalesFilters
        filter={filter}
        areas={totals?.areas ?? []}
        onChange={(change) => setFilter({ ...filter, ...change })}
      />
      {totals && (
        <Group>
          <Row
            title={t('count', { count: totals.count })}
            subtitle={t('net')}
            trailing={
              <Text variant="title" tabular>
                {formatOre(totals.sumOre)}
              </Text>
            }
          />
        </Group>
      )}
      {isAdmin && (
        <ExportRows
          xlsx={() => download(exportSalesXlsx, { params, query })}
          csv={() => download(exportSalesCsv, { params, query })}
        />
      )}
      <PagedGroup
        query={sales}
        empty={<Empty icon={ReceiptText} title={t('none')} message={t('noneMessage')} />}
      >
        {({ licenses }) =>
          licenses.map((sale) => <SaleRow key={sale.id} sale={sale} isAdmin={isAdmin} />)
        }
      </PagedGroup>
    </Screen>
  );
}

function SaleRow({ sale, isAdmin }: { sale: Sale; isAdmin: boolean }): ReactNode {
  const format = useFormat();
  const { id, orgId, cardNumber } = sale;
  return (
    <Row
      title={sale.holderName}
      subtitle={`${formatCardNumber(cardNumber)} · ${format.date(sale.createdAt)}\n${sale.areaName} · ${sale.productName}`}
      trailing={
        <VStack gap="xs" align="flex-end">
          <Text tabular>{formatOre(unrefundedOre(sale))}</Text>
          <StateBadge state={licenseState(sale, useNow())} />
        </VStack>
      }
      href={isAdmin ? `/orgs/${orgId}/licenses/${id}` : `/inspection/result?code=${cardNumber}`}
    />
  );
}
