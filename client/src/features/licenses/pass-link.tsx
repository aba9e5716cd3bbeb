import { replacePassLink } from '@fishing-permits/domain/api/passes';
import type { License } from '@fishing-permits/domain/schemas/license';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useServerChange } from '@/data/api-query';
import { apiForOrder } from '@/data/guest-orders';
import { storeLicense } from '@/data/licenses';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { useConfirm } from '@/ui/confirm';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { useToast } from '@/ui/toast';
import { useSharePass } from './use-share-pass';

/** The buyer's part of a pass link: handing it to the holder, and taking it back. */
export function PassLink({ license, passUrl }: { license: License; passUrl: string }): ReactNode {
  const t = useWords('passes');
  const confirm = useConfirm();
  const toast = useToast();
  const share = useSharePass();
  const replacement = useServerChange(async ({ id, orderId }: License) =>
    storeLicense(await apiForOrder(orderId)(replacePassLink, { params: { id } })),
  );

  async function replace(): Promise<void> {
    const question = { title: t('replaceQuestion'), message: t('replaceMessage') };
    if (await confirm({ ...question, confirmLabel: t('replace'), destructive: true }))
      replacement.mutate(license, { onSuccess: () => toast(t('replaced')) });
  }

  return (
    <>
      <Group title={t('link')} footer={t('linkHint')}>
        <Row
          icon={Share}
          title={t('share')}
          color="accent"
          disabled={replacement.isPending}
          onPress={() => share(license, passUrl)}
        />
        <Row
          icon={RefreshCw}
          title={t('replace')}
          color="accent"
          disabled={replacement.isPending}
          onPress={() => void replace()}
        />
      </Group>
      <ErrorBanner error={replacement.error} />
    </>
  );
}
