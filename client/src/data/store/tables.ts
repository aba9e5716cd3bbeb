/** Every collection on the device. RxDB's free edition allows 13. */
import type { ApiRequest } from '@fishing-permits/domain/api/client';
import type { ErrorCode } from '@fishing-permits/domain/api/refusal';
import type { Area, AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { Article, Species } from '@fishing-permits/domain/schemas/guides';
import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import type { License } from '@fishing-permits/domain/schemas/license';
import { defineTable, type Table } from './table';

/** A copy of a server's record, with the epoch in which a sync last brought it. */
export interface Copy<Value> {
  id: string;
  epoch: string;
  value: Value;
}

/** The epoch of a record that came by itself and not through a sync. */
export const UNSYNCED = 'unsynced';

export function copiesOf<Value extends { id: string }>(
  values: Value[],
  epoch: string,
): Copy<Value>[] {
  return values.map((value) => ({ id: value.id, epoch, value }));
}

export function valuesOf<Value>(rows: { value: Value }[]): Value[] {
  return rows.map(({ value }) => value);
}

/** How far a feed has been read. */
export interface Checkpoint {
  epoch: string;
  counter: number;
  /** False until the feed's end has been reached once in this epoch. */
  isWhole: boolean;
}

export const UNREAD: Checkpoint = { epoch: UNSYNCED, counter: 0, isWhole: false };

export interface OutboxRow {
  /** The user and the path, so that a later write to a record replaces an earlier one. */
  id: string;
  userId: string;
  /** The endpoint's path before it is filled in, such as `/catch-reports/:id`. */
  route: string;
  recordId: string;
  request: ApiRequest;
  state: 'waiting' | 'sent' | 'refused';
  reply: unknown;
  refusal: ErrorCode | null;
  /** Tells this write from one that replaces it while it is on its way. */
  version: number;
  queuedAt: string;
}

function catalogueTable<Value>(name: string): Table<Copy<Value>> {
  return defineTable<Copy<Value>>(name, { indexes: [['id'], ['epoch']] });
}

export const areaSummaries = catalogueTable<AreaSummary>('summaries');
export const areas = catalogueTable<Area>('areas');
export const species = catalogueTable<Species>('species');
export const articles = catalogueTable<Article>('articles');
export const licenses: Table<Copy<License>> = defineTable('licenses', { isPersonal: true });
export const catchReports: Table<Copy<CatchReport>> = defineTable('reports', { isPersonal: true });

export const outbox: Table<OutboxRow> = defineTable<OutboxRow>('outbox', {
  indexes: [
    ['userId', 'route'],
    ['state', 'queuedAt'],
  ],
  isPersonal: true,
});

export const deviceValues: Table<{ id: string; value: unknown }> = defineTable('values', {
  isPersonal: true,
});

export interface OrgLicenseRow {
  /** The card number. */
  id: string;
  orgId: string;
  validTo: string;
  value: LicenseRecord;
}

export const orgLicenses: Table<OrgLicenseRow> = defineTable<OrgLicenseRow>('records', {
  database: 'inspection',
  indexes: [['orgId', 'validTo']],
  isPersonal: true,
});

export interface OrgCheckpoint extends Checkpoint {
  /** The organization's. */
  id: string;
  /** When the cache was last known to equal the server. */
  syncedAt: string | null;
}

export function unreadCache(orgId: string): OrgCheckpoint {
  return { id: orgId, ...UNREAD, syncedAt: null };
}

/** Kept beside the records, so that a cache which the system has emptied is pulled anew. */
export const orgCheckpoints: Table<OrgCheckpoint> = defineTable('checkpoints', {
  database: 'inspection',
});
