import { putInspectionLog, verifyCard } from '@fishing-permits/domain/api/inspection';
import { listSales } from '@fishing-permits/domain/api/sales';
import { signCodes } from '@fishing-permits/domain/qr-code';
import { fakeApi, goOffline, goOnline, seedDevice } from '@test/device';
import { renderScreens } from '@test/render';
import { hoursFromNow, IDS, sampleArea, sampleId, sampleMember, sampleRecord } from '@test/samples';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { notificationAsync } from 'expo-haptics';
import { outbox } from '@/data/store/tables';
import { SalesScreen } from '@/features/sales/sales-screen';
import { testSigner } from '../../../../domain/test/signer.ts';
import { HoldersScreen } from './holders-screen';
import { InspectScreen } from './inspect-screen';
import { LogScreen } from './log-screen';
import { ResultScreen } from './result-screen';

const mockCamera = { status: 'granted', props: undefined };
jest.mock('expo-camera', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  useCameraPermissions: () => [
    {
      status: mockCamera.status === 'lapsed' ? 'denied' : mockCamera.status,
      granted: mockCamera.status === 'granted',
      canAskAgain: mockCamera.status !== 'denied',
    },
  ],
  CameraView: (props) => void (mockCamera.props = props),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const signer = testSigner('server');
const cached = sampleRecord({ holderName: 'Åsa Öberg' });
const wholeHours = (hours) => hoursFromNow(hours).replace(/\.\d+Z/, '.000Z');
const justSold = signCodes(
  {
    ...cached,
    cardNumber: '987654321',
    holderName: 'Nyss Köpt',
    validFrom: wholeHours(-1),
    validTo: wholeHours(23),
  },
  signer,
);

async function open(location = '/inspect', records = {}) {
  await seedDevice({
    areas: [sampleArea()],
    records: [cached],
    publicKeys: [signer.publicKey],
    signedInAs: sampleMember('inspector'),
    ...records,
  });
  const routes = {
    inspect: InspectScreen,
    'inspection/result': ResultScreen,
    'inspection/log': LogScreen,
    'inspection/holders': HoldersScreen,
    'orgs/[orgId]/sales': SalesScreen,
  };
  await renderScreens(routes, location);
}
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const scan = (data) => act(() => mockCamera.props.onBarcodeScanned({ data }));
async function type(cardNumber) {
  await userEvent.type(await screen.findByLabelText('Card number'), cardNumber);
  await press('Check');
}
const answerWith = (result, license) => ({ result, license, judgedAt: hoursFromNow(0) });
const expectLogs = (logs) =>
  waitFor(async () =>
    expect((await outbox.find()).map(({ request }) => request.body)).toMatchObject(logs),
  );

beforeEach(() => void (mockCamera.status = 'granted'));

test('junk is unreadable, and then a permit sold since the last sync scans as Valid offline', async () => {
  await open();
  await act(goOffline);
  await press('Turn the torch on');
  expect(mockCamera.props.enableTorch).toBe(true);
  await scan('https://example.com');
  expect(screen.getByText('Unreadable code')).toBeVisible();

  await scan(justSold.qrCode);
  for (const text of ['Valid', 'Nyss Köpt', 'offline check', 'Vänern'])
    expect(await screen.findByText(text)).toBeVisible();
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});

test('with the camera denied the field remains, and a hanging network falls back to the cache', async () => {
  mockCamera.status = 'denied';
  await open();
  fakeApi.network = 'hanging';
  await type(cached.cardNumber.replace(/\d{3}/g, '$& '));
  expect(await screen.findByText('offline check', {}, { timeout: 9000 })).toBeVisible();
  expect(screen.getByText('Åsa Öberg')).toBeVisible();
  expect(screen.queryByLabelText(/^Camera/, { includeHiddenElements: true })).toBeNull();
});

test('a check that waits for the server can be left, and its late answer is not the next one’s', async () => {
  await open();
  let answerFirst;
  const verdict = (result) => ({ result, judgedAt: hoursFromNow(0) });
  fakeApi.on(verifyCard, ({ body }) =>
    body.code === '555555555'
      ? new Promise((resolve) => (answerFirst = resolve))
      : verdict('wrong_org'),
  );
  await type('555555555');
  await press('Scan next');
  await type('666666666');
  await screen.findByText('Wrong organization');
  await act(async () => answerFirst(verdict('not_found')));
  expect(screen.getByText('Wrong organization')).toBeVisible();
  await press('Back');
  expect(screen.queryByText('Wrong organization')).toBeNull();
});

test('a holder who is picked from the list is checked, and Scan next leads back to it', async () => {
  await open('/inspection/holders');
  await act(goOffline);
  await userEvent.press(await screen.findByText('Åsa Öberg'));
  expect(await screen.findByText('offline check')).toBeVisible();
  await press('Scan next');
  expect(await screen.findByLabelText('Find a holder by name')).toBeVisible();
});

test('on Android, a camera that was allowed only once can be asked for again', async () => {
  mockCamera.status = 'lapsed';
  await open();
  await screen.findByLabelText('Card number');
  expect(screen.queryAllByRole('button', { name: /camera|scan/i })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('online the server decides, and another seller’s card shows no holder', async () => {
  await open();
  fakeApi.on(verifyCard, () => ({ result: 'wrong_org', judgedAt: hoursFromNow(0) }));
  await type('555555555');
  expect(await screen.findByText('Wrong organization')).toBeVisible();
  expect(screen.queryByText('offline check')).toBeNull();
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
});

test('an unknown number offline is amber, and its log keeps that beside the server’s later view', async () => {
  await open();
  fakeApi.on(putInspectionLog, ({ params, body }) => ({
    ...params,
    ...body,
    cardNumber: body.code,
    serverResult: 'valid',
  }));
  await act(goOffline);
  await type('555555555');
  expect(await screen.findByText(/cannot be confirmed offline/)).toBeVisible();
  expect(notificationAsync).toHaveBeenLastCalledWith('warning');
  await press('Log check');
  await press('Scan next');
  await userEvent.press(await screen.findByText('1 log waiting'));
  await act(goOnline);
  expect(await screen.findByText('Synced')).toBeVisible();
  expect(screen.getByText(/The server found: Valid/)).toBeVisible();
});

test('an inspector who logs every check needs one tap for each person', async () => {
  await open();
  await act(goOffline);
  await press(/^Log every check/, 'switch');
  for (const code of [justSold.qrCode, cached.cardNumber]) {
    await scan(code);
    await press('Log and scan next');
    await screen.findByRole('button', { name: /torch/ });
  }
  expect(await screen.findByText('2 logs waiting')).toBeVisible();
});

test('an answer that comes after the cache’s verdict takes its place, visibly', async () => {
  await open();
  let answer;
  fakeApi.on(verifyCard, () => new Promise((resolve) => (answer = resolve)));
  await type(cached.cardNumber);
  await screen.findByText('Valid');
  await userEvent.type(await screen.findByLabelText('Note'), 'Vid bron');

  await act(async () =>
    answer(answerWith('revoked', { ...cached, status: 'revoked', revision: 1 })),
  );
  expect(await screen.findByText('Revoked')).toBeVisible();
  expect(screen.getByText(/server’s answer has changed the result.*Valid/)).toBeVisible();
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  await press('Log check');
  await expectLogs([{ result: 'revoked', wasOffline: false, note: 'Vid bron' }]);
});

test.each([
  ['Valid', cached, answerWith('not_found')],
  ['Revoked', { ...cached, status: 'revoked', revision: 1 }, answerWith('valid', cached)],
])('what a restored server has forgotten is still %s', async (verdict, record, answer) => {
  await open('/inspect', { records: [record] });
  fakeApi.on(verifyCard, () => answer);
  await type(cached.cardNumber);
  expect(await screen.findByText(verdict)).toBeVisible();
  expect(screen.queryByText('offline check')).toBeNull();
});

test('offline, a slow clock judges and logs by the server’s time', async () => {
  fakeApi.clockAheadMs = 600_000;
  const validFrom = new Date(Date.now() + fakeApi.clockAheadMs).toISOString();
  await open('/inspect', { records: [{ ...cached, validFrom }] });
  await act(goOffline);
  await type(cached.cardNumber);
  expect(await screen.findByText('Valid')).toBeVisible();
  expect(screen.getByText(/clock was 10 minutes off/)).toBeVisible();
  await press('Log check');
  await expectLogs([{ result: 'valid' }]);
  const [{ request }] = await outbox.find();
  expect(Date.parse(request.body.checkedAt)).toBeGreaterThanOrEqual(Date.parse(validFrom));
});

test('the list of holders follows a switch of organization', async () => {
  const second = { orgId: sampleId(77), orgName: 'Andra FVOF', role: 'inspector' };
  const profile = sampleMember('inspector');
  const theirs = sampleRecord({
    id: sampleId(78),
    orgId: second.orgId,
    cardNumber: '222333444',
    holderName: 'Bo Andrasson',
  });
  await open('/inspect', {
    signedInAs: { ...profile, memberships: [...profile.memberships, second] },
    records: [cached, theirs],
  });
  await act(goOffline);
  await press(/^Organization/);
  await press('Andra FVOF', 'radio');
  await userEvent.press(await screen.findByText('Who may fish'));
  expect(await screen.findByText('Bo Andrasson')).toBeVisible();
  await userEvent.type(screen.getByLabelText('Find a holder by name'), 'oberg');
  expect(await screen.findByText('No holder has that name')).toBeVisible();
});

test('the sales list shows count and sum, and asks again when filtered', async () => {
  const sale = {
    ...cached,
    productName: 'Dygnskort',
    pricePaidOre: 12_500,
    refundedOre: 0,
    createdAt: cached.validFrom,
  };
  fakeApi.on(listSales, ({ query }) => ({
    licenses: query.status ? [] : [sale],
    count: query.status ? 0 : 2,
    sumOre: 25_000,
    next: null,
    areas: [],
  }));
  await open(`/orgs/${IDS.org}/sales`);
  for (const text of ['2 licenses', '250,00 kr', 'Åsa Öberg'])
    expect(await screen.findByText(text)).toBeVisible();
  await userEvent.press(screen.getByText('Revoked'));
  expect(await screen.findByText('No licenses found')).toBeVisible();
});
