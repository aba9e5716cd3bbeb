/** For tests of sync, sessions and the outbox: an empty device, and the real server behind `fetch`. */
import { act } from '@testing-library/react-native';
import { signIn } from '@/data/session';
import type { openServerForTheApp } from '../../server/test/for-the-app.ts';
import { goOffline, sync, wipeDatabases } from './empty-device';
import { fakeApi } from './fake-fetch';
import { phone } from './phone';
import { PASSWORD } from './samples';

export { fakeApi, goOffline, phone, sync, wipeDatabases };

export let server: Awaited<ReturnType<typeof openServerForTheApp>>;

/** The server's own reply, for a handler of `fakeApi.on` that only delays or observes it. */
export async function askServer({ pathname, search }: URL, request: RequestInit) {
  const { statusCode, headers, body } = await server.inject({
    method: request.method as 'GET',
    url: pathname + search,
    headers: Object.fromEntries(new Headers(request.headers)),
    body: request.body as string,
  });
  return new Response(body, { status: statusCode, headers: headers as HeadersInit });
}

export async function signInAndSync({ email }: { email: string }): Promise<void> {
  await act(() => signIn(email, PASSWORD));
  await sync();
}

export async function goOnline(): Promise<void> {
  fakeApi.network = 'up';
  await sync();
}

beforeAll(async () => {
  // Loaded by Node itself and not by Jest, so that the server gets none of a phone's stand-ins.
  const createRequire = process
    .getBuiltinModule('node:vm')
    .runInThisContext('process.getBuiltinModule("node:module").createRequire');
  const loaded = createRequire(__filename)('../../server/test/for-the-app.ts');
  server = await loaded.openServerForTheApp(PASSWORD);
}, 180_000);
afterAll(() => server.close());

beforeEach(async () => {
  await server.unpublishAll();
  fakeApi.otherwise = askServer;
});
