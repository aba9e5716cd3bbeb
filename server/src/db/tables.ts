import type { AccountTables } from './tables/accounts.ts';
import type { CatalogueTables } from './tables/catalogue.ts';
import type { CatchReportTables } from './tables/catch-reports.ts';
import type { InspectionTables } from './tables/inspection.ts';
import type { InstallationTables } from './tables/installation.ts';
import type { LicenseTables } from './tables/licenses.ts';
import type { PaymentTables } from './tables/payments.ts';
import type { SellerTables } from './tables/sellers.ts';

export interface Tables
  extends
    InstallationTables,
    AccountTables,
    SellerTables,
    CatalogueTables,
    LicenseTables,
    PaymentTables,
    InspectionTables,
    CatchReportTables {}
