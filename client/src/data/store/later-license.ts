import type { License } from '@fishing-permits/domain/schemas/license';

type Versioned = { value: Pick<License, 'id' | 'status' | 'revision'> };

/** A late reply or a restored server must neither undo a revocation nor bring back an old revision. */
export function keepLaterLicense<Row extends Versioned>(incoming: Row, stored: Row): Row {
  const [next, known] = [incoming.value, stored.value];
  if (next.id !== known.id || next.status === 'revoked') return incoming;
  const isLater =
    known.status === 'revoked' ? next.revision > known.revision : next.revision >= known.revision;
  return isLater ? incoming : stored;
}

/** Each license once, in its latest state. Between equals, the later list wins. */
export function latestLicenses(...lists: License[][]): License[] {
  const byId = new Map<string, { value: License }>();
  for (const value of lists.flat()) {
    const known = byId.get(value.id);
    byId.set(value.id, known ? keepLaterLicense({ value }, known) : { value });
  }
  return [...byId.values()].map(({ value }) => value);
}
