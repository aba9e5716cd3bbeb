import type { License } from '@fishing-permits/domain/schemas/license';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import { LicenseReports } from '@/features/catches/license-reports';
import { useStrings } from '@/i18n/use-strings';
import { Button } from '@/ui/button';
import { LicenseDetails } from './license-details';
import { LicensePapers } from './license-papers';
import { LicenseRules } from './license-rules';
import { strings } from './strings';

export default function BelowPass({ license }: { license: License }): ReactNode {
  const t = useStrings(strings);
  const { id, areaId, productId } = license;
  const { area } = useArea(areaId);
  return (
    <>
      <LicenseReports license={license} />
      <LicenseRules license={license} area={area} />
      <LicenseDetails license={license} isListed={area !== undefined} />
      <LicensePapers license={license} />
      {area?.products.some(({ active }) => active) && (
        <Button
          variant="tinted"
          icon={RotateCw}
          label={t('buyAgain')}
          href={`/checkout/${areaId}?productId=${productId}&fromLicenseId=${id}`}
        />
      )}
    </>
  );
}
