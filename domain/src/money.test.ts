import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatOre,
  includedVatOre,
  MAX_PRICE_ORE,
  oreToDecimal,
  totalOre,
  unrefundedOre,
  VAT_RATES,
} from './money.ts';

test.each([
  [12_500, '125,00 kr'],
  [0, '0,00 kr'],
  [5, '0,05 kr'],
  [-5, '-0,05 kr'],
  [-12_500, '-125,00 kr'],
  [123_456_789, '1\u00a0234\u00a0567,89 kr'],
  [-125_000, '-1\u00a0250,00 kr'],
])('%i öre reads %s', (amountOre, text) => {
  expect(formatOre(amountOre)).toBe(text);
});

test('sums and differences are whole öre', () => {
  expect(totalOre([{ amountOre: 12_500 }, { amountOre: -2505 }])).toBe(9995);
  expect(unrefundedOre({ pricePaidOre: 12_500, refundedOre: 2505 })).toBe(9995);
});

test('files get a decimal point and no grouping', () => {
  expect(oreToDecimal(125_050)).toBe('1250.50');
});

test('the VAT in a price is the nearest öre, and a refund gives back exactly that', () =>
  assert(
    property(integer({ min: 0, max: MAX_PRICE_ORE }), constantFrom(...VAT_RATES), (price, rate) => {
      const vat = includedVatOre(price, rate);
      expect(Math.abs(vat - (price - price / (1 + rate / 100)))).toBeLessThanOrEqual(0.5001);
      expect(vat + includedVatOre(-price, rate)).toBe(0);
    }),
  ));

test('125 kr holds 25 kr of VAT at 25%, and a refund without VAT holds a plain zero', () => {
  expect(includedVatOre(12_500, 25)).toBe(2500);
  expect(includedVatOre(-12_500, 0)).toBe(0);
});
