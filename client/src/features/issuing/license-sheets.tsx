import {
  correctLicense,
  reissueLicense,
  revokeSoldLicense,
  type SoldLicense,
} from '@fishing-permits/domain/api/issuing';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { licenseState, startDateRange } from '@fishing-permits/domain/validity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { FormDate } from '@/ui/form/form-date';
import { FormSheet } from '@/ui/form/form-sheet';
import { FormText } from '@/ui/form/form-text';
import { useEditForm } from '@/ui/form/use-edit-form';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { useNow } from '@/ui/use-now';

interface Props {
  license: SoldLicense;
  onClose: () => void;
}

export function CorrectSheet({ license, onClose }: Props): ReactNode {
  const t = useWords('issuing');
  const now = useNow();
  const { first, last } = startDateRange(now);
  const correct = useApiMutation(correctLicense);
  const form = useEditForm(correctLicense.body, {
    defaultValues: { holderName: license.holderName, startDate: swedishDay(license.validFrom) },
    onSubmit: (body) => correct.mutateAsync({ params: license, body }).then(onClose),
  });
  const canMove =
    licenseState(license, now) === 'upcoming' && license.snapshot.product.kind !== 'season';
  return (
    <FormSheet form={form} title={t('correct')} submitLabel={t('save')} onClose={onClose}>
      <FormText form={form} name="holderName" label={t('name')} />
      {canMove && (
        <FormDate form={form} name="startDate" label={t('startDate')} min={first} max={last} />
      )}
    </FormSheet>
  );
}

export function ReissueSheet({ license, onClose }: Props): ReactNode {
  const t = useWords('issuing');
  const reissue = useApiMutation(reissueLicense);
  const form = useSchemaForm(reissueLicense.body, {
    defaultValues: { email: license.issuedTo },
    async onSubmit(body) {
      const { orgId, id } = await reissue.mutateAsync({ params: license, body });
      onClose();
      router.replace(`/orgs/${orgId}/licenses/${id}`);
    },
  });
  return (
    <FormSheet form={form} title={t('reissue')} submitLabel={t('reissue')} onClose={onClose}>
      <Banner message={t('reissueNote')} />
      <FormText form={form} name="email" kind="email" autoComplete="off" label={t('email')} />
    </FormSheet>
  );
}

export function RevokeSheet({ license, onClose }: Props): ReactNode {
  const t = useWords('issuing');
  const revoke = useApiMutation(revokeSoldLicense);
  const form = useSchemaForm(revokeSoldLicense.body, {
    defaultValues: { reason: '' },
    onSubmit: (body) => revoke.mutateAsync({ params: license, body }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('revoke')} submitLabel={t('revoke')} onClose={onClose}>
      <Banner tone="warning" message={t('revokeNote')} />
      <FormText form={form} name="reason" label={t('reason')} />
    </FormSheet>
  );
}
