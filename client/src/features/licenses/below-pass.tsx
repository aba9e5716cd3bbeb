import { isOver } from '@fishing-permits/domain/pass-look';
import type { License } from '@fishing-permits/domain/schemas/license';
import { licenseState } from '@fishing-permits/domain/validity';
import type { ReactNode } from 'react';
import { useArea } from '@/data/catalogue';
import type { KeptPass } from '@/data/kept-passes';
import { GettingThere } from '@/features/area/getting-there';
import { LicenseReports } from '@/features/catches/license-reports';
import { OwedMoney } from '@/features/payments/owed-money';
import { useNow } from '@/ui/use-now';
import { BuyAgain } from './buy-again';
import { RemovePass } from './kept-pass';
import { LicenseDetails } from './license-details';
import { LicensePapers } from './license-papers';
import { LicenseRules } from './license-rules';
import { PassLink } from './pass-link';
import { WalletRows } from './wallet-rows';

/** Reports, papers and the link are the buyer's, so a pass that came by a link has none of them. */
export default function BelowPass({ license }: { license: License | KeptPass }): ReactNode {
  const { area } = useArea(license.areaId);
  const own = 'token' in license ? null : license;
  const { passUrl } = license;
  const isUsable = !isOver(licenseState(license, useNow(5000)));
  return (
    <>
      {own && <OwedMoney licenseId={own.id} />}
      {own && <LicenseReports license={own} />}
      {own && passUrl && <PassLink license={own} passUrl={passUrl} />}
      {isUsable && passUrl && <WalletRows passUrl={passUrl} />}
      {area && <GettingThere area={area} />}
      <LicenseRules license={license} area={area} />
      <LicenseDetails license={license} isListed={area !== undefined} />
      {own && <LicensePapers license={own} />}
      {own ? <BuyAgain license={own} /> : <RemovePass id={license.id} />}
    </>
  );
}
