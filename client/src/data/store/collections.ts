/**
 * Every RxDB collection on the device. The free edition allows 13, so records of several kinds
 * share one. A record's own fields lie in `value`, and `version` tells which shape they have.
 */
import type { ApiRequest } from '@fishing-permits/domain/api/client';
import type { ErrorCode } from '@fishing-permits/domain/api/refusal';
import type { DocumentKind } from '@fishing-permits/domain/documents';
import type { RxJsonSchema } from 'rxdb';
import { defineCollection, type OpenCollection } from './database';

const KEY = { type: 'string', maxLength: 200 } as const;
const COUNT = { type: 'integer', minimum: 0 } as const;
const OPTIONAL_TEXT = { type: ['string', 'null'] } as const;
const OBJECT = { type: 'object' } as const;
const JSON_VALUE = { type: ['object', 'array', 'string', 'number', 'boolean', 'null'] } as const;

function schemaOf<Row extends { id: string }>(
  properties: Required<RxJsonSchema<Row>['properties']>,
  indexes: Extract<keyof Row, string>[][] = [],
): RxJsonSchema<Row> {
  const required = [...new Set(indexes.flat())];
  const schema = { version: 0, type: 'object', primaryKey: 'id', properties, required, indexes };
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- RxDB's type cannot see that every row has an id
  return schema as object as RxJsonSchema<Row>;
}

export interface Versioned<Value = unknown> {
  id: string;
  version: number;
  value: Value;
}

/** A copy of a server's record, with the epoch in which a sync last brought it. */
export interface Copy<Value = unknown> extends Versioned<Value> {
  epoch: string;
  /** Filled in by the table that stores it. */
  kind?: DocumentKind | 'guestOrder';
}

function defineCopies(name: string, former: Record<string, DocumentKind>): OpenCollection<Copy> {
  const schema = schemaOf<Copy>({ id: KEY, kind: KEY, epoch: KEY, version: COUNT, value: OBJECT }, [
    ['kind'],
    ['kind', 'epoch'],
  ]);
  const missing = Object.entries(former).map(([old, kind]) => [old, { kind, version: 0 }]);
  return defineCollection('app', name, schema, Object.fromEntries(missing));
}

export const catalogue = defineCopies('catalogue', {
  summaries: 'areaSummary',
  species: 'species',
  articles: 'article',
});
export const details = defineCopies('details', { areas: 'area' });
export const own = defineCopies('own', { licenses: 'license', reports: 'catchReport' });

export const state = defineCollection(
  'app',
  'state',
  schemaOf<Versioned>({ id: KEY, version: COUNT, value: JSON_VALUE }),
  { values: { version: 0 } },
);

export interface OutboxRow {
  /** The user and the path, so that a later write to a record replaces an earlier one. */
  id: string;
  /** Whose token sends it: a user's id, or the id of a guest's order. */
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

export const writes = defineCollection(
  'app',
  'writes',
  schemaOf<OutboxRow>(
    {
      id: KEY,
      userId: KEY,
      route: KEY,
      recordId: KEY,
      request: OBJECT,
      state: { ...KEY, enum: ['waiting', 'sent', 'refused'] },
      reply: JSON_VALUE,
      refusal: OPTIONAL_TEXT,
      version: COUNT,
      queuedAt: KEY,
    },
    [['id'], ['userId', 'route'], ['state', 'queuedAt']],
  ),
  { outbox: {} },
);

/** A license in an inspector's cache. Its id is the card number. */
export interface Card<Value = unknown> extends Versioned<Value> {
  orgId: string;
  validTo: string;
}

export const cards = defineCollection(
  'inspection',
  'cards',
  schemaOf<Card>({ id: KEY, orgId: KEY, validTo: KEY, version: COUNT, value: OBJECT }, [
    ['orgId', 'validTo'],
  ]),
  { records: { version: 0 } },
);

/** How far a feed has been read. */
export interface Checkpoint {
  epoch: string;
  /** The server's version of documents. Absent means 0. */
  version?: number;
  /** Names this reading of the feed from its start. */
  pass?: string;
  counter: number;
  /** False until this pass has reached the feed's end once. */
  isWhole: boolean;
}

export interface OrgCheckpoint extends Checkpoint {
  /** The organization's. */
  id: string;
  /** When the cache was last known to equal the server. */
  syncedAt: string | null;
}

/** Kept beside the cards, so that a cache which the system has emptied is pulled anew. */
export const caches = defineCollection(
  'inspection',
  'caches',
  schemaOf<OrgCheckpoint>({
    id: KEY,
    epoch: KEY,
    version: COUNT,
    pass: KEY,
    counter: COUNT,
    isWhole: { type: 'boolean' },
    syncedAt: OPTIONAL_TEXT,
  }),
  { checkpoints: {} },
);
