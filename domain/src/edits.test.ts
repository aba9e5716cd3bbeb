import { expect, test } from 'vitest';
import { compareEdits, differingFields } from './edits.ts';

const base = { price: 100, kind: 'hours', hours: 24, translations: { en: { name: 'Day' } } };
const compare = (mine: object, saved: object, unconfirmed: object[] = []) =>
  compareEdits(
    {
      base,
      mine: { ...base, ...mine },
      saved: { ...base, ...saved },
      unconfirmed: unconfirmed.map((sent) => ({ ...base, ...sent })),
    },
    ['kind', 'hours'],
  );

test('order and emptiness are no difference', () => {
  expect(
    differingFields(
      { list: [{ a: 1, b: 2 }, 3], note: null, translations: { en: {} } },
      { list: [3, { b: 2, a: 1 }], translations: {} },
    ),
  ).toEqual([]);
  expect(differingFields({ list: [1, 1] }, { list: [1, 2] })).toEqual(['list']);
});

test('only a field that both changed, and differently, clashes', () => {
  const german = { translations: { ...base.translations, de: { name: 'Tag' } } };
  expect(compare({ translations: {} }, german)).toEqual({
    theirs: ['translations.de.name'],
    clashes: [],
  });
  expect(compare({ price: 120 }, { price: 120 })).toEqual({ theirs: [], clashes: [] });
  expect(compare({ price: 120 }, { price: 90 }).clashes).toEqual(['price']);
});

test('my own unconfirmed save is not theirs, even if I have since undone it', () => {
  for (const price of [130, base.price])
    expect(compare({ price }, { price: 120 }, [{ price: 120 }])).toEqual({
      theirs: [],
      clashes: [],
    });
});

test('fields that belong together clash together', () => {
  expect(compare({ hours: 48 }, { kind: 'days', hours: null }).clashes).toEqual(['kind', 'hours']);
  expect(compare({ price: 1 }, { kind: 'days' })).toEqual({ theirs: ['kind'], clashes: [] });
});
