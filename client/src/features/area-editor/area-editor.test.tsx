import * as editor from '@fishing-permits/domain/api/area-editor';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { differingFields } from '@fishing-permits/domain/edits';
import { productInput } from '@fishing-permits/domain/schemas/area-draft';
import { fakeApi, seedDevice } from '@test/device';
import { fakeMap } from '@test/maplibre';
import { currentHref, renderScreens } from '@test/render';
import { IDS, sampleArea, sampleMember, sampleProduct } from '@test/samples';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { BoundaryScreen } from './boundary-screen';
import { OverviewScreen } from './overview-screen';
import { PlacesScreen } from './places-screen';
import { TextsScreen } from './texts-screen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const HOME = `/orgs/${IDS.org}/areas/${IDS.area}`;
const draft = {
  ...sampleArea({ translations: {}, pointsOfInterest: [], products: [sampleProduct()] }),
  retiredProducts: [],
  published: false,
  listed: false,
  missing: [],
};
const press = async (text) => userEvent.press((await screen.findAllByText(text)).at(-1));
const goBack = () => userEvent.press(screen.getAllByLabelText('Back').at(-1));
const sentTo = async (handler) => {
  await waitFor(() => expect(handler).toHaveBeenCalled());
  return handler.mock.lastCall[0].body;
};

async function openOverview(area = draft) {
  await seedDevice({ signedInAs: sampleMember('admin') });
  fakeApi.on(editor.getOwnArea, () => area);
  await renderScreens(
    {
      'orgs/[orgId]/areas/[id]/index': OverviewScreen,
      'orgs/[orgId]/areas/[id]/texts': TextsScreen,
      'orgs/[orgId]/areas/[id]/boundary': BoundaryScreen,
      'orgs/[orgId]/areas/[id]/places': PlacesScreen,
    },
    HOME,
  );
}

test('a translation survives Back and a lost connection, and is then saved', async () => {
  const save = fakeApi.on(editor.saveAreaTexts, () => draft);
  await openOverview();
  for (const text of ['Description and rules', 'Deutsch']) await press(text);
  await userEvent.type(screen.getByLabelText('Rules'), 'Eine Rute.');
  await goBack();
  await screen.findByText('Discard your changes?');
  await press('Cancel');

  fakeApi.network = 'down';
  await press('Save');
  expect(await screen.findByText(/could not be reached/)).toBeVisible();
  fakeApi.network = 'up';
  await press('Save');
  expect(await sentTo(save)).toMatchObject({
    rules: draft.rules,
    translations: { de: { rules: 'Eine Rute.' } },
  });
  await waitFor(() => expect(currentHref()).toBe(HOME));
});

test('looking at each language is no change to ask about', async () => {
  await openOverview();
  for (const text of ['Description and rules', 'Deutsch', 'English']) await press(text);
  await goBack();
  await waitFor(() => expect(currentHref()).toBe(HOME));
});

test('an import names what is wrong with a file, and saves only the chosen shapes', async () => {
  const pond = {
    type: 'Polygon',
    coordinates: [
      [
        [15, 59],
        [15.01, 59],
        [15, 59.01],
        [15, 59],
      ],
    ],
  };
  const shapes = [
    { name: 'Grannsjön', geometry: draft.boundary },
    { name: 'Gölen', geometry: pond },
  ];
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.gpx', file: new Blob(['<gpx/>']) }] });
  fakeApi
    .on(editor.importBoundaries, () => ({ shapes, skipped: { outsideSweden: 0, openLines: 2 } }))
    .mockRejectedValueOnce(new Refusal('only_points'));
  const save = fakeApi.on(editor.saveBoundary, () => draft);
  await openOverview();
  for (const text of ['Boundary', 'Import a map file']) await press(text);
  expect(await screen.findByText(/holds only points/)).toBeVisible();

  for (const text of ['Import a map file', 'Grannsjön']) await press(text);
  expect(screen.getByText(/^2 lines in the file/)).toBeVisible();
  expect(screen.queryByText(/outside Sweden/)).toBeNull();
  await press('Save');
  expect(await sentTo(save)).toEqual({ shapes: [pond], base: { shapes: [draft.boundary] } });
});

test('a photo picker that fails says so, and the next try sends each photo as JPEG', async () => {
  const photo = new File(Paths.cache, 'picked.jpg');
  await photo.write('JPEG');
  launchImageLibraryAsync
    .mockRejectedValueOnce(new Error('The photo is in iCloud'))
    .mockResolvedValueOnce({ assets: [{ uri: photo.uri }, { uri: photo.uri }] });
  const add = fakeApi.on(editor.addPhoto, () => draft);
  await openOverview();
  await press('Add photos');
  expect(await screen.findByText(/Something went wrong/)).toBeVisible();

  await press('Add photos');
  await waitFor(() => expect(add).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/Something went wrong/)).toBeNull();
  const [{ preferredAssetRepresentationMode, quality }] = launchImageLibraryAsync.mock.lastCall;
  expect(preferredAssetRepresentationMode).toBe('compatible');
  expect(quality).toBeLessThan(1);
});

test('a place is added where the map is tapped', async () => {
  const save = fakeApi.on(editor.savePointOfInterest, () => draft);
  await openOverview();
  await press('Parking, ramps and shelters');
  await screen.findByLabelText('Zoom in');
  await act(() => fakeMap.press(58.912_345_6, 13.2));
  await userEvent.type(await screen.findByLabelText('Name'), 'Rampen');
  for (const text of ['Boat launch', 'Save']) await press(text);
  expect(await sentTo(save)).toEqual({
    name: 'Rampen',
    kind: 'launch',
    lat: 58.912_35,
    lon: 13.2,
    base: null,
  });
});

test('a tap on a pin opens that place, and adds none', async () => {
  const ramp = { id: IDS.area, name: 'Rampen', kind: 'launch', lat: 58.9, lon: 13.2 };
  await openOverview({ ...draft, pointsOfInterest: [ramp] });
  await press('Parking, ramps and shelters');
  await screen.findByLabelText('Zoom in');
  await fireEvent.press(await screen.findByLabelText('Rampen'));
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rampen');
});

test('a price under 3 kr is refused beside its field, and a product can be retired', async () => {
  const save = fakeApi.on(editor.saveProduct, () => draft);
  await openOverview();
  await press('125,00 kr');
  const price = screen.getByLabelText(/^Price/);
  await userEvent.paste(price, '2,50');
  await press('Save');
  expect(await screen.findByText('A price is 0 or at least 3 kr.')).toBeVisible();

  await userEvent.paste(price, '1 250:-');
  for (const text of ['On sale', 'Save']) await press(text);
  expect(await sentTo(save)).toMatchObject({ priceOre: 125_000, active: false });
});

test('publishing too early says what is needed', async () => {
  fakeApi.on(editor.publishArea, () => Promise.reject(new Refusal('area_incomplete')));
  await openOverview({ ...draft, boundary: null, center: null, missing: ['boundary'] });
  await press('Publish');
  expect(await screen.findByText(/needs a boundary, a description and rules/)).toBeVisible();
  expect(screen.getAllByText('Needed')).toHaveLength(1);
});

/** Answers a product's saves as the server does, from `stored.product`. */
function storeProduct(endpoint, product) {
  const stored = {
    product: product && productInput.cast(product, { stripUnknown: true }),
    requestIds: new Set(),
  };
  fakeApi.on(endpoint, ({ body: { base, requestId, ...values } }) => {
    const saved = stored.product;
    if ([base, values].every((each) => differingFields(each, saved).length > 0))
      throw new Refusal('edit_conflict', { saved });
    stored.product = values;
    stored.requestIds.add(requestId);
    return draft;
  });
  return stored;
}
const isClosed = () => waitFor(() => expect(screen.queryByLabelText(/^Price/)).toBeNull());

test.each([
  ['Save mine', 9000],
  ['Keep theirs', 15_000],
])(
  'whoever saves second sees both prices, and “%s” loses no other change',
  async (choice, priceOre) => {
    const stored = storeProduct(editor.saveProduct, {
      ...sampleProduct(),
      priceOre: 15_000,
      dailyQuota: 20,
    });
    await openOverview();
    await press('125,00 kr');
    await userEvent.paste(screen.getByLabelText(/^Price/), '90');
    for (const text of ['On sale', 'Save']) await press(text);
    expect(await screen.findByText('150,00 kr')).toBeVisible();
    expect(screen.getByText('90,00 kr')).toBeVisible();

    await userEvent.press(screen.getAllByLabelText('Close').at(-1));
    expect(screen.getByLabelText(/^Price/)).toHaveDisplayValue('90');
    for (const text of ['Save', choice]) await press(text);
    await isClosed();
    expect(stored.product).toMatchObject({ priceOre, dailyQuota: 20, active: false });
  },
);

test('another’s change to another field is kept without a question', async () => {
  const stored = storeProduct(editor.saveProduct, { ...sampleProduct(), priceOre: 15_000 });
  await openOverview();
  for (const text of ['125,00 kr', 'On sale', 'Save']) await press(text);
  await isClosed();
  expect(stored.product).toMatchObject({ priceOre: 15_000, active: false });
});

test('a permit whose reply was lost is added once, at the price last typed, with no conflict', async () => {
  const stored = storeProduct(editor.createProduct, null);
  await openOverview();
  for (const text of ['Add a permit', 'Day permit']) await press(text);
  await userEvent.paste(screen.getByLabelText(/^Price/), '50');
  fakeApi.network = 'losing_replies';
  await press('Save');
  await screen.findByText(/could not be reached/);

  fakeApi.network = 'up';
  await userEvent.paste(screen.getByLabelText(/^Price/), '60');
  await press('Save');
  await isClosed();
  expect(stored.product.priceOre).toBe(6000);
  expect([...stored.requestIds]).toEqual([expect.any(String)]);
});

test('a place that someone removed comes back only by a second Save', async () => {
  const ramp = { id: IDS.area, name: 'Rampen', kind: 'launch', lat: 58.9, lon: 13.2 };
  const save = fakeApi
    .on(editor.savePointOfInterest, () => draft)
    .mockRejectedValueOnce(new Refusal('edit_conflict', { saved: null }));
  await openOverview({ ...draft, pointsOfInterest: [ramp] });
  for (const text of ['Parking, ramps and shelters', 'Boat launch', 'Save']) await press(text);
  expect(await screen.findByText(/Someone removed this/)).toBeVisible();
  await press('Save');
  await waitFor(() =>
    expect(save.mock.lastCall[0].body).toMatchObject({ name: 'Rampen', base: null }),
  );
});
