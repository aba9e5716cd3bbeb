import * as api from '@fishing-permits/domain/api/catch-reports';
import { route } from '../../http/route.ts';
import { readOwnReports } from './read-own-reports.ts';
import { getCatchStatistics } from './read-statistics.ts';
import { deleteCatchReport, putCatchReport } from './write-report.ts';

export const catchReportRoutes = [
  route(api.putCatchReport, putCatchReport),
  route(api.deleteCatchReport, deleteCatchReport),
  route(api.listCatchReports, async ({ db }, { caller }) => ({
    reports: await readOwnReports(db, caller),
  })),
  route(api.getCatchStatistics, getCatchStatistics),
];
