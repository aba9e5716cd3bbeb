/** Sends one request, and turns whatever comes back into a reply, a `Refusal` or `Unreachable`. */
import type { ApiRequest } from '@fishing-permits/domain/api/client';
import { FILE_SIZE_HEADER } from '@fishing-permits/domain/api/endpoint';
import { isErrorCode, Refusal, type RefusalDetails } from '@fishing-permits/domain/api/refusal';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { createFetch, type FetchResponse } from 'ofetch';
import { BehaviorSubject } from 'rxjs';
import { currentLanguage } from '@/i18n/language';
import { hearServerTime } from '@/platform/clock';
import { SERVER_ADDRESS } from './server-address';

const TIMEOUT_MS = 10_000;
/** For files and pages of a sync, which are slow to move on a weak signal. */
const BULK_TIMEOUT_MS = 120_000;

export interface HttpRequest extends Omit<ApiRequest, 'body'> {
  body?: ApiRequest['body'] | FormData;
  token: string | null;
  /** Once the server has begun to answer, the reply may take long to arrive. */
  isBulk?: boolean;
  wantsFile?: boolean;
}

export interface HttpReply {
  data: unknown;
  headers: Headers;
}

/** Whether the latest request got through, or the system has lost its network since. */
export const isOnline$ = new BehaviorSubject(true);

export async function transmit(request: HttpRequest): Promise<HttpReply> {
  try {
    const reply = interpret(await fetchInTime(request), request);
    isOnline$.next(true);
    return reply;
  } catch (error) {
    const failure = error instanceof Refusal ? error : new Unreachable(error);
    isOnline$.next(failure instanceof Refusal && failure.code !== 'unavailable');
    throw failure;
  }
}

async function fetchInTime(request: HttpRequest): Promise<FetchResponse<unknown>> {
  const { method, path, query, body, token, isBulk, wantsFile } = request;

  // ofetch's own timeout ends with the headers, and a body can hang too.
  const controller = new AbortController();
  const giveUp = (): void => controller.abort();
  const movesFile = wantsFile || body instanceof FormData;
  let timer = setTimeout(giveUp, movesFile ? BULK_TIMEOUT_MS : TIMEOUT_MS);
  const ofetch = createFetch({
    async fetch(address, init) {
      const askedAtMs = Date.now();
      const response = await fetch(address, init);
      hearServerTime(response.headers, askedAtMs);
      if (isBulk) {
        clearTimeout(timer);
        timer = setTimeout(giveUp, BULK_TIMEOUT_MS);
      }
      return response;
    },
  });

  try {
    return await ofetch.raw<unknown, 'text' | 'arrayBuffer'>(SERVER_ADDRESS + path, {
      method,
      query,
      body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        'accept-language': currentLanguage(),
      },
      responseType: wantsFile ? 'arrayBuffer' : 'text',
      signal: controller.signal,
      retry: false,
      ignoreResponseError: true,
    });
  } finally {
    clearTimeout(timer);
  }
}

/** Expo's `fetch` on Android gives a body that was cut short as a success, so each is checked. */
function interpret(response: FetchResponse<unknown>, { wantsFile }: HttpRequest): HttpReply {
  const { ok, status, headers, _data: body } = response;
  if (ok && wantsFile) {
    if (headers.get(FILE_SIZE_HEADER) === String(bytesOf(body).length))
      return { data: body, headers };
    throw new Error('The file is not whole, or not from our server');
  }

  if (headers.get('content-type')?.includes('json')) {
    const data: unknown = JSON.parse(
      wantsFile ? new TextDecoder().decode(bytesOf(body)) : String(body),
    );
    if (ok) return { data, headers };
    const { code, ...details }: RefusalDetails & { code?: unknown } = Object(data);
    // A code that only a newer server knows is treated as a failure that may pass.
    if (typeof code === 'string') throw new Refusal(isErrorCode(code) ? code : 'internal', details);
  }
  if (status === 413) throw new Refusal('too_large');
  // A hotel's sign-in page or a gateway's error. Its 401 must sign nobody out.
  throw new Error(`Something other than our server answered ${status}`);
}

/** The data of a reply to a request that `wantsFile`. */
export function bytesOf(data: unknown): Uint8Array<ArrayBuffer> {
  const buffer: ArrayBuffer = Object(data);
  return new Uint8Array(buffer);
}
