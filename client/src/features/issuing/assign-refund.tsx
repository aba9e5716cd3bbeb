import type { SoldLicense } from '@fishing-permits/domain/api/issuing';
import { assignRefund } from '@fishing-permits/domain/api/payments';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { formatOre } from '@fishing-permits/domain/money';
import { NO_LINE, oreOf, spread } from '@fishing-permits/domain/shares';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '@/data/api-query';
import { useFormat } from '@/i18n/format';
import { useWords } from '@/i18n/use-words';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { Group } from '@/ui/group';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

type Refund = SoldLicense['unassignedRefunds'][number];

interface AssignSheetProps {
  license: SoldLicense;
  refund: Refund;
  onClose: () => void;
}

function AssignSheet({ license, refund, onClose }: AssignSheetProps): ReactNode {
  const t = useWords('assignRefund');
  const toast = useToast();
  const assign = useApiMutation(assignRefund);
  const [picked, setPicked] = useState<string[]>([]);

  // Each license takes what it can, in the order that they were picked.
  const lines = license.orderLines.filter(({ leftOre }) => leftOre > 0);
  const leftOf = (id: string): number => lines.find((line) => line.id === id)?.leftOre ?? 0;
  const shares = spread(
    refund.amountOre,
    picked.map((id) => [id, leftOf(id)]),
  );
  const restOre = oreOf(shares, NO_LINE);

  async function save(): Promise<void> {
    await assign.mutateAsync({
      params: { orgId: license.orgId, id: license.orderId },
      body: { reference: refund.reference, licenseIds: picked.filter((id) => id in shares) },
    });
    toast(t('done'));
    onClose();
  }

  return (
    <Sheet
      title={t('title', { amount: formatOre(refund.amountOre) })}
      onClose={onClose}
      actions={
        <>
          <ErrorBanner error={assign.error} />
          <Button
            label={t('assign')}
            disabled={restOre > 0}
            busy={assign.isPending}
            // The banner shows a failure.
            onPress={() => void save().catch(() => {})}
          />
        </>
      }
    >
      <Text>{t('intro')}</Text>
      <Group footer={restOre > 0 ? t('rest', { amount: formatOre(restOre) }) : t('cannotUndo')}>
        {lines.map(({ id, holderName, cardNumber, leftOre }) => {
          const ore = oreOf(shares, id);
          const ifPicked = ore < leftOre ? 'partial' : 'full';
          const outcome = ore === 0 ? 'unpicked' : ifPicked;
          const amount = formatOre(ore || leftOre);
          return (
            <Checkbox
              key={id}
              label={holderName}
              description={`${formatCardNumber(cardNumber)} · ${t(`outcomes.${outcome}`, { amount })}`}
              value={ore > 0}
              disabled={ore === 0 && restOre === 0}
              onChange={(isPicked) =>
                setPicked([
                  ...picked.filter((each) => each !== id && each in shares),
                  ...(isPicked ? [id] : []),
                ])
              }
            />
          );
        })}
      </Group>
    </Sheet>
  );
}

/** The refunds of a license's order that name no license, each with the way to assign it. */
export function UnassignedRefunds({ license }: { license: SoldLicense }): ReactNode {
  const t = useWords('assignRefund');
  const format = useFormat();
  const [open, setOpen] = useState<Refund>();
  return (
    <>
      {license.unassignedRefunds.map((refund) => (
        <Banner
          key={refund.reference}
          tone="warning"
          title={t('waitingTitle', { amount: formatOre(refund.amountOre) })}
          message={t('waiting', { date: format.date(refund.happenedAt) })}
          action={{ label: t('choose'), onPress: () => setOpen(refund) }}
        />
      ))}
      {open && <AssignSheet license={license} refund={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
