import { goOffline, goOnline, seedDevice, server, syncDevice } from '@test/device';
import { gps } from '@test/location';
import { currentHref, renderScreens } from '@test/render';
import {
  IDS,
  sampleArea,
  sampleId,
  sampleLicense,
  sampleProduct,
  sampleProfile,
  sampleSpecies,
} from '@test/samples';
import { act, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform, Share } from 'react-native';
import { signOut } from '@/data/session';
import { setLanguage } from '@/i18n/language';
import { AreaScreen } from './area-screen';
import { serveFiles } from '@test/files';
import { useDropWithdrawnFiles } from './downloads';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
// A phone knows its server's address from the build.
jest.mock('@/data/http/server-address', () => ({
  SERVER_ADDRESS: '',
  mediaUrl: (path) => `http://localhost${path}`,
}));

beforeEach(() => serveFiles());

const depthMap = {
  id: sampleId(30),
  areaId: IDS.area,
  title: 'Djupkarta',
  url: '/media/files/djupkarta.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 200_000,
};
const photos = [1, 2].map((number) => ({
  url: `/media/photos/${number}.webp`,
  thumbnailUrl: `/media/photos/${number}-small.webp`,
  credit: `Illustration ${number}`,
}));
const youth = sampleProduct({
  id: sampleId(31),
  name: 'Ungdomskort',
  translations: { en: { condition: 'Under 16' } },
  condition: 'Under 16 år',
  kind: 'season',
  durationHours: null,
  season: { from: '12-01', to: '02-29' },
  closedPeriods: [{ from: '12-24', to: '01-02' }],
  priceOre: 0,
});

async function open(fields = {}, records = {}) {
  await seedDevice({ areas: [sampleArea(fields)], species: [sampleSpecies()], ...records });
  await renderScreens(
    { 'areas/[id]': AreaScreen, 'checkout/[areaId]': () => null, index: () => null },
    `/areas/${IDS.area}`,
  );
  await screen.findByText('Vänern');
}
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const filesOn = (shelf) => {
  const directory = new Directory(Paths.document, shelf);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
};

afterEach(() => jest.restoreAllMocks());

test('shows an area in the reader’s language or else in Swedish, and leads to checkout', async () => {
  const catchTotals = [
    { month: '2026-06', speciesId: IDS.species, count: 40 },
    { month: '2026-07', speciesId: IDS.species, count: 15 },
  ];
  await open({ photos, catchTotals, products: [sampleProduct(), youth] });
  for (const text of [
    'Illustration 1',
    'Sweden’s largest lake.',
    'At most three pike a day.',
    'Exempelföreningen',
    'Sample',
    'About 15',
    'Season 1 Dec – 29 Feb Under 16 Closed 24 Dec – 2 Jan',
  ]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
  expect(screen.getByRole('link', { name: /Northern pike.*Common/ })).toBeVisible();
  await press('June 2026', 'checkbox');
  expect(screen.getByText('About 40')).toBeVisible();

  await act(() => setLanguage('de'));
  expect(screen.getByText('Högst tre gäddor per dygn.')).toBeVisible();
  await press(/Ungdomskort/, 'link');
  expect(currentHref()).toBe(`/checkout/${IDS.area}?productId=${youth.id}`);
});

test('Buy needs a connection', async () => {
  await open();
  await goOffline();
  expect(screen.getByText('Purchase needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  await goOnline();
  await press('Buy', 'link');
  expect(currentHref()).toBe(`/checkout/${IDS.area}?productId=${IDS.product}`);
});

test('says when only free permits are on sale, when none are, and when the area is gone', async () => {
  await open({ takesPayments: false, products: [sampleProduct(), youth] });
  expect(screen.getByText(/cannot take payments/)).toBeVisible();
  expect(screen.queryByRole('link', { name: /24-hour permit/ })).toBeNull();
  expect(screen.getByRole('link', { name: /Ungdomskort/ })).toBeVisible();

  server.areas = [sampleArea({ products: [], updatedAt: '2027-02-01T00:00:00.000Z' })];
  await syncDevice();
  expect(await screen.findByText(/No permits are sold here/)).toBeVisible();
  expect(screen.queryByText('Buy')).toBeNull();

  server.areas = [];
  await syncDevice();
  expect(await screen.findByText('This water is not listed')).toBeVisible();
});

test('a download that breaks keeps nothing, and its retry opens offline until removed', async () => {
  const broken = Promise.withResolvers();
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_, to, { onProgress }) => {
    to.create({ overwrite: true });
    onProgress({ bytesWritten: 50_000, totalBytes: -1 });
    return broken.promise;
  });
  const preview = jest.spyOn(File.prototype, 'preview');
  await open({ files: [depthMap] });

  await press('Download Djupkarta, PDF · 200\u00a0kB');
  expect(await screen.findByText('Downloading… 25%')).toBeVisible();
  await act(async () => broken.reject(new Error('The connection was lost')));
  expect(filesOn('downloads')).toEqual([]);
  await press(/Download failed – retry/);
  expect(await screen.findByText('Available offline')).toBeVisible();

  await goOffline();
  await press(/Open Djupkarta/);
  expect(preview).toHaveBeenCalledWith({ mimeType: 'application/pdf', title: 'Djupkarta' });
  expect(preview.mock.contexts[0].extension).toBe('.pdf');
  await press('Remove the download of Djupkarta');
  expect(await screen.findByRole('button', { name: /^Download Djupkarta/ })).toBeVisible();
  expect(filesOn('downloads')).toEqual([]);
});

test('a download leaves the device once its seller removes it, and the others stay', async () => {
  const rules = { ...depthMap, id: sampleId(33), title: 'Regler', url: '/media/files/regler.pdf' };
  await open({ files: [depthMap, rules] });
  for (const name of [/^Download Djupkarta/, /^Download Regler/]) await press(name);
  await waitFor(() => expect(filesOn('downloads')).toHaveLength(2));

  await renderHook(useDropWithdrawnFiles);
  server.areas = [sampleArea({ files: [rules], updatedAt: '2027-02-01T00:00:00.000Z' })];
  await syncDevice();
  await waitFor(() => expect(filesOn('downloads')).toEqual([expect.stringContaining('regler')]));

  server.areas = [];
  await syncDevice();
  await waitFor(() => expect(filesOn('downloads')).toEqual([]));
});

test('a license keeps its area’s first picture until its holder signs out', async () => {
  await open({ photos }, { signedInAs: sampleProfile(), licenses: [sampleLicense()] });
  await waitFor(() => expect(filesOn('pictures')).toEqual([expect.stringContaining('photos-1')]));
  await act(signOut);
  await waitFor(() => expect(filesOn('pictures')).toEqual([]));
});

test('shares a link to the area’s web page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open();
  await press('Share');
  const link = `http://localhost/areas/${IDS.area}`;
  expect(share).toHaveBeenCalledWith({
    title: 'Vänern',
    ...(Platform.OS === 'ios' ? { url: link } : { message: link }),
  });
});

test('Navigate opens the maps app, or copies the coordinates when there is none', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  const ramp = { id: sampleId(32), areaId: IDS.area, kind: 'launch', lat: 59.1, lon: 13.25 };
  await open({ pointsOfInterest: [{ ...ramp, name: 'Rampen (södra)' }] });
  gps.position = { lat: 59.11, lon: 13.25 };
  await press('Show distances from me');
  await press(/Rampen.*Boat launch.*1.1\skm/);
  await press('Navigate');
  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?daddr=59.1,13.25'
      : 'geo:59.1,13.25?q=59.1,13.25(Rampen%20s%C3%B6dra)',
  );
  expect(setStringAsync).not.toHaveBeenCalled();

  openUrl.mockRejectedValueOnce(new Error('No app can open it'));
  await press('Navigate');
  expect(await screen.findByText('Coordinates copied')).toBeVisible();
  expect(setStringAsync).toHaveBeenCalledWith('59.10000, 13.25000');
});
