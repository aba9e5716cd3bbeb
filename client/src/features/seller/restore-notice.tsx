import { dismissRestoreNotice } from '@fishing-permits/domain/api/sellers';
import type { Seller } from '@fishing-permits/domain/schemas/seller';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/data/api-query';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';

export function RestoreNotice({ seller }: { seller: Seller }): ReactNode {
  const t = useWords('restoreNotice');
  const dismiss = useApiMutation(dismissRestoreNotice);
  const onPress = (): void => dismiss.mutate({ params: { orgId: seller.id } });
  return (
    <>
      {seller.mustCheckRestore && (
        <Banner
          tone="warning"
          title={t('title')}
          message={t('check')}
          action={{ label: t('checked'), onPress }}
        />
      )}
      <ErrorBanner error={dismiss.error} />
      {seller.salesWait && <Banner message={t('salesWait')} />}
    </>
  );
}
