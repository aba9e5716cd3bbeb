import type { catchReportErrors } from '@fishing-permits/domain/api/errors/catch-reports';
import type { Messages } from './messages';

export const catchReportMessages: Messages<typeof catchReportErrors> = {};
