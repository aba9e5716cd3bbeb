export const accountErrors = {
  wrong_credentials: [401, 'The address or password is wrong.'],
  wrong_code: [400, 'The code is wrong or no longer works. Ask for a new one.'],
  wrong_password: [400, 'The current password is wrong.'],
  email_unconfirmed: [403, 'Ask for a code at /guest-codes, and repeat the checkout with it.'],
  last_admin: [409, 'Make someone else an admin of the organization first.'],
} as const;
