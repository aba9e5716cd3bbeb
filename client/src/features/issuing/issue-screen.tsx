import { getOwnArea, listOwnAreas } from '@fishing-permits/domain/api/area-editor';
import {
  type Holder,
  holder,
  issueLicenses,
  printBatch,
} from '@fishing-permits/domain/api/issuing';
import type { Reply } from '@fishing-permits/domain/api/endpoint';
import { localize } from '@fishing-permits/domain/languages';
import { quotePermit } from '@fishing-permits/domain/purchase';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { startDateRange } from '@fishing-permits/domain/validity';
import Printer from 'lucide-react-native/icons/printer';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import { type ReactNode, useState } from 'react';
import { download } from '@/data/api';
import { useApiMutation, useApiQuery } from '@/data/api-query';
import { useProductWords } from '@/features/area/product-words';
import { DownloadRow } from '@/features/books/download-row';
import { adminPage } from '@/features/seller/admin-page';
import { useLanguage } from '@/i18n/language';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { DateField } from '@/ui/date-field';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Empty, QueryState } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { MemberListForm } from './member-list-form';

export const IssueScreen = adminPage(function Issue({ orgId }) {
  const t = useWords('issuing');
  const list = useApiQuery(listOwnAreas, { params: { orgId } });
  const [chosenId, setChosenId] = useState<string>();
  const areas = list.data?.areas ?? [];
  const areaId = chosenId ?? areas[0]?.id;
  const area = useApiQuery(
    getOwnArea,
    { params: { orgId, id: areaId ?? '' } },
    { enabled: areaId !== undefined },
  );
  const nothing = (
    <Empty
      icon={TicketPlus}
      title={t('noAreas')}
      action={{ label: t('sellerPages.areas'), href: `/orgs/${orgId}/areas` }}
    />
  );

  return (
    <Screen title={t('sellerPages.issue')} subtitle={t('intro')} backTo={`/orgs/${orgId}`}>
      {areas.length > 1 && (
        <Select
          label={t('water')}
          options={areas.map(({ id, name }) => ({ value: id, label: name }))}
          value={areaId}
          onChange={setChosenId}
        />
      )}
      {areaId ? (
        <QueryState query={area}>
          {({ products, retiredProducts }) => {
            // A member's card is often a product that is not on sale.
            const [first, ...others] = [...products, ...retiredProducts];
            return first ? (
              <IssueForm key={areaId} orgId={orgId} products={[first, ...others]} />
            ) : (
              nothing
            );
          }}
        </QueryState>
      ) : (
        <QueryState query={list}>{() => nothing}</QueryState>
      )}
    </Screen>
  );
});

function IssueForm({
  orgId,
  products,
}: {
  orgId: string;
  products: [PermitProduct, ...PermitProduct[]];
}): ReactNode {
  const t = useWords('issuing');
  const periodWords = usePeriodWords();
  const language = useLanguage();
  const words = useProductWords();
  const now = useNow();
  const { first, last } = startDateRange(now);
  const [product, setProduct] = useState(
    products.find(({ kind }) => kind === 'season') ?? products[0],
  );
  const [startDate, setStartDate] = useState(first);
  const [isList, setIsList] = useState(false);
  const batch = useApiMutation(issueLicenses);
  const issue = (holders: Holder[]): Promise<unknown> =>
    batch.mutateAsync({ params: { orgId }, body: { productId: product.id, startDate, holders } });
  const period = quotePermit(product, { startDate }, now)?.period;

  return (
    <>
      <Select
        label={t('product')}
        options={products.map((each) => ({
          value: each.id,
          label: localize(each, language).name,
          description: words.lengthUnlessNamed(each),
        }))}
        value={product.id}
        onChange={(id) => setProduct(products.find((each) => each.id === id) ?? product)}
      />
      <DateField
        label={t('startDate')}
        hint={period && periodWords(period).whole}
        min={first}
        max={last}
        value={startDate}
        onChange={setStartDate}
      />
      <SegmentedControl
        label={t('whom')}
        options={[
          { value: false, label: t('one') },
          { value: true, label: t('list') },
        ]}
        value={isList}
        onChange={setIsList}
      />
      {isList ? <MemberListForm orgId={orgId} issue={issue} /> : <OnePersonForm issue={issue} />}
      {batch.data && <BatchSheet orgId={orgId} batch={batch.data} onClose={batch.reset} />}
    </>
  );
}

function OnePersonForm({ issue }: { issue: (holders: Holder[]) => Promise<unknown> }): ReactNode {
  const t = useWords('issuing');
  const nobody = { holderName: '', email: null, holderPhone: null };
  const form = useSchemaForm(holder, {
    defaultValues: nobody,
    async onSubmit(values): Promise<void> {
      await issue([values]);
      form.reset(nobody);
    },
  });
  useLeaveGuard(form.hasUnsavedChanges);
  return (
    <>
      <FormText form={form} name="holderName" autoCapitalize="words" label={t('name')} />
      <FormText form={form} name="email" kind="email" autoComplete="off" label={t('email')} />
      <FormText
        form={form}
        name="holderPhone"
        kind="phone"
        autoComplete="off"
        label={t('holderPhone')}
        submits
      />
      <SubmitButton form={form} label={t('issue', { count: 1 })} />
    </>
  );
}

function BatchSheet({
  orgId,
  batch,
  onClose,
}: {
  orgId: string;
  batch: Reply<typeof issueLicenses>;
  onClose: () => void;
}): ReactNode {
  const t = useWords('issuing');
  const { batchId, licenseIds, mailed, toPrint, skipped } = batch;
  return (
    <Sheet title={t('done')} onClose={onClose}>
      <Group>
        <Row title={t('issued')} value={String(licenseIds.length)} />
        <Row title={t('mailed')} value={String(mailed)} />
        {skipped > 0 && <Row title={t('skipped')} value={String(skipped)} />}
        {toPrint > 0 && (
          <DownloadRow
            icon={Printer}
            title={t('print')}
            file={() => download(printBatch, { params: { orgId, id: batchId } })}
          />
        )}
        {licenseIds.length === 1 && (
          <Row title={t('open')} href={`/orgs/${orgId}/licenses/${licenseIds[0]}`} />
        )}
      </Group>
    </Sheet>
  );
}
