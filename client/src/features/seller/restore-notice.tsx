import { dismissRestoreNotice } from '@fishing-permits/domain/api/sellers';
import type { Seller } from '@fishing-permits/domain/schemas/seller';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/data/api-query';
import { defineStrings, useStrings } from '@/i18n/use-strings';
import { Banner, ErrorBanner } from '@/ui/banner';

const strings = defineStrings({
  en: {
    salesWait:
      'Sales are paused while your latest sales are brought back. They reopen by themselves.',
    title: 'The service was restored from a backup',
    check:
      'Your latest changes may be lost. Check your admins and inspectors, and revoke again any permit that you revoked recently. History shows what was kept.',
    checked: 'We have checked',
  },
  sv: {
    salesWait:
      'Försäljningen är pausad medan era senaste köp hämtas tillbaka. Den öppnar av sig själv.',
    title: 'Tjänsten har återställts från en säkerhetskopia',
    check:
      'Era senaste ändringar kan ha gått förlorade. Kontrollera administratörer och tillsyn, och återkalla på nytt de kort som ni nyligen har återkallat. Under Historik ser ni vad som finns kvar.',
    checked: 'Vi har kontrollerat',
  },
  de: {
    salesWait:
      'Der Verkauf ruht, während eure letzten Verkäufe zurückgeholt werden. Er öffnet von selbst wieder.',
    title: 'Der Dienst wurde aus einer Sicherung wiederhergestellt',
    check:
      'Eure letzten Änderungen können verloren sein. Prüfe Admins und Aufsicht, und wiederhole die Widerrufe der letzten Zeit. Der Verlauf zeigt, was erhalten ist.',
    checked: 'Wir haben es geprüft',
  },
});

export function RestoreNotice({ seller }: { seller: Seller }): ReactNode {
  const t = useStrings(strings);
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
