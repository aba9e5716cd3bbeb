import { listCatalogue } from '@fishing-permits/domain/catalogue-list';
import { sampleArea } from '@test/samples';
import { nearestFirst, reorderMatches } from './catalogue-list';

test('sorted by distance, the lakes of the very name still come before the rest', () => {
  const lakes = ['Lilla Storsjön', 'Storsjön', 'Storsjön'].map((name, index) =>
    sampleArea({ id: String(index), name, center: { lat: 60 + [0, 2, 1][index], lon: 15 } }),
  );
  const { areas, search } = listCatalogue(lakes, []);
  const byDistance = nearestFirst(areas, { lat: 60, lon: 15 });
  const ordered = reorderMatches(search('storsjon'), byDistance, 'storsjon');
  expect(ordered.map(({ id }) => id)).toEqual(['2', '1', '0']);
});
