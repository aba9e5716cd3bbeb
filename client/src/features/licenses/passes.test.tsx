import { getPassOptions, readPass, replacePassLink } from '@fishing-permits/domain/api/passes';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { documentVersion } from '@fishing-permits/domain/documents';
import { pickFields } from '@fishing-permits/domain/pick-fields';
import type { License } from '@fishing-permits/domain/schemas/license';
import { pass } from '@fishing-permits/domain/schemas/pass';
import { fakeApi, goOffline, seedDevice, server, syncDevice } from '@test/device';
import { currentHref, renderScreens } from '@test/render';
import { IDS, sampleId, sampleLicense, sampleProfile } from '@test/samples';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform, Share } from 'react-native';
import { KeepPassScreen } from './keep-pass-screen';
import { LicenseScreen } from './license-screen';
import { LicensesScreen } from './licenses-screen';
import { OrderScreen } from './order-screen';

const QR_CODE = 'QR code for card number 123 456 789';
const passUrl = 'https://kort.example/pass/first';

const open = (location: string) =>
  renderScreens(
    {
      'licenses/index': LicensesScreen,
      'licenses/[id]': LicenseScreen,
      'pass/[token]': KeepPassScreen,
      'orders/[id]': OrderScreen,
    },
    location,
  );
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

function linkShows(shown: Partial<License> | 'link_spent' | 'not_found') {
  fakeApi.on(readPass, () => {
    if (typeof shown === 'string') throw new Refusal(shown);
    return { pass: pickFields(pass, sampleLicense(shown)), version: documentVersion() };
  });
}

async function keep() {
  linkShows({});
  await open('/pass/first');
  await screen.findByLabelText(QR_CODE);
}

function watchShares() {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  return () => {
    const { url, message } = share.mock.lastCall![0];
    return url ?? message;
  };
}

test('a link keeps its license for someone with no account, and opens again offline', async () => {
  await keep();
  expect(await screen.findByText('Remove from this device')).toBeVisible();
  expect(screen.queryByText(/Replace link|Price|Printable PDF/)).toBeNull();

  await goOffline();
  await act(() => router.replace('/licenses'));
  expect(await screen.findByText(sampleLicense().holderName)).toBeVisible();
  await act(() => router.replace('/pass/first'));
  expect(await screen.findByLabelText(QR_CODE)).toBeVisible();
});

test('a kept license follows a correction and a revocation, but not a server that has lost it', async () => {
  await keep();
  linkShows({ holderName: 'Rätt Namn', revision: 2 });
  await syncDevice();
  expect(await screen.findByText('Rätt Namn')).toBeVisible();

  for (const restored of ['not_found', {}] as const) {
    linkShows(restored);
    await syncDevice();
    expect(screen.getByText('Rätt Namn')).toBeVisible();
  }

  linkShows({ status: 'revoked', revision: 3 });
  await syncDevice();
  expect(await screen.findByText('Revoked')).toBeVisible();
});

test('a license whose link has ended leaves the device with a notice, and a new link brings it back', async () => {
  await keep();
  linkShows('link_spent');
  await syncDevice();
  expect(screen.queryByLabelText(QR_CODE)).toBeNull();
  await act(() => router.replace('/licenses'));
  expect(await screen.findByText(/^The link to a license for .* has ended$/)).toBeVisible();

  await act(() => router.replace('/pass/first'));
  expect(await screen.findByText('This link shows no license')).toBeVisible();
  linkShows({});
  await act(() => router.replace('/pass/second'));
  expect(await screen.findByLabelText(QR_CODE)).toBeVisible();
});

test('a kept license can be removed', async () => {
  await keep();
  await press('Remove from this device');
  await press('Remove');
  expect(await screen.findByText('No licenses yet')).toBeVisible();
  expect(currentHref()).toBe('/licenses');
});

test('the buyer shares the link, replaces it and adds the license to this phone’s wallet', async () => {
  const lastShared = watchShares();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const replaced = sampleLicense({ passUrl: 'https://kort.example/pass/second' });
  fakeApi.on(getPassOptions, () => ({ wallets: { apple: true, google: true }, sms: true }));
  fakeApi.on(replacePassLink, () => (server.licenses = [replaced])[0]!);
  await seedDevice({ signedInAs: sampleProfile(), licenses: [sampleLicense({ passUrl })] });
  await open(`/licenses/${IDS.license}`);

  await press('Share link');
  expect(lastShared()).toBe(passUrl);
  await press('Replace link');
  await screen.findByText('Replace the link?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Replace link' }).at(-1)!);
  await screen.findByText('The link is replaced. Share the new one.');
  await press('Share link');
  expect(lastShared()).toBe(replaced.passUrl);

  await press(/^Add to/);
  const wallet = Platform.OS === 'ios' ? 'apple' : 'google';
  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(`${replaced.passUrl}/${wallet}?lang=en`),
  );
});

test('an order lists its holders, each with their own link', async () => {
  const lastShared = watchShares();
  const orderId = sampleId(700);
  const licenses = ['Bo', 'Cia', 'Other'].map((holderName, index) =>
    sampleLicense({
      id: sampleId(710 + index),
      orderId: index < 2 ? orderId : sampleId(701),
      holderName,
      passUrl: `https://kort.example/pass/${holderName}`,
    }),
  );
  await seedDevice({ signedInAs: sampleProfile(), licenses });
  await open(`/orders/${orderId}`);
  await press('Share with Cia');
  expect(lastShared()).toBe('https://kort.example/pass/Cia');
  expect(screen.getByText('Bo')).toBeVisible();
  expect(screen.queryByText('Other')).toBeNull();
});
