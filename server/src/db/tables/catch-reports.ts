import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { Json } from '../columns.ts';

export interface CatchReportTables {
  catchReports: Omit<CatchReport, 'licenseId' | 'catches'> & {
    userId: string | null;
    licenseId: string | null;
    catches: Json<CatchReport['catches']>;
  };
  reportReminders: { licenseId: string };
}
