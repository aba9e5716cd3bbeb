import { expect, test } from 'vitest';
import de from '../locales/de.json' with { type: 'json' };
import en from '../locales/en.json' with { type: 'json' };
import sv from '../locales/sv.json' with { type: 'json' };
import { periodWords } from './period-words.ts';
import { addCatalogue } from './words.ts';

addCatalogue('en', en);
addCatalogue('sv', sv);
addCatalogue('de', de);

const WEEKEND = { validFrom: '2027-01-14T23:00:00Z', validTo: '2027-01-17T23:00:00Z' };

test('a permit from Friday to Sunday ends on Sunday, in every language', () => {
  expect(periodWords(WEEKEND, 'en')).toEqual({
    from: 'Fri 15 Jan 2027, 00:00',
    to: 'Sun 17 Jan 2027, 24:00',
    whole: 'Fri 15 Jan – Sun 17 Jan 2027',
  });
  expect(periodWords(WEEKEND, 'sv').whole).toBe('fre 15 jan. – sön 17 jan. 2027');
  expect(periodWords(WEEKEND, 'de').whole).toBe('Fr 15. Jan. – So 17. Jan. 2027');
});

test.each([
  ['2027-01-14T23:00Z', '2027-01-15T23:00Z', 'Fri 15 Jan 2027, all day'],
  ['2027-01-15T13:05Z', '2027-01-15T23:00Z', 'Fri 15 Jan 2027, 14:05–24:00'],
  ['2027-01-15T13:05Z', '2027-01-16T13:05Z', 'Fri 15 Jan, 14:05 – Sat 16 Jan 2027, 14:05'],
  ['2027-11-30T23:00Z', '2028-02-29T23:00Z', 'Wed 1 Dec 2027 – Tue 29 Feb 2028'],
  // 24 hours from midnight, on the days when Sweden changes clocks.
  ['2027-03-27T23:00Z', '2027-03-28T23:00Z', 'Sun 28 Mar, 00:00 – Mon 29 Mar 2027, 01:00'],
  ['2027-10-30T22:00Z', '2027-10-31T22:00Z', 'Sun 31 Oct 2027, 00:00–23:00'],
])('%s to %s reads “%s”', (validFrom, validTo, whole) => {
  expect(periodWords({ validFrom, validTo }, 'en').whole).toBe(whole);
});
