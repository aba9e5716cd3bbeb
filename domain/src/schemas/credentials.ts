import { string } from 'yup';
import { LIMITS } from './fields.ts';

export const CODE_DIGITS = 6;
/** An address that has been sent many codes in a day gets codes of this length. */
export const LONG_CODE_DIGITS = 12;
export const CODE_MINUTES = 30;

/** A password is never trimmed, because a space is as good a character as any. */
export const password = string().max(LIMITS.password).required();
export const newPassword = password.min(8);

/** A mailed code, however it is spaced. */
export const code = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.normalize('NFKC').replace(/[\s\-\p{Cf}]/gu, '') : value,
  )
  .required()
  .matches(new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${LONG_CODE_DIGITS}})$`), {
    name: 'code',
    message: '${path} must be all the digits from the mail',
    excludeEmptyString: true,
  });
