import { endpoint, nothing } from './endpoint.ts';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Succeeds once the instance can serve requests',
  access: 'public',
  response: nothing,
});

export const getLiveness = endpoint({
  method: 'GET',
  path: '/live',
  summary: 'Succeeds while the process answers at all, even with the database down',
  access: 'public',
  response: nothing,
});
