/** The two calls of 46elks that we make, as its documentation describes them. */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll } from 'vitest';

type Fault = 'refuse' | 'lose_request' | 'lose_reply';

/** Call it at a test file's top level. */
export async function startElks(now: () => Date) {
  const sent: Record<string, string>[] = [];
  /** Each message that arrives takes the first of these. */
  const faults: Fault[] = [];

  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const { pathname, searchParams } = new URL(request.url!, 'http://127.0.0.1');
      if (request.headers.authorization !== `Basic ${btoa('user:secret')}`)
        return response.writeHead(401).end();
      if (pathname !== '/a1/sms') return response.writeHead(404).end();
      if (request.method === 'GET') {
        const data = sent
          .filter(({ to }) => to === searchParams.get('to'))
          .map(({ id, to, created }) => ({ id, to, created, direction: 'outgoing' }));
        return response.end(JSON.stringify({ data: data.toReversed() }));
      }

      const fault = faults.shift();
      if (fault === 'refuse') return response.writeHead(403).end('Refused');
      if (fault === 'lose_request') return response.destroy();
      const message = {
        ...Object.fromEntries(new URLSearchParams(body)),
        id: `s${randomBytes(16).toString('hex')}`,
        created: now().toISOString().replace('Z', '000'),
      };
      sent.push(message);
      return fault ? response.destroy() : response.end(JSON.stringify(message));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void server.close());

  const env = {
    ELKS_USERNAME: 'user',
    ELKS_PASSWORD: 'secret',
    ELKS_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
  return { env, faults, sentTo: (number: string) => sent.filter(({ to }) => to === number) };
}
