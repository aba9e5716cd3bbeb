import {
  type BookAccounts,
  type BookPeriod,
  exportSie,
  getBooks,
  saveBookAccounts,
} from '@fishing-permits/domain/api/books';
import { formatOre } from '@fishing-permits/domain/money';
import { addDays, swedishDay } from '@fishing-permits/domain/swedish-time';
import Download from 'lucide-react-native/icons/download';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactNode, useState } from 'react';
import { download } from '@/data/api';
import { useApiMutation, useApiQuery } from '@/data/api-query';
import { adminPage } from '@/features/seller/admin-page';
import { useWords } from '@/i18n/use-words';
import { Chip, Chips } from '@/ui/chips';
import { DateField } from '@/ui/date-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Group } from '@/ui/group';
import { Grid, VStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { DownloadRow } from './download-row';

const MOVEMENTS = ['saleOre', 'refundOre', 'disputeOre', 'feeOre'] as const;
const ACCOUNTS = [
  'receivable',
  'bank',
  'sales25',
  'vat25',
  'sales6',
  'vat6',
  'sales0',
  'providerFees',
  'platformFees',
] as const;

function monthOf(day: string): BookPeriod {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

function usualPeriods(today: string): Record<'lastMonth' | 'thisMonth' | 'lastYear', BookPeriod> {
  const thisMonth = monthOf(today);
  const year = Number(today.slice(0, 4)) - 1;
  return {
    thisMonth,
    lastMonth: monthOf(addDays(thisMonth.from, -1)),
    lastYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}

export const BooksScreen = adminPage(function Books({ orgId }) {
  const t = useWords('books');
  const today = swedishDay(useNow());
  const usual = usualPeriods(today);
  const [period, setPeriod] = useState(usual.lastMonth);
  const [showsAccounts, setShowsAccounts] = useState(false);
  const input = { params: { orgId }, query: period };
  const query = useApiQuery(getBooks, input);
  const { from, to } = period;

  return (
    <Screen title={t('sellerPages.books')} backTo={`/orgs/${orgId}`} onRefresh={query.refetch}>
      <VStack gap="md">
        <Chips label={t('period')}>
          {(['lastMonth', 'thisMonth', 'lastYear'] as const).map((name) => (
            <Chip
              key={name}
              label={t(`periods.${name}`)}
              selected={usual[name].from === from && usual[name].to === to}
              onPress={() => setPeriod(usual[name])}
            />
          ))}
        </Chips>
        <Grid minWidth={200}>
          <DateField
            label={t('from')}
            value={from}
            onChange={(day) => setPeriod({ from: day, to: day > to ? day : to })}
          />
          <DateField
            label={t('to')}
            value={to}
            min={from}
            onChange={(day) => setPeriod({ from, to: day })}
          />
        </Grid>
      </VStack>
      <QueryState query={query}>
        {(books) => (
          <>
            <Group footer={to >= today ? t('notOver') : undefined}>
              {MOVEMENTS.map((kind) => (
                <Row key={kind} title={t(`sums.${kind}`)} value={formatOre(books[kind])} />
              ))}
              <Row
                title={t('net')}
                trailing={
                  <Text variant="headline" tabular>
                    {formatOre(MOVEMENTS.reduce((sum, kind) => sum + books[kind], 0))}
                  </Text>
                }
              />
              <Row title={t('vatOre')} value={formatOre(books.vatOre)} />
            </Group>
            <Group footer={t('sieNote')}>
              <DownloadRow
                icon={Download}
                title={t('sie')}
                file={() => download(exportSie, input)}
              />
              <Row
                icon={ListOrdered}
                title={t('accounts')}
                onPress={() => setShowsAccounts(true)}
              />
            </Group>
            {showsAccounts && (
              <AccountsSheet
                orgId={orgId}
                accounts={books.accounts}
                onClose={() => setShowsAccounts(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
});

function AccountsSheet({
  orgId,
  accounts,
  onClose,
}: {
  orgId: string;
  accounts: BookAccounts;
  onClose: () => void;
}): ReactNode {
  const t = useWords('books');
  const save = useApiMutation(saveBookAccounts);
  const form = useEditForm(saveBookAccounts.body, {
    defaultValues: accounts,
    onSubmit: (body) => save.mutateAsync({ params: { orgId }, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('accounts')} submitLabel={t('save')} onClose={onClose}>
      {ACCOUNTS.map((name) => (
        <FormText
          key={name}
          form={form}
          name={name}
          kind="digits"
          label={t(`accountNames.${name}`)}
          messages={{ account: t('accountRule') }}
        />
      ))}
    </FormSheet>
  );
}
