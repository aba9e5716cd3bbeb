export const bookErrors = {} as const;
