/** The device's records as the app reads them: one table for each kind, and always up to date. */
import {
  type DocumentKind,
  type Documents,
  documentVersion,
  upToDate,
} from '@fishing-permits/domain/documents';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Card, Checkpoint, Copy, OutboxRow, Versioned } from './collections';
import * as collections from './collections';
import type { OpenCollection } from './database';
import { type Table, tableOf } from './table';

export type { OutboxRow };

/** The epoch of a record that came by itself and not through a sync. */
export const UNSYNCED = 'unsynced';
export const UNREAD: Checkpoint = { epoch: UNSYNCED, counter: 0, isWhole: false };

export function copiesOf<Value extends { id: string }>(
  values: Value[],
  epoch: string,
  version = documentVersion(),
): Copy<Value>[] {
  return values.map((value) => ({ id: value.id, epoch, version, value }));
}

export function cardsOf(
  records: LicenseRecord[],
  version = documentVersion(),
): Card<LicenseRecord>[] {
  return records.map((value) => {
    const validTo = new Date(value.validTo).toISOString();
    return { id: value.cardNumber, orgId: value.orgId, validTo, version, value };
  });
}

export function valuesOf<Value>(rows: { value: Value }[]): Value[] {
  return rows.map(({ value }) => value);
}

function upgraded<Kind extends DocumentKind, Row extends Versioned>(
  kind: Kind,
  row: Row,
): Row & Versioned<Documents[Kind]> {
  const version = Math.max(row.version, documentVersion());
  return { ...row, version, value: upToDate(kind, row.value, row.version) };
}

function copiesIn<Kind extends DocumentKind>(
  collection: OpenCollection<Copy>,
  kind: Kind,
): Table<Copy<Documents[Kind]>> {
  return tableOf<Copy, Copy<Documents[Kind]>>(collection, {
    part: { kind },
    read: (row) => upgraded(kind, row),
  });
}

export const areaSummaries = copiesIn(collections.catalogue, 'areaSummary');
export const species = copiesIn(collections.catalogue, 'species');
export const articles = copiesIn(collections.catalogue, 'article');
export const areas = copiesIn(collections.details, 'area');
export const licenses = copiesIn(collections.own, 'license');
export const catchReports = copiesIn(collections.own, 'catchReport');

interface GuestRecords {
  email: string | null;
  keptAtMs: number;
  /** What the server last said of the order's state. */
  digest: string | null;
  licenses: License[];
  catchReports: CatchReport[];
}
export type GuestOrder = Copy<GuestRecords>;

export const guestOrders = tableOf<Copy, GuestOrder>(collections.own, {
  part: { kind: 'guestOrder' },
  read({ version, ...row }) {
    const stored: GuestRecords = Object(row.value);
    const value = {
      ...stored,
      licenses: stored.licenses.map((license) => upToDate('license', license, version)),
      catchReports: stored.catchReports.map((report) => upToDate('catchReport', report, version)),
    };
    return { ...row, version: Math.max(version, documentVersion()), value };
  },
});

export const orgLicenses = tableOf<Card, Card<LicenseRecord>>(collections.cards, {
  mayLag: true,
  read: (row) => upgraded('licenseRecord', row),
});
export const deviceValues: Table<Versioned> = tableOf(collections.state, {
  read: (row) => (row.id === 'profile' && row.value ? upgraded('profile', row) : row),
});
export const orgCheckpoints = tableOf(collections.caches, { read: (row) => row });
export const outbox = tableOf(collections.writes, { read: (row) => row });
