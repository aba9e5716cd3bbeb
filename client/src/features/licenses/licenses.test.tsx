import { fakeApi, goOffline, seedDevice, server, syncDevice } from '@test/device';
import { currentHref, renderScreens } from '@test/render';
import {
  hoursFromNow,
  IDS,
  sampleArea,
  sampleId,
  sampleLicense,
  sampleProfile,
} from '@test/samples';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { LicenseScreen } from './license-screen';
import { LicensesScreen } from './licenses-screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const DETAIL = `/licenses/${IDS.license}`;
const QR_CODE = 'QR code for card number 123 456 789';
const open = (location: string) =>
  renderScreens(
    { index: LicensesScreen, 'licenses/[id]': LicenseScreen, 'sign-in': () => null },
    location,
  );
const seed = (license = sampleLicense(), area = sampleArea()) =>
  seedDevice({ signedInAs: sampleProfile(), areas: [area], licenses: [license] });

test('a guest has no licenses yet, and a link to one leads through sign-in', async () => {
  await open('/');
  expect(await screen.findByText('No licenses yet')).toBeVisible();
  await act(() => router.push(DETAIL));
  await waitFor(() =>
    expect(decodeURIComponent(currentHref() ?? '')).toBe(`/sign-in?next=${DETAIL}`),
  );
});

test('licenses lie in their tabs by start date, and a revoked one can be found', async () => {
  const starts = { Later: 48, Sooner: 24, Now: -1, Past: -50, Refunded: -2 };
  const licenses = Object.entries(starts).map(([name, hours], index) =>
    sampleLicense({
      id: sampleId(100 + index),
      holderName: `Holder ${name}`,
      validFrom: hoursFromNow(hours),
      validTo: hoursFromNow(hours + 24),
      status: name === 'Refunded' ? 'revoked' : 'paid',
    }),
  );
  await seedDevice({ signedInAs: sampleProfile(), licenses });
  await open('/');
  const holdersIn = async (name: string) => {
    await fireEvent.press(await screen.findByRole('tab', { name }));
    return screen.getAllByText(/^Holder /).map(({ props }) => props.children.slice(7));
  };
  expect(await holdersIn('Active')).toEqual(['Now']);
  expect(await holdersIn('Upcoming')).toEqual(['Sooner', 'Later']);
  expect(await holdersIn('Expired')).toEqual(['Refunded', 'Past']);
  expect(screen.getByText('Revoked')).toBeVisible();
});

test('acceptance check 6: the license shows offline, even after the server has ended the session', async () => {
  await seed();
  server.sessions.clear();
  await syncDevice();
  await goOffline();
  await open('/');
  expect(await screen.findByText(/You are signed out/)).toBeVisible();
  await fireEvent.press(screen.getByText('Vänern'));
  expect(await screen.findByLabelText(QR_CODE)).toBeVisible();
  expect(await screen.findByText('At most three pike a day.')).toBeVisible();
});

test('the pass shows Swedish time and needs neither its area nor an answer from the server', async () => {
  const summer = { validFrom: '2099-06-30T22:00:00.000Z', validTo: '2099-07-01T22:00:00.000Z' };
  await seedDevice({
    signedInAs: sampleProfile(),
    licenses: [sampleLicense({ ...summer, companions: ['Nils', 'Eva'] })],
  });
  await goOffline();
  await open(DETAIL);
  expect(await screen.findByText('Wed 1 Jul 2099, 24:00')).toBeVisible();
  expect(screen.getByText('Nils, Eva')).toBeVisible();
  expect(screen.getByText('At most three pike a day.')).toBeVisible();
  expect(screen.queryByText('Buy again')).toBeNull();
});

test('the badge of a pass that is left open changes by itself', async () => {
  await seed();
  await open(DETAIL);
  expect(await screen.findByText('Active')).toBeVisible();
  // Only the date moves. The store needs real timers.
  const timers = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
    'nextTick',
    'queueMicrotask',
    'performance',
    'hrtime',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ] as const;
  jest.useFakeTimers({ now: new Date(hoursFromNow(24)), doNotFake: [...timers] });
  await act(() => new Promise((resolve) => setTimeout(resolve, 1100)));
  jest.useRealTimers();
  expect(screen.getByText('Expired')).toBeVisible();
});

test('a permit that has just begun is active on a phone whose clock is slow, offline too', async () => {
  fakeApi.clockAheadMs = 120_000;
  await seed(
    sampleLicense({ validFrom: new Date(Date.now() + fakeApi.clockAheadMs).toISOString() }),
  );
  await goOffline();
  await open(DETAIL);
  expect(await screen.findByText('Active')).toBeVisible();
});

test('changed rules are pointed out, and the earlier ones can be read', async () => {
  await seed(sampleLicense(), sampleArea({ rules: 'Ingen gädda.', translations: {} }));
  await open(DETAIL);
  expect(await screen.findByText('Ingen gädda.')).toBeVisible();
  expect(screen.getByText('Buy again')).toBeVisible();
  await fireEvent.press(screen.getByText('Show the earlier rules'));
  expect(screen.getByText('At most three pike a day.')).toBeVisible();
});

test('the screen is awake and bright while the pass shows, and is put back after', async () => {
  await seed();
  await open('/');
  jest.clearAllMocks();
  await fireEvent.press(await screen.findByText('Vänern'));
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  await act(() => router.back());
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled());
  if (Platform.OS === 'ios') expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
});
