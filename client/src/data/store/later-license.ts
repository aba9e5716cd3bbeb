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
