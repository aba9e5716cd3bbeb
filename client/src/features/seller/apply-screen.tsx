import { applyAsSeller } from '@fishing-permits/domain/api/sellers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { syncNow } from '@/data/sync-status';
import { RequireSignIn } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Screen } from '@/ui/screen';

export function ApplyScreen(): ReactNode {
  const t = useWords('seller');
  const form = useSchemaForm(applyAsSeller.body, {
    defaultValues: { name: '', orgNumber: '' },
    async onSubmit(body) {
      const { orgId } = await api(applyAsSeller, { body });
      // The next page's guard reads the new membership from the device.
      await syncNow();
      router.replace(`/orgs/${orgId}`);
    },
  });
  return (
    <RequireSignIn>
      <Screen
        title={t('sell')}
        subtitle={t('sellIntro')}
        backTo="/account"
        actions={<SubmitButton form={form} label={t('apply')} />}
      >
        <FormText form={form} name="name" label={t('name')} />
        <FormText
          form={form}
          name="orgNumber"
          label={t('orgNumber')}
          hint={t('orgNumberHint')}
          messages={{ orgNumber: t('orgNumberRule') }}
          submits
        />
      </Screen>
    </RequireSignIn>
  );
}
