import { syncCatalogue } from '@fishing-permits/domain/api/sync';
import { fakeApi, goOffline, seedDevice, server, syncDevice } from '@test/device';
import { gps } from '@test/location';
import { currentHref, renderScreens } from '@test/render';
import { IDS, sampleArea, sampleId, sampleSpecies } from '@test/samples';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExploreScreen } from './explore-screen';

const char = sampleSpecies({
  id: sampleId(40),
  commonNameSv: 'Röding',
  commonNameEn: 'Arctic char',
  commonNameDe: 'Seesaibling',
  latinName: 'Salvelinus alpinus',
});
const species = [sampleSpecies(), char];
const areas = [
  sampleArea(),
  sampleArea({
    id: sampleId(21),
    name: 'Ånnsjön',
    municipality: 'Åre',
    county: 'Jämtland',
    center: { lat: 63.27, lon: 12.55 },
    speciesIds: [char.id],
    lowestPriceOre: null,
  }),
  sampleArea({
    id: sampleId(22),
    name: 'Storsjön',
    municipality: 'Krokom',
    county: 'Jämtland',
    center: { lat: 63.2, lon: 14.4 },
    speciesIds: [IDS.species, char.id],
    lowestPriceOre: 0,
  }),
];

const open = () => renderScreens({ index: ExploreScreen, 'areas/[id]': () => null });

function listedNames() {
  return screen
    .queryAllByRole('link')
    .map((card) => card.queryAll(({ props }) => props.role === 'heading')[0].props.children);
}
const expectListed = (...names) => waitFor(() => expect(listedNames()).toEqual(names));
const toggle = (name) => userEvent.press(screen.getByRole('checkbox', { name }));

async function search(text) {
  await userEvent.paste(screen.getByLabelText('Search waters'), text);
}

test('lists waters by the Swedish alphabet, searches them offline, and opens one', async () => {
  await seedDevice({ areas, species });
  await open();
  await expectListed('Storsjön', 'Vänern', 'Ånnsjön');
  await goOffline();

  await search('v');
  await expectListed('Storsjön', 'Vänern', 'Ånnsjön');
  await search('hecht jamtland');
  await expectListed('Storsjön');
  await search('qqqq');
  expect(await screen.findByText('No waters found')).toBeVisible();
  await search('vanern');
  await expectListed('Vänern');
  expect(screen.getByText('Karlstad, Värmland')).toBeVisible();
  expect(screen.getByText('From 125,00 kr')).toBeVisible();
  expect(screen.getByLabelText('Northern pike')).toBeVisible();

  await userEvent.press(screen.getByRole('link'));
  expect(currentHref()).toBe(`/areas/${IDS.area}`);
});

test('filters by species and by favourites', async () => {
  await seedDevice({ areas, species });
  await open();
  await expectListed('Storsjön', 'Vänern', 'Ånnsjön');

  await toggle('Favourites');
  expect(await screen.findByText('No favourites yet')).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Show all waters' }));

  await toggle('Species');
  await toggle('Arctic char');
  await userEvent.press(screen.getByRole('button', { name: 'Show 2 waters' }));
  await expectListed('Storsjön', 'Ånnsjön');

  await toggle('Favourite: Ånnsjön');
  await toggle('Favourites');
  await expectListed('Ånnsjön');
});

test('asks for the position only to sort by distance, and says when it is denied', async () => {
  await seedDevice({ areas, species });
  await open();
  await expectListed('Storsjön', 'Vänern', 'Ånnsjön');
  expect(gps.timesAsked).toBe(0);

  gps.answer = 'denied';
  await toggle('Nearest');
  expect(await screen.findByText(/Allow location access/)).toBeVisible();
  await toggle('Nearest');

  Object.assign(gps, { permission: 'granted', position: { lat: 63.27, lon: 12.6 } });
  await toggle('Nearest');
  await expectListed('Ånnsjön', 'Storsjön', 'Vänern');
  expect(screen.getByText(/Åre, Jämtland · 2.5\skm/)).toBeVisible();
  await search('jämtland');
  await expectListed('Ånnsjön', 'Storsjön');
});

test('a fresh install without a connection says so, and a delisted water disappears', async () => {
  Object.assign(server, { areas, species });
  await goOffline();
  await open();
  const retry = await screen.findByRole('button', { name: 'Try again' });
  const page = { epoch: server.epoch, areas, species, articles: [], removedIds: [] };
  fakeApi.on(syncCatalogue, () => ({ ...page, counter: 0, hasMore: false }));
  fakeApi.network = 'up';
  await userEvent.press(retry);
  await expectListed('Storsjön', 'Vänern', 'Ånnsjön');

  server.areas = areas.slice(1);
  await syncDevice();
  await expectListed('Storsjön', 'Ånnsjön');
});

test('results show before the first sync has finished', async () => {
  const lastPage = Promise.withResolvers();
  const page = { epoch: server.epoch, species, articles: [], removedIds: [] };
  Object.assign(server, { areas, species });
  fakeApi.on(syncCatalogue, async ({ query }) => {
    if (query.since === 0) return { ...page, areas: areas.slice(0, 1), counter: 3, hasMore: true };
    await lastPage.promise;
    return { ...page, areas: areas.slice(1), counter: 5, hasMore: false };
  });
  await open();
  await expectListed('Vänern');
  expect(screen.getByText('1 water · More are on their way')).toBeVisible();

  await act(async () => lastPage.resolve());
  expect(await screen.findByText('3 waters')).toBeVisible();
});
