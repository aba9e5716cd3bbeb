/** Lakes to search among, and the measures of search quality. Shared by the tests and the benchmark. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { constantFrom, integer, record, sample, subarray, tuple } from 'fast-check';
import type { SearchableArea } from '../src/search.ts';

type Row = Record<'lakeId' | 'name' | 'county' | 'municipalityApprox' | 'speciesCaught', string>;

/** The lakes of SLU's survey register, NORS, as `names/lakes.csv` under `sampleData`. */
export function readLakes(sampleData: string): SearchableArea[] {
  const rows = parse<Row>(readFileSync(join(sampleData, 'names/lakes.csv')), { columns: true });
  return rows.map((row) => ({
    id: row.lakeId,
    name: row.name,
    municipality: row.municipalityApprox,
    county: row.county,
    speciesNames: row.speciesCaught.split('|').filter(Boolean),
  }));
}

const oneOf = (words: string) => constantFrom(...words.split(','));

export function inventLakes(count: number, seed: number): SearchableArea[] {
  const stem = oneOf(
    'Björk,Gran,Häll,Sten,Myr,Älg,Räv,Ut,Bred,Lång,Djup,Svart,Röd,Kvarn,Fäbod,Norr,Öster,Väst,Hög,Tall,Orr,Säv,Kroke,Mjöl',
  );
  const lake = record({
    name: tuple(
      oneOf(',,,,,Stora ,Lilla ,Övre '),
      stem,
      oneOf(',,,berg,dal,hult,torp,näs,vik,by,mo,lid'),
      oneOf('sjön,tjärnen,vattnet,träsket,gölen,jaure'),
    ).map((parts) => parts.join('')),
    municipality: tuple(stem, oneOf('stad,köping,fors,hamn,sele')).map((parts) => parts.join('')),
    county: oneOf('Jämtland,Dalarna,Värmland,Skåne,Norrbotten,Kalmar'),
    speciesNames: subarray('Abborre,Gädda,Mört,Gös,Öring,Röding,Sik,Lake,Harr'.split(',')),
  });
  return sample(lake, { seed, numRuns: count, unbiased: true }).map((invented, index) => ({
    id: String(index),
    ...invented,
  }));
}

export interface Trial {
  query: string;
  name: string;
}

export function withoutDiacritics(lakes: SearchableArea[]): Trial[] {
  return lakes.map(({ name }) => ({
    name,
    query: name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase(),
  }));
}

export const TYPOS = {
  wrong: (text: string, at: number, letter: string) =>
    text.slice(0, at) + letter + text.slice(at + 1),
  missing: (text: string, at: number) => text.slice(0, at) + text.slice(at + 1),
  extra: (text: string, at: number, letter: string) => text.slice(0, at) + letter + text.slice(at),
  swapped: (text: string, at: number) =>
    text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2),
};

/** Each name without diacritics and with one typo anywhere in it, the first letter included. */
export function withTypo(lakes: SearchableArea[], typo: keyof typeof TYPOS, seed: number): Trial[] {
  const dice = sample(tuple(integer({ min: 0, max: 9999 }), integer({ min: 97, max: 122 })), {
    seed,
    numRuns: lakes.length,
    unbiased: true,
  });
  return withoutDiacritics(lakes).map(({ name, query }, index) => {
    const [roll, letter] = dice[index]!;
    const at = roll % (query.length - (typo === 'swapped' ? 1 : 0));
    return { name, query: TYPOS[typo](query, at, String.fromCharCode(letter)) };
  });
}

/** The share of trials in which a lake of the wanted name is among the first `places`. */
export function shareFound(
  search: (query: string) => SearchableArea[],
  trials: Trial[],
  places: number,
): number {
  const found = trials.filter(({ query, name }) =>
    search(query)
      .slice(0, places)
      .some((lake) => lake.name === name),
  );
  return found.length / trials.length;
}
