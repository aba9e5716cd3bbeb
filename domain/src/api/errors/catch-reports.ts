export const catchReportErrors = {} as const;
