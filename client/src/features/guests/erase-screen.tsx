import { eraseGuest } from '@fishing-permits/domain/api/guests';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { forgetGuest } from '@/data/guest-orders';
import {
  type AwaitedCode,
  forgetCode,
  requestCode,
  useAwaitedCode,
} from '@/features/sign-in/awaited-code';
import { CodeStep } from '@/features/sign-in/code-step';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';
import { AddressForm } from './address-form';

export function EraseScreen(): ReactNode {
  const t = useWords('guests');
  const account = useWords('account');
  const awaited = useAwaitedCode('erase');
  if (awaited) return <Confirmation key={awaited.email} awaited={awaited} />;
  return (
    <Screen title={t('erase')} subtitle={t('eraseIntro')} backTo="/licenses">
      <Group>
        <Row title={account('removedTitle')} subtitle={t('removed')} />
        <Row title={account('keptTitle')} subtitle={account('kept')} />
      </Group>
      <AddressForm
        label={t('sendCode')}
        onSubmit={(email) => requestCode({ purpose: 'erase', email })}
      />
    </Screen>
  );
}

function Confirmation({ awaited }: { awaited: AwaitedCode }): ReactNode {
  const t = useWords('guests');
  const toast = useToast();
  const form = useSchemaForm(eraseGuest.body, {
    defaultValues: { email: awaited.email, code: '' },
    async onSubmit(body) {
      await api(eraseGuest, { body });
      await forgetGuest(body.email);
      toast(t('erased'));
      router.dismissTo('/licenses');
      forgetCode();
    },
  });
  return (
    <CodeStep form={form} name="code" awaited={awaited} submitLabel={t('erase')}>
      <Banner tone="warning" title={t('cannotUndo')} message={t('saveFirst')} />
    </CodeStep>
  );
}
