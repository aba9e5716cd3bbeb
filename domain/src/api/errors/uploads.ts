export const uploadErrors = {} as const;
