import { endpoint, nothing } from './endpoint.ts';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Succeeds once the instance can serve requests',
  access: 'public',
  response: nothing,
});
