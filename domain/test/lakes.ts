/** Lakes to search among, and the measures of search quality. Shared by the tests and the benchmark. */
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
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

/** Throws of a die with any number of sides, the same for the same seed. */
function createDice(seed: number): (sides: number) => number {
  let throws = 0;
  return (sides) => hash('sha1', `${seed} ${throws++}`, 'buffer').readUInt32BE() % sides;
}

export function inventLakes(count: number, seed: number): SearchableArea[] {
  const roll = createDice(seed);
  const pick = (list: string) => list.split(',')[roll(list.split(',').length)]!;
  const stems =
    'Björk,Gran,Häll,Sten,Myr,Älg,Räv,Ut,Bred,Lång,Djup,Svart,Röd,Kvarn,Fäbod,Norr,Hög,Tall,Orr,Säv';
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    name:
      pick(',,,,,Stora ,Lilla ,Övre ') +
      pick(stems) +
      pick(',,,berg,dal,hult,torp,näs,vik,by,mo,lid') +
      pick('sjön,tjärnen,vattnet,träsket,gölen,jaure'),
    municipality: pick(stems) + pick('stad,köping,fors,hamn,sele'),
    county: pick('Jämtland,Dalarna,Värmland,Skåne,Norrbotten,Kalmar'),
    speciesNames: 'Abborre Gädda Mört Gös Öring Röding Sik Lake'.split(' ').filter(() => roll(2)),
  }));
}

export interface Trial {
  query: string;
  name: string;
}

const plainLetters = (name: string) => name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export function withoutDiacritics(lakes: SearchableArea[]): Trial[] {
  return lakes.map(({ name }) => ({ name, query: plainLetters(name) }));
}

const TYPOS = {
  wrong: (text: string, at: number, letter: string) =>
    text.slice(0, at) + letter + text.slice(at + 1),
  missing: (text: string, at: number) => text.slice(0, at) + text.slice(at + 1),
  extra: (text: string, at: number, letter: string) => text.slice(0, at) + letter + text.slice(at),
  swapped: (text: string, at: number) =>
    text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2),
};

/** Each name without diacritics and with one typo anywhere in it, the first letter included. */
export function withTypo(lakes: SearchableArea[], typo: keyof typeof TYPOS, seed: number): Trial[] {
  const roll = createDice(seed);
  return withoutDiacritics(lakes).map(({ name, query }) => {
    const at = roll(query.length - (typo === 'swapped' ? 1 : 0));
    return { name, query: TYPOS[typo](query, at, String.fromCharCode(97 + roll(26))) };
  });
}

/**
 * The share of trials in which a lake of the wanted name is among the first `places`. No search can
 * tell Skärsjön from Skårsjön by "skarsjon", so they are one name unless `isStrict`.
 */
export function shareFound(
  search: (query: string) => SearchableArea[],
  trials: Trial[],
  places: number,
  isStrict = false,
): number {
  const spell = isStrict ? String : plainLetters;
  const found = trials.filter(({ query, name }) =>
    search(query)
      .slice(0, places)
      .some((lake) => spell(lake.name) === spell(name)),
  );
  return found.length / trials.length;
}
