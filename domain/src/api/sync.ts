/**
 * A device asks for `syncHeads`, and pulls only the feeds whose head differs from its own copy.
 * A feed is paged on a counter that is handed out in commit order, so no change is skipped.
 */
import { type InferType, object, string } from 'yup';
import { area, areaSummary } from '../schemas/area.ts';
import { catchReport } from '../schemas/catch-report.ts';
import { count, flag, id, listOf, oneOf, plain, timestamp } from '../schemas/fields.ts';
import { article, species } from '../schemas/guides.ts';
import { licenseRecord } from '../schemas/inspection.ts';
import { license } from '../schemas/license.ts';
import { profile } from '../schemas/profile.ts';
import { endpoint, orgParams } from './endpoint.ts';

/** How long after its end a license stays in inspectors' caches. */
export const INSPECTION_CACHE_DAYS = 400;

/** So many of a guest's orders keep a sync that finds nothing new under 1 KB. */
export const ORDERS_PER_SYNC = 8;

/** The version of the documents that the server gives. */
const version = count;

const heads = object({
  /** Changes when the database is restored from a backup. Counters from another epoch mean nothing. */
  epoch: id,
  version,
  serverTime: timestamp,
  mode: oneOf(['demo', 'serve']),
  mapStyleUrl: plain,
  /** Every key that offline proofs are, were or will be signed with. */
  publicKeys: listOf(plain),
  catalogue: count,
  areaDetails: count,
  /** A digest of the caller's own records. Null for a guest. */
  own: plain.nullable(),
  /** A digest of each order that was asked about. The order's token gives its records. */
  guestOrders: listOf(plain),
  orgs: listOf(object({ orgId: id, counter: count }).required()),
}).required();
export type SyncHeads = InferType<typeof heads>;

const pageQuery = object({
  since: count,
  /** Only there to keep a shared cache from answering with another epoch's page. */
  epoch: id.optional(),
});
const page = object({
  epoch: id,
  version,
  /** The next page's `since`. */ counter: count,
  hasMore: flag,
});

export const syncHeads = endpoint({
  method: 'GET',
  path: '/sync',
  summary: 'Learn which feeds have changed. A session adds the private ones',
  access: 'public',
  query: object({
    /** The ids of a guest's orders, with commas between them. */
    orders: string().test('ids', '${path} must be a few ids with commas between them', (text) =>
      listOf(id)
        .max(ORDERS_PER_SYNC)
        .isValidSync(text?.split(',') ?? []),
    ),
  }),
  response: heads,
});

export const syncCatalogue = endpoint({
  method: 'GET',
  path: '/sync/catalogue',
  summary: 'Pull changed area summaries, species and articles',
  access: 'public',
  query: pageQuery,
  response: page.shape({
    areas: listOf(areaSummary),
    species: listOf(species),
    articles: listOf(article),
    removedIds: listOf(id),
  }),
});

export const syncAreaDetails = endpoint({
  method: 'GET',
  path: '/sync/area-details',
  summary: 'Pull changed areas whole, with their text and outlines',
  access: 'public',
  query: pageQuery,
  response: page.shape({ areas: listOf(area), removedIds: listOf(id) }),
});

export const syncOwn = endpoint({
  method: 'GET',
  path: '/sync/own',
  summary: 'Pull all of the caller’s own records',
  access: 'user',
  response: object({
    epoch: id,
    version,
    digest: plain,
    profile,
    licenses: listOf(license),
    catchReports: listOf(catchReport),
  }),
});

export const syncOrg = endpoint({
  method: 'GET',
  path: '/orgs/:orgId/sync',
  summary: 'Pull an organization’s changed licenses, for checking offline',
  access: 'member',
  params: orgParams,
  query: pageQuery,
  response: page.shape({ licenses: listOf(licenseRecord) }),
});
