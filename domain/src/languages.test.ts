import { expect, test } from 'vitest';
import { localize } from './languages.ts';

const area = {
  description: 'En sjö',
  rules: 'Ett spö',
  translations: { en: { description: 'A lake', rules: '' } },
};

test('text falls back to Swedish field by field', () => {
  expect(localize(area, 'en')).toMatchObject({ description: 'A lake', rules: 'Ett spö' });
});

test.each(['sv', 'de'])('a record without %s text reads as it was written', (language) => {
  expect(localize(area, language)).toEqual(area);
});
