import { getSeller, saveSellerSettings } from '@fishing-permits/domain/api/sellers';
import type { Seller } from '@fishing-permits/domain/schemas/seller';
import type { ReactNode } from 'react';
import { useApiMutation, useApiQuery } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { FormChoice } from '@/ui/form/form-choices';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';
import { useToast } from '@/ui/toast';
import { adminPage } from './admin-page';

export const SettingsScreen = adminPage(function Settings({ orgId }) {
  const t = useWords('seller');
  const query = useApiQuery(getSeller, { params: { orgId } });
  return (
    <Screen
      title={t('sellerPages.settings')}
      subtitle={query.data?.orgNumber}
      backTo={`/orgs/${orgId}`}
    >
      <QueryState query={query}>{(seller) => <SettingsForm seller={seller} />}</QueryState>
    </Screen>
  );
});

function SettingsForm({ seller: { id: orgId, name, vat } }: { seller: Seller }): ReactNode {
  const t = useWords('seller');
  const toast = useToast();
  const save = useApiMutation(saveSellerSettings);
  const form = useEditForm(saveSellerSettings.body, {
    defaultValues: { name, vat },
    onSubmit: (body) => save.mutateAsync({ params: { orgId }, body }).then(() => toast(t('saved'))),
  });
  useLeaveGuard(form.hasUnsavedChanges);
  const options = [
    { value: 'standard', label: t('standard'), description: t('standardNote') },
    { value: 'reduced', label: t('reduced') },
    { value: 'small_turnover', label: t('small_turnover'), description: t('small_turnoverNote') },
    { value: 'non_profit', label: t('non_profit') },
  ];
  return (
    <>
      <FormText form={form} name="name" label={t('name')} />
      <FormChoice form={form} name="vat" label={t('vat')} hint={t('vatHint')} options={options} />
      <SubmitButton form={form} label={t('save')} />
    </>
  );
}
