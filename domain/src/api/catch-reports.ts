import { catchReport, catchReportInput } from '../schemas/catch-report.ts';
import { endpoint, idParams, nothing } from './endpoint.ts';

export const putCatchReport = endpoint({
  method: 'PUT',
  path: '/catch-reports/:id',
  summary: 'File or correct a catch report, under an id that the device picks',
  access: 'user',
  params: idParams,
  body: catchReportInput,
  response: catchReport,
});

export const deleteCatchReport = endpoint({
  method: 'DELETE',
  path: '/catch-reports/:id',
  summary: 'Delete one of the caller’s catch reports',
  access: 'user',
  params: idParams,
  response: nothing,
});
