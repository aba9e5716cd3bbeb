import {
  listInspectionLogs,
  putInspectionLog,
  verifyCard,
} from '@fishing-permits/domain/api/inspection';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { fakeApi, goOffline, goOnline, phone, seedDevice, server } from '@test/device';
import { renderScreens } from '@test/render';
import { hoursFromNow, sampleId, sampleMember, sampleRecord } from '@test/samples';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { outbox } from '@/data/store/tables';
import { saveFile } from '@/platform/files';
import { InspectScreen } from './inspect-screen';
import { LogScreen } from './log-screen';

jest.mock('./viewfinder', () => ({ Viewfinder: () => null }));
jest.mock('@/platform/files', () => ({
  ...jest.requireActual('@/platform/files'),
  saveFile: jest.fn(async () => {}),
}));

const cached = sampleRecord({ holderName: 'Åsa Öberg' });

async function open(location = '/inspect') {
  await seedDevice({ records: [cached], signedInAs: sampleMember('inspector') });
  await renderScreens({ inspect: InspectScreen, 'inspection/log': LogScreen }, location);
}
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
async function checkNumber() {
  await userEvent.paste(await screen.findByLabelText('Card number'), cached.cardNumber);
  await press('Check');
}
const expectLogs = (logs) =>
  waitFor(async () =>
    expect((await outbox.find()).map(({ request }) => request.body)).toMatchObject(logs),
  );

describe('leaving a result', () => {
  async function check({ logsEvery, note }) {
    await open();
    await act(goOffline);
    if (logsEvery) await press(/^Log every check/, 'switch');
    await checkNumber();
    await userEvent.type(await screen.findByLabelText('Note'), note ?? '');
  }

  test.each([
    ['Back', { logsEvery: true }],
    ['Back', { logsEvery: true, note: 'Två spön' }],
    ['Back', { note: 'Två spön' }],
    [/scan next/i, { note: 'Två spön' }],
  ])('by %s logs it, given %j', async (exit, { logsEvery, note }) => {
    await check({ logsEvery, note });
    await press(exit);
    await screen.findByText('1 log waiting');
    await expectLogs([{ result: 'valid', note: note ?? '' }]);
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('logs nothing that was not asked for', async () => {
    await check({});
    await press('Back');
    await act(goOffline);
    await expectLogs([]);
  });

  test('offers another try when the log cannot be stored', async () => {
    await check({ note: 'Två spön' });
    phone.isDiskFull = true;
    await press('Back');
    await screen.findByText('The check was not logged');
    phone.isDiskFull = false;
    await press('Try again');
    await expectLogs([{ note: 'Två spön' }]);
  });
});

describe('an inspector who has been removed', () => {
  const refuse = () => Promise.reject(new Refusal('not_a_member'));

  test('is told so at a check, and sees no holder', async () => {
    await open();
    fakeApi.on(verifyCard, refuse);
    await checkNumber();
    expect(await screen.findByText('This is only for members of the organization.')).toBeVisible();
    expect(screen.queryByText('Åsa Öberg')).toBeNull();
  });

  test('is shown the logs that were left waiting, and can save them and let them go', async () => {
    await open();
    await act(goOffline);
    await checkNumber();
    await userEvent.type(await screen.findByLabelText('Note'), 'Två spön');
    await press('Log check');
    await press('Scan next');
    server.profiles[0] = { ...server.profiles[0], memberships: [] };
    fakeApi.on(putInspectionLog, refuse);
    await goOnline();

    await userEvent.press(await screen.findByText('Show the log'));
    expect(await screen.findByText(/Två spön/)).toBeVisible();
    await press('Save as a file');
    expect(Buffer.from(saveFile.mock.lastCall[0].bytes).toString()).toMatch(/Valid.*Två spön/s);
    await press('Discard all');
    await press('Discard');
    await expectLogs([]);
  });
});

test('the log remarks on a check that its device dated ahead', async () => {
  const log = {
    id: sampleId(60),
    cardNumber: cached.cardNumber,
    result: 'valid',
    serverResult: 'valid',
  };
  const dates = { checkedAt: hoursFromNow(0), misdatedAs: hoursFromNow(72) };
  fakeApi.on(listInspectionLogs, () => ({ logs: [{ ...log, ...dates }], next: null }));
  await open('/inspection/log');
  await press('Whole organization', 'tab');
  expect(await screen.findByText(/clock was wrong/)).toBeVisible();
});
