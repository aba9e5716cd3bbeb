import * as api from '@fishing-permits/domain/api/sync';
import { documentVersion } from '@fishing-permits/domain/documents';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import type { FastifyReply } from 'fastify';
import type { Db } from '../../db/database.ts';
import type { Action } from '../../http/route.ts';
import { readHead } from '../catalogue/feed-head.ts';
import { selectEntries, sortByKind } from '../catalogue/read-entries.ts';
import { selectLicenseRecords } from '../licenses/read-licenses.ts';

const PAGE_SIZES = { catalogue: 250, areaDetails: 40, licenses: 1000 };

interface Page<Row> {
  epoch: string;
  version: number;
  counter: number;
  hasMore: boolean;
  rows: Row[];
}

/**
 * The feed's head is read before its rows. The last page can then end at the head, even if some
 * rows were filtered out.
 */
async function readPage<Row extends { counter: number }>(
  db: Db,
  scope: string,
  size: number,
  query: { limit: (size: number) => { execute: () => Promise<Row[]> } },
): Promise<Page<Row>> {
  const { epoch, head } = await readHead(db, scope);
  const rows = await query.limit(size).execute();
  const lastCounter = rows.at(-1)?.counter ?? 0;
  const hasMore = rows.length === size;
  const counter = hasMore ? lastCounter : Math.max(head, lastCounter);
  return { epoch, version: documentVersion(), rows, hasMore, counter };
}

function removedIds(rows: { id: string; document: unknown }[]): string[] {
  return rows.filter(({ document }) => document === null).map(({ id }) => id);
}

/** A stale page is harmless: it carries its own counter, so the device fetches the rest afterwards. */
function allowSharedCaching(reply: FastifyReply): void {
  reply.header('cache-control', 'public, max-age=0, s-maxage=60');
}

export const readCataloguePage: Action<typeof api.syncCatalogue> = async (
  { db },
  { query, reply },
) => {
  const changes = selectEntries(db, 'catalogue')
    .where('counter', '>', query.since)
    .orderBy('counter');
  const { rows, ...page } = await readPage(db, 'catalogue', PAGE_SIZES.catalogue, changes);
  allowSharedCaching(reply);
  return { ...page, ...sortByKind(rows), removedIds: removedIds(rows) };
};

export const readAreaDetailsPage: Action<typeof api.syncAreaDetails> = async (
  { db },
  { query, reply },
) => {
  const changes = selectEntries(db, 'area_details')
    .where('counter', '>', query.since)
    .orderBy('counter');
  const { rows, ...page } = await readPage(db, 'area_details', PAGE_SIZES.areaDetails, changes);
  allowSharedCaching(reply);
  return {
    ...page,
    areas: rows.flatMap(({ document }) => document ?? []),
    removedIds: removedIds(rows),
  };
};

export const readOrgPage: Action<typeof api.syncOrg> = async ({ db, now }, { params, query }) => {
  const changes = selectLicenseRecords(db)
    .innerJoin('licenseChanges', 'licenseChanges.licenseId', 'licenses.id')
    .select('counter')
    .where('licenseChanges.orgId', '=', params.orgId)
    .where('counter', '>', query.since)
    .where(
      'validTo',
      '>',
      new Date(now().getTime() - api.INSPECTION_CACHE_DAYS * DAY_MS).toISOString(),
    )
    .orderBy('counter');
  const { rows, ...page } = await readPage(db, params.orgId, PAGE_SIZES.licenses, changes);
  return { ...page, licenses: rows };
};
