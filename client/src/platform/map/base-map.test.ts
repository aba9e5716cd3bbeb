import { isInside } from '@fishing-permits/domain/geo';
import baseMap from './base-map.json';

test.each([
  ['Kiruna', 67.86, 20.23, ['sweden']],
  ['Vänern', 58.9, 13.55, ['sweden', 'lake']],
  ['Oslo', 59.95, 10.75, ['neighbour']],
  ['The Kola Peninsula', 67.5, 36, ['neighbour']],
  ['The White Sea', 65.7, 37, []],
  ['The Norwegian Sea', 67, 5, []],
])('%s is drawn as what it is', (_place, lat, lon, kinds) => {
  const covering = baseMap.features.filter(({ geometry }) => isInside(geometry, { lat, lon }));
  expect(covering.map(({ properties }) => properties.kind)).toEqual(kinds);
});
