import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

const reverse = (hash: string) => hash.split('').reverse().join('');

/** A release names its entry script and its catalogues anew. Doing this twice undoes it. */
const rename = (text: string) =>
  text.replace(/(?<=\/(?:entry|[a-z]{2})-)[\da-f]{12}(?=\.js)/g, reverse);

/**
 * Stands between a browser and the demo server, to play a new release or a lost connection.
 * It forbids the browser's own cache, so that only the service worker can open the app offline.
 */
export async function startRelay(serverUrl: string) {
  const state = { isUpdated: false, isCut: false, paths: [] as string[] };
  const server = createServer((request, response) => {
    const relay = async () => {
      if (state.isCut) throw new Error('No connection');
      state.paths.push(request.url!);
      const reply = await fetch(
        serverUrl + (state.isUpdated ? rename(request.url!) : request.url),
        {
          method: request.method,
          headers: {
            ...(request.headers as Record<string, string>),
            'accept-encoding': 'identity',
          },
          body: request.method === 'GET' ? undefined : await buffer(request),
        },
      );
      const type = reply.headers.get('content-type') ?? '';
      const body = Buffer.from(await reply.arrayBuffer());
      response.writeHead(reply.status, { 'content-type': type, 'cache-control': 'no-store' });
      const changes = state.isUpdated && /html|javascript/.test(type);
      response.end(changes ? rename(String(body)).replace(/revision"?: ?"/g, '$&next') : body);
    };
    relay().catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
