import { localize } from '@fishing-permits/domain/languages';
import type { Area } from '@fishing-permits/domain/schemas/area';
import { type CheckedLicense, latestChecks } from '@fishing-permits/domain/schemas/inspection';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/language';
import { usePeriodWords } from '@/i18n/period-words';
import { useWords } from '@/i18n/use-words';
import { Facts } from '@/ui/facts';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { useOwnLogs } from './logs';

/** A license known only by its proof borrows the names of its area and product from the catalogue. */
export function LicenseFacts({
  license,
  area,
}: {
  license: CheckedLicense;
  area: Area | undefined;
}): ReactNode {
  const t = useWords('inspection');
  const periodWords = usePeriodWords();
  const language = useLanguage();
  const terms = license.product ?? area?.products.find(({ id }) => id === license.productId);
  const product = terms && localize(terms, language);
  const asksForReports = license.hasReported !== undefined && area?.catchReporting !== 'off';

  return (
    <Facts
      facts={[
        [t('area'), license.areaName ?? area?.name],
        [t('product'), product?.name],
        [t('validFrom'), periodWords(license).from],
        [t('validTo'), periodWords(license).to],
        [t('condition'), product?.condition],
        [t('companions'), license.companions?.join(', ')],
        [product?.question, license.answer],
        [t('hasReported'), asksForReports ? t(license.hasReported ? 'yes' : 'no') : null],
      ]}
    />
  );
}

/** The organization's latest, and this device's own that the server has not passed on yet. */
export function EarlierChecks({
  license,
  exceptId,
}: {
  license: CheckedLicense;
  /** The log of the check that is on screen. */
  exceptId: string;
}): ReactNode {
  const t = useWords('inspection');
  const format = useFormat();
  const own = (useOwnLogs() ?? []).flatMap(({ id, body, reply }) =>
    id !== exceptId &&
    body &&
    body.result !== 'not_found' &&
    body.code.startsWith(license.cardNumber)
      ? [reply ?? body]
      : [],
  );
  const checks = latestChecks([...own, ...(license.recentChecks ?? [])]);
  return (
    <Group title={t('earlier')}>
      {checks.length === 0 && <Row title={t('noEarlier')} color="secondaryText" />}
      {checks.map(({ checkedAt, result }) => (
        <Row key={checkedAt} title={format.dateTime(checkedAt)} value={t(`results.${result}`)} />
      ))}
    </Group>
  );
}
