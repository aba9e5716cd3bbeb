import { changePassword, changeProfile } from '@fishing-permits/domain/api/accounts';
import { LANGUAGE_DETAILS, LANGUAGES } from '@fishing-permits/domain/languages';
import { name } from '@fishing-permits/domain/schemas/fields';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useProfile } from '@/data/session';
import { syncNow } from '@/data/sync-status';
import { setLanguage, useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RadioList } from '@/ui/choices';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

interface SheetProps {
  onClose: () => void;
}

const nameChange = changeProfile.body.shape({ displayName: name });

export function NameSheet({ onClose }: SheetProps): ReactNode {
  const t = useWords('account');
  const form = useSchemaForm(nameChange, {
    defaultValues: { displayName: useProfile()?.displayName },
    async onSubmit(body) {
      await api(changeProfile, { body });
      await syncNow();
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('changeName')} submitLabel={t('save')} onClose={onClose}>
      <FormText
        form={form}
        name="displayName"
        kind="name"
        label={t('name')}
        hint={t('nameHint')}
        submits
      />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: SheetProps): ReactNode {
  const t = useWords('account');
  const toast = useToast();
  const form = useSchemaForm(changePassword.body, {
    defaultValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await api(changePassword, { body });
      toast(t('saved'));
      onClose();
    },
  });
  const resetInstead = (): void => {
    onClose();
    router.push('/reset-password');
  };
  return (
    <FormSheet form={form} title={t('changePassword')} submitLabel={t('save')} onClose={onClose}>
      <FormText
        form={form}
        name="currentPassword"
        kind="password"
        label={t('currentPassword')}
        next="password"
      />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint')}
        submits
      />
      <Button variant="plain" label={t('forgotPassword')} onPress={resetInstead} />
    </FormSheet>
  );
}

export function LanguageSheet({ onClose }: SheetProps): ReactNode {
  const t = useWords('account');
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Sheet title={t('language')} onClose={onClose}>
      <RadioList
        label={t('language')}
        hideLabel
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_DETAILS[value].name }))}
        value={useLanguage()}
        onChange={(language) => {
          setHasFailed(false);
          setLanguage(language).then(onClose, () => setHasFailed(true));
        }}
      />
      {hasFailed && <Banner tone="danger" message={t('languageFailed')} />}
    </Sheet>
  );
}
