import { afterEach, expect, test } from 'vitest';
import { documentVersion, UPGRADES, upToDate } from './documents.ts';

const today = documentVersion();
afterEach(() => void UPGRADES.splice(today));

test('a document gets every upgrade after its version, in order, and no other', () => {
  UPGRADES.push(
    { species: (old) => ({ steps: 'first', ...old }) },
    { species: (old) => ({ ...old, steps: `${String(old.steps)}, second` }) },
  );
  expect(upToDate('species', {}, today)).toEqual({ steps: 'first, second' });
  expect(upToDate('species', { steps: 'own' }, today + 1)).toEqual({ steps: 'own, second' });
  expect(upToDate('species', {}, today + 3)).toEqual({});
  expect(upToDate('article', {}, today)).toEqual({});
});

test('one upgrade reaches a product wherever it lies, and leaves the stored copy as it is', () => {
  UPGRADES.push({ product: (old) => ({ zoneIds: [], ...old }) });
  const product = Object.freeze({ name: 'Dygnskort' });
  const upgraded = { name: 'Dygnskort', zoneIds: [] };
  expect(upToDate('area', { products: [product] }, today)).toEqual({ products: [upgraded] });
  expect(upToDate('licenseRecord', { product }, today)).toEqual({ product: upgraded });
  expect(upToDate('license', Object.freeze({ snapshot: { product } }), today)).toEqual({
    snapshot: { product: upgraded },
  });
});
