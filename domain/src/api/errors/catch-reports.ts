export const catchReportErrors = {
  day_not_covered: [400, 'The license does not cover that day, or the day has not begun.'],
  too_many_reports: [409, 'This license has as many reports for that day as it may.'],
  report_required: [409, 'The seller needs a catch report for your last permit first.'],
} as const;
