import { getSoldLicense, type SoldLicense } from '@fishing-permits/domain/api/issuing';
import { getPayouts } from '@fishing-permits/domain/api/payouts';
import { getPermitPdf } from '@fishing-permits/domain/api/receipts';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { localize } from '@fishing-permits/domain/languages';
import { formatOre } from '@fishing-permits/domain/money';
import { licenseState } from '@fishing-permits/domain/validity';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { download } from '@/data/api';
import { useApiQuery } from '@/data/api-query';
import { DownloadRow } from '@/features/books/download-row';
import { StateBadge } from '@/features/licenses/state-badge';
import { RefundSheet } from '@/features/payments/refund-sheet';
import { Debts, isDebt } from '@/features/payouts/debts';
import { adminPage } from '@/features/seller/admin-page';
import { useLanguage } from '@/i18n/language';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { Facts } from '@/ui/facts';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { QueryState } from '@/ui/states';
import { useNow } from '@/ui/use-now';
import { UnassignedRefunds } from './assign-refund';
import { CorrectSheet, ReissueSheet, RevokeSheet } from './license-sheets';
import { RestOfOrder } from './rest-of-order';

const SHEETS = {
  refund: RefundSheet,
  correct: CorrectSheet,
  reissue: ReissueSheet,
  revoke: RevokeSheet,
};

export const SoldLicenseScreen = adminPage(function SoldLicensePage({ orgId, id }) {
  const t = useWords('issuing');
  const query = useApiQuery(getSoldLicense, { params: { orgId, id } });
  const { data } = query;
  return (
    <Screen
      title={data?.holderName ?? t('license')}
      subtitle={data && formatCardNumber(data.cardNumber)}
      backTo={`/orgs/${orgId}/sales`}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{(license) => <Details license={license} />}</QueryState>
    </Screen>
  );
});

function Details({ license }: { license: SoldLicense }): ReactNode {
  const t = useWords('issuing');
  const periodWords = usePeriodWords();
  const product = localize(license.snapshot.product, useLanguage());
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const OpenSheet = open && SHEETS[open];
  const { id, orgId, pricePaidOre, refundedOre } = license;
  const payouts = useApiQuery(getPayouts, { params: { orgId } }, { enabled: pricePaidOre > 0 });
  const debts =
    payouts.data?.problems.filter(isDebt).filter((debt) => debt.paymentId === license.paymentRef) ??
    [];
  const canRefund =
    license.orderLines.some((line) => line.id === id && line.leftOre > 0) &&
    license.unassignedRefunds.length === 0 &&
    !debts.some(({ licenseId }) => licenseId === id);
  const isInForce = license.status === 'paid';
  return (
    <>
      <StateBadge state={licenseState(license, useNow())} />
      <UnassignedRefunds license={license} />
      <Debts orgId={orgId} debts={debts} />
      <Facts
        facts={[
          [t('water'), license.snapshot.area.name],
          [t('product'), product.name],
          [t('validFrom'), periodWords(license).from],
          [t('validTo'), periodWords(license).to],
          [t('phone'), license.holderPhone],
          [t('issuedTo'), license.issuedTo],
          [t('companions'), license.companions.join(', ')],
          [product.question, license.answer],
          [t('paid'), formatOre(pricePaidOre)],
          [t('refunded'), refundedOre > 0 && formatOre(refundedOre)],
        ]}
      />
      <Group>
        <DownloadRow
          icon={Printer}
          title={t('pdf')}
          file={() => download(getPermitPdf, { params: { id }, query: {} })}
        />
        {isInForce && (
          <Row
            icon={Pencil}
            color="accent"
            title={t('correct')}
            onPress={() => setOpen('correct')}
          />
        )}
        {isInForce && license.isIssuedByBoard && (
          <Row
            icon={RotateCw}
            color="accent"
            title={t('reissue')}
            onPress={() => setOpen('reissue')}
          />
        )}
        {canRefund && (
          <Row icon={Undo} color="accent" title={t('refund')} onPress={() => setOpen('refund')} />
        )}
        {isInForce && (
          <Row icon={Ban} color="danger" title={t('revoke')} onPress={() => setOpen('revoke')} />
        )}
      </Group>
      <RestOfOrder license={license} />
      {OpenSheet && <OpenSheet license={license} onClose={() => setOpen(undefined)} />}
    </>
  );
}
