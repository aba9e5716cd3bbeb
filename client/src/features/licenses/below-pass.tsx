import type { License } from '@fishing-permits/domain/schemas/license';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import { GettingThere } from '@/features/area/getting-there';
import { LicenseReports } from '@/features/catches/license-reports';
import { OwedMoney } from '@/features/payments/owed-money';
import { BuyAgain } from './buy-again';
import { LicenseDetails } from './license-details';
import { LicensePapers } from './license-papers';
import { LicenseRules } from './license-rules';

export default function BelowPass({ license }: { license: License }): ReactNode {
  const { area } = useArea(license.areaId);
  return (
    <>
      <OwedMoney licenseId={license.id} />
      <LicenseReports license={license} />
      {area && <GettingThere area={area} />}
      <LicenseRules license={license} area={area} />
      <LicenseDetails license={license} isListed={area !== undefined} />
      <LicensePapers license={license} />
      <BuyAgain license={license} />
    </>
  );
}
