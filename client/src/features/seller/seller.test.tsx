import * as editor from '@fishing-permits/domain/api/area-editor';
import { getBooks } from '@fishing-permits/domain/api/books';
import { getSoldLicense, revokeSoldLicense } from '@fishing-permits/domain/api/issuing';
import { getSeller } from '@fishing-permits/domain/api/sellers';
import { fakeApi, seedDevice } from '@test/device';
import { fakeMap } from '@test/maplibre';
import { currentHref, renderScreens } from '@test/render';
import { IDS, sampleArea, sampleLicense, sampleMember } from '@test/samples';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { BoundaryScreen } from '@/features/area-editor/boundary-screen';
import { OverviewScreen } from '@/features/area-editor/overview-screen';
import { BooksScreen } from '@/features/books/books-screen';
import { SoldLicenseScreen } from '@/features/issuing/sold-license-screen';
import { SellerHomeScreen } from './home-screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const AREA = `/areas/${IDS.area}`;
const draft = {
  ...sampleArea({ products: [] }),
  retiredProducts: [],
  published: false,
  listed: false,
  missing: [],
};
const tap = async (text) => userEvent.press((await screen.findAllByText(text)).at(-1));

async function open(path) {
  await seedDevice({ signedInAs: sampleMember('admin') });
  fakeApi.on(editor.getOwnArea, () => draft);
  const routes = {
    index: SellerHomeScreen,
    books: BooksScreen,
    'licenses/[id]': SoldLicenseScreen,
    'areas/[id]/index': OverviewScreen,
    'areas/[id]/boundary': BoundaryScreen,
  };
  await renderScreens(
    Object.fromEntries(
      Object.entries(routes).map(([name, page]) => [`orgs/[orgId]/${name}`, page]),
    ),
    `/orgs/${IDS.org}${path}`,
  );
}

test('the checklist leads to a first product, made from a template and a price as people type it', async () => {
  fakeApi.on(getSeller, () => ({
    id: IDS.org,
    name: 'FVOF',
    status: 'applied',
    takesPayments: true,
    firstAreaId: IDS.area,
    problemCount: 1,
  }));
  const create = fakeApi.on(editor.createProduct, () => draft);
  await open('');
  expect(await screen.findByText('1 refund or dispute needs you.')).toBeVisible();
  for (const text of ['Add a permit and its price', 'Add a permit', 'Year permit']) await tap(text);
  await userEvent.type(screen.getByLabelText(/^Price/), '1 250,50');
  for (const text of ['More choices', 'Add a closed period', 'Save']) await tap(text);

  await waitFor(() => expect(create).toHaveBeenCalled());
  expect(create.mock.lastCall[0].body).toMatchObject({
    priceOre: 125_050,
    kind: 'season',
    durationHours: null,
    closedPeriods: [{ from: '10-01', to: '11-30' }],
  });
});

test('a file that is too large is refused before it is sent', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'stor.jpg', file: { size: 26e6 } }] });
  await open(AREA);
  await tap('Add a PDF or a picture');
  expect(await screen.findByText(/too large|larger than/)).toBeVisible();
  expect(fakeApi.requests.filter((request) => request.includes('photos'))).toEqual([]);
});

test('a boundary is drawn corner by corner, and closed', async () => {
  const save = fakeApi.on(editor.saveBoundary, () => draft);
  await open(`${AREA}/boundary`);
  await tap('Draw on the map');
  await screen.findByLabelText('Zoom in');
  const touch = (lat, lon) => act(() => fakeMap.press(lat, lon));
  for (const [lat, lon] of [
    [59, 15],
    [59, 15.1],
    [60, 16],
  ])
    await touch(lat, lon);
  await tap('Undo the last corner');
  await touch(59.1, 15.1);
  await tap('Save');

  await waitFor(() => expect(currentHref()).toBe(`/orgs/${IDS.org}${AREA}`));
  expect(save.mock.lastCall[0].body.shapes).toEqual([
    {
      type: 'Polygon',
      coordinates: [
        [
          [15, 59],
          [15.1, 59],
          [15.1, 59.1],
          [15, 59],
        ],
      ],
    },
  ]);
});

test('revoking takes a reason', async () => {
  const license = {
    ...sampleLicense(),
    isIssuedByBoard: false,
    issuedTo: null,
    orderLines: [],
    unassignedRefunds: [],
  };
  fakeApi.on(getSoldLicense, () => license);
  fakeApi.on(revokeSoldLicense, ({ body }) =>
    Object.assign(license, body.reason === 'Nät' && { status: 'revoked' }),
  );
  await open(`/licenses/${IDS.license}`);
  await tap('Revoke');
  await userEvent.type(screen.getByLabelText('Reason'), 'Nät');
  await tap('Revoke');
  expect(await screen.findByText('Revoked')).toBeVisible();
});

test('the books open on last month and add up what is left', async () => {
  const read = fakeApi.on(getBooks, () => ({
    saleOre: 50_000,
    refundOre: -12_500,
    disputeOre: 0,
    feeOre: -1500,
    vatOre: 7500,
    accounts: {},
  }));
  await open('/books');
  expect(await screen.findByText('360,00 kr')).toBeVisible();
  const { from, to } = read.mock.lastCall[0].query;
  expect([from.slice(8), new Date(Date.parse(to) + 86_400_000).getUTCDate()]).toEqual(['01', 1]);
});
