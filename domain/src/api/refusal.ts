import type { Values } from '../edits.ts';
import { accountErrors } from './errors/accounts.ts';
import { catchReportErrors } from './errors/catch-reports.ts';
import { generalErrors } from './errors/general.ts';
import { inspectionErrors } from './errors/inspection.ts';
import { issuingErrors } from './errors/issuing.ts';
import { paymentErrors } from './errors/payments.ts';
import { sellerErrors } from './errors/sellers.ts';
import { uploadErrors } from './errors/uploads.ts';

/** Every refusal's stable code, with its HTTP status and its message for programmers. */
const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...paymentErrors,
  ...inspectionErrors,
  ...sellerErrors,
  ...uploadErrors,
  ...issuingErrors,
  ...catchReportErrors,
} satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface RefusalDetails {
  message?: string;
  /** The path of the input at fault, such as `catches[0].count`. */
  field?: string;
  /** The name of the rule that it broke. */
  reason?: string;
  /** With `edit_conflict`: what is stored, or null if it was removed. */
  saved?: Values | null;
}

/** An expected "no". The server sends it as `{code, message}` and the app translates the code. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly field: string | undefined;
  readonly reason: string | undefined;
  readonly saved: RefusalDetails['saved'];

  constructor(code: ErrorCode, { message, field, reason, saved }: RefusalDetails = {}) {
    const [status, defaultMessage] = ERRORS[code];
    super(message ?? defaultMessage);
    this.code = code;
    this.status = status;
    this.field = field;
    this.reason = reason;
    this.saved = saved;
  }
}

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERRORS, code);
}
