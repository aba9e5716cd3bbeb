export const inspectionErrors = { unreadable_code: [400, 'Unreadable code'] } as const;
