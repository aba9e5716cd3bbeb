import { assert, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { CARD_NUMBERS, formatCardNumber, readCardNumber } from './card-number.ts';

test('a number is shown in threes, and reads back as itself', () =>
  assert(
    property(integer({ min: CARD_NUMBERS.lowest, max: CARD_NUMBERS.highest }), (number) => {
      const shown = formatCardNumber(String(number));
      expect(shown).toMatch(/^\d{3} \d{3} \d{3}$/);
      expect(readCardNumber(shown)).toBe(String(number));
    }),
  ));

test.each([
  ' 123456789\n',
  '123-456–789',
  '123.456.789',
  '123\u00a0456\u202f789',
  '１２３４５６７８９',
  '\u202a123 456 789\u202c',
  '\u2066123 456 789\u2069',
])('%j is read as typed or pasted', (typed) => {
  expect(readCardNumber(typed)).toBe('123456789');
});

test.each(['', '12345678', '1234567890', '12345678O', '123456789.1800000000.abc'])(
  '%j is no card number',
  (typed) => {
    expect(readCardNumber(typed)).toBeNull();
  },
);
