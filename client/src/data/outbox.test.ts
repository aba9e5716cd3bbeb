import { deleteCatchReport, putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { endpoint, idParams } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { syncOwn } from '@fishing-permits/domain/api/sync';
import { plain } from '@fishing-permits/domain/schemas/fields';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  fakeApi,
  goOffline,
  goOnline,
  phone,
  server,
  signInAndSync,
  sync,
  wipeDatabases,
} from '@test/real-server';
import { reportOn, sampleId } from '@test/samples';
import { object } from 'yup';
import { api } from './api';
import { useCatchReports } from './catch-reports';
import { DataProvider } from './data-provider';
import { useDeviceValue } from './device-value';
import {
  discardWrite,
  lostWriteCount,
  queueWrite,
  retryWrite,
  useUnsentCount,
  writesHook,
} from './outbox';
import { signOut } from './session';
import { outbox } from './store/tables';

const note = object({ text: plain }).required();
const putNote = endpoint({
  method: 'PUT',
  path: '/notes/:id',
  summary: '',
  access: 'user',
  params: idParams,
  body: note,
  response: note,
});
const useNotes = writesHook(putNote);

const saveNote = (number: number, text = 'note') =>
  act(() => queueWrite(putNote, { params: { id: sampleId(number) }, body: { text } }));
const acceptNotes = () => fakeApi.on(putNote, ({ body }) => ({ text: `Got ${body.text}` }));
const refuseNotes = (code: Refusal['code']) =>
  fakeApi.on(putNote, () => Promise.reject(new Refusal(code)));
const states = async () => (await outbox.find()).map(({ state }) => state);

let seller: Awaited<ReturnType<typeof server.createSeller>>;
let permit: Awaited<ReturnType<typeof server.createLicense>>;
let report: ReturnType<typeof reportOn>;

const saveReport = () => act(() => queueWrite(putCatchReport, report));
const reportsOnServer = async () => (await api(syncOwn)).catchReports;
const wholeReport = () => ({
  ...report.params,
  ...report.body,
  areaId: seller.areaId,
  method: null,
  hoursFished: null,
});

beforeEach(async () => {
  const angler = await server.createAccount();
  seller = await server.createSeller();
  permit = await server.createLicense(seller, { userId: angler.userId });
  report = reportOn(permit);
  await signInAndSync(angler);
});

test('a write waits offline, is sent once as last edited, and keeps the server’s reply', async () => {
  const handler = acceptNotes();
  const { result } = await renderHook(() => ({ notes: useNotes(), unsent: useUnsentCount() }));
  await goOffline();
  await saveNote(1, 'first');
  await saveNote(1, 'second');
  await waitFor(() =>
    expect(result.current).toMatchObject({
      notes: [{ body: { text: 'second' }, state: 'waiting' }],
      unsent: 1,
    }),
  );

  await goOnline();
  await sync();
  expect(result.current).toMatchObject({
    notes: [{ state: 'sent', reply: { text: 'Got second' } }],
    unsent: 0,
  });
  expect(handler).toHaveBeenCalledTimes(1);
});

test('with the provider mounted, a write leaves by itself', async () => {
  acceptNotes();
  const { result } = await renderHook(useNotes, { wrapper: DataProvider });
  await waitFor(() => expect(result.current).toEqual([]));
  await sync();
  await saveNote(1);
  await waitFor(() => expect(result.current).toMatchObject([{ state: 'sent' }]));
});

test('an edit made while the write is on its way is sent too', async () => {
  const handler = fakeApi.on(putNote, async ({ params, body }) => {
    if (body.text === 'first') await queueWrite(putNote, { params, body: { text: 'second' } });
    return body;
  });
  await saveNote(1, 'first');
  await sync();
  expect(await states()).toEqual(['waiting']);
  await sync();
  expect(handler.mock.calls.map(([{ body }]) => body.text)).toEqual(['first', 'second']);
});

test.each([
  ['rate_limited', 2],
  ['unavailable', 1],
  ['internal', 2],
] as const)('%s leaves writes waiting, after %i tries for two writes', async (code, tries) => {
  const handler = refuseNotes(code);
  await saveNote(1);
  await saveNote(2);
  await sync();
  expect(handler).toHaveBeenCalledTimes(tries);
  expect(await states()).toEqual(['waiting', 'waiting']);
});

test('a write that is over a limit holds up no other, and leaves later', async () => {
  fakeApi.on(putNote, ({ body }) =>
    body.text === 'miss' ? Promise.reject(new Refusal('rate_limited')) : body,
  );
  await saveNote(1, 'miss');
  await saveNote(2);
  await sync();
  expect(await states()).toEqual(['waiting', 'sent']);
  acceptNotes();
  await sync();
  expect(await states()).toEqual(['sent', 'sent']);
});

test('a refused write is kept and shown until it is retried or discarded', async () => {
  const handler = refuseNotes('invalid_input');
  const { result } = await renderHook(useNotes);
  await saveNote(1);
  await saveNote(2);
  await sync();
  await sync();
  expect(handler).toHaveBeenCalledTimes(2);
  const [retried, discarded] = result.current!;
  expect(retried).toMatchObject({ state: 'refused', refusal: 'invalid_input' });

  acceptNotes();
  await act(() => retryWrite(retried.key));
  await act(() => discardWrite(discarded.key));
  await sync();
  expect(result.current).toMatchObject([{ key: retried.key, state: 'sent', refusal: null }]);
});

test('a save fails visibly on a full disk, and when nobody is signed in', async () => {
  const input = { params: { id: sampleId(1) }, body: { text: 'note' } };
  phone.isDiskFull = true;
  await expect(queueWrite(putNote, input)).rejects.toThrow('disk is full');
  phone.isDiskFull = false;
  await signOut();
  await expect(queueWrite(putNote, input)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await states()).toEqual([]);
});

test('unsent writes that went with a wiped database are reported', async () => {
  acceptNotes();
  await saveNote(1);
  await sync();
  await saveNote(2);
  await saveNote(3);
  await wipeDatabases();
  const { result } = await renderHook(() => useDeviceValue(lostWriteCount), {
    wrapper: DataProvider,
  });
  await waitFor(() => expect(result.current).toBe(2));
  await sync();
});

test('sent writes are forgotten after 90 days, and unsent ones never', async () => {
  acceptNotes();
  await saveNote(1);
  await sync();
  refuseNotes('internal');
  await saveNote(2);
  const queuedAt = new Date(Date.now() - 91 * DAY_MS).toISOString();
  await outbox.put((await outbox.find()).map((row) => ({ ...row, queuedAt })));
  await sync();
  expect(await states()).toEqual(['waiting']);
});

test('a report shows at once, arrives once through a lost reply, and can be deleted offline', async () => {
  const { result } = await renderHook(useCatchReports);
  fakeApi.network = 'losing_replies';
  await saveReport();
  await sync();
  expect(result.current).toMatchObject([{ ...wholeReport(), unsent: { state: 'waiting' } }]);
  await goOnline();
  expect(await reportsOnServer()).toEqual([wholeReport()]);
  expect(result.current).toEqual([{ ...wholeReport(), unsent: null }]);

  await api(putCatchReport, { ...report, body: { ...report.body, method: 'fly' } });
  await sync();
  expect(result.current).toMatchObject([{ method: 'fly' }]);

  fakeApi.network = 'losing_replies';
  await act(() => queueWrite(deleteCatchReport, { params: report.params }));
  await waitFor(() => expect(result.current).toEqual([]));
  await sync();
  await goOnline();
  expect(await reportsOnServer()).toEqual([]);
  expect(await states()).toEqual(['sent']);
});

test('a restored server gets every write again, a report once its license has been rebuilt', async () => {
  const handler = acceptNotes();
  const { result } = await renderHook(useCatchReports);
  await saveNote(1);
  await saveReport();
  await sync();

  await server.loseLicense(permit.id);
  await server.beginEpoch();
  await sync();
  expect(handler).toHaveBeenCalledTimes(2);
  expect(result.current).toMatchObject([{ id: report.params.id, unsent: { state: 'refused' } }]);

  await server.createLicense(seller, { id: permit.id, userId: permit.userId });
  await sync();
  expect(await reportsOnServer()).toEqual([wholeReport()]);
  expect(result.current).toMatchObject([{ unsent: null }]);
});
