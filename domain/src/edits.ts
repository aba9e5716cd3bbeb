/**
 * Works out what an edit changed, so that it never overwrites a change that its author has not
 * seen.
 */
import { dequal } from 'dequal/lite';
import { mixed } from 'yup';
import { id } from './schemas/fields.ts';

export type Values = Record<string, unknown>;

function isRecord(value: unknown): value is Values {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * The version that guards an edit: the values as the editor read them, or null for something new.
 * An edit without it overwrites whatever is there.
 */
export const base = mixed(isRecord).nullable();

/** The caller chooses it. Two requests with the same id add only one thing. */
export const requestId = id.optional();

/** A record's fields by path. Each translated text is a field of its own. */
export function fieldsOf(values: Values | null, prefix = ''): Map<string, unknown> {
  return new Map(
    Object.entries(values ?? {}).flatMap(([key, value]): [string, unknown][] => {
      const path = prefix + key;
      const isNested = isRecord(value) && /^translations(\.\w+)?$/.test(path);
      return isNested ? [...fieldsOf(value, `${path}.`)] : [[path, value]];
    }),
  );
}

/** The order of a list does not matter, and an empty field may be null or left out. */
function isSame(one: unknown, other: unknown): boolean {
  if (!Array.isArray(one) || !Array.isArray(other)) return dequal(one ?? null, other ?? null);
  const isWithin = (items: unknown[], all: unknown[]): boolean =>
    items.every((item) => all.some((each) => dequal(item, each)));
  return one.length === other.length && isWithin(one, other) && isWithin(other, one);
}

export function differingFields(one: Values | null, other: Values | null): string[] {
  const [ones, others] = [fieldsOf(one), fieldsOf(other)];
  const paths = new Set([...ones.keys(), ...others.keys()]);
  return [...paths].filter((path) => !isSame(ones.get(path), others.get(path)));
}

interface Versions {
  base: Values | null;
  /** What this editor sent earlier and may have saved, though no reply said so. */
  unconfirmed: Values[];
  mine: Values;
  saved: Values;
}

/**
 * The fields in which someone else saved another value than mine, and those of them that I changed
 * too. The fields in `together` make sense only as a whole, so they clash as one.
 */
export function compareEdits(
  { base: read, unconfirmed, mine, saved }: Versions,
  together: readonly string[] = [],
): { theirs: string[]; clashes: string[] } {
  const differing = differingFields(mine, saved);
  const unlikeKnown = [read, ...unconfirmed].map((known) => differingFields(known, saved));
  const theirs = differing.filter((path) => unlikeKnown.every((paths) => paths.includes(path)));
  const changedByMe = differingFields(read, mine);
  const isInWhole = (path: string): boolean => together.includes(path);
  const wholeClashes = theirs.some(isInWhole) && changedByMe.some(isInWhole);
  const clashes = differing.filter((path) =>
    isInWhole(path) ? wholeClashes : theirs.includes(path) && changedByMe.includes(path),
  );
  return { theirs: [...new Set([...theirs, ...clashes])], clashes };
}
