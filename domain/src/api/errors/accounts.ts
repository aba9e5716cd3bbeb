export const accountErrors = {
  wrong_credentials: [401, 'The address or password is wrong.'],
} as const;
