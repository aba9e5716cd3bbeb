/** Calls to the server. Each rejects with a `Refusal` if it says no, and `Unreachable` if silent. */
import {
  type ApiClient,
  type ApiRequest,
  createApiClient,
  type InputArgs,
  requestFor,
} from '@fishing-permits/domain/api/client';
import type { Endpoint, Reply } from '@fishing-permits/domain/api/endpoint';
import { readToken } from './account/session-state';
import { orderWith } from './guest/order-state';
import { send } from './http/send';
import { bytesOf, type HttpReply, type HttpRequest } from './http/transport';

export { mediaUrl } from './http/server-address';

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
  /** The name that the server suggests, if any. */
  fileName: string | undefined;
}

/** A request about a guest's license goes with that order's token, and any other with the session's. */
async function sendSignedIn(
  request: Omit<HttpRequest, 'token'>,
  endpoint?: Endpoint,
): Promise<HttpReply> {
  const order = endpoint?.access === 'buyer' ? await orderWith(request.path.split('/')) : null;
  return send({ ...request, token: order?.token ?? (await readToken()) });
}

export const api: ApiClient = createApiClient(
  async (request, endpoint) => (await sendSignedIn(request, endpoint)).data,
);

/** Sends a browser's `File`, or expo-file-system's, to an endpoint that takes an upload. */
export function upload<E extends Endpoint & { upload: true }>(
  file: Blob,
  endpoint: E,
  ...input: InputArgs<E>
): Promise<Reply<E>> {
  const body = new FormData();
  body.append('file', file);
  const call = createApiClient(async (request) => (await sendSignedIn({ ...request, body })).data);
  return call(endpoint, ...input);
}

/** Fetches a file that needs the session, such as a receipt or an export. */
export function download<E extends Endpoint>(
  endpoint: E,
  ...input: InputArgs<E>
): Promise<DownloadedFile> {
  return downloadFrom(requestFor(endpoint, input[0]), endpoint);
}

export async function downloadFrom(
  request: ApiRequest,
  endpoint?: Endpoint,
): Promise<DownloadedFile> {
  const { data, headers } = await sendSignedIn({ ...request, wantsFile: true }, endpoint);
  return {
    bytes: bytesOf(data),
    mimeType: headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
    fileName: fileNameIn(headers.get('content-disposition') ?? ''),
  };
}

function fileNameIn(disposition: string): string | undefined {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return encoded ? decodeURIComponent(encoded) : /filename="?([^";]+)/i.exec(disposition)?.[1];
}
