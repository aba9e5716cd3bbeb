/** Where a bank's app or page sends the buyer back to. */
export const PAYMENT_RETURN_PATH = 'payment-return';

/** That link is for the payment sheet, so the router stays put, or starts at home. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes(PAYMENT_RETURN_PATH)) return path;
  return initial ? '/' : null;
}
