import { type Endpoint, pathOf } from '@fishing-permits/domain/api/endpoint';
import type { TestServer } from './server.ts';

interface UploadOptions {
  params?: Record<string, string>;
  query?: Record<string, string>;
  name?: string;
}

/** Sends a file as a browser does, and gives the whole response. */
export async function upload(
  caller: Pick<TestServer['guest'], 'send'>,
  endpoint: Endpoint,
  content: Uint8Array | string,
  { params, query, name = 'file' }: UploadOptions = {},
) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), name);
  const encoded = new Response(form);
  return caller.send({
    method: endpoint.method,
    path: pathOf(endpoint, params),
    query,
    headers: { 'content-type': encoded.headers.get('content-type')! },
    body: Buffer.from(await encoded.arrayBuffer()),
  });
}
