/** Addresses are only written on injected requests. Nothing is sent to them. */
import { expect, test, vi } from 'vitest';
import { startServer } from '../../test/server.ts';
import type { Settings } from '../context.ts';
import { allRoutes } from '../features/all.ts';
import { createApp } from './create-app.ts';
import { REQUESTS_A_MINUTE } from './limit-floods.ts';
import { networkOf } from './visitor.ts';

const { context } = await startServer();
const VISITOR = '198.51.100.7';

async function appWith(settings: Partial<Settings>, log = context.log) {
  const changed = { ...context, log, settings: { ...context.settings, ...settings } };
  return (await createApp(changed, allRoutes)).get('/network', networkOf);
}

const from = (remoteAddress: string, forwardedFor: string, path = '/network') => ({
  path,
  remoteAddress,
  headers: { 'x-forwarded-for': forwardedFor },
});

const byDefault = await appWith({});

test.for([
  ['a proxy on the same machine', '127.0.0.1', VISITOR, VISITOR],
  ['the same over IPv6', '::1', VISITOR, VISITOR],
  ['a proxy in a private network', '10.0.3.4', VISITOR, VISITOR],
  ['the gateway of a container', '::ffff:172.18.0.1', VISITOR, VISITOR],
  ['a proxy that adds the port', '10.0.3.4', `${VISITOR}:50123`, VISITOR],
  ['the same for an IPv6 visitor', '10.0.3.4', '[2001:db8::1]:50123', '32.1.13.184.0.0.0.0'],
  ['a visitor who sends the header', '127.0.0.1', `192.0.2.1, ${VISITOR}`, VISITOR],
  ['a neighbour who sends the header', '127.0.0.1', '192.0.2.1, 10.0.0.9', '10.0.0.9'],
  ['a visitor who reaches the server itself', VISITOR, '192.0.2.1', VISITOR],
] as const)(
  'with nothing set, the visitor is told right: %s',
  async ([, peer, header, network]) => {
    expect((await byDefault.inject(from(peer, header))).body).toBe(network);
  },
);

test('listed proxies may form a chain, and no others are believed', async () => {
  await using app = await appWith({ trustedProxies: ['10.0.0.1', '203.0.113.0/24'] });
  const chain = `192.0.2.1, ${VISITOR}, 203.0.113.9`;
  expect((await app.inject(from('10.0.0.1', chain))).body).toBe(VISITOR);
  expect((await app.inject(from('10.0.0.2', chain))).body).toBe('10.0.0.2');
});

test('the operator is told once when the proxy does not name the visitor', async () => {
  const log = context.log.child({});
  await using app = await appWith({ mode: 'serve', rateLimits: true }, log);
  const warn = vi.spyOn(log, 'warn');
  await app.inject('/api/health');
  await app.inject(from('127.0.0.1', VISITOR, '/api/me'));
  expect(warn).not.toHaveBeenCalled();
  for (const _ of ['first', 'second']) await app.inject('/api/me');
  expect(warn.mock.calls).toEqual([[expect.stringContaining('X-Forwarded-For')]]);
});

test('a flood holds up neither other visitors, the health checks nor the webhook', async () => {
  await using app = await appWith({ rateLimits: true });
  const statusOf = async (visitor: string, path: string, method: 'GET' | 'POST' = 'GET') =>
    (await app.inject({ ...from('127.0.0.1', visitor, path), method })).statusCode;
  for (let sent = 1; sent < REQUESTS_A_MINUTE; sent++) await statusOf(VISITOR, '/api/me');

  expect(await statusOf(VISITOR, '/api/me')).toBe(401);
  const refused = await app.inject(from('127.0.0.1', VISITOR, '/api/me'));
  expect([refused.statusCode, refused.json().code]).toEqual([429, 'rate_limited']);
  expect(await statusOf('192.0.2.1', '/api/me')).toBe(401);
  expect(await statusOf(VISITOR, '/api/health')).toBe(200);
  expect(await statusOf(VISITOR, '/api/live')).toBe(200);
  // Refused for its missing signature, so it got past the limit.
  expect(await statusOf(VISITOR, '/api/payment-webhook', 'POST')).toBe(400);
});
