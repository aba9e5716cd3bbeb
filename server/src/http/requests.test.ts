import { getMe } from '@fishing-permits/domain/api/session';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { expect, test } from 'vitest';
import { createUser } from '../../test/factories.ts';
import { startServer } from '../../test/server.ts';

const server = await startServer();
const headers = { 'content-type': 'application/json' };

test.for([
  ['{"email":', 'body'],
  ['[]', 'body'],
  ['{"email":"a@example.com"}', 'password'],
  ['{"email":{},"password":"x"}', 'email'],
  ['{"email":"a@example.com","password":"\\u0000"}', 'password'],
  ['{"email":"a@example.com","password":"\\ud800"}', 'password'],
  ['{"constructor":1,"__proto__":{},"email":"a@example.com"}', 'password'],
  [`{"email":${'['.repeat(5000)}${']'.repeat(5000)}}`, `email${'[0]'.repeat(12)}`],
])('bad body %# is refused by its field', async ([body, field]) => {
  const response = await server.guest.send({ method: 'POST', path: '/api/sign-in', headers, body });
  expect([response.statusCode, response.json()]).toMatchObject([
    400,
    { code: 'invalid_input', field },
  ]);
});

test.for([
  [{ method: 'POST', path: '/api/sign-in', headers, body: ' '.repeat(40_000) }, 413, 'too_large'],
  [
    { method: 'POST', path: '/api/sign-in', headers: { 'content-type': 'text/xml' }, body: '<a/>' },
    415,
    'unsupported_media_type',
  ],
  [{ path: '/api/areas/not-an-id' }, 400, 'invalid_input'],
  [{ path: '/api/areas/%E0%A4%A' }, 400, 'invalid_input'],
  [{ path: '/api/no-such-route' }, 404, 'not_found'],
  [{ path: '/media/no-such-picture.webp' }, 404, 'not_found'],
  [{ path: '/api/me', headers: { authorization: 'Bearer a.b.c' } }, 401, 'unauthenticated'],
  [{ path: '/api/sync', headers: { authorization: 'Bearer a.b.c' } }, 401, 'unauthenticated'],
] as const)('odd request %# gets a stable code', async ([request, status, code]) => {
  const response = await server.guest.send(request);
  expect([response.statusCode, response.json().code]).toEqual([status, code]);
});

test('the OpenAPI document is made from the schemas', async () => {
  const { paths } = (await server.guest.send({ path: '/api/openapi.json' })).json();
  expect(paths['/api/sign-in'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['email', 'password'],
    properties: { password: { maxLength: 200 } },
  });
  expect(paths['/api/me'].get.security).toEqual([{ session: [] }]);
});

test('a session slides with use and lapses after 180 idle days', async () => {
  const user = await createUser(server);
  for (const idleDays of [179, 179]) {
    server.clock.advance(idleDays * DAY_MS);
    expect(await user.api(getMe)).toMatchObject({ userId: user.userId });
  }
  expect(await user.api(getMe)).not.toHaveProperty('sessionId');
  server.clock.advance(181 * DAY_MS);
  await expect(user.api(getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
});
