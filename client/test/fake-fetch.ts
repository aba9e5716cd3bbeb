/** A stand-in for `fetch` that routes by the domain's endpoints and checks input by their schemas. */
import type { Checked, Endpoint, Reply } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { ValidationError } from 'yup';

type Handler<E extends Endpoint> = (
  input: Checked<E> & { token: string | undefined; address: URL; request: RequestInit },
) => Reply<E> | Response | Promise<Reply<E> | Response>;

const handlers = new Map<Endpoint, Handler<Endpoint>>();

const notFound = () => Promise.reject(new Refusal('not_found'));

export const fakeApi = {
  /** `down` fails at once, `hanging` never answers, and `losing_replies` acts and then fails. */
  network: 'up' as 'up' | 'down' | 'hanging' | 'losing_replies',
  /** How far the server's clock is ahead of the device's. */
  clockAheadMs: 0,
  /** Every request that arrived, as `GET /api/sync`. */
  requests: [] as string[],
  /** Takes the requests that no handler is set for. */
  otherwise: notFound as (address: URL, request: RequestInit) => Promise<Response>,
  /** Answers an endpoint for the rest of the test. Throw a `Refusal` to refuse. */
  on<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
    const mock = jest.fn(handler);
    handlers.set(endpoint, mock as never);
    return mock;
  },
  reset() {
    handlers.clear();
    fakeApi.network = 'up';
    fakeApi.clockAheadMs = 0;
    fakeApi.requests = [];
    fakeApi.otherwise = notFound;
  },
};

export async function fakeFetch(address: string, request: RequestInit): Promise<Response> {
  if (fakeApi.network === 'down') throw new TypeError('Network request failed');
  if (fakeApi.network === 'hanging') {
    await new Promise((_, reject) => request.signal?.addEventListener('abort', reject));
  }
  const response = await answer(new URL(address, 'http://localhost'), request).catch(refuse);
  if (fakeApi.network === 'losing_replies' && request.method !== 'GET') {
    throw new TypeError('Network request failed');
  }
  return response;
}

async function answer(address: URL, request: RequestInit): Promise<Response> {
  const { pathname, searchParams } = address;
  fakeApi.requests.push(`${request.method} ${pathname}`);
  for (const [endpoint, handler] of handlers) {
    const pattern = new RegExp(`^/api${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = endpoint.method === request.method && pattern.exec(pathname);
    if (!match) continue;
    const reply = await handler({
      params: endpoint.params?.validateSync({ ...match.groups }),
      query: endpoint.query?.validateSync(Object.fromEntries(searchParams)),
      body: endpoint.body?.validateSync(JSON.parse((request.body as string | undefined) ?? '{}')),
      token: new Headers(request.headers).get('authorization')?.replace('Bearer ', ''),
      address,
      request,
    });
    return reply instanceof Response ? reply : json(reply, 200);
  }
  return fakeApi.otherwise(address, request);
}

function refuse(error: unknown): Response {
  if (error instanceof ValidationError) {
    return refuse(new Refusal('invalid_input', { field: error.path, reason: error.type }));
  }
  if (!(error instanceof Refusal)) throw error;
  const { code, message, field, reason, saved, status } = error;
  return json({ code, message, field, reason, saved }, status);
}

function json(body: unknown, status: number): Response {
  const serverTime = new Date(Date.now() + fakeApi.clockAheadMs).toISOString();
  const headers = {
    'content-type': 'application/json',
    'cache-control': 'no-store',
    'server-time': serverTime,
  };
  return new Response(JSON.stringify(body), { status, headers });
}
