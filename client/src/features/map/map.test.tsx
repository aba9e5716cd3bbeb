import type { Bounds } from '@fishing-permits/domain/geo';
import { goOffline, seedDevice } from '@test/device';
import { gps } from '@test/location';
import { fakeMap } from '@test/maplibre';
import { currentHref, renderScreens } from '@test/render';
import { hoursFromNow, sampleArea, sampleId, sampleLicense, sampleProfile } from '@test/samples';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MapScreen } from './map-screen';

function pond(number: number, name: string, lat: number, lon: number) {
  const ring = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [lon + x! * 0.02, lat + y! * 0.01]);
  return sampleArea({
    id: sampleId(number),
    name,
    center: { lat, lon },
    boundary: { type: 'Polygon', coordinates: [ring] },
  });
}
const areas = [sampleArea(), pond(901, 'Norrtjärn', 66.1, 19), pond(902, 'Sörtjärn', 66, 19)];

const open = () => renderScreens({ index: MapScreen, 'areas/[id]': () => null });
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const look = (bounds: Bounds) => act(async () => fakeMap.show(bounds));

beforeEach(gps.reset);

test('a cluster opens into pins with outlines, and a pin’s sheet leads to its area', async () => {
  await seedDevice({ areas });
  await open();
  await press('2 waters');
  await press('Norrtjärn');
  await waitFor(() =>
    expect(fakeMap.shapes).toMatchObject({ features: [{ geometry: areas[1]!.boundary }, {}] }),
  );
  await fireEvent.press(await screen.findByText('View area'));

  expect(currentHref()).toBe(`/areas/${sampleId(901)}`);
  expect(gps.timesAsked).toBe(0);
  expect(fakeMap.style).toMatchObject({ sources: { base: { type: 'geojson' } } });
});

test('searching a region finds a lake by its shore, and offers a way out of an empty one', async () => {
  await seedDevice({ areas });
  await open();
  await screen.findByRole('button', { name: 'Vänern' });
  await look([12.95, 58.45, 13.1, 58.55]);
  await press('Search this region');
  expect(await screen.findByText('1 water in this region')).toBeVisible();

  await look([16, 62, 16.2, 62.1]);
  await press('Show all of Sweden');
  await press('Search this region');
  expect(await screen.findByText('3 waters in this region')).toBeVisible();
});

test('a refused location leaves the map on Sweden, with a banner that says why', async () => {
  gps.answer = 'denied';
  await seedDevice({ areas });
  await open();
  await press('Go to my location');
  expect(await screen.findByText(/Location is turned off for this app/)).toBeVisible();
  expect(fakeMap.view.bounds).toEqual([10.9, 54.3, 24.2, 69.1]);
});

test('offline, "Where am I?" names the water and the license, and follows the angler', async () => {
  const license = sampleLicense({ validFrom: hoursFromNow(-1), validTo: hoursFromNow(23) });
  await seedDevice({ areas, licenses: [license], signedInAs: sampleProfile() });
  await goOffline();
  gps.position = { lat: 59, lon: 13.5 };
  await open();
  await screen.findByRole('button', { name: 'Vänern' });
  await press('Where am I?');
  expect(await screen.findByText('You are on Vänern')).toBeVisible();
  expect(screen.getByText(/Your license covers this water until/)).toBeVisible();
  expect(fakeMap.view.center).toEqual([13.5, 59]);

  await act(async () => gps.moveTo({ lat: 66.111, lon: 19, accuracy: 900 }));
  expect(await screen.findByText(/You are 11\d m from Norrtjärn/)).toBeVisible();
  expect(screen.getByText('No license on this device covers this water now.')).toBeVisible();
  expect(screen.getByText(/Your location may be off by 900 m/)).toBeVisible();
});

test('when the system stops locating, the dot goes and the map says so at once', async () => {
  gps.position = { lat: 59, lon: 13.5 };
  await seedDevice({ areas });
  await open();
  await press('Go to my location');
  await screen.findByLabelText('Your location');
  await act(async () => gps.switchOff());
  expect(screen.queryByLabelText('Your location')).toBeNull();
  expect(screen.getByText(/Check that location is switched on/)).toBeVisible();
});
