import { endpoint, idParams, nothing } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { getMe } from '@fishing-permits/domain/api/session';
import { syncCatalogue } from '@fishing-permits/domain/api/sync';
import { Unreachable } from '@fishing-permits/domain/api/unreachable';
import { fakeApi, seedDevice } from '@test/device';
import { IDS, sampleProfile } from '@test/samples';
import { setLanguage } from '@/i18n/language';
import { profile } from '../account/session-state';
import { api, download, upload } from '../api';
import { apiAs } from './send';
import { isOnline$ } from './transport';

const route = { summary: '', access: 'user', params: idParams } as const;
const getReceipt = endpoint({
  ...route,
  method: 'GET',
  path: '/receipts/:id',
  response: 'application/pdf',
});
const postPhoto = endpoint({
  ...route,
  method: 'POST',
  path: '/photos/:id',
  upload: true,
  response: nothing,
});
const params = { id: IDS.license };

afterEach(() => jest.useRealTimers());

test('a request carries the session and the language', async () => {
  await setLanguage('de');
  await seedDevice({ signedInAs: sampleProfile() });
  const handler = fakeApi.on(getMe, () => sampleProfile());
  expect(await api(getMe)).toEqual(sampleProfile());
  const [{ token, request }] = handler.mock.calls[0];
  expect(token).toMatch(/^token-/);
  expect(new Headers(request.headers).get('accept-language')).toBe('de');
});

test('a refusal keeps its code, field and reason, and the device stays online', async () => {
  const details = { field: 'email', reason: 'email' };
  fakeApi.on(getMe, () => Promise.reject(new Refusal('invalid_input', details)));
  await expect(api(getMe)).rejects.toMatchObject({ code: 'invalid_input', ...details });
  expect(isOnline$.value).toBe(true);
});

test.each([200, 401, 502])(
  'a stranger’s page with status %i means offline, and signs nobody out',
  async (status) => {
    await seedDevice({ signedInAs: sampleProfile() });
    const headers = { 'content-type': 'text/html' };
    fakeApi.on(getMe, () => new Response('<h1>Hotel Wi-Fi</h1>', { status, headers }));
    await expect(api(getMe)).rejects.toBeInstanceOf(Unreachable);
    expect(isOnline$.value).toBe(false);
    expect(profile.current()).not.toBeNull();
  },
);

/** A reply whose headers come at once and whose body never does. */
function stalledBody({ request }: { request: RequestInit }) {
  const response = new Response('{}', { headers: { 'content-type': 'application/json' } });
  response.text = () =>
    new Promise((_, reject) => request.signal?.addEventListener('abort', reject));
  return response;
}

const pullPage = () => apiAs(null, { isBulk: true })(syncCatalogue, { query: { since: 0 } });

test.each([
  ['a call with no answer', 'hanging', () => api(getMe), 10],
  ['a call whose body stalls', 'up', () => api(getMe), 10],
  ['a sync page with no answer', 'hanging', pullPage, 10],
  ['a sync page whose body stalls', 'up', pullPage, 120],
] as const)('%s is given up in time', async (_, network, call, seconds) => {
  jest.useFakeTimers();
  fakeApi.network = network;
  fakeApi.on(getMe, stalledBody);
  fakeApi.on(syncCatalogue, stalledBody);
  const onFailure = jest.fn();
  call().catch(onFailure);
  await jest.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.any(Unreachable));
  expect(isOnline$.value).toBe(false);
});

test('a download gives the bytes and the name, or the refusal', async () => {
  const bytes = Uint8Array.of(0x25, 0x50, 0xff, 0x00);
  const headers = {
    'content-type': 'application/pdf',
    'x-file-size': '4',
    'content-disposition': `attachment; filename="Vanern.pdf"; filename*=UTF-8''V%C3%A4nern.pdf`,
  };
  fakeApi.on(getReceipt, () => new Response(bytes, { headers }));
  expect(await download(getReceipt, { params })).toEqual({
    bytes,
    mimeType: 'application/pdf',
    fileName: 'Vänern.pdf',
  });

  fakeApi.on(getReceipt, () => Promise.reject(new Refusal('not_an_admin')));
  await expect(download(getReceipt, { params })).rejects.toMatchObject({ code: 'not_an_admin' });
});

test.each([
  ['in the middle', '{"userId":"'],
  ['before its first byte', ''],
])('a reply that is cut off %s is no answer', async (_, text) => {
  const headers = { 'content-type': 'application/json' };
  fakeApi.on(getMe, () => new Response(text, { headers }));
  await expect(api(getMe)).rejects.toBeInstanceOf(Unreachable);
});

test.each([
  ['half a file', { 'content-type': 'application/pdf', 'x-file-size': '20' }],
  ['a stranger’s page', { 'content-type': 'text/html' }],
])('%s is not taken for a download', async (_, headers) => {
  fakeApi.on(getReceipt, () => new Response('ten bytes.', { headers }));
  await expect(download(getReceipt, { params })).rejects.toBeInstanceOf(Unreachable);
});

test('an upload travels as a form with one file', async () => {
  const handler = fakeApi.on(postPhoto, () => ({}));
  await upload(new Blob(['picture']), postPhoto, { params });
  const [{ request }] = handler.mock.calls[0];
  expect(request.body).toBeInstanceOf(FormData);
  expect((request.body as FormData).getAll('file')).toHaveLength(1);
  expect(new Headers(request.headers).has('content-type')).toBe(false);
});
