export const sellerErrors = {} as const;
