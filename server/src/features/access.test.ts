import { randomUUID } from 'node:crypto';
import { type Endpoint, pathOf } from '@fishing-permits/domain/api/endpoint';
import { expect, test } from 'vitest';
import { ACCESS_TABLE, type Who } from '../../test/access-table.ts';
import { createMember, createSeller, createUser } from '../../test/factories.ts';
import { checkOutAsGuest } from '../../test/guests.ts';
import { startServer } from '../../test/server.ts';
import { demoRoutes } from '../demo/demo-app.ts';

const server = await startServer();
await server.app.ready();
const { orgId, productId } = await createSeller(server);
const other = await createSeller(server);

/** Made anew for each call, since a call may end its session or its account. */
const CALLERS = {
  guest: async () => server.guest,
  guestBuyer: () => checkOutAsGuest(server, { productId }),
  angler: () => createUser(server),
  inspector: () => createMember(server, orgId, 'inspector'),
  admin: () => createMember(server, orgId, 'admin'),
  otherAdmin: () => createMember(server, other.orgId, 'admin'),
  operator: () => createUser(server, { isOperator: true }),
} satisfies Record<Who, unknown>;

const routes = demoRoutes.map(({ endpoint }) => ({
  name: `${endpoint.method} ${endpoint.path}`,
  endpoint,
}));

async function statusFor(who: Who, endpoint: Endpoint) {
  const params = Object.fromEntries(
    Array.from(endpoint.path.matchAll(/:(\w+)/g), ([, name]) => [name, randomUUID()]),
  );
  const caller = await CALLERS[who]();
  return (
    await caller.send({ method: endpoint.method, path: pathOf(endpoint, { ...params, orgId }) })
  ).statusCode;
}

test('the table has every route that the server mounts, and no other', () => {
  const documented = Object.entries(server.app.swagger().paths!).flatMap(([path, methods]) =>
    Object.keys(methods!).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  const mounted = documented
    .filter((name) => name.includes(' /api/'))
    .map((name) => name.replace('/api', ''));
  expect(Object.keys(ACCESS_TABLE).toSorted()).toEqual(mounted.toSorted());
});

test.for(routes)('$name lets in only whom the table says', async ({ name, endpoint }) => {
  const letIn = [];
  for (const who of Object.keys(CALLERS) as Who[]) {
    const status = await statusFor(who, endpoint);
    expect(status, who).toBeLessThan(500);
    if (status !== (who.startsWith('guest') ? 401 : 403)) letIn.push(who);
  }
  expect(letIn).toEqual(ACCESS_TABLE[name]);
});
