export const generalErrors = {
  invalid_input: [400, 'The request is not valid.'],
  unauthenticated: [401, 'Sign in to go on.'],
  not_a_member: [403, 'This is only for members of the organization.'],
  not_an_admin: [403, 'This is only for the organization’s admins.'],
  not_an_operator: [403, 'This is only for the service’s operators.'],
  not_found: [404, 'There is no such thing.'],
  edit_conflict: [409, 'It has changed since `base` was read. `saved` holds its values.'],
  too_large: [413, 'The request is too large.'],
  unsupported_media_type: [415, 'The request has the wrong content type.'],
  rate_limited: [429, 'Too many tries. Wait a while and try again.'],
  internal: [500, 'Something went wrong on our side.'],
  unavailable: [503, 'The service is busy or restarting. Try again.'],
} as const;
