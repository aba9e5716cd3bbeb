import { expect, test } from 'vitest';
import { isReportDue, isUnlikelySize, reportableDays, totalsBySpecies } from './catch-reports.ts';

const license = {
  status: 'paid',
  validFrom: '2027-06-01T22:00:00Z',
  validTo: '2027-06-04T22:00:00Z',
};

test('a report is for a Swedish day that the license covers and that has begun', () => {
  expect(reportableDays(license, new Date('2027-06-01T21:59:59Z'))).toEqual([]);
  expect(reportableDays(license, new Date('2027-06-02T22:00:00Z'))).toEqual([
    '2027-06-02',
    '2027-06-03',
  ]);
  expect(reportableDays(license, new Date('2028-01-01T00:00:00Z')).at(-1)).toBe('2027-06-04');
});

test.for([
  ['optional', '2027-06-04T21:59:59Z', false],
  ['optional', '2027-06-04T22:00:00Z', true],
  ['optional', '2027-08-01T00:00:00Z', false],
  ['required', '2028-06-01T00:00:00Z', true],
  ['off', '2027-06-04T22:00:00Z', false],
] as const)('with reports %s, one is due at %s: %s', ([reporting, now, isDue]) => {
  expect(isReportDue(license, reporting, new Date(now))).toBe(isDue);
  expect(isReportDue({ ...license, status: 'revoked' }, reporting, new Date(now))).toBe(false);
});

test.for([
  [95, 6500, false],
  [null, null, false],
  [950, null, true],
  [null, 65_000, true],
  [40, 6500, true],
  [95, 65, true],
] as const)('a pike of %s cm and %s g is unlikely: %s', ([lengthCm, weightGrams, isUnlikely]) => {
  expect(
    isUnlikelySize({ lengthCm, weightGrams }, { maxLengthCm: 140, maxWeightGrams: 22_000 }),
  ).toBe(isUnlikely);
});

test('totals add up counts and keep the largest fish', () => {
  const fish = { speciesId: 'pike', count: 1, released: true, lengthCm: null, weightGrams: null };
  const reports = [
    {
      catches: [
        { ...fish, lengthCm: 80 },
        { ...fish, speciesId: 'perch', count: 5 },
      ],
    },
    { catches: [] },
    { catches: [{ ...fish, count: 2, released: false, lengthCm: 60, weightGrams: 1500 }] },
  ];
  expect(totalsBySpecies(reports)).toEqual([
    { speciesId: 'perch', count: 5, released: 5, longestCm: 0, heaviestGrams: 0 },
    { speciesId: 'pike', count: 3, released: 1, longestCm: 80, heaviestGrams: 1500 },
  ]);
});
